import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '../api/client.js';
import { useSite } from './useSite.js';

/** The status `waiting` is the approval queue. */
export function useInspections({ status, ...filters }) {
  const { site } = useSite();
  const params = { ...filters, ...(status === 'waiting' ? { pending: true } : { status }) };
  return useQuery({
    queryKey: ['inspections', site.id, params],
    queryFn: () => api.get(`/sites/${site.id}/inspections`, { params }),
  });
}

// Not refreshed behind the reader's back: an approval must be of the answers that were read.
export const useInspection = (id) =>
  useQuery({
    queryKey: ['inspection', id],
    queryFn: () => api.get(`/inspections/${id}`),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });

/** A refusal reloads the record too, since it often means that another approver acted first. */
export function useReview({ id, revision }) {
  const queryClient = useQueryClient();
  function onSettled() {
    // A kept list would show this record as waiting, and then shift its rows under the pointer.
    queryClient.removeQueries({ type: 'inactive' });
    return queryClient.invalidateQueries();
  }
  const path = `/inspections/${id}`;
  return {
    approve: useMutation({ mutationFn: () => api.post(`${path}/approve`, { revision }), onSettled }),
    sendBack: useMutation({
      mutationFn: ({ reason }) => api.post(`${path}/return`, { reason, revision }),
      onSettled,
    }),
    guide: useMutation({ mutationFn: (body) => api.put(`${path}/guidance`, body), onSettled }),
  };
}
