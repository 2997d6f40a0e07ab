import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client.js';
import { useSite } from './useSite.js';

export function useFaults(params) {
  const { site } = useSite();
  return useQuery({
    queryKey: ['faults', site.id, params],
    queryFn: () => api.get(`/sites/${site.id}/faults`, { params }),
  });
}

export const useFault = (id) =>
  useQuery({ queryKey: ['fault', id], queryFn: () => api.get(`/faults/${id}`) });
