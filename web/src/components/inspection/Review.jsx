import { isOwnInspection } from '@eqi/core/permissions';
import { guidanceSchema, returnSchema } from '@eqi/core/schemas/inspections';
import { useState } from 'react';
import { useReview } from '../../hooks/useInspections.js';
import { useSite } from '../../hooks/useSite.js';
import { mayDiscardText, useUnsavedWarning } from '../../hooks/useUnsavedWarning.js';
import { ActionButton } from '../ActionButton.jsx';
import { ErrorAlert } from '../ErrorAlert.jsx';
import { Field } from '../Field.jsx';
import { Form } from '../Form.jsx';
import { Panel } from '../Page.jsx';

const OUTCOMES = {
  approved: 'Approved. Its answers can no longer change.',
  returned: 'Returned. It waits for its inspector to send it again.',
  superseded: 'A correction copy counts in place of this record.',
  draft: 'This record is not counted, so it needs no approval.',
};

function Decision({ inspection, approve, sendBack }) {
  const isOwn = isOwnInspection(useSite().member, inspection);
  const [isReturning, setReturning] = useState(false);
  const isWaiting = inspection.pending;
  return (
    <>
      <ErrorAlert error={approve.error} />
      <p role="status" className="mb-0">
        {!isWaiting && OUTCOMES[inspection.superseded_by ? 'superseded' : inspection.status]}
      </p>
      {isWaiting && (
        <div className="d-flex flex-wrap gap-2">
          <ActionButton
            disabled={isOwn}
            busy={approve.isPending}
            onClick={() => (!isReturning || mayDiscardText()) && approve.mutate()}
          >
            Approve
          </ActionButton>
          <ActionButton
            className="btn-outline-primary"
            aria-expanded={isReturning}
            onClick={() => setReturning(true)}
          >
            Return…
          </ActionButton>
        </div>
      )}
      {isWaiting && isOwn && (
        <p className="form-text mb-0 mt-2">
          This is your own inspection, so another approver has to approve it.
        </p>
      )}
      {/* After a refusal the reason stays on the page, beside the explanation. */}
      {isReturning && (isWaiting || sendBack.isError) && (
        <div className="mt-3">
          <Form
            schema={returnSchema}
            defaults={{ reason: '' }}
            mutation={sendBack}
            submitLabel="Return to inspector"
            warnUnsaved
          >
            <Field name="reason" label="Reason for returning" as="textarea" rows={3} autoFocus />
          </Form>
        </div>
      )}
    </>
  );
}

export function Review({ inspection }) {
  const { approve, sendBack, guide } = useReview(inspection);
  useUnsavedWarning();
  return (
    <>
      <Panel title="Approval">
        <Decision inspection={inspection} approve={approve} sendBack={sendBack} />
      </Panel>
      {inspection.status !== 'draft' && (
        <Panel title="Guidance">
          <Form
            schema={guidanceSchema}
            defaults={{ guidance: inspection.guidance ?? '' }}
            mutation={guide}
            submitLabel="Save guidance"
            submitClass="btn-outline-primary"
            savedLabel="Saved"
            warnUnsaved
          >
            <Field name="guidance" label="Guidance for the inspector" as="textarea" rows={3} />
          </Form>
        </Panel>
      )}
    </>
  );
}
