const DIGIT = /\p{Nd}/u;
const MAX_READING = 1e12;

// Unicode lays out each script's digits as a run of ten that starts at zero.
function toAsciiDigit(digit) {
  let distance = 0;
  while (DIGIT.test(String.fromCodePoint(digit.codePointAt(0) - distance - 1))) distance += 1;
  return String(distance % 10);
}

const toAscii = (text) =>
  text
    .trim()
    .replace(/\p{Nd}/gu, toAsciiDigit)
    .replace(/[．。٫]/g, '.')
    .replace(/[，、]/g, ',')
    .replace(/^[-−－–ー]\s*/, '-')
    .replace(/^[+＋]\s*/, '')
    .replace(/\s/g, ' ');

const COMMA_OR_THOUSANDS = /^-?[1-9]\d{0,2},\d{3}$/;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^-?[1-9]\d{0,2}([ ,.])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/**
 * Reads a number as a worker types it. Gives `{value}`, where blank is null, or `{error}`.
 * A single point is always the decimal point, as in the limits that the app shows.
 */
export function parseReading(typed) {
  const text = toAscii(typed);
  if (text === '') return { value: null };
  if (COMMA_OR_THOUSANDS.test(text)) {
    return {
      error: `${text} could be read two ways. Type ${text.replace(',', '')} or ${text.replace(',', '.')}.`,
    };
  }
  const digits = PLAIN.test(text) ? text : GROUPED.test(text) && text.split(GROUPED.exec(text)[1]).join('');
  if (!digits) return { error: `“${typed.trim()}” is not a number. Type digits, such as 12 or 0.7.` };
  // Adding zero turns -0 into 0.
  const value = Number(digits.replace(',', '.')) + 0;
  return Math.abs(value) < MAX_READING ? { value } : { error: 'That number is too large to be a reading.' };
}

/** Limits are inclusive, and either may be missing. */
export const isWithinLimits = (value, { min, max }) =>
  (min == null || value >= min) && (max == null || value <= max);

export const describeReading = (value, unit) => (unit ? `${value} ${unit}` : String(value));

/** "850 to 900 kPa", "at least 2 mm", or null for an item with no limits. */
export function describeLimits({ min, max, unit }) {
  if (min != null && max != null) return `${min} to ${describeReading(max, unit)}`;
  if (min != null) return `at least ${describeReading(min, unit)}`;
  if (max != null) return `at most ${describeReading(max, unit)}`;
  return null;
}
