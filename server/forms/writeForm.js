import { formatDateTime } from '@eqi/core/periods';
import { FORM_NAMES } from '@eqi/core/schemas/forms';
import { connectDatabase } from '../database.js';
import { writeCsv } from './csv.js';
import { guidanceList } from './guidanceList.js';
import { labelSheet } from './labelSheet.js';
import { machineList } from './machineList.js';
import { monthlyList } from './monthlyList.js';
import { writePdf } from './pdf/write.js';
import { preWorkList } from './preWorkList.js';
import { openSource } from './source.js';
import { describeSpan, listed } from './wording.js';

// Each has `layOut(pages, source)` for its PDF, and `csv(source)`, which gives `{columns, records}`.
const FORMS = {
  machines: machineList,
  'pre-work': preWorkList,
  monthly: monthlyList,
  guidance: guidanceList,
  'qr-codes': labelSheet,
};

async function write(db, request, output) {
  const { site, organization, printedAt, paper } = request;
  const form = FORMS[request.form];
  const source = await openSource(db, request, form);
  if (request.format === 'csv') return writeCsv(output, await form.csv(source), request);
  const period = form.describePeriod?.(source) ?? describeSpan(request);
  return writePdf(output, {
    paper,
    printedAt,
    landscape: form.landscape,
    heading: { title: FORM_NAMES[request.form], subtitle: listed([organization, site.name, period]) },
    footer: `Printed ${formatDateTime(printedAt, site.time_zone)} · Times in ${site.time_zone}`,
    layOut: (pages) => form.layOut(pages, source),
  });
}

/** One transaction reads the whole form, so its tables agree with each other while phones keep sending. */
export async function writeForm(database, request, output) {
  const db = connectDatabase(database);
  await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((trx) => write(trx, request, output));
  await db.destroy();
}
