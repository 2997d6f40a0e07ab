import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useSiteView, useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';
import { joinCopies } from '../sync/faultOverlay.js';

const keyOf = (id) => ['fault', id];

/** Asks the server again when the screen comes back into view, and each time the site is downloaded. */
function useKeptFresh({ refetch, isEnabled }) {
  const downloadedAt = useWorkspaceState((state) => state.link.downloadedAt);
  const isFocused = useIsFocused();
  const refresh = useEffectEvent(() => isEnabled && isFocused && refetch({ cancelRefetch: false }));
  useEffect(() => void refresh(), [downloadedAt, isFocused]);
}

/** The site's faults of one status. Open ones are on the phone; `query` pages the others from the server. */
export function useFaultList(status) {
  const { api } = useSession();
  const client = useQueryClient();
  const view = useSiteView();
  const query = useInfiniteQuery({
    queryKey: ['faults', view.site.id, status],
    enabled: status !== 'open',
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
    async queryFn({ pageParam: cursor }) {
      const { data } = await api.get(`/sites/${view.site.id}/faults`, { params: { status, cursor } });
      // So that a row opens at once, and still does when the signal has gone.
      for (const fault of data.items) client.setQueryData(keyOf(fault.id), fault);
      return data;
    },
  });
  useKeptFresh(query);

  if (status === 'open') return { faults: view.openFaults };
  const listed = query.data?.pages.flatMap((page) => page.items);
  return { faults: listed?.filter((fault) => withLocalCopy(fault, view, fault.id).status === status), query };
}

function withLocalCopy(fetched, view, id) {
  const local = view.faultById(id);
  return fetched && local ? joinCopies(fetched, local) : (local ?? fetched);
}

/** A fault as the server and this phone know it between them. An open one needs no connection. */
export function useFault(id) {
  const { api } = useSession();
  const client = useQueryClient();
  const view = useSiteView();
  const query = useQuery({
    queryKey: keyOf(id),
    enabled: Boolean(id),
    queryFn: async () => (await api.get(`/faults/${id}`)).data,
  });
  useKeptFresh(query);

  // A fault leaves the phone's copy once it is corrected. What the server said of it until then is kept.
  const local = view.faultById(id);
  useEffect(() => {
    if (!local?.reports.every((report) => report.received_at)) return;
    const sent = { ...local, queued_corrections: [] };
    client.setQueryData(keyOf(id), (fetched) => (fetched ? joinCopies(fetched, sent) : sent));
  }, [client, id, local]);

  // The address may name a repeat, whose fault has another id.
  return { ...query, data: withLocalCopy(query.data, view, query.data?.id ?? id) };
}

/** Closing needs a connection. A refusal means that the fault was seen again, so that is fetched. */
export function useCloseFault(id) {
  const { api } = useSession();
  const client = useQueryClient();
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: () => api.post(`/faults/${id}/close`, {}),
    onSuccess: ({ data }) => client.setQueryData(keyOf(id), data),
    onError: () => void workspace.refresh(),
  });
}
