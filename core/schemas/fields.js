import { z } from 'zod';
import { MAX_COMMENT_CHARACTERS, MAX_PHOTOS } from '../limits.js';
import { findTimeZone } from '../periods.js';
import { countCharacters } from '../text.js';

export const id = z.guid('must be a uuid').toLowerCase();

/** One of the keys of a table in `words.js`. */
export const oneOf = (names) => z.enum(Object.keys(names), `must be one of ${Object.keys(names).join(', ')}`);

/** Trimmed text of at most `max` code points. NUL goes, since PostgreSQL can't store it. */
export const text = (label, max) =>
  z
    .string(`${label} must be text.`)
    .overwrite((value) => value.replaceAll('\0', '').trim())
    .refine(
      (value) => value.length <= max || countCharacters(value) <= max,
      `${label} can be at most ${max} characters.`,
    );

export const requiredText = (label, max) => text(label, max).min(1, `${label} can't be empty.`);

/** Missing and null both read as `fallback`. */
export const optional = (schema, fallback = null) => schema.nullish().transform((value) => value ?? fallback);

export const comment = optional(text('A comment', MAX_COMMENT_CHARACTERS), '');

export const allDifferent = (values) => new Set(values).size === values.length;

export const photoIds = optional(
  z
    .array(id)
    .max(MAX_PHOTOS, `At most ${MAX_PHOTOS} photos fit.`)
    .refine(allDifferent, 'A photo is listed twice.'),
  [],
);

export const instant = z.iso.datetime({ offset: true, error: 'must be a time such as 2027-01-06T07:12:00Z' });

export const day = z.iso.date('must be a date such as 2027-01-06');

export const timeZone = z
  .string('Choose a time zone.')
  .overwrite((name) => findTimeZone(name) ?? name)
  .refine(findTimeZone, 'That time zone is not known. Choose one such as Europe/London.');

/** The first fault that a schema found, as a sentence. Messages that are not one follow their field's name. */
export function describeIssue({ path, message }) {
  if (message.endsWith('.')) return message;
  return `${path.join('.') || 'The request'}${message.startsWith('must') ? ' ' : ': '}${message}.`;
}
