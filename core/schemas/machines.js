import { z } from 'zod';
import { MAX_CHECKLIST_ITEMS } from '../limits.js';
import { KIND_NAMES } from '../words.js';
import { allDifferent, id, oneOf, optional, requiredText, text } from './fields.js';

export const itemText = requiredText('The item', 200);
export const unit = optional(text('The unit', 20));
export const answerType = z.enum(['okng', 'number']);

export const machineSchema = z.object({
  site_id: id,
  type_id: z.guid('Choose a type.').toLowerCase(),
  name: requiredText('The name', 100),
  mgmt_no: requiredText('The management number', 50),
  owner: optional(text('The owner company', 100), ''),
  nfc_tag_id: text('The NFC tag id', 64).nullish(),
});

export const itemSchema = z
  .object({
    id,
    text: itemText,
    hint: optional(text('The hint', 300), ''),
    answer: answerType,
    unit,
    min: optional(z.number()),
    max: optional(z.number()),
    critical: z.boolean().default(false),
    hidden: z.boolean().default(false),
  })
  .transform((item) => (item.answer === 'number' ? item : { ...item, unit: null, min: null, max: null }))
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: "The upper limit can't be below the lower limit.",
  });

export const machineItemsSchema = z.object({
  kind: oneOf(KIND_NAMES),
  items: z
    .array(itemSchema)
    .max(MAX_CHECKLIST_ITEMS, `A checklist holds at most ${MAX_CHECKLIST_ITEMS} items.`)
    .refine((items) => items.some((item) => !item.hidden), 'A checklist needs at least one visible item.')
    .refine((items) => allDifferent(items.map((item) => item.id)), 'An item is listed twice.'),
});
