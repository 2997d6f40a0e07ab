import { Brand, TabTitle } from './Brand.jsx';

/** A page outside the shell: one card, which fits a phone. */
export function CardPage({ title, children }) {
  return (
    <main className="card-page">
      <TabTitle>{title}</TabTitle>
      <div className="card p-4">
        <Brand />
        <h1 className="mt-4 mb-3">{title}</h1>
        {children}
      </div>
    </main>
  );
}
