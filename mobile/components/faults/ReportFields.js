import { SEVERITY_NAMES } from '@eqi/core/words';
import { colors } from '../../styles/theme.js';
import { ChoiceGroup } from '../Form/ChoiceGroup.js';
import { CommentField } from '../Form/CommentField.js';
import { FieldError, FieldLabel } from '../Form/TextField.js';
import { DraftPhotos } from '../photos/DraftPhotos.js';

const SEVERITIES = [
  { value: 'stop_use', label: SEVERITY_NAMES.stop_use, color: colors.ng, icon: 'hand-left' },
  { value: 'caution', label: SEVERITY_NAMES.caution, color: colors.attention, icon: 'warning' },
];

/** The Fault Report. `problem` is core's `findReportProblem`, once it should be shown. */
export function ReportFields({ draftId, report, problem, onChange }) {
  const errorAt = (field) => (problem?.field === field ? problem.message : undefined);
  return (
    <>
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
    </>
  );
}
