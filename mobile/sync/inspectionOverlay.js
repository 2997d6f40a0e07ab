import { counts, ngItemsOf, overallResult } from '@eqi/core/inspections';
import { HISTORY_LENGTH } from '@eqi/core/limits';
import { periodOf } from '@eqi/core/periods';
import { sortedBy } from '@eqi/core/text';
import { byId, groupBy, slotOf } from './siteIndex.js';

/** A queued inspection, in the shape of the server's summary. */
export function queuedSummary({ record, step }, member, timeZone) {
  const { answers, faults, ...body } = step.body;
  return {
    supersedes_id: null,
    ...body,
    id: step.id,
    machine: record.machine,
    period: periodOf(body.kind, body.performed_at, timeZone),
    inspector_id: member.user_id,
    inspector_name: member.display_name,
    received_at: null,
    superseded_by: null,
    result: overallResult(answers),
    ng_items: ngItemsOf(answers),
    queued: true,
  };
}

// At one revision an inspection only moves on from "submitted", so either copy may be the later one.
const isLater = (row, other) =>
  !other ||
  row.revision > other.revision ||
  (row.revision === other.revision && other.status === 'submitted' && row.status !== 'submitted');

export const laterOf = (row, other) => (row && isLater(row, other) ? row : other);

/** `entries` are the steps that the download doesn't include. */
export function overlayInspections({ index, entries, member }) {
  const { site, history, returned } = index.snapshot;
  const own = entries.filter(({ record, step }) => step.type === 'inspection' && record.site_id === site.id);
  const summaryOf = (entry) =>
    laterOf(
      entry.step.reply ?? queuedSummary(entry, member, site.time_zone),
      index.inspections.get(entry.step.id),
    );
  const local = byId(own.map(summaryOf));
  const standing = own.filter(({ step }) => !step.problem).map(({ step }) => local.get(step.id));
  // A 409 tells the phone of a record that its download may lack.
  const rivals = own.flatMap(({ step }) => step.problem?.existing ?? []);

  const successors = new Map(
    standing.filter((row) => row.status !== 'draft').map((row) => [row.supersedes_id, row.id]),
  );
  const latest = (row) => {
    const known = local.get(row.id) ?? row;
    return successors.has(row.id)
      ? { ...known, superseded_by: known.superseded_by ?? successors.get(row.id) }
      : known;
  };
  // The server's word comes before the queue's.
  const slots = groupBy(
    sortedBy([...standing, ...rivals], (row) => Number(Boolean(row.queued))),
    (row) => slotOf(row.machine_id, row.kind, row.period),
  );
  const unsentIds = new Set(own.filter(({ step }) => !step.reply).map(({ step }) => step.id));

  return {
    countingFor(machineId, kind, period) {
      const slot = slotOf(machineId, kind, period);
      const stored = index.counting.get(slot);
      return [...(stored ? [stored] : []), ...(slots.get(slot) ?? [])].map(latest).find(counts);
    },
    history: sortedBy(
      [...byId([...local.values(), ...history]).values()],
      (row) => -Date.parse(row.performed_at),
    )
      .slice(0, HISTORY_LENGTH)
      .map(latest),
    returned: returned.filter(
      (row) => !unsentIds.has(row.id) && latest(row).status === 'returned' && counts(latest(row)),
    ),
  };
}
