// Clears away what the server is known to have. Nothing unsent is touched, whoever it belongs to.
import { holdsSite } from '@eqi/core/permissions';
import { isUnsent } from '../database/records.js';
import { readWork } from '../database/unsentWork.js';

// A photo that nothing names may be on its way into a draft, or open in an editor.
const STRAY_PHOTO_AGE_MS = 24 * 60 * 60_000;

const holdsUnsent = (record) => record.steps.some(isUnsent);

export async function prunePhotos({ storage, clock, photoFiles, outbox }) {
  const steps = new Map(outbox.steps().map(({ step }) => [step.id, step]));
  const isSpare = ({ id, saved_at }) =>
    steps.has(id) ? !isUnsent(steps.get(id)) : clock.now() - new Date(saved_at) > STRAY_PHOTO_AGE_MS;
  const spare = (await photoFiles.list()).filter(isSpare);
  if (spare.length === 0) return;

  // Searching the text finds a photo wherever a screen put it, and in a record that can't be read.
  const texts = (await readWork(storage)).flatMap(({ drafts, records, unreadable }) => [
    ...[...drafts, ...records.filter(holdsUnsent)].map((data) => JSON.stringify(data)),
    ...unreadable.map((entry) => entry.text),
  ]);
  const isNamed = (id) => texts.some((text) => text === undefined || text.includes(id));
  for (const { id } of spare) if (!isNamed(id)) await photoFiles.remove(id);
}

/**
 * Removes the sent records that a stored copy includes. The user's last 30 inspections stay, to be read
 * offline, and so does a report whose checklist is not sent yet.
 */
export async function pruneRecords({ outbox, drafts, copy, member }) {
  const { site, history } = copy.snapshot;
  const included = new Set(copy.includes);
  const wanted = new Set([...drafts.list(), ...outbox.list().filter(holdsUnsent)].map(({ id }) => id));
  const recent = new Set(history.map(({ id }) => id));
  const isSpent = (record) =>
    (record.site_id === site.id || !holdsSite(member, record.site_id)) &&
    !recent.has(record.id) &&
    record.steps.every(
      (step) => step.reply && included.has(step.stamp) && !wanted.has(step.body.inspection_id),
    );
  for (const { id } of outbox.list().filter(isSpent)) {
    await outbox.update(id, (stored) => (stored && isSpent(stored) ? undefined : stored));
  }
}
