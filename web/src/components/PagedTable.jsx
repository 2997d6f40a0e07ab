import { Link, useLocation } from 'react-router';
import { useFilters } from '../hooks/useFilters.js';
import { Empty } from './Page.jsx';
import { Table } from './Table.jsx';

const PAGE_SIZE = 50;

/** Pages a whole array as the server pages its lists. */
export function pageOf(items, cursor) {
  const start = Number(cursor) || 0;
  const end = start + PAGE_SIZE;
  return { items: items.slice(start, end), next: end < items.length ? String(end) : null };
}

/** A cursor only leads on, so the way back is kept in the browser's history entry. */
function Pager({ next }) {
  const { cursor, ...filters } = useFilters();
  const earlier = useLocation().state?.earlier ?? [];
  const pageAt = (at) => ({
    search: new URLSearchParams({ ...filters, ...(at && { cursor: at }) }).toString(),
  });
  if (!cursor && !next) return null;
  return (
    <nav className="d-flex mt-3" aria-label="Pages">
      {cursor && (
        <Link
          className="btn btn-outline-primary btn-sm"
          to={pageAt(earlier.at(-1))}
          state={{ earlier: earlier.slice(0, -1) }}
        >
          {earlier.length > 0 ? 'Previous page' : 'First page'}
        </Link>
      )}
      {next && (
        <Link
          className="btn btn-outline-primary btn-sm ms-auto"
          to={pageAt(next)}
          state={{ earlier: [...earlier, cursor] }}
        >
          Next page
        </Link>
      )}
    </nav>
  );
}

/** `whenEmpty` is shown when there is nothing to list and no filter is to blame. */
export function PagedTable({ label, columns, page, whenEmpty }) {
  const isFiltered = Object.keys(useFilters()).length > 0;
  if (page.items.length > 0) {
    return (
      <>
        <Table label={label} columns={columns} rows={page.items} />
        <Pager next={page.next} />
      </>
    );
  }
  if (!isFiltered) return whenEmpty;
  return (
    <Empty title="Nothing matches these filters">
      <Link to=".">Clear the filters</Link> to see everything.
    </Empty>
  );
}
