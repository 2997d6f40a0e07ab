import { describeLimits, describeReading } from '@eqi/core/readings';
import { ResultBadge } from '../Badges.jsx';
import { Table } from '../Table.jsx';

const COLUMNS = {
  Item: (answer, index) => `${index + 1}. ${answer.item_text}`,
  Result: (answer) => <ResultBadge value={answer.result} />,
  Reading: (answer) => answer.value != null && describeReading(answer.value, answer.unit),
  Limits: describeLimits,
};

export const Answers = ({ label, answers }) => <Table label={label} columns={COLUMNS} rows={answers} />;
