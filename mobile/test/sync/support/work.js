// What the screens hand to the workspace.
import { randomUUID } from 'node:crypto';

const iso = (time) => new Date(time).toISOString();

export const aReport = (machine, now, fields) => ({
  id: randomUUID(),
  machine_id: machine.id,
  site_id: machine.site_id,
  item_id: 'item-0',
  item_text: 'Hydraulic hoses',
  severity: 'stop_use',
  comment: 'Dripping at the clamp',
  reported_at: iso(now),
  photo_ids: [],
  repeats_id: null,
  ...fields,
});

export const aCorrection = (fault, now, fields) => ({
  id: randomUUID(),
  fault_id: fault.id,
  machine_id: fault.machine_id,
  site_id: fault.site_id,
  comment: 'Hose replaced',
  corrected_at: iso(now).slice(0, 10),
  photo_ids: [],
  covers: fault.reports.map((report) => report.id),
  ...fields,
});

/** All OK, but for one NG for each of `reports`. */
export function anInspection(machine, now, { items = 3, reports = [], ...fields } = {}) {
  return {
    id: randomUUID(),
    machine_id: machine.id,
    site_id: machine.site_id,
    kind: 'pre_use',
    method: 'qr',
    performed_at: iso(now),
    supersedes_id: null,
    answers: Array.from({ length: items }, (_, index) => ({
      item_id: randomUUID(),
      item_text: `Condition of part ${index + 1} and of its fixings`,
      ...(reports[index] ? { result: 'ng', fault_id: reports[index].id } : { result: 'ok' }),
    })),
    faults: reports.map(({ machine_id, site_id, ...report }) => report),
    ...fields,
  };
}

export const aDraft = ({ id = randomUUID(), machine_id, site_id }, fields) => ({
  id,
  type: 'inspection',
  site_id,
  machine_id,
  reports: [],
  photo_ids: [],
  ...fields,
});

/** The body with which another phone would have sent this inspection. */
export const asSent = ({ id, ...inspection }, revision = 1) => ({
  ...inspection,
  status: 'submitted',
  revision,
});

export const essenceOf = (answers) =>
  answers.map(({ item_text, result, value, fault_id }) => [
    item_text,
    result,
    value ?? null,
    fault_id ?? null,
  ]);
