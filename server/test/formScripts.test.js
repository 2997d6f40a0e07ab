import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import PDFDocument from 'pdfkit';
import { isolated, withoutIsolates } from '../forms/pdf/direction.js';
import { fontFor } from '../forms/pdf/fonts.js';
import { createTypesetter } from '../forms/pdf/typesetter.js';
import { csvRows, fetchForm, pageTexts } from './support/formFiles.js';
import { MORNING, aFault, anInspection } from './support/records.js';
import { startStandIn } from './support/standIn.js';
import { createWorld } from './support/world.js';

const standIn = await startStandIn({ now: MORNING, onDisk: true });
after(() => standIn.close());

const NAMES = {
  Korean: '김민수',
  Chinese: '陈伟',
  'Japanese, with forms used in names': '𠮷田\ufa19辻\u{e0100}',
  Thai: 'น้ำใจ',
  Lao: 'ສົມສັກ',
  Khmer: 'ស្រីពៅ',
  Myanmar: 'ကျော်ဇော',
  Devanagari: 'किशोर',
  Bengali: 'মোহাম্মদ',
  Tamil: 'முருகன்',
  Sinhala: 'පෙරේරා',
  Arabic: 'فاطمة',
  Hebrew: 'כהן',
};

async function machineListWith(machines) {
  const world = await createWorld(standIn);
  for (const machine of machines) await world.addMachine(machine);
  return (await pageTexts(await fetchForm(world.admin, world.site, 'machines.pdf'))).join(' ');
}

const typesetter = createTypesetter(new PDFDocument({ font: null }));
const wrap = (text, width = 500) => typesetter.wrap(text, width, { size: 10 }).map(withoutIsolates);

test('a name in each script reads back from the PDF as it was typed', async () => {
  const text = await machineListWith(Object.values(NAMES).map((name) => ({ name })));
  for (const [script, name] of Object.entries(NAMES)) assert.ok(text.includes(name), `${script}: ${text}`);
  assert.doesNotMatch(text, /\ufffd/);
});

test('accents typed apart are joined, and a character that no font has is shown and explained', async () => {
  const text = await machineListWith([{ name: 'Cần cẩu'.normalize('NFD'), owner: 'Łódź Ґанок\tአ' }]);
  assert.match(text, /Cần cẩu Mobile crane Łódź Ґанок \ufffd/);
  assert.match(text, /is a character that these fonts lack/);
});

test("names that need most of the font files fit in a form's memory", async () => {
  const everyFiftieth = (first, last) =>
    Array.from({ length: (last - first) / 50 }, (_, index) => String.fromCodePoint(first + index * 50)).join(
      '',
    );
  const names = (everyFiftieth(0x4e00, 0x9fff) + everyFiftieth(0xac00, 0xd7a3)).match(/.{1,25}/g);
  const text = await machineListWith(names.map((name) => ({ name, mgmt_no: name })));
  assert.ok(text.includes(`${names.length} machines.`));
});

test('signs that several scripts share have a font', () => {
  for (const sign of '،؟ـ।฿👍') assert.ok(fontFor(sign, 'regular'), sign);
});

test('a Bengali vowel has its opening form only at the start of a word', () => {
  const [opening, , inner] = fontFor('ক', 'regular').font.layout('কেকে').glyphs;
  assert.notEqual(opening.id, inner.id);
});

test('right-to-left words are put in page order line by line, with numbers and brackets the right way', () => {
  assert.deepEqual(
    wrap('מנוף (25 טון)').map((line) => line.split(' ')),
    [['(טון', '25)', 'מנוף']],
  );
  assert.deepEqual(
    wrap('אחת שתיים שלוש ארבע', 60).map((line) => line.split(' ')),
    [
      ['שתיים', 'אחת'],
      ['ארבע', 'שלוש'],
    ],
  );
});

test('a right-to-left name does not draw in the date that follows it', () => {
  assert.deepEqual(wrap(`${isolated('כהן')}, 4 Jan 2027`), ['כהן, 4 Jan 2027']);
});

test('Thai, which has no spaces, is wrapped between its words', () => {
  assert.deepEqual(wrap('ตรวจสอบเครื่องจักรก่อนใช้งาน', 50), ['ตรวจสอบ', 'เครื่องจักร', 'ก่อนใช้งาน']);
});

test('the marks that set a direction in a PDF stay out of the CSV', async () => {
  const world = await createWorld(standIn);
  const machine = await world.addMachine();
  await world.inspector.post('/faults', aFault(machine, { comment: NAMES.Arabic }));
  const { id } = await world.inspector.put(`/inspections/${randomUUID()}`, anInspection(machine));
  for (const guidance of [NAMES.Hebrew, 'Later'])
    await world.approver.put(`/inspections/${id}/guidance`, { guidance });
  const firstRow = async (name) => csvRows(await fetchForm(world.admin, world.site, name))[0];
  assert.equal(
    (await firstRow('machines.csv'))['Open fault details'],
    `Hydraulic hoses (Stop use): ${NAMES.Arabic}`,
  );
  assert.equal(
    (await firstRow('guidance.csv'))['Earlier guidance'],
    `${NAMES.Hebrew} (Demo Approver, 2027-01-06 07:30)`,
  );
});
