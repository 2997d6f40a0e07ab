import { dayOf, formatDay, formatPeriod, periodOf } from '@eqi/core/periods';
import { periodOfSheet } from '@eqi/core/sheet';
import { KIND_NAMES } from '@eqi/core/words';
import { View } from 'react-native';
import { useMember, useSiteView } from '../../context/WorkspaceContext.js';
import { Toggle } from '../Form/ChoiceGroup.js';
import { StaleCopyNotice } from '../home/CopyAge.js';
import { machineTitle, typeUnlessNamed } from '../machines/MachineRow.js';
import { Card } from '../ui/Card.js';
import { Notice } from '../ui/Notice.js';
import { Text } from '../ui/Text.js';

/** `earlier` is an unfinished sheet for the same machine and kind from an earlier day or month. */
export function SheetHeader({ sheet, earlier, onKindChange, onOpenEarlier }) {
  const zone = useSiteView().site.time_zone;
  const member = useMember();
  const now = Date.now();
  const period = periodOfSheet(sheet, now, zone);
  const facts = [
    typeUnlessNamed(sheet.machine),
    formatDay(dayOf(sheet.performed_at ?? now, zone)),
    member.display_name,
  ];
  return (
    <>
      <Card>
        <View>
          <Text variant="heading">{machineTitle(sheet.machine)}</Text>
          <Text variant="hint">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        <Toggle label="Kind of inspection" names={KIND_NAMES} value={sheet.kind} onChange={onKindChange} />
      </Card>
      <StaleCopyNotice />
      {sheet.return_reason ? (
        <Notice tone="warning" icon="arrow-undo" title="Returned" message={sheet.return_reason} />
      ) : null}
      {sheet.supersedes ? (
        <Notice
          icon="copy"
          title="Correction copy"
          message="It will count in place of the existing inspection."
        />
      ) : null}
      {period !== periodOf(sheet.kind, now, zone) && (
        <Notice
          tone="warning"
          icon="calendar"
          title={`This is the sheet for ${formatPeriod(period)}`}
          message="It is filed under that date, and does not count as today’s."
        />
      )}
      {earlier ? (
        <Notice
          icon="create"
          title={`Unfinished sheet from ${formatPeriod(periodOfSheet(earlier, now, zone))}`}
          message="Finish it under its own date, or discard it."
          onPress={() => onOpenEarlier(earlier.id)}
        />
      ) : null}
    </>
  );
}
