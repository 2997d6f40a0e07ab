// Stop-use reports that are on this phone but not in this user's queue: those in drafts, and those that
// other users of the phone have yet to send. They all show "Do not use".
import { isStopUse } from '@eqi/core/faults';
import { isUnsent } from '../database/records.js';
import { localReport } from './faultOverlay.js';
import { isStopUseStep } from './order.js';

const TYPING_PAUSE_MS = 1000;

const inDrafts = (entries, member) =>
  entries.flatMap(({ started_at, draft: { id, machine_id, site_id, reports = [] } }) =>
    reports.filter(isStopUse).map((report) => {
      const place = { machine_id, site_id, reported_at: report.reported_at ?? started_at };
      return localReport(report, member, { ...place, draft_id: id });
    }),
  );

const inQueue = (records, member) =>
  records
    .flatMap((record) => record.steps)
    .filter((step) => isStopUseStep(step) && isUnsent(step))
    .map((step) => localReport(step.body, member, { queued: true }));

const identify = (reports) => reports.map((report) => `${report.id} ${report.repeats_id}`).join();

/** A report counts at once. Its words follow when typing pauses, so that a key press doesn't rebuild the view. */
export function createHeldReports({ clock, onChange }) {
  let own = [];
  let others = [];
  let all = [];
  let timer;

  function publish(change) {
    ({ own, others } = { own, others, ...change });
    all = [...own, ...others];
    onChange();
  }

  return {
    list: () => all,

    setDrafts(entries, member) {
      const next = inDrafts(entries, member);
      clock.clearTimeout(timer);
      if (identify(next) !== identify(own)) publish({ own: next });
      else if (JSON.stringify(next) !== JSON.stringify(own)) {
        timer = clock.setTimeout(() => publish({ own: next }), TYPING_PAUSE_MS);
      }
    },

    /** Takes what `readWork` gives for the phone's other users. */
    setOthers: (work) =>
      publish({
        others: work.flatMap(({ account, drafts, records }) => [
          ...inQueue(records, account?.member),
          ...inDrafts(drafts, account?.member),
        ]),
      }),

    close: () => clock.clearTimeout(timer),
  };
}
