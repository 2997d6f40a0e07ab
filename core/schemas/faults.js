import { z } from 'zod';
import { MAX_COVERED_REPORTS } from '../limits.js';
import { SEVERITY_NAMES } from '../words.js';
import { comment, day, id, instant, optional, photoIds, requiredText } from './fields.js';
import { itemText } from './machines.js';

/** An item's id is kept as it was sent: the item itself may be gone by the time the record arrives. */
export const itemId = optional(requiredText('The item id', 64));

const hasEvidence = (entry) => entry.comment !== '' || entry.photo_ids.length > 0;

export const reportSchema = z
  .object({
    id,
    item_id: itemId,
    item_text: itemText,
    severity: z.enum(Object.keys(SEVERITY_NAMES), 'Choose “Stop use” or “Usable with caution”.'),
    comment,
    reported_at: instant,
    photo_ids: photoIds,
    repeats_id: optional(id),
  })
  .refine(hasEvidence, { path: ['comment'], error: 'Describe the fault, or add a photo.' })
  .refine((report) => report.repeats_id !== report.id, "A report can't repeat itself.");

/** A report that travels by itself. */
export const faultSchema = reportSchema.safeExtend({
  machine_id: id,
  site_id: id,
  inspection_id: optional(id),
});

export const correctionSchema = z
  .object({
    id,
    comment,
    corrected_at: day,
    photo_ids: photoIds,
    covers: optional(
      z
        .array(id)
        .min(1, 'A correction covers at least one report.')
        .max(MAX_COVERED_REPORTS, `A correction covers at most ${MAX_COVERED_REPORTS} reports.`),
    ),
  })
  .refine(hasEvidence, { path: ['comment'], error: 'Say what was done, or add a photo.' });
