// A sheet is a checklist being filled in: the phone's draft of an inspection. Each change gives a new sheet.
//
//   items          the checklist as it was when the sheet began
//   answers        by item id: {result, typed, judged}; `judged` marks a result that the limits gave
//   reports        fault reports still being written, one for each NG item
//   filed          by item id: the report that is already queued or stored, and can no longer change
//   filed_reports  those queued from this sheet, which travel again with it
//
// `stamp` is `{id, now}`: a fresh id and the time, for a change that may open a report.
import { isStopUse, leadingReport } from './faults.js';
import { MAX_COMMENT_CHARACTERS } from './limits.js';
import { periodOf } from './periods.js';
import { isWithinLimits, parseReading } from './readings.js';
import { reportSchema } from './schemas/faults.js';

const BLANK = { result: null, typed: '', judged: false };

export const answerOf = (sheet, item) => sheet.answers[item.id] ?? BLANK;

export const reportOf = (sheet, item) => sheet.reports.find((report) => report.item_id === item.id);

export const countAnswered = (sheet) => sheet.items.filter((item) => answerOf(sheet, item).result).length;

export const hasDetails = (report) => report.comment.trim() !== '' || report.photo_ids.length > 0;

/** The day or month that the sheet would count for. It is fixed by the first answer. */
export const periodOfSheet = (sheet, now, timeZone) =>
  periodOf(sheet.kind, sheet.performed_at ?? now, timeZone);

export function startSheet({ id, machine, kind, method, items }) {
  return {
    id,
    type: 'inspection',
    site_id: machine.site_id,
    machine_id: machine.id,
    machine: { mgmt_no: machine.mgmt_no, name: machine.name, type_name: machine.type_name },
    kind,
    method,
    performed_at: null,
    supersedes: null,
    return_reason: null,
    items,
    answers: {},
    reports: [],
    filed: {},
    filed_reports: [],
    photo_ids: [],
  };
}

/** Makes the sheet a correction copy of the record that counts. */
export const supersede = (sheet, existing) => ({
  ...sheet,
  supersedes: { id: existing.id, period: existing.period },
});

/** Fills the sheet with an inspection's items and answers as recorded. An NG keeps its fault. */
export function withAnswersOf(sheet, inspection) {
  const current = new Map(sheet.items.map((item) => [item.id, item]));
  const recorded = inspection.answers.map((answer, index) => ({
    ...answer,
    id: answer.item_id ?? `item-${index}`,
  }));
  const byItem = (answers, valueOf) =>
    Object.fromEntries(answers.map((answer) => [answer.id, valueOf(answer)]));
  return {
    ...sheet,
    performed_at: inspection.performed_at,
    items: recorded.map(({ id, item_text, answer, value, unit = null, min = null, max = null }) => ({
      id,
      text: item_text,
      hint: current.get(id)?.hint ?? '',
      critical: current.get(id)?.critical ?? false,
      answer: answer ?? (value == null ? 'okng' : 'number'),
      unit,
      min,
      max,
    })),
    answers: byItem(recorded, ({ result, value }) => ({ ...BLANK, result, typed: String(value ?? '') })),
    filed: byItem(
      recorded.filter((answer) => answer.fault_id),
      (answer) => answer.fault_id,
    ),
  };
}

/** Reopens a returned inspection under its own id, date and place in line. */
export function reopen(sheet, inspection) {
  return {
    ...withAnswersOf(sheet, inspection),
    id: inspection.id,
    method: inspection.method,
    supersedes: inspection.supersedes_id ? { id: inspection.supersedes_id, period: inspection.period } : null,
    return_reason: inspection.return_reason,
    returned_revision: inspection.revision,
  };
}

export function startReport(item, { id, now }) {
  return {
    id,
    item_id: item.id,
    item_text: item.text,
    severity: item.critical ? 'stop_use' : null,
    comment: '',
    photo_ids: [],
    repeats_id: null,
    reported_at: now,
  };
}

// A fault that was reported by photo alone has no comment to start from.
const commentToRepeat = (fault) => leadingReport(fault).comment || 'Seen again.';

/** What turns a report into a repeat of `fault`, starting from its severity and comment. */
export const repeatOf = (fault) => ({
  repeats_id: fault.id,
  severity: fault.severity,
  comment: commentToRepeat(fault),
});

/**
 * The changes that make a report a repeat of `fault`, or with no `fault` a new one. `previous` is the
 * fault that it repeated until now. What its author wrote stays, and so does a stop use that they described.
 */
export function relateReport(report, fault, previous) {
  const comment = previous && report.comment === commentToRepeat(previous) ? '' : report.comment;
  if (!fault) return { repeats_id: null, is_new: true, comment };
  return {
    ...repeatOf(fault),
    is_new: false,
    ...(comment.trim() !== '' && { comment }),
    ...(hasDetails({ ...report, comment }) && isStopUse(report) && { severity: 'stop_use' }),
  };
}

function withAnswer(sheet, item, changes, stamp) {
  const answer = { ...answerOf(sheet, item), ...changes };
  const others = sheet.reports.filter((report) => report.item_id !== item.id);
  const needsReport = answer.result === 'ng' && !sheet.filed[item.id];
  return {
    ...sheet,
    performed_at: sheet.performed_at ?? stamp.now,
    answers: { ...sheet.answers, [item.id]: answer },
    reports: needsReport ? [...others, reportOf(sheet, item) ?? startReport(item, stamp)] : others,
  };
}

/** Why a numeric item can't be OK as it stands, or null. */
export function findReadingProblem(item, typed) {
  if (item.answer !== 'number') return null;
  const { value, error } = parseReading(typed);
  if (error) return error;
  if (value === null) return 'Enter the reading, or choose NG or N/A.';
  return isWithinLimits(value, item) ? null : 'This reading is outside the limits, so the item is NG.';
}

/** Answers an item. Any unsent report goes with its NG, and a reading with N/A. */
export function setResult(sheet, item, result, stamp) {
  return withAnswer(sheet, item, { result, judged: false, ...(result === 'na' && { typed: '' }) }, stamp);
}

/** Keeps what has been typed so far, without judging it: "8" may be on its way to "880". */
export const typeReading = (sheet, item, typed, stamp) => withAnswer(sheet, item, { typed }, stamp);

/** Judges a reading once its entry has ended. An NG that the inspector chose or described stays. */
export function judgeReading(sheet, item, stamp) {
  const { result, typed, judged } = answerOf(sheet, item);
  const { value = null } = parseReading(typed);
  const report = reportOf(sheet, item);
  const give = (verdict) =>
    verdict === result ? sheet : withAnswer(sheet, item, { result: verdict, judged: true }, stamp);

  if (value !== null && !isWithinLimits(value, item)) return give('ng');
  if (result === 'ng' && (!judged || !report || hasDetails(report))) return sheet;
  if (value === null) return result === 'na' && typed.trim() === '' ? sheet : give(null);
  // With no limits there is nothing to judge by, so the verdict is the inspector's.
  const hasLimits = item.min != null || item.max != null;
  return give(hasLimits || result === 'ok' ? 'ok' : null);
}

export const judgeAllReadings = (sheet, newStamp) =>
  sheet.items
    .filter((item) => item.answer === 'number')
    .reduce((judged, item) => judgeReading(judged, item, newStamp()), sheet);

export const changeReport = (draft, reportId, changes) => ({
  ...draft,
  reports: draft.reports.map((report) => (report.id === reportId ? { ...report, ...changes } : report)),
});

/** A stop-use report as it can be queued this instant: a missing or overlong comment doesn't hold it back. */
export function readyToSend(report) {
  const comment = hasDetails(report) ? report.comment.trim() : 'Marked as stop use. No details were given.';
  return reportSchema.parse({ ...report, comment: [...comment].slice(0, MAX_COMMENT_CHARACTERS).join('') });
}

/** Notes that a report has been queued ahead of its sheet. */
export const markFiled = (sheet, report) => ({
  ...sheet,
  reports: sheet.reports.filter((other) => other.id !== report.id),
  filed: { ...sheet.filed, [report.item_id]: report.id },
  filed_reports: [...sheet.filed_reports.filter((other) => other.id !== report.id), report],
});

/** What a record lacks by its schema, as `{field, message}`, or null. */
export function findProblem(schema, record) {
  const issue = schema.safeParse(record).error?.issues[0];
  return issue ? { field: issue.path[0], message: issue.message } : null;
}

export const findReportProblem = (report) => findProblem(reportSchema, report);

/** What keeps an item from being submitted, as `{field, message}`, or null. */
export function findItemProblem(item, { result, typed }, report) {
  if (item.answer === 'number') {
    const wantsReading = result === 'ok' || (result === null && typed.trim() === '');
    const message = wantsReading ? findReadingProblem(item, typed) : parseReading(typed).error;
    if (message) return { field: 'reading', message };
  }
  if (result === null) return { field: 'result', message: 'Answer this item to submit' };
  return report ? findReportProblem(report) : null;
}

export const findBlockedItems = (sheet) =>
  sheet.items.filter((item) => findItemProblem(item, answerOf(sheet, item), reportOf(sheet, item)));

/** The record to queue for a sheet with no blocked item. */
export function toInspection(sheet, timeZone) {
  const { id, site_id, machine_id, kind, method, performed_at, supersedes, returned_revision } = sheet;
  // A copy chosen before midnight and first answered after it is simply the new day's check.
  const isCopy = supersedes?.period === periodOf(kind, performed_at, timeZone);
  const answers = sheet.items.map((item) => {
    const { result, typed } = answerOf(sheet, item);
    const { unit, min, max } = item;
    return {
      item_id: item.id,
      item_text: item.text,
      result,
      ...(item.answer === 'number' && { answer: 'number', value: parseReading(typed).value, unit, min, max }),
      ...(result === 'ng' && { fault_id: reportOf(sheet, item)?.id ?? sheet.filed[item.id] }),
    };
  });
  const faults = [...sheet.filed_reports, ...sheet.reports].map((report) => reportSchema.parse(report));
  return {
    id,
    site_id,
    machine_id,
    kind,
    method,
    performed_at,
    supersedes_id: isCopy ? supersedes.id : null,
    answers,
    faults,
    ...(returned_revision && { returned_revision }),
  };
}
