// Which steps may go now, and in what order.
import { isStopUse } from '@eqi/core/faults';
import { isUnsent } from '../database/records.js';

// A browser opens 6 connections to a server. One stays free for the download.
const MAX_IN_FLIGHT = 5;
const MAX_PHOTOS_IN_FLIGHT = 2;

const RANKS = { report: 1, inspection: 2, correction: 2, favorite: 2, photo: 3 };

export const isStopUseStep = (step) => step.type === 'report' && isStopUse(step.body);

export const rankOf = (step) => (isStopUseStep(step) ? 0 : RANKS[step.type]);

/** The ids that the server must have before it can take this step. A report names none. */
function namedBy({ type, body }) {
  if (type === 'correction') return [body.fault_id, ...(body.covers ?? [])];
  if (type !== 'inspection') return [];
  const isCarried = (id) => body.faults.some((report) => report.id === id);
  const reportIds = body.answers.map((answer) => answer.fault_id).filter((id) => id && !isCarried(id));
  return [body.supersedes_id, ...reportIds];
}

/**
 * Tells whether a step has nothing left to wait for. A refused step holds up only its own photos,
 * which the server can't take without it.
 */
export function readiness(entries) {
  const unsent = new Map(entries.filter(({ step }) => isUnsent(step)).map(({ step }) => [step.id, step]));
  const isOnItsWay = (id) => unsent.has(id) && !unsent.get(id).problem;
  return (step) =>
    step.type === 'photo' ? !unsent.has(step.body.owner_id) : !namedBy(step).some(isOnItsWay);
}

export function hasRoom(step, inFlight) {
  if (isStopUseStep(step)) return true;
  if (inFlight.length >= MAX_IN_FLIGHT) return false;
  return (
    step.type !== 'photo' || inFlight.filter(({ type }) => type === 'photo').length < MAX_PHOTOS_IN_FLIGHT
  );
}

/** With every connection taken, the newest record gives up its own to a report. It is the cheapest to repeat. */
export function displacedBy(step, inFlight) {
  if (step.type !== 'report' || inFlight.length < MAX_IN_FLIGHT) return undefined;
  return inFlight.findLast((other) => rankOf(other) === RANKS.inspection);
}
