// Turns what a worker did into a record's steps. Each function takes the steps stored so far, and
// gives them back unchanged when there is nothing new, so that a double tap queues once.
import { faultIdOf } from '@eqi/core/faults';
import { newStamp } from '../database/entries.js';

const newStep = (type, id, body) => ({ type, id, stamp: newStamp(), body });

const photoStep = ({ id, owner_kind, owner_id }) => newStep('photo', id, { owner_kind, owner_id });

const withPhotos = (step, owner_kind) => [
  step,
  ...(step.body.photo_ids ?? []).map((id) => photoStep({ id, owner_kind, owner_id: step.id })),
];

const says = (known, report) =>
  known.severity === report.severity && (known.comment ?? '').trim() === (report.comment ?? '').trim();

/**
 * `known` lists the reports that are queued or stored. A report never changes once queued, so one that
 * was edited since goes as a repeat that carries the edit.
 */
function newReportSteps(typed, { known, newId }) {
  const report = { ...typed, photo_ids: typed.photo_ids ?? [] };
  if (!known.some(({ id }) => id === report.id))
    return withPhotos(newStep('report', report.id, report), 'fault');
  const fault = known.filter((other) => faultIdOf(other) === faultIdOf(report));
  const photo_ids = report.photo_ids.filter((id) => !fault.some((other) => other.photo_ids.includes(id)));
  if (photo_ids.length === 0 && fault.some((other) => says(other, report))) return [];
  const id = newId();
  const repeat = { ...report, id, repeats_id: faultIdOf(report) };
  // A report needs a comment or a photo.
  const comment = report.comment?.trim() || (photo_ids.length > 0 ? '' : 'Report changed');
  return withPhotos(newStep('report', id, { ...repeat, comment, photo_ids }), 'fault');
}

/**
 * A report that went from memory is in no record once the app has ended, and the download that shows it may
 * not be stored either. So it is recorded as sent, with the photos that the server still awaits.
 */
function recoveredSteps({ id }, { downloaded, stepIds }) {
  const fault = !stepIds.has(id) && downloaded.find(({ reports }) => reports.some((sent) => sent.id === id));
  if (!fault) return [];
  const body = fault.reports.find((sent) => sent.id === id);
  const awaited = fault.photos.filter((photo) => photo.owner_id === id && !photo.uploaded);
  return [{ ...newStep('report', id, body), reply: { id, fault } }, ...awaited.map(photoStep)];
}

const reportSteps = (report, context) => [
  ...recoveredSteps(report, context),
  ...newReportSteps(report, context),
];

const extend = (steps, added) => (added.length > 0 ? [...steps, ...added] : steps);

export const addReport = (steps, report, context) => extend(steps, reportSteps(report, context));

export const addCorrection = (steps, correction) =>
  steps.length > 0 ? steps : withPhotos(newStep('correction', correction.id, correction), 'correction');

export const setStar = (machineId, starred) => [newStep('favorite', machineId, { starred })];

const contentOf = ({ machine_id, kind, performed_at, supersedes_id, answers }) =>
  JSON.stringify([machine_id, kind, performed_at, supersedes_id ?? null, answers]);

/** An inspection's reports as they travel by themselves. */
export const reportsOf = ({ id, machine_id, site_id, faults = [] }) =>
  faults.map((report) => ({ ...report, machine_id, site_id, inspection_id: id }));

/**
 * `stored` is the server's summary of this inspection, if the phone has one. An edit names the revision that
 * was returned, since its draft can outlast the copy of the site that it was opened from.
 */
export function addInspection(steps, { id, faults = [], returned_revision = 0, ...inspection }, context) {
  const { known, stored, now } = context;
  const added = reportsOf({ id, faults, ...inspection }).flatMap((report) => reportSteps(report, context));
  const earlier = steps.find((step) => step.type === 'inspection');
  const lastReturned = Math.max(returned_revision, stored?.status === 'returned' ? stored.revision : 0);
  const wasReturned = earlier?.reply && lastReturned >= earlier.body.revision;
  if (earlier && !wasReturned && contentOf(earlier.body) === contentOf(inspection))
    return extend(steps, added);

  // Each report is carried as it was first queued. One that the server has sent back needs no carrying.
  const queued = [...known, ...added.map((step) => step.body)].filter((report) => !report.received_at);
  const body = {
    ...inspection,
    faults: faults.flatMap((report) => queued.find((other) => other.id === report.id) ?? []),
    status: 'submitted',
    submitted_at: now,
    revision: Math.max(earlier?.body.revision ?? 0, stored?.revision ?? 0, returned_revision) + 1,
  };
  return [...steps.filter((step) => step !== earlier), ...added, newStep('inspection', id, body)];
}

export const withoutProblem = ({ problem, ...step }) => step;

/** After another phone got there first: count in place of its record, or be stored as "not counted". */
export function settleConflict(step, choice) {
  if (!step.problem?.existing) return step;
  const change =
    choice === 'copy'
      ? { supersedes_id: step.problem.existing.id }
      : { status: 'draft', supersedes_id: null };
  return newStep('inspection', step.id, { ...step.body, ...change, revision: step.body.revision + 1 });
}
