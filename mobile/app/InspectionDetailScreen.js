import { can, isOwnInspection } from '@eqi/core/permissions';
import { guidanceSchema, returnSchema } from '@eqi/core/schemas/inspections';
import { INSPECTION_STATUS_NAMES } from '@eqi/core/words';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { SubmissionNotice } from '../components/checklist/SubmissionNotice.js';
import { FaultWarning } from '../components/faults/FaultWarning.js';
import { Answers } from '../components/inspection/Answers.js';
import { Decision } from '../components/inspection/Decision.js';
import { InspectionFaults } from '../components/inspection/InspectionFaults.js';
import { InspectionSummary } from '../components/inspection/InspectionSummary.js';
import { NoteForm } from '../components/inspection/NoteForm.js';
import { RetryNotice } from '../components/inspection/RetryNotice.js';
import { Trail } from '../components/inspection/Trail.js';
import { tell } from '../components/Modal/questions.js';
import { Button } from '../components/ui/Button.js';
import { Card } from '../components/ui/Card.js';
import { Loading, QueryResult } from '../components/ui/EmptyState.js';
import { Notice } from '../components/ui/Notice.js';
import { Screen } from '../components/ui/Screen.js';
import { Text } from '../components/ui/Text.js';
import { useMember, useWorkspace } from '../context/WorkspaceContext.js';
import { useInspection, useTimeZoneOf } from '../hooks/useInspection.js';
import { useNextToReview, useReview } from '../hooks/useReview.js';

const TITLE = 'Inspection';

function EditButton({ id }) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [isBusy, setBusy] = useState(false);
  const isOnPhone = () => workspace.getState().view.returned.some((returned) => returned.id === id);

  // It may have been returned since the site was last downloaded.
  async function edit() {
    setBusy(true);
    const wasReached = isOnPhone() || (await workspace.refresh());
    setBusy(false);
    if (wasReached) navigation.navigate('Checklist', { returnedId: id });
    else tell({ title: 'Connect to continue', message: 'This phone has yet to download it for editing.' });
  }

  return <Button label="Edit and resubmit" icon="create" busy={isBusy} onPress={edit} />;
}

function Inspection({ query, notice, isNext, onDecided }) {
  const navigation = useNavigation();
  const member = useMember();
  const inspection = query.data;
  const { id, machine_id, status, answers, guidance, pending, queued, superseded_by } = inspection;
  const timeZone = useTimeZoneOf(inspection);
  const { approve, sendBack, guide } = useReview(inspection);
  // Which form is open in the footer: 'reason', 'guidance' or none.
  const [writing, setWriting] = useState(null);
  // Nobody signs for answers that they have not been shown.
  const mayReview = can(member, 'approve') && Boolean(answers) && !queued && status !== 'draft';
  const mayEdit =
    status === 'returned' && !superseded_by && isOwnInspection(member, inspection) && can(member, 'inspect');

  function write(form) {
    [approve, sendBack, guide].forEach((mutation) => mutation.reset());
    setWriting(form);
  }
  const close = () => setWriting(null);

  function drawFooter() {
    if (writing === 'reason') {
      return (
        <NoteForm
          label="Reason for returning"
          schema={returnSchema.shape.reason}
          mutation={sendBack}
          submitLabel="Return to inspector"
          onSent={(returned) => {
            close();
            onDecided(returned);
          }}
          onCancel={close}
        />
      );
    }
    if (writing === 'guidance') {
      return (
        <NoteForm
          label="Guidance for the inspector"
          initial={guidance ?? ''}
          schema={guidanceSchema.shape.guidance}
          mutation={guide}
          submitLabel="Save guidance"
          onSent={close}
          onCancel={close}
        />
      );
    }
    if (mayReview && pending) {
      const onReturn = () => write('reason');
      return (
        <Decision
          inspection={inspection}
          approve={approve}
          isNext={isNext}
          onApproved={onDecided}
          onReturn={onReturn}
        />
      );
    }
    return mayEdit && <EditButton id={id} />;
  }

  return (
    <Screen
      title={TITLE}
      footer={drawFooter()}
      banner={
        <>
          <SubmissionNotice bar />
          {notice}
        </>
      }
    >
      <FaultWarning
        machineId={machine_id}
        onOpen={(faultId) => navigation.navigate('FaultDetail', { faultId })}
      />
      <InspectionSummary inspection={inspection} timeZone={timeZone} />
      <RetryNotice
        query={query}
        shown={answers ? 'This is the phone’s copy.' : 'Its answers are not on this phone.'}
      />
      {answers ? <InspectionFaults inspection={inspection} /> : !query.error && <Loading />}
      {guidance ? (
        <Card heading="Guidance">
          <Text>{guidance}</Text>
        </Card>
      ) : null}
      {answers ? (
        <Card heading="Answers" testID="answers">
          <Answers answers={answers} />
        </Card>
      ) : null}
      {mayReview && (
        <Button
          label={guidance ? 'Edit guidance' : 'Add guidance'}
          variant="outline"
          disabled={writing !== null}
          onPress={() => write('guidance')}
        />
      )}
      <Trail trail={inspection.trail} timeZone={timeZone} />
    </Screen>
  );
}

function LoadedInspection({ id, ...props }) {
  const query = useInspection(id);
  if (query.data) return <Inspection query={query} {...props} />;
  return (
    <Screen title={TITLE} banner={props.notice}>
      <QueryResult query={query} />
    </Screen>
  );
}

/** With `from: 'queue'`, a decision opens the next inspection that waits, or goes back when none does. */
export function InspectionDetailScreen({ navigation, route }) {
  const { inspectionId, from } = route.params ?? {};
  const findNext = useNextToReview();
  const [decided, setDecided] = useState(null);

  async function onDecided(inspection) {
    setDecided(inspection);
    if (from !== 'queue') return;
    const next = await findNext(inspection);
    if (!navigation.isFocused()) return;
    if (next) navigation.setParams({ inspectionId: next.id });
    else navigation.goBack();
  }

  const isNext = decided !== null && decided.id !== inspectionId;
  const outcome =
    decided && `${decided.machine.mgmt_no} ${INSPECTION_STATUS_NAMES[decided.status].toLowerCase()}`;
  const notice = decided && (
    <Notice bar tone="ok" title={isNext ? `${outcome}. This is the next.` : outcome} />
  );
  return (
    <LoadedInspection
      key={inspectionId}
      id={inspectionId}
      notice={notice}
      isNext={isNext}
      onDecided={onDecided}
    />
  );
}
