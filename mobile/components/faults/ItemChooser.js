import { KIND_NAMES } from '@eqi/core/words';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { ListRow } from '../ui/List.js';
import { Text } from '../ui/Text.js';
import { OpenFaultBadges } from './OpenFaultBadges.js';

const OTHER = { id: null, text: 'Other', hint: 'Anything that is not listed' };

/** What a fault on this machine can be about, each with its open faults. "Other" has those that no item has. */
export function useReportableItems({ id: draftId, machine_id }) {
  const view = useSiteView();
  const faults = view.faultsOf(machine_id, { exceptDraftId: draftId });
  const kinds = view.machineById(machine_id) ? Object.keys(KIND_NAMES) : [];
  const items = kinds.flatMap((kind) =>
    view.checklistFor(machine_id, kind).map((item) => ({ ...item, kind })),
  );
  const isListed = (fault) => items.some((item) => item.id === fault.item_id);
  return [
    { ...OTHER, openFaults: faults.filter((fault) => !isListed(fault)) },
    ...items.map((item) => ({ ...item, openFaults: faults.filter((fault) => fault.item_id === item.id) })),
  ];
}

export function ItemChooser({ items, onChoose }) {
  return items.flatMap((item, index) => [
    item.kind !== items[index - 1]?.kind && (
      <Text key={item.kind} variant="label" role="heading">{`${KIND_NAMES[item.kind]} items`}</Text>
    ),
    <ListRow
      key={item.id ?? item.text}
      title={item.text}
      subtitle={item.id ? null : item.hint}
      onPress={() => onChoose(item)}
    >
      {item.openFaults.length > 0 && <OpenFaultBadges faults={item.openFaults} />}
    </ListRow>,
  ]);
}
