import { formatWhen } from '@eqi/core/periods';
import { DraftGate } from '../components/faults/DraftGate.js';
import { DraftScreen } from '../components/faults/DraftScreen.js';
import { EntryDetails } from '../components/faults/FaultHistory.js';
import { Checkbox } from '../components/Form/Checkbox.js';
import { CommentField } from '../components/Form/CommentField.js';
import { FieldError, FieldLabel } from '../components/Form/TextField.js';
import { machineTitle } from '../components/machines/MachineRow.js';
import { DraftPhotos } from '../components/photos/DraftPhotos.js';
import { Card } from '../components/ui/Card.js';
import { Notice } from '../components/ui/Notice.js';
import { Text } from '../components/ui/Text.js';
import { useSiteView } from '../context/WorkspaceContext.js';
import { DayPicker } from '../device/DayPicker';
import { startCorrectionDraft, useCorrectionDraft } from '../hooks/useCorrectionDraft.js';

const TITLE = 'Correction';
const DATE_LABEL = 'Date of repair';

/** A report that came after the form was opened. The correction covers it only if its author says so. */
function LaterReport({ report, photos, covers, onChange }) {
  const when = formatWhen(report.reported_at, useSiteView().site.time_zone, Date.now());
  const others = covers.filter((id) => id !== report.id);
  return (
    <Card>
      <Notice
        tone="warning"
        title="Seen again since you began"
        message={`${report.reported_by_name} · ${when}`}
      />
      <EntryDetails entry={report} photos={photos} />
      <Checkbox
        label="My repair covers this too"
        checked={covers.includes(report.id)}
        onChange={(checked) => onChange({ covers: checked ? [...others, report.id] : others })}
      />
      <Text variant="hint">If it does not, the fault stays open.</Text>
    </Card>
  );
}

function CorrectionForm({ initial }) {
  const form = useCorrectionDraft(initial);
  const { draft, fault, unseen, days, problem, change } = form;
  const errorAt = (field) => (problem?.field === field ? problem.message : undefined);
  return (
    <DraftScreen title={TITLE} form={form}>
      <Card heading={machineTitle(draft.machine)}>
        <Text variant="strong">{draft.item_text}</Text>
        {!fault && (
          <Notice message="This fault is no longer open. You can still add your repair to its history." />
        )}
      </Card>
      {unseen.map((report) => (
        <LaterReport
          key={report.id}
          report={report}
          photos={fault.photos}
          covers={draft.covers}
          onChange={change}
        />
      ))}
      <Card>
        <DraftPhotos draftId={draft.id} owner={draft} onChange={change} />
        <CommentField
          label="What was done"
          value={draft.comment}
          error={errorAt('comment')}
          onChangeText={(comment) => change({ comment })}
        />
        <FieldLabel label={DATE_LABEL} />
        <DayPicker
          label={DATE_LABEL}
          day={draft.corrected_at}
          {...days}
          onChange={(day) => change({ corrected_at: day })}
        />
        <FieldError message={errorAt('corrected_at')} />
      </Card>
    </DraftScreen>
  );
}

/** Takes a `faultId` or a `draftId`. */
export function CorrectionScreen({ route: { params = {} } }) {
  return (
    <DraftGate
      key={params.draftId ?? params.faultId}
      title={TITLE}
      type="correction"
      params={params}
      start={({ view, fault }) => fault && startCorrectionDraft(view.site, fault)}
    >
      {(initial) => <CorrectionForm initial={initial} />}
    </DraftGate>
  );
}
