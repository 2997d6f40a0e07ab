import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buffer } from 'node:stream/consumers';
import { labelPayload } from '@eqi/core/labels';
import { FORM_NAMES } from '@eqi/core/schemas/forms';
import sharp from 'sharp';
import { csvRows, findQrCodes, pageTexts, printPages } from '../server/test/support/formFiles.js';
import { itemCard, shown, tap } from './support/checklist.js';
import { audit, button, startOffice } from './support/office.js';

async function download(page, format) {
  const saved = page.waitForEvent('download', { timeout: 60_000 });
  await button(page, `Download ${format}`).click();
  await page.getByRole('progressbar', { name: 'Making the form' }).waitFor();
  const file = await saved;
  return { name: file.suggestedFilename(), bytes: await buffer(await file.createReadStream()) };
}

test('check 12: the monthly inspection list is a PDF with each machine and its results', async (t) => {
  const page = await (await startOffice(t)).open('forms');
  await page.getByRole('radio', { name: 'Monthly inspection list' }).check();
  const { name, bytes } = await download(page, 'PDF');
  assert.equal(name, 'Demo Site_monthly_2027-01-01_2027-01-31.pdf');
  const text = (await pageTexts(bytes)).join(' ');
  assert.match(
    text,
    /^Monthly inspection list Demo Construction · Demo Site · Fri 1 Jan 2027 to Sun 31 Jan 2027/,
  );
  assert.match(text, /MC-003 移動式クレーン Mon 4 Jan 2027 Иванов NG: Mirrors Approved Demo Approver/);
  assert.match(text, /1 Wire rope condition OK 2 Tyre pressure OK 880 kPa/);
  assert.match(text, /MC-20 Old crane Not inspected/);
  await audit(page, 'forms');

  await button(page, 'Last month').click();
  const december = csvRows((await download(page, 'CSV')).bytes);
  assert.deepEqual(
    december.map((row) => `${row.Month} ${row.Status}`),
    Array(4).fill('="2026-12" Not inspected'),
  );
});

test('each of the five forms downloads as a PDF and as a CSV that keeps 007 as text', async (t) => {
  const { open, world, crane } = await startOffice(t);
  await world.admin.put(`/machines/${crane.id}`, { ...crane, mgmt_no: '007' });
  const page = await open('forms');
  for (const name of Object.values(FORM_NAMES)) {
    await page.getByRole('radio', { name }).check();
    const [firstPage] = await pageTexts((await download(page, 'PDF')).bytes);
    assert.match(firstPage, new RegExp(`^${name} .* 007 移動式クレーン`));
    const [firstRow] = csvRows((await download(page, 'CSV')).bytes);
    assert.equal(firstRow['Management number'], '="007"');
  }
});

test("a bad range and the server's refusal are each explained on the page", async (t) => {
  const { open, standIn } = await startOffice(t);
  const page = await open('forms?form=pre-work');
  await page.getByLabel('From', { exact: true }).fill('2027-02-01');
  await button(page, 'Download PDF').click();
  await page.getByRole('alert').getByText("The last day can't be before the first day.").waitFor();
  await button(page, 'This month').click();
  standIn.switches.status = 429;
  await button(page, 'Download PDF').click();
  await page.getByRole('alert').getByText('Too many tries.').waitFor();
});

test("check 2: a printed label opens its machine's checklist through the app's scanner", async (t) => {
  const { open, openPhone, world, crane, standIn } = await startOffice(t);
  const page = await open('forms?form=qr-codes');
  await page.getByLabel('Labels for').selectOption('Chosen machines');
  await button(page, 'Download PDF').click();
  await page.getByRole('alert').getByText('Choose at least one machine.').waitFor();
  await page.getByRole('checkbox', { name: 'MC-003' }).check();
  const [sheet] = await printPages((await download(page, 'PDF')).bytes);
  await audit(page, 'forms-labels');
  const codes = await findQrCodes(sheet);
  assert.deepEqual(
    codes.map(({ text }) => text),
    [labelPayload(crane.qr_code)],
  );

  const [{ left, top, size }] = codes;
  const label = { left: left - 60, top: top - 60, width: size * 3, height: size + 120 };
  const phone = await openPhone({ as: world.inspector });
  await phone.page.clock.setSystemTime(standIn.clock.now());
  await phone.showLabel(await sharp(sheet).extract(label).toBuffer());
  await tap(phone.page, 'Scan QR');
  await itemCard(phone.page, 1).waitFor();
  await shown(phone.page, 'MC-003 · 移動式クレーン').waitFor();
});
