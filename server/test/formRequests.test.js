import assert from 'node:assert/strict';
import { setMaxListeners } from 'node:events';
import { after, test } from 'node:test';
import { requestForm } from './support/formFiles.js';
import { MORNING } from './support/records.js';
import { startStandIn } from './support/standIn.js';
import { createWorld } from './support/world.js';

const standIn = await startStandIn({ now: MORNING, onDisk: true });
after(() => standIn.close());
const world = await createWorld(standIn);

const ask = (...asked) => requestForm(world.inspector, world.site, ...asked);

const REFUSALS = [
  ['monthly.pdf', { from: '2027-02-01', to: '2027-01-01' }, 400, /last day can't be before the first/],
  ['monthly.pdf', { from: '2027-02-30', to: '2027-03-01' }, 400, /first day \(from\) must be a date/],
  ['monthly.csv', { from: '2027-01-01' }, 400, /last day \(to\) must be a date/],
  ['pre-work.pdf', { from: '2026-01-01', to: '2027-01-02' }, 400, /at most 366 days, and this range has 367/],
  ['pre-work.pdf', { from: '0027-01-01', to: '0027-01-02' }, 400, /from the year 2000/],
  ['weekly.pdf', {}, 400, /form must be one of machines, pre-work/],
  ['monthly.xlsx', {}, 400, /format must be one of pdf, csv/],
  ['monthly.csv', { spreadsheet: 'maybe' }, 400, /spreadsheet must be true or false/],
  ['qr-codes.pdf', { paper: 'a3' }, 400, /paper must be one of a4, letter/],
  ['qr-codes.pdf', { qr_codes: '' }, 400, /Choose at least one machine/],
  ['qr-codes.pdf', { qr_codes: 'NOSUCHCODE00' }, 404, /No machine in use at this site has the code/],
];

for (const [name, query, status, message] of REFUSALS) {
  test(`${name}?${new URLSearchParams(query)} is refused with its cause`, async () => {
    const reply = await ask(name, query);
    assert.equal(reply.status, status);
    assert.match(JSON.parse(reply.body).error.message, message);
  });
}

test('a form may cover 366 days, and with no days covers the month so far', async () => {
  assert.equal((await ask('pre-work.pdf', { from: '2026-01-01', to: '2027-01-01' })).status, 200);
  const { headers } = await ask('monthly.pdf');
  assert.equal(headers['content-type'], 'application/pdf');
  assert.equal(headers['content-disposition'], 'attachment; filename="monthly_2027-01-01_2027-01-06.pdf"');
});

test('with ten forms waiting the next is refused, and cancelled ones give up their places', async () => {
  const cancel = new AbortController();
  setMaxListeners(0, cancel.signal);
  const asked = Array.from({ length: 20 }, () => ask('machines.csv', {}, { signal: cancel.signal }));
  const refusal = await Promise.race(asked);
  assert.deepEqual([refusal.status, refusal.headers['retry-after']], [429, '60']);
  cancel.abort();
  await Promise.allSettled(asked);
  let reply;
  do reply = await ask('machines.csv');
  while (reply.status === 429);
  assert.equal(reply.status, 200);
});

test('a form whose process fails is an error, not part of a file', async (t) => {
  const broken = await startStandIn({ onDisk: true });
  t.after(() => broken.close());
  const { admin, site } = await createWorld(broken);
  await broken.db.schema.dropTable('inspections').execute();
  const reply = await requestForm(admin, site, 'pre-work.csv');
  assert.deepEqual([reply.status, JSON.parse(reply.body).error.code], [500, 'server_error']);
});
