import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';

/** `columns` maps a heading to the function that gives its value for a record. */
export function writeCsv(output, { columns, records }) {
  const values = Object.values(columns);
  async function* rows() {
    yield Object.keys(columns);
    for await (const record of records) yield values.map((valueOf) => valueOf(record));
  }
  // Without the byte order mark Excel reads UTF-8 as the computer's own code page.
  const format = stringify({
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    cast: { boolean: (value) => (value ? 'Yes' : 'No') },
  });
  return pipeline(rows, format, output);
}
