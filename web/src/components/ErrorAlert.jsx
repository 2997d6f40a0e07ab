export function ErrorAlert({ error, children }) {
  if (!error) return null;
  return (
    <div role="alert" className="alert alert-danger d-flex flex-wrap align-items-center gap-2">
      <span className="me-auto">{error.message}</span>
      {children}
    </div>
  );
}
