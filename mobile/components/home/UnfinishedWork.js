import { formatPeriod } from '@eqi/core/periods';
import { can } from '@eqi/core/permissions';
import { countAnswered, periodOfSheet } from '@eqi/core/sheet';
import { counted, KIND_NAMES } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { useMember, useSiteView, useWorkspaceState } from '../../context/WorkspaceContext.js';
import { heldStopUse } from '../../hooks/stopUse.js';
import { Badge } from '../ui/Badge.js';
import { ListRow } from '../ui/List.js';

const ROW_FOR_DRAFT = {
  inspection: (sheet, timeZone) => ({
    title: `Finish ${sheet.machine.mgmt_no}`,
    subtitle: `${KIND_NAMES[sheet.kind]} · ${formatPeriod(periodOfSheet(sheet, Date.now(), timeZone))} · ${countAnswered(sheet)} of ${sheet.items.length} answered`,
    screen: 'Checklist',
  }),
  report: (draft) => ({
    title: `Finish the fault report on ${draft.machine.mgmt_no}`,
    screen: 'ReportFault',
  }),
  correction: (draft) => ({
    title: `Finish the correction on ${draft.machine.mgmt_no}`,
    screen: 'Correction',
  }),
};

const HeldReportBadge = () => <Badge tone="stop" label="Stop-use report not sent" />;

/** The sheets of one bulk check share a row. */
function BulkRow({ sheets, timeZone, holdsReport }) {
  const navigation = useNavigation();
  const [{ bulk_id: bulkId, machine }] = sheets;
  const [day] = sheets.map((sheet) => periodOfSheet(sheet, Date.now(), timeZone)).sort();
  return (
    <ListRow
      icon="create"
      title="Finish the bulk check"
      subtitle={[machine.type_name, formatPeriod(day), counted(sheets.length, 'machine')].join(' · ')}
      onPress={() => navigation.navigate('BulkSheets', { bulkId })}
    >
      {sheets.some(holdsReport) && <HeldReportBadge />}
    </ListRow>
  );
}

/** Drafts to finish, and inspections that an approver returned. */
export function UnfinishedWork() {
  const navigation = useNavigation();
  const view = useSiteView();
  const { site, returned } = view;
  const holdsReport = (draft) => heldStopUse(view, draft).length > 0;
  const member = useMember();
  const drafts = useWorkspaceState((state) => state.drafts).filter((draft) => draft.site_id === site.id);
  const bulkIds = new Set(drafts.flatMap((draft) => draft.bulk_id ?? []));
  const singles = drafts.filter((draft) => !draft.bulk_id);
  const toEdit = returned.filter(
    ({ id }) => can(member, 'inspect') && !drafts.some((draft) => draft.id === id),
  );

  return (
    <>
      {toEdit.map(({ id, machine, return_reason }) => (
        <ListRow
          key={id}
          icon="arrow-undo"
          title={`Returned: ${machine.mgmt_no}`}
          subtitle={return_reason}
          onPress={() => navigation.navigate('Checklist', { returnedId: id })}
        />
      ))}
      {[...bulkIds].map((id) => (
        <BulkRow
          key={id}
          sheets={drafts.filter((draft) => draft.bulk_id === id)}
          timeZone={site.time_zone}
          holdsReport={holdsReport}
        />
      ))}
      {singles.map((draft) => {
        const { screen, ...row } = ROW_FOR_DRAFT[draft.type](draft, site.time_zone);
        return (
          <ListRow
            key={draft.id}
            icon="create"
            {...row}
            onPress={() => navigation.navigate(screen, { draftId: draft.id })}
          >
            {holdsReport(draft) && <HeldReportBadge />}
          </ListRow>
        );
      })}
    </>
  );
}
