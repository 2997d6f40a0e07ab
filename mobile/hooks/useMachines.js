import { dayOf } from '@eqi/core/periods';
import { naturalSortKey, searchable, sortedBy } from '@eqi/core/text';
import { useMemo } from 'react';
import { useSiteView } from '../context/WorkspaceContext.js';
import { useNow } from './useNow.js';

/** Today at the active site, as YYYY-MM-DD. */
export const useToday = () => dayOf(useNow(), useSiteView().site.time_zone);

/** The machines that pickers offer: all but the retired. */
export function useMachinesOnSite() {
  const { machines } = useSiteView();
  return useMemo(() => machines.filter((machine) => machine.status !== 'retired'), [machines]);
}

export function useChecksToday() {
  const view = useSiteView();
  const machines = useMachinesOnSite();
  const today = useToday();
  return useMemo(
    () => ({
      done: machines.filter((machine) => view.countingFor(machine.id, 'pre_use', today)).length,
      total: machines.length,
    }),
    [view, machines, today],
  );
}

/** The machines whose number, name, type or owner holds every word typed. Matches by number come first. */
export function useMachineSearch(machines, query) {
  const isSearching = query.trim() !== '';
  const index = useMemo(
    () =>
      isSearching &&
      machines.map((machine) => ({
        machine,
        number: searchable(machine.mgmt_no),
        text: searchable([machine.mgmt_no, machine.name, machine.type_name, machine.owner].join('|')),
      })),
    [machines, isSearching],
  );
  return useMemo(() => {
    if (!index) return machines;
    const words = query.split(/\s+/).map(searchable);
    const whole = words.join('');
    const rank = ({ number }) => (number === whole) + number.includes(whole);
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .sort((a, b) => rank(b) - rank(a))
      .map(({ machine }) => machine);
  }, [machines, index, query]);
}

/** The types among these machines, as a Select's options in alphabetical order. */
export function useTypeOptions(machines) {
  return useMemo(() => {
    const types = new Map(machines.map((machine) => [machine.type_id, machine.type_name]));
    return sortedBy([...types], ([, name]) => naturalSortKey(name)).map(([value, label]) => ({
      value,
      label,
    }));
  }, [machines]);
}
