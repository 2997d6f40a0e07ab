import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { FORM_NAMES } from '@eqi/core/schemas/forms';
import { csvRows, fetchForm, pageTexts } from './support/formFiles.js';
import { JANUARY, playSiteWeek } from './support/siteWeek.js';
import { startStandIn } from './support/standIn.js';

const standIn = await startStandIn({ onDisk: true });
after(() => standIn.close());
const { world, otherSite } = await playSiteWeek(standIn);

const fetchFile = (name, span = JANUARY, site = world.site) => fetchForm(world.admin, site, name, span);
const textOf = async (form, ...rest) => (await pageTexts(await fetchFile(`${form}.pdf`, ...rest))).join(' ');
const rowsOf = async (form, ...rest) => csvRows(await fetchFile(`${form}.csv`, ...rest));
const pick = (rows, ...headings) => rows.map((row) => headings.map((heading) => row[heading]));

function assertHolds(text, ...phrases) {
  for (const phrase of phrases) assert.ok(text.includes(phrase), `“${phrase}” is not in: ${text}`);
}

for (const [form, title] of Object.entries(FORM_NAMES)) {
  test(`F1: ${title} has its heading and footer on every page, and lacks no glyph`, async () => {
    const pages = await pageTexts(await fetchFile(`${form}.pdf`));
    pages.forEach((text, index) => {
      assertHolds(
        text,
        title,
        'Demo Construction · Demo Site',
        'Printed 6 Jan 2027, 12:00 · Times in Asia/Tokyo',
      );
      assertHolds(text, `Page ${index + 1} of ${pages.length}`);
      if (form !== 'qr-codes') assertHolds(text, 'Fri 1 Jan 2027 to Sun 31 Jan 2027');
      assert.ok(!text.includes('\ufffd'));
    });
    assertHolds(pages[0], '移動式クレーン');
  });
}

test('the grid marks faults and days out of service, and is blank once a machine has left', async () => {
  assertHolds(
    await textOf('pre-work'),
    'MC-003 移動式クレーン OK A OK AFX – X – FX OK R – MC-10',
    '=SUM(A1:A9) – – – – – NG WFX MC-20',
    'Old crane – – OK W – MC-30',
    'Lent crane – N/A W – Checks',
  );
});

test('F1: the pre-work list names every record, counted or not, and each fault with its correction', async () => {
  const at = (time) => `${time} `.repeat(3).trim();
  assertHolds(
    await textOf('pre-work'),
    `${at('1 Jan 2027, 07:10')} Nguyễn OK Approved Demo Approver 1 Jan 2027, 07:10`,
    `${at('5 Jan 2027, 07:10')} Nguyễn OK Superseded`,
    `${at('5 Jan 2027, 07:15')} Demo Inspector OK Not counted`,
    `${at('5 Jan 2027, 13:00')} Иванов OK Returned`,
    'Reported 2 Jan 2027, 14:00 by Nguyễn. Stop use: Boom hose burst',
    'Corrected Mon 4 Jan 2027 by Demo Repairer: Hose replaced',
  );
});

test("the pre-work CSV has a row an answer, on the site's days, for exactly the days asked for", async () => {
  const rows = await rowsOf('pre-work', { from: '2027-01-02', to: '2027-01-05' });
  assert.deepEqual(
    pick(rows, 'Performed', 'Management number', 'Status', 'Counts', 'Out of service that day'),
    [
      ['2027-01-02 07:10', 'MC-003', 'Approved', 'Yes', 'Yes'],
      ['2027-01-02 07:30', 'MC-30', 'Submitted', 'Yes', 'No'],
      ['2027-01-03 07:10', 'MC-20', 'Submitted', 'Yes', 'No'],
      ['2027-01-05 07:10', 'MC-003', 'Superseded', 'No', 'No'],
      ['2027-01-05 07:15', 'MC-003', 'Not counted', 'No', 'No'],
      ['2027-01-05 13:00', 'MC-003', 'Returned', 'Yes', 'No'],
    ],
  );
});

test('the monthly list has readings and faults, and names the machines not inspected', async () => {
  assertHolds(
    await textOf('monthly'),
    'Machines inspected: 1 of 4.',
    'MC-003 移動式クレーン Mon 4 Jan 2027 Иванов NG: Mirrors Approved Demo Approver',
    'MC-20 Old crane Not inspected Retired Mon 4 Jan 2027',
    'MC-30 Lent crane Not inspected Moved away Sun 3 Jan 2027',
    '2 Tyre pressure OK 880 kPa 850 to 900 kPa',
    '5 Mirrors NG',
    'Usable with caution: Left mirror cracked',
  );
  assert.deepEqual(pick(await rowsOf('monthly'), 'Item', 'Reading', 'Fault comment', 'Status').slice(2, 6), [
    ['Coolant protection', '-25.5', '', 'Approved'],
    ['Fly jib', '', '', 'Approved'],
    ['Mirrors', '', 'Left mirror cracked', 'Approved'],
    ['', '', '', 'Not inspected'],
  ]);
});

test('a machine inspected earlier in the month than the period is not called uninspected', async () => {
  assert.deepEqual(pick(await rowsOf('monthly', { from: '2027-01-05', to: '2027-01-06' }), 'Status'), [
    ['Inspected Mon 4 Jan 2027, outside this period'],
    ['Not inspected'],
  ]);
});

test('the machine list gives each machine as it stood when the period ended', async () => {
  const listFor = async (from, to, site) =>
    pick(
      await rowsOf('machines', { from, to }, site),
      'Management number',
      'Status',
      'Last pre-use check',
      'Open faults',
    );
  assert.deepEqual(await listFor('2027-01-01', '2027-01-02'), [
    ['MC-003', 'Out of service', '2027-01-02', '1'],
    ['MC-10', 'Active', '', '0'],
    ['MC-20', 'Active', '', '0'],
    ['MC-30', 'Active', '2027-01-02', '0'],
  ]);
  assert.deepEqual(await listFor('2027-01-01', '2027-01-31'), [
    ['MC-003', 'Active', '2027-01-05', '1'],
    ['MC-10', 'Out of service', '2027-01-06', '1'],
    ['MC-20', 'Retired', '2027-01-03', '0'],
    ['MC-30', 'Moved away', '2027-01-02', '0'],
  ]);
  assert.deepEqual(
    (await listFor('2027-01-05', '2027-01-31')).map(([number]) => number),
    ['MC-003', 'MC-10'],
  );
  assert.deepEqual(await listFor('2027-01-01', '2027-01-02', otherSite), []);
  assert.deepEqual(await listFor('2027-01-01', '2027-01-31', otherSite), [
    ['MC-30', 'Out of service', '', '1'],
  ]);
});

test("a fault reported after a machine left is on its new site's form only", async () => {
  assertHolds(await textOf('pre-work', JANUARY, otherSite), 'Seen at the other site');
  assert.doesNotMatch(await textOf('pre-work'), /Seen at the other site/);
});

test('the guidance results hold guidance, what it replaced, and return reasons', async () => {
  assertHolds(await textOf('guidance'), 'Use a banksman', 'Earlier: Order a mirror', 'Check the horn again');
  assert.deepEqual(
    pick(await rowsOf('guidance'), 'Date', 'Inspector', 'Approver', 'Guidance', 'Return reasons'),
    [
      ['2027-01-04', 'Иванов', 'Demo Approver', 'Use a banksman until it is replaced', ''],
      ['2027-01-05', 'Иванов', 'Demo Approver', '', 'Check the horn again'],
    ],
  );
});

test('a CSV is marked as UTF-8 for Excel, and a cell that starts like a formula stays text', async () => {
  const file = await fetchFile('machines.csv');
  assert.deepEqual([...file.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
  assert.deepEqual(pick(csvRows(file), 'Machine', 'Owner').slice(0, 2), [
    ['移動式クレーン', 'Demo Plant Hire'],
    ["'=SUM(A1:A9)", 'Łódź Ґанок, "Hire"'],
  ]);
});

test('for a spreadsheet, text that it would take for a number or a date stays text, and our dates do not', async () => {
  const site = await world.addSite();
  const converted = [
    '007',
    '1-2',
    '1/2',
    '1.10',
    '1E5',
    '123456789012',
    'DEC-01',
    '2024-01-03',
    '1月2日',
    'TRUE',
  ];
  const safe = ['12', 'A-1', 'E5', 'MC-007', '1"&A1&"'];
  for (const mgmt_no of [...converted, ...safe, '-5']) await world.addMachine({ site_id: site.id, mgmt_no });
  const numbersFor = async (query) =>
    pick(await rowsOf('qr-codes', query, site), 'Management number')
      .flat()
      .sort();
  assert.deepEqual(
    await numbersFor({ spreadsheet: true }),
    [...converted.map((text) => `="${text}"`), ...safe, "'-5"].sort(),
  );
  assert.deepEqual(await numbersFor({}), [...converted, ...safe, "'-5"].sort());
  for (const form of ['machines', 'pre-work', 'guidance']) {
    assert.deepEqual(await rowsOf(form, { ...JANUARY, spreadsheet: true }), await rowsOf(form));
  }
});

test('a period with nothing in it gives a form that says so', async () => {
  const lastYear = { from: '2026-01-01', to: '2026-01-31' };
  assertHolds(await textOf('machines', lastYear), 'No machines were at this site in this period.');
  assertHolds(await textOf('pre-work', lastYear), 'No pre-use checks were recorded in this period.');
  assertHolds(
    await textOf('guidance', lastYear),
    'No inspection in this period was given guidance or returned.',
  );
  const december = await textOf('monthly', { from: '2026-12-01', to: '2026-12-31' });
  assertHolds(december, 'No monthly inspections were recorded in this period.', 'Not inspected');
  assert.deepEqual(await rowsOf('pre-work', lastYear), []);
});

test('a period across two months starts a sheet for each, and none for months to come', async () => {
  const pages = await pageTexts(await fetchFile('pre-work.pdf', { from: '2026-12-30', to: '2027-03-31' }));
  const sheets = pages.map((text) => /(\w+ \d{4}) OK all passed/.exec(text)?.[1]).filter(Boolean);
  assert.deepEqual(sheets, ['December 2026', 'January 2027']);
});
