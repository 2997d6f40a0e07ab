import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client.js';
import { inNumberOrder, isInUse } from './useMachines.js';
import { useSite } from './useSite.js';

const REFRESH_MS = 60_000;

function summarise({ machines, counting, faults, pending_approvals }) {
  const records = new Map(counting.map((record) => [`${record.machine_id} ${record.kind}`, record]));
  return {
    machines: inNumberOrder(machines.filter(isInUse)).map((machine) => ({
      ...machine,
      preUse: records.get(`${machine.id} pre_use`),
      monthly: records.get(`${machine.id} monthly`),
    })),
    openFaults: faults,
    waiting: pending_approvals,
  };
}

/** The site as the phones download it, so that the office and the yard count alike. */
export function useToday() {
  const { site } = useSite();
  return useQuery({
    queryKey: ['today', site.id],
    queryFn: () => api.get(`/sites/${site.id}/snapshot`).then(summarise),
    refetchInterval: REFRESH_MS,
  });
}
