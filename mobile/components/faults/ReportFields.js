import { SEVERITY_NAMES } from '@eqi/core/words';
import { colors } from '../../styles/theme.js';
import { ChoiceGroup } from '../Form/ChoiceGroup.js';
import { CommentField } from '../Form/CommentField.js';
import { FieldError, FieldLabel } from '../Form/TextField.js';
import { DraftPhotos } from '../photos/DraftPhotos.js';
import { mustChooseSameOrNew, SameOrNew, SameOrNewChosen } from './SameOrNew.js';

const SEVERITIES = [
  { value: 'stop_use', label: SEVERITY_NAMES.stop_use, color: colors.ng, icon: 'hand-left' },
  { value: 'caution', label: SEVERITY_NAMES.caution, color: colors.attention, icon: 'warning' },
];

/**
 * The Fault Report. `openFaults` are those that it may repeat, and `problem` is core's `findReportProblem`,
 * once it should be shown. `children` follow the fields.
 */
export function ReportFields({ draftId, report, openFaults, problem, onChange, children }) {
  const errorAt = (field) => (problem?.field === field ? problem.message : undefined);
  if (mustChooseSameOrNew(report, openFaults)) {
    return (
      <SameOrNew report={report} openFaults={openFaults} isFlagged={Boolean(problem)} onChange={onChange} />
    );
  }
  return (
    <>
      <SameOrNewChosen report={report} openFaults={openFaults} onChange={onChange} />
      <FieldLabel label="Severity" />
      <ChoiceGroup
        label="Severity"
        options={SEVERITIES}
        value={report.severity}
        onChange={(severity) => onChange({ severity })}
      />
      <FieldError message={errorAt('severity')} />
      <DraftPhotos draftId={draftId} owner={report} onChange={onChange} />
      <CommentField
        value={report.comment}
        error={errorAt('comment')}
        onChangeText={(comment) => onChange({ comment })}
      />
      {children}
    </>
  );
}
