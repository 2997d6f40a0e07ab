import { isOwnInspection } from '@eqi/core/permissions';
import { guidanceSchema, returnSchema } from '@eqi/core/schemas/inspections';
import { useEffect, useRef, useState } from 'react';
import { Link } from 'react-router';
import { useReview } from '../../hooks/useInspections.js';
import { useSite, useSitePath } from '../../hooks/useSite.js';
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

/** It takes the focus from the button that has just gone. */
function LinkToQueue() {
  const pathTo = useSitePath();
  const link = useRef(null);
  useEffect(() => {
    if (document.activeElement === document.body) link.current.focus();
  }, []);
  return (
    <Link ref={link} className="d-inline-block mt-2" to={pathTo('inspections?status=waiting')}>
      See what else is waiting
    </Link>
  );
}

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
      {!isWaiting && (approve.isSuccess || sendBack.isSuccess) && <LinkToQueue />}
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
