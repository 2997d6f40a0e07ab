import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { labelPayload } from '@eqi/core/labels';
import sharp from 'sharp';
import { csvRows, fetchForm, findQrCodes, pageSizes, pageTexts, printPages } from './support/formFiles.js';
import { MORNING, aFault, anInspection } from './support/records.js';
import { startStandIn } from './support/standIn.js';
import { createWorld } from './support/world.js';

const standIn = await startStandIn({ now: MORNING, onDisk: true });
after(() => standIn.close());

async function siteWith(count) {
  const world = await createWorld(standIn);
  const machines = [];
  while (machines.length < count) machines.push(await world.addMachine());
  return { world, machines, fetchFile: (name, query) => fetchForm(world.admin, world.site, name, query) };
}

async function decodeLabels(file) {
  const codes = await Promise.all((await printPages(file)).map(findQrCodes));
  return codes.map((ofPage) => ofPage.map(({ text }) => text).sort());
}

const payloadsOf = (machines) => machines.map(({ qr_code }) => labelPayload(qr_code)).sort();

for (const [paper, width, height] of [
  ['a4', 595, 841],
  ['letter', 612, 792],
]) {
  test(`every label on ${paper} paper decodes, and a retired machine has none`, async () => {
    const { world, machines, fetchFile } = await siteWith(13);
    await world.admin.post(`/machines/${machines.pop().id}/retire`);
    const file = await fetchFile('qr-codes.pdf', { paper });
    assert.deepEqual(await decodeLabels(file), [machines.slice(0, 10), machines.slice(10)].map(payloadsOf));
    const [{ originalWidth, originalHeight }] = await pageSizes(file);
    assert.deepEqual([originalWidth, originalHeight].map(Math.floor), [width, height]);
  });
}

test('a sheet holds only the chosen machines', async () => {
  const { machines, fetchFile } = await siteWith(3);
  const chosen = [machines[0], machines[2]];
  const file = await fetchFile('qr-codes.pdf', { qr_codes: chosen.map(({ qr_code }) => qr_code).join(',') });
  assert.deepEqual(await decodeLabels(file), [payloadsOf(chosen)]);
});

test('the longest number and name print whole, and leave four clear modules round the code', async () => {
  const { world, fetchFile } = await siteWith(0);
  const [mgmt_no, name] = ['W'.repeat(50), '機'.repeat(100)];
  await world.addMachine({ mgmt_no, name });
  const file = await fetchFile('qr-codes.pdf');
  assert.ok((await pageTexts(file))[0].replaceAll(' ', '').includes(mgmt_no + name));

  const [picture] = await printPages(file, 300);
  const [{ left, top, size }] = await findQrCodes(picture);
  const margin = Math.floor((size / 21) * 4) - 4;
  const strip = { left: left + size + 2, top: top - margin, width: margin, height: size + 2 * margin };
  const pixels = await sharp(picture).extract(strip).greyscale().raw().toBuffer();
  assert.ok(pixels.every((grey) => grey === 255));
});

test('a table repeats its header on every page, and no record is dropped or doubled', async () => {
  const { world, machines, fetchFile } = await siteWith(30);
  for (const machine of machines) {
    // More records than one read holds, many with the same time.
    for (let count = 0; count < 18; count += 1) {
      await world.inspector.put(`/inspections/${randomUUID()}`, anInspection(machine, { status: 'draft' }));
    }
  }
  const pages = await pageTexts(await fetchFile('pre-work.pdf'));
  const withChecks = pages.filter((text) => text.includes('Not counted'));
  assert.ok(withChecks.length > 10);
  for (const text of withChecks) assert.match(text, /Machine Performed Submitted Received Inspector Result/);
  assert.equal(pages.join(' ').match(/Not counted/g).length, 540);
  const ids = csvRows(await fetchFile('pre-work.csv')).map((row) => row['Inspection id']);
  assert.deepEqual([ids.length, new Set(ids).size], [540, 540]);
});

test('a row taller than a page runs on, and loses no line', async () => {
  const { world, machines, fetchFile } = await siteWith(1);
  const lines = Array.from({ length: 100 }, (_, index) => `L${index}x`);
  await world.inspector.post('/faults', aFault(machines[0], { comment: lines.join('\n') }));
  const pages = await pageTexts(await fetchFile('machines.pdf'));
  assert.equal(pages.length, 3);
  assert.deepEqual(pages.join(' ').match(/L\d+x/g), lines);
});

test("a check keeps its day when the site's time zone is changed", async () => {
  const { world, machines, fetchFile } = await siteWith(1);
  await world.inspector.put(`/inspections/${randomUUID()}`, anInspection(machines[0]));
  await world.admin.put(`/sites/${world.site.id}`, { ...world.site, time_zone: 'Pacific/Honolulu' });
  const rows = csvRows(await fetchFile('pre-work.csv', { from: '2027-01-06', to: '2027-01-06' }));
  assert.deepEqual(
    rows.map((row) => [row.Date, row.Performed]),
    [['2027-01-06', '2027-01-05 21:30']],
  );
});
