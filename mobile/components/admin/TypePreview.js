import { resolveChecklist } from '@eqi/core/checklist';
import { KIND_NAMES } from '@eqi/core/words';
import { useState } from 'react';
import { useServerData } from '../../hooks/useAdministration.js';
import { space } from '../../styles/theme.js';
import { Toggle } from '../Form/ChoiceGroup.js';
import { Card } from '../ui/Card.js';
import { QueryResult } from '../ui/EmptyState.js';
import { Text } from '../ui/Text.js';
import { ItemSummary } from './ItemSummary.js';

/** Both of a type's checklists, to read before a machine is given that type. */
export function TypePreview({ typeId }) {
  const [kind, setKind] = useState('pre_use');
  const type = useServerData(`/equipment-types/${typeId}`, { isFixed: true });
  return (
    <Card heading="Its checklists" style={{ gap: space.md }}>
      <Text variant="hint">Once it is saved, you can add, change and hide items for this machine.</Text>
      <Toggle label="Checklist to preview" names={KIND_NAMES} value={kind} onChange={setKind} />
      <QueryResult query={type}>
        {({ items }) =>
          resolveChecklist(items, [], kind).map((item, index) => (
            <ItemSummary key={item.id} number={index + 1} item={item} />
          ))
        }
      </QueryResult>
    </Card>
  );
}
