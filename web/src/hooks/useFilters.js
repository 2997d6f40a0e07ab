import { useEffect, useMemo, useState } from 'react';
import { useNavigationType, useSearchParams } from 'react-router';

const withoutBlanks = (values) => Object.entries(values).filter(([, value]) => value !== '');

/** The page's filters and cursor, as its URL holds them. */
export function useFilters() {
  const [search] = useSearchParams();
  return useMemo(() => Object.fromEntries(withoutBlanks(Object.fromEntries(search))), [search]);
}

/**
 * The same, for the controls that change them. The URL follows a keystroke late, so the controls keep a
 * copy, which is overwritten only by a link or the Back button. A change returns to the first page.
 */
export function useFilterControls() {
  const filters = useFilters();
  const [, setSearch] = useSearchParams();
  const [values, setValues] = useState(filters);
  const isOwnChange = useNavigationType() === 'REPLACE';
  useEffect(() => {
    if (!isOwnChange) setValues(filters);
  }, [filters, isOwnChange]);

  function change(changes, { complete = true } = {}) {
    const { cursor, ...next } = { ...values, ...changes };
    setValues(next);
    if (complete) setSearch(withoutBlanks(next), { replace: true, preventScrollReset: true });
  }
  return [values, change];
}
