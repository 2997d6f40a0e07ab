import { sortedBy } from '@eqi/core/text';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useSiteView, useWorkspace } from '../context/WorkspaceContext.js';
import { laterOf } from '../sync/inspectionOverlay.js';

export const INSPECTION_LISTS = ['inspections'];

const listQuery = (api, siteId, filters) => ({
  queryKey: [...INSPECTION_LISTS, siteId, filters],
  queryFn: async ({ pageParam: cursor, signal }) =>
    (await api.get(`/sites/${siteId}/inspections`, { params: { ...filters, cursor }, signal })).data,
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

export const approvalQueueQuery = (api, siteId) => listQuery(api, siteId, { pending: true });

export const rowsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

// A list is fetched again each time that its screen comes to the front.
function usePages(queryFor) {
  const { api } = useSession();
  const { site } = useSiteView();
  return useInfiniteQuery({ ...queryFor(api, site.id), enabled: useIsFocused() });
}

export function useApprovalQueue() {
  const workspace = useWorkspace();
  const query = usePages(approvalQueueQuery);
  // So that Home's count agrees with the list.
  useFocusEffect(useCallback(() => void workspace.refresh(), [workspace]));
  return { query, rows: useMemo(() => rowsOf(query.data), [query.data]) };
}

/** The site's inspections, with the user's own from the phone: those are all that there is without signal. */
export function useHistory() {
  const query = usePages(listQuery);
  const { history: own } = useSiteView();
  const { data, hasNextPage } = query;
  const rows = useMemo(() => {
    const loaded = rowsOf(data);
    const byId = new Map(loaded.map((row) => [row.id, row]));
    for (const row of own) {
      const isOnLaterPage = hasNextPage && !row.queued && row.performed_at <= loaded.at(-1).performed_at;
      if (isOnLaterPage) continue;
      const known = laterOf(row, byId.get(row.id));
      byId.set(row.id, { ...known, superseded_by: known.superseded_by ?? row.superseded_by });
    }
    return sortedBy([...byId.values()], (row) => -Date.parse(row.performed_at));
  }, [data, hasNextPage, own]);
  return { query, rows };
}
