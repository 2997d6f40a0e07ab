import { buildFault, faultIdOf } from '@eqi/core/faults';
import { stepOf } from '../database/records.js';
import { localReport } from './faultOverlay.js';
import { laterOf, queuedSummary } from './inspectionOverlay.js';

function faultsOfQueued({ answers, faults: carried }, { record, view, member }) {
  const named = new Set(answers.map((answer) => answer.fault_id));
  const open = view?.faultsOf(record.machine_id) ?? [];
  const shown = open.filter((fault) => fault.reports.some((report) => named.has(report.id)));
  const missing = carried.filter((report) => !shown.some((fault) => fault.id === faultIdOf(report)));
  const alone = (report) => buildFault({ reports: [localReport(report, member)] });
  return [...shown, ...missing.map((report) => ({ ...alone(report), machine: record.machine, photos: [] }))];
}

/** The whole inspection if the phone has it, else its summary, else undefined. */
export function findInspection(id, { outbox, snapshot, view, member, sites }) {
  const { returned = [], history = [], counting = [] } = snapshot ?? {};
  const rivals = outbox.steps().flatMap(({ step }) => step.problem?.existing ?? []);
  const isIt = (row) => row.id === id;
  const downloaded = returned.find(isIt) ?? history.find(isIt) ?? counting.find(isIt) ?? rivals.find(isIt);
  const record = outbox.get(id);
  const step = stepOf(record, 'inspection');
  const superseded_by = view?.history.find((row) => row.supersedes_id === id && row.status !== 'draft')?.id;
  const marked = (row) => row && { ...row, superseded_by: row.superseded_by ?? superseded_by ?? null };
  if (!step) return marked(downloaded);

  const { answers } = step.body;
  if (!step.reply) {
    const timeZone = sites.find((site) => site.id === record.site_id)?.time_zone ?? 'UTC';
    const faults = faultsOfQueued(step.body, { record, view, member });
    return marked({ ...queuedSummary({ record, step }, member, timeZone), answers, faults, trail: [] });
  }
  const summary = laterOf(step.reply, downloaded);
  if (summary.revision !== step.reply.revision || answers.length === 0) return marked(summary);
  const whole = { trail: [], ...step.reply, answers, ...summary };
  return marked({ ...whole, faults: whole.faults.map((fault) => view?.faultById(fault.id) ?? fault) });
}
