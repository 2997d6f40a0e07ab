import { describeStatus, reviewMarks } from '@eqi/core/inspections';
import { FAULT_STATUS_NAMES, MACHINE_STATUS_NAMES, RESULT_NAMES, SEVERITY_NAMES } from '@eqi/core/words';

const TONES = {
  good: ['ok', 'active', 'approved', 'corrected'],
  bad: ['ng', 'out_of_service', 'returned', 'stop_use'],
  waiting: ['submitted', 'open', 'caution'],
};

const toneOf = (value) => Object.keys(TONES).find((tone) => TONES[tone].includes(value)) ?? 'quiet';

const Badge = ({ tone, children }) => <span className={`badge tone-${tone}`}>{children}</span>;

const badgeFor = (names) =>
  function NamedBadge({ value }) {
    return <Badge tone={toneOf(value)}>{names[value]}</Badge>;
  };

export const ResultBadge = badgeFor(RESULT_NAMES);
export const SeverityBadge = badgeFor(SEVERITY_NAMES);
export const FaultStatusBadge = badgeFor(FAULT_STATUS_NAMES);
export const MachineStatusBadge = badgeFor(MACHINE_STATUS_NAMES);

export function InspectionStatusBadge({ inspection }) {
  const tone = inspection.superseded_by ? 'quiet' : toneOf(inspection.status);
  return <Badge tone={tone}>{describeStatus(inspection)}</Badge>;
}

/** A record's result, with what an approver should look at twice. */
export function ResultMarks({ inspection }) {
  return (
    <span className="d-inline-flex flex-wrap gap-1">
      {inspection.result === 'ok' && <ResultBadge value="ok" />}
      {reviewMarks(inspection).map((mark) => (
        <Badge key={mark} tone={mark === RESULT_NAMES.ng ? 'bad' : 'waiting'}>
          {mark}
        </Badge>
      ))}
    </span>
  );
}
