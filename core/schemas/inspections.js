import { z } from 'zod';
import { MAX_CHECKLIST_ITEMS, MAX_COMMENT_CHARACTERS } from '../limits.js';
import { describeLimits, describeReading, isWithinLimits } from '../readings.js';
import { KIND_NAMES, METHOD_NAMES, RESULT_NAMES } from '../words.js';
import { itemId, reportSchema } from './faults.js';
import { allDifferent, id, instant, oneOf, optional, requiredText, text } from './fields.js';
import { answerType, itemText, unit } from './machines.js';

const answerSchema = z.object({
  item_id: itemId,
  item_text: itemText,
  answer: optional(answerType),
  result: oneOf(RESULT_NAMES),
  value: optional(z.number()),
  unit,
  min: optional(z.number()),
  max: optional(z.number()),
  fault_id: optional(id),
});

/** Whether the answer's own snapshot says that its item takes a reading. */
export const takesReading = (answer) =>
  answer.answer === 'number' || Boolean(answer.unit) || answer.min != null || answer.max != null;

function findAnswerProblem(answer, status) {
  const { result, value } = answer;
  if (value !== null && result !== 'ng' && !isWithinLimits(value, answer)) {
    return `reads ${describeReading(value, answer.unit)}, outside its limits (${describeLimits(answer)}), so it must be NG`;
  }
  if (status === 'draft') return null;
  if (result === 'ok' && value === null && takesReading(answer)) return 'needs a reading to be OK';
  if (result === 'ng' && answer.fault_id === null) return 'is NG, so it needs a fault report';
  return null;
}

function checkInspection({ status, answers, faults }, context) {
  if (status === 'submitted' && answers.length === 0)
    context.addIssue('An inspection needs at least one answer.');
  if (!allDifferent(answers.map((answer) => answer.item_id).filter(Boolean))) {
    context.addIssue('An item is answered twice.');
  }
  if (!allDifferent(faults.map((report) => report.id))) context.addIssue('A fault report is listed twice.');
  for (const answer of answers) {
    const problem = findAnswerProblem(answer, status);
    if (problem) context.addIssue(`“${answer.item_text}” ${problem}.`);
  }
}

const perItem = (schema) =>
  z.array(schema).max(MAX_CHECKLIST_ITEMS, `A checklist holds at most ${MAX_CHECKLIST_ITEMS} items.`);

export const inspectionSchema = z
  .object({
    machine_id: id,
    site_id: id,
    kind: oneOf(KIND_NAMES),
    method: oneOf(METHOD_NAMES),
    performed_at: instant,
    submitted_at: optional(instant),
    status: z.enum(['draft', 'submitted']),
    revision: z.int32().min(1),
    supersedes_id: optional(id),
    answers: perItem(answerSchema),
    faults: optional(perItem(reportSchema), []),
  })
  .superRefine(checkInspection);

export const approvalSchema = z.object({ revision: z.int32().optional() });

export const returnSchema = approvalSchema.extend({
  reason: requiredText('The reason', MAX_COMMENT_CHARACTERS),
});

export const guidanceSchema = z.object({ guidance: text('Guidance', MAX_COMMENT_CHARACTERS) });
