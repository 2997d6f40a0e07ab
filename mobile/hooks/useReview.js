import { isOwnInspection } from '@eqi/core/permissions';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useSession } from '../context/SessionContext.js';
import { useMember, useWorkspace } from '../context/WorkspaceContext.js';
import { inspectionKey } from './useInspection.js';
import { approvalQueueQuery, INSPECTION_LISTS, rowsOf } from './useInspectionLists.js';

/** Puts the server's answer into each loaded list, so that going back shows it even if the signal drops. */
function updateLists(client, inspection) {
  const updated = (items) => items.map((row) => (row.id === inspection.id ? inspection : row));
  for (const [key, data] of client.getQueriesData({ queryKey: INSPECTION_LISTS })) {
    if (!data) continue;
    const belongs = (row) => row.pending || !key.at(-1)?.pending;
    const pages = data.pages.map((page) => ({ ...page, items: updated(page.items).filter(belongs) }));
    client.setQueryData(key, { ...data, pages });
  }
}

/** What an approver can do to an inspection, as mutations. A decision names the revision that was on screen. */
export function useReview({ id, revision }) {
  const { api } = useSession();
  const workspace = useWorkspace();
  const client = useQueryClient();
  const queryKey = inspectionKey(id);

  const sending = (request) => ({
    mutationFn: async (body) => (await request(body)).data,
    async onSuccess(inspection) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, inspection);
      updateLists(client, inspection);
    },
    onSettled(inspection, error) {
      if (error?.offline) return;
      // A refusal means that someone else has changed the record.
      if (error) client.invalidateQueries({ queryKey });
      workspace.refresh();
    },
  });

  return {
    approve: useMutation(sending(() => api.post(`/inspections/${id}/approve`, { revision }))),
    sendBack: useMutation(sending((reason) => api.post(`/inspections/${id}/return`, { reason, revision }))),
    guide: useMutation(sending((guidance) => api.put(`/inspections/${id}/guidance`, { guidance }))),
  };
}

/** Gives a function that finds what to review after an inspection: the next one down that the user may approve. */
export function useNextToReview() {
  const { api } = useSession();
  const member = useMember();
  const client = useQueryClient();
  return async ({ site_id, performed_at }) => {
    // If this fails, the Approval Queue says why.
    const data = await client.fetchInfiniteQuery(approvalQueueQuery(api, site_id)).catch(() => undefined);
    const waiting = rowsOf(data).filter((row) => !isOwnInspection(member, row));
    return waiting.find((row) => row.performed_at <= performed_at) ?? waiting[0];
  };
}
