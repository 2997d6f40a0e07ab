import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

const SURVIVING_NUMBER = /^(0|[1-9]\d{0,10})$/;
const DATE_AND_NUMBER_WORDS =
  /(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|(?<=\d ?)([et]|[ap]m?)|[年月日時分]/giu;
// Text that starts like a formula has its own guard.
const ONLY_FIGURES = /^(?![-+=@])[^\p{L}"\r\n]+$/u;
const MAX_TEXT_IN_A_FORMULA = 255;

/** Whether a spreadsheet might take this text, such as 007, 1-2 or DEC-01, for a number, date or truth value. */
function mightBeConverted(text) {
  if (!/\p{Nd}/u.test(text)) return /^(true|false)$/i.test(text);
  return (
    text.length <= MAX_TEXT_IN_A_FORMULA &&
    !SURVIVING_NUMBER.test(text) &&
    ONLY_FIGURES.test(text.replace(DATE_AND_NUMBER_WORDS, ' '))
  );
}

/** Marks a column of days or times, which a spreadsheet is meant to convert. */
export const dated = (valueOf) => Object.assign(valueOf, { isDated: true });

/** `columns` maps a heading to the function that gives its value for a record. */
export function writeCsv(output, { columns, records }, { spreadsheet }) {
  const values = Object.values(columns);
  async function* rows() {
    yield Object.keys(columns);
    for await (const record of records) yield values.map((valueOf) => valueOf(record));
  }
  // Quotes do not stop Excel from converting a cell. A formula that is only a text does.
  const keepAsText = (text, { index }) =>
    !values[index].isDated && mightBeConverted(text) ? { value: `="${text}"`, escape_formulas: false } : text;
  // Without the byte order mark Excel reads UTF-8 as the computer's own code page.
  const format = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { boolean: (value) => (value ? 'Yes' : 'No'), ...(spreadsheet && { string: keepAsText }) },
  });
  return pipeline(rows, format, output);
}
