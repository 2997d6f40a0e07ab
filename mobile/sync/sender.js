import { isUnsent } from '../database/records.js';
import { createBackoff } from './backoff.js';
import { deliver } from './deliver.js';
import { displacedBy, hasRoom, isStopUseStep, rankOf, readiness } from './order.js';

const LONGEST_WAIT_MS = 60_000;
const LONGEST_STOP_USE_WAIT_MS = 5000;
const STALE_REPORT_MS = 1000;

const isDue = (step) => isUnsent(step) && !step.problem;

/**
 * Sends the outbox's steps. What is in flight and what is waiting live only in memory, so a killed
 * app leaves nothing to unlock.
 */
export function createSender({ api, clock, photoFiles, tabs, outbox, onChange, onAnswer, onDrained }) {
  const flights = new Map();
  const backoffs = new Map();
  // The link's own backoff keeps 500 waiting records from each trying a dead network.
  const link = createBackoff({ clock, longestMs: LONGEST_WAIT_MS, onOver: flush });
  let delivered = false;
  let closed = false;

  const failuresOf = (step) => backoffs.get(step.stamp)?.failures ?? 0;

  function mayTry(step) {
    if (flights.has(step.id) || backoffs.get(step.stamp)?.waiting) return false;
    return isStopUseStep(step) || !(step.type === 'report' ? link.held : link.waiting);
  }

  // While the link is failing, steps take turns, so that a few that always fail can't starve the rest.
  const byTurn = ({ step: a }, { step: b }) =>
    (link.failures > 0 && rankOf(a) > 1 && rankOf(b) > 1 ? failuresOf(a) - failuresOf(b) : 0) ||
    rankOf(a) - rankOf(b);

  function flush() {
    if (closed) return;
    const isReady = readiness(outbox.steps());
    const inFlight = [...flights.values()].map((flight) => flight.step);
    const due = outbox.steps().filter(({ step }) => isDue(step) && mayTry(step));
    for (const { record, step } of due.sort(byTurn)) {
      flights.get(displacedBy(step, inFlight)?.id)?.controller.abort();
      if (!hasRoom(step, inFlight) || flights.has(step.id) || !isReady(step)) continue;
      inFlight.push(step);
      fly(record.id, step);
    }
    if (delivered && flights.size === 0) {
      delivered = false;
      onDrained();
    }
    onChange();
  }

  async function fly(recordId, step) {
    const controller = new AbortController();
    flights.set(step.id, { step, controller, startedAt: clock.now() });
    const send = () => attempt(recordId, step, controller.signal);
    // Tabs take turns at a step. A report takes no lock, since a sleeping tab might hold it.
    const sendInTurn = () =>
      tabs.withLock(`eqi-send-${step.id}`, async () => {
        await outbox.reload(recordId);
        if (outbox.get(recordId)?.steps.some((other) => other.stamp === step.stamp && isDue(other)))
          await send();
      });
    await (tabs && step.type !== 'report' ? sendInTurn() : send()).catch((error) =>
      backOff(step, { reason: error.message }),
    );
    flights.delete(step.id);
    flush();
  }

  async function attempt(recordId, step, signal) {
    const { setback, ...outcome } = await deliver(step, { api, photoFiles, signal });
    if (signal.aborted) return;
    onAnswer(!setback?.offline);
    if (setback) {
      link.fail(setback);
      return backOff(step, setback);
    }
    link.reset();
    await settle(recordId, step, outcome);
    backoffs.delete(step.stamp);
    delivered = true;
  }

  // The stamp keeps a late reply from settling content that was queued after its request left.
  function settle(recordId, step, outcome) {
    const replaceWith = (next) =>
      outbox.updateSteps(recordId, (stored) =>
        stored.stamp === step.stamp && isUnsent(stored) ? next : stored,
      );
    if (outcome.problem) return replaceWith(step.type === 'favorite' ? undefined : { ...step, ...outcome });
    // On a full phone the answers, which the server now has, make room for the reply.
    return replaceWith({ ...step, ...outcome }).catch(() =>
      replaceWith({ ...step, ...outcome, body: { ...step.body, answers: [], faults: [] } }),
    );
  }

  function backOff(step, setback) {
    if (closed) return;
    const longestMs = isStopUseStep(step) ? LONGEST_STOP_USE_WAIT_MS : LONGEST_WAIT_MS;
    if (!backoffs.has(step.stamp))
      backoffs.set(step.stamp, createBackoff({ clock, longestMs, onOver: flush }));
    backoffs.get(step.stamp).fail(setback);
  }

  return {
    flush,
    isSending: (step) => flights.has(step.id),
    reasonFor: (step) => backoffs.get(step.stamp)?.reason ?? link.reason,

    /** Tries everything now. A report that left on the old link starts again, rather than wait for its timeout. */
    hurry() {
      for (const backoff of [link, ...backoffs.values()]) backoff.reset();
      for (const { step, controller, startedAt } of flights.values()) {
        if (step.type === 'report' && Math.abs(clock.now() - startedAt) > STALE_REPORT_MS) controller.abort();
      }
      flush();
    },

    close() {
      closed = true;
      for (const backoff of [link, ...backoffs.values()]) backoff.stop();
      for (const { controller } of flights.values()) controller.abort();
    },
  };
}
