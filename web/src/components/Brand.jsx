const PRODUCT = 'Equipment Inspection';

export function Brand() {
  return (
    <div className="brand">
      <img src="/icon.svg" alt="" width="32" height="32" />
      {PRODUCT}
    </div>
  );
}

export const TabTitle = ({ children }) => <title>{`${children} · ${PRODUCT}`}</title>;
