// A record is one thing that a worker did, stored with one write. Its steps are the requests that
// deliver it. A step with a `reply` is acknowledged, and is then part of the phone's copy of the site
// until a later download includes it. A step with a `problem` waits for the worker.
import { z } from 'zod';

const id = z.string();
const time = z.string().refine((text) => !Number.isNaN(Date.parse(text)));
const objects = z.custom((list) => Array.isArray(list) && list.every((entry) => entry instanceof Object));

const step = (type, body) =>
  z.object({
    type: z.literal(type),
    id,
    stamp: z.string(),
    body: z.object(body),
    reply: z.object({ id }).optional(),
    problem: z.object({ message: z.string() }).optional(),
  });

// Only what the phone itself reads is checked. Whether the content is acceptable is for the server to say.
export const RECORD = {
  name: 'record',
  schema: z.object({
    id,
    site_id: id,
    machine_id: id,
    machine: z.object({ mgmt_no: z.string() }),
    queued_at: time,
    steps: z.array(
      z.discriminatedUnion('type', [
        step('inspection', { revision: z.int(), performed_at: time, answers: objects, faults: objects }),
        step('report', { id, photo_ids: z.array(id) }),
        step('correction', { id, fault_id: id }),
        step('photo', { owner_id: id }),
        step('favorite', { starred: z.boolean() }),
      ]),
    ),
  }),
};

export const isUnsent = (entry) => !entry.reply;

export const stepOf = (record, type) => record?.steps.find((entry) => entry.type === type);

/**
 * The unsent work as a worker counts it: a map from an id to its records, the main one first. A report
 * that was sent ahead with "Report now" belongs to its inspection, and favourites don't count.
 */
export function groupUnsent(records) {
  const inspections = new Map(
    records.filter((record) => stepOf(record, 'inspection')).map((record) => [record.id, record]),
  );
  const groups = new Map();
  for (const record of records) {
    if (!record.steps.some(isUnsent) || stepOf(record, 'favorite')) continue;
    const main = inspections.get(stepOf(record, 'report')?.body.inspection_id) ?? record;
    if (!groups.has(main.id)) groups.set(main.id, [main]);
    if (main !== record) groups.get(main.id).push(record);
  }
  return groups;
}
