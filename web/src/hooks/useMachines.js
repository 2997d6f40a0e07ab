import { naturalSortKey, searchable, sortedBy } from '@eqi/core/text';
import { useQuery } from '@tanstack/react-query';
import { api } from '../api/client.js';
import { useSite } from './useSite.js';

export const inNumberOrder = (machines) => sortedBy(machines, (machine) => naturalSortKey(machine.mgmt_no));

export const isInUse = (machine) => machine.status !== 'retired';

export const describeMachine = (machine) => `${machine.mgmt_no} · ${machine.name}`;

export const matchesSearch = (machine, search) =>
  [machine.mgmt_no, machine.name, machine.type_name, machine.owner].some((text) =>
    searchable(text).includes(searchable(search)),
  );

export function useMachines() {
  const { site } = useSite();
  return useQuery({
    queryKey: ['machines', site.id],
    queryFn: () => api.get(`/sites/${site.id}/machines`).then(inNumberOrder),
  });
}

/** The filter that narrows a list to one machine. */
export function useMachineFilter() {
  const { data: machines = [] } = useMachines();
  const options = Object.fromEntries(machines.map((machine) => [machine.id, describeMachine(machine)]));
  return { name: 'machine_id', label: 'Machine', options };
}
