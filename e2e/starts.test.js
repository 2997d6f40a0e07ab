import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { aFault, submitAs } from '../server/test/support/records.js';
import { answer, answerAllOk, shown, tap } from './support/checklist.js';
import { startProduct } from './support/product.js';

const PRESSURE = { id: randomUUID(), text: 'Oil pressure', answer: 'number', unit: 'bar', min: 2, max: 5 };

const listed = async ({ admin, site }) => (await admin.get(`/sites/${site.id}/inspections?limit=200`)).items;

const checkbox = (page, name) => page.getByRole('checkbox', { name });

async function addGenerators(world, count, { withReading = false } = {}) {
  const machines = [];
  for (let number = 1; number <= count; number++) {
    const machine = await world.addMachine({ type: 'Generator', mgmt_no: `GN-${number}` });
    if (withReading) {
      const items = await world.admin.get(`/machines/${machine.id}/checklist?kind=pre_use`);
      await world.admin.put(`/machines/${machine.id}/items`, {
        kind: 'pre_use',
        items: [...items, PRESSURE],
      });
    }
    machines.push(machine);
  }
  return machines;
}

async function chooseType(page, label, name) {
  await page
    .getByLabel(new RegExp(`^${label}`))
    .filter({ visible: true })
    .tap();
  await page.getByRole('dialog').getByText(name, { exact: true }).tap();
}

test('check 3: on a device without NFC the button is disabled, and says why', async (t) => {
  const { world, openPhone } = await startProduct(t);
  await world.addMachine();
  const { page, screenshot } = await openPhone({ as: world.inspector });
  assert.ok(await page.getByRole('button', { name: 'Read NFC. No NFC on this device' }).isDisabled());
  for (const name of ['Scan QR', 'Pick machine', 'Favourites', 'From history', 'Bulk check']) {
    assert.ok(await page.getByRole('button', { name }).isEnabled(), name);
  }
  await screenshot('home-starts');
  await page.setViewportSize({ width: 320, height: 700 });
  await screenshot('home-starts-320');
});

test('a list under another screen draws no rows, and comes back where it was', async (t) => {
  const { world, openPhone } = await startProduct(t);
  await addGenerators(world, 120);
  const { page, screenshot } = await openPhone({ as: world.inspector });
  const row = (number) => page.getByRole('button', { name: new RegExp(`^GN-${number} ·`) });
  await tap(page, 'Pick machine');
  await row(2).hover();
  while ((await row(30).count()) === 0) {
    await page.mouse.wheel(0, 300);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await row(30).tap();
  await answer(page, 1, 'OK');
  assert.equal(await page.locator('[aria-label^="Favourite GN-"]').count(), 0);

  await tap(page, 'Back');
  await page.waitForFunction(() => {
    const box = document.querySelector('[aria-label^="GN-30 ·"]')?.getBoundingClientRect();
    return box?.top > 0 && box.top < innerHeight;
  });
  await screenshot('picker-returned');
});

test('check 8: a bulk check of three machines with all items OK creates three submitted inspections', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const machines = await addGenerators(world, 5);
  await world.addMachine({ type: 'Mobile crane', mgmt_no: 'MC-1' });
  const now = new Date().toISOString();
  await world.admin.post('/faults', aFault(machines[3], { reported_at: now }));
  await submitAs(world.admin, machines[4]);
  const { page, screenshot } = await openPhone({ as: world.inspector });

  await tap(page, 'Bulk check');
  await chooseType(page, 'Type of machine', 'Generator');
  await checkbox(page, 'Select all').tap();
  assert.ok(await checkbox(page, /GN-4.*Out of service.*Do not use/).isDisabled());
  assert.ok(await checkbox(page, /GN-5.*Already checked today/).isDisabled());
  await screenshot('bulk-select');
  await tap(page, 'Check 3 machines');
  await tap(page, 'All OK');
  await shown(page, '3 of 3 ready').waitFor();
  await screenshot('bulk-all-ok');
  await page.getByRole('button', { name: 'Submit' }).dblclick();
  await shown(page, '3 inspections sent · 4 of 6 today').waitFor();

  const bulk = (await listed(world)).filter(({ method }) => method === 'bulk');
  assert.deepEqual(
    bulk.map(({ machine, kind, status, result }) => [machine.mgmt_no, kind, status, result]).sort(),
    ['GN-1', 'GN-2', 'GN-3'].map((number) => [number, 'pre_use', 'submitted', 'ok']),
  );
});

test('a bulk check of 50 machines survives a reload without signal, and asks for each reading', async (t) => {
  const { world, openPhone } = await startProduct(t);
  await addGenerators(world, 50, { withReading: true });
  const { page, screenshot, goOffline, goOnline } = await openPhone({
    as: world.inspector,
    width: 320,
    height: 640,
  });
  const readingOf = (number) => page.getByTestId(`sheet-GN-${number}`).getByLabel(/^Reading for/);
  await tap(page, 'Bulk check');
  await goOffline();
  await checkbox(page, 'Select all').tap();
  await screenshot('bulk-select-320');
  await tap(page, 'Check 50 machines');
  await tap(page, 'All OK');
  await screenshot('bulk-readings-320');
  for (let number = 1; number <= 50; number++) {
    if (number !== 30) await readingOf(number).fill('3,5');
  }
  await page.reload();

  await tap(page, 'Submit');
  await page.getByTestId('sheet-GN-30').getByText('Enter the reading, or choose NG or N/A.').waitFor();
  await page.waitForFunction(
    (field) => Math.abs(field.getBoundingClientRect().top - 150) < 50,
    await readingOf(30).elementHandle(),
  );
  await screenshot('bulk-blocked-320');
  await page.getByTestId('sheet-GN-30').getByRole('radio', { name: 'N/A' }).tap();
  await tap(page, 'Submit');
  await shown(page, '50 inspections saved · 50 of 50 today').waitFor();
  await goOnline();
  await shown(page, '50 inspections sent · 50 of 50 today').waitFor();

  const stored = await listed(world);
  assert.equal(stored.length, 50);
  const readingAt = async (number) => {
    const { id } = stored.find(({ machine }) => machine.mgmt_no === `GN-${number}`);
    const { result, value } = (await world.admin.get(`/inspections/${id}`)).answers.at(-1);
    return [result, value];
  };
  assert.deepEqual(await readingAt(50), ['ok', 3.5]);
  assert.deepEqual(await readingAt(30), ['na', null]);
});

test('the picker filters by type and by not yet checked, and its stars lead to Favourites', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const [, second] = await addGenerators(world, 2);
  await world.addMachine({ type: 'Mobile crane', mgmt_no: 'MC-1' });
  await world.admin.post('/faults', aFault(second, { reported_at: new Date().toISOString() }));
  const { page, screenshot } = await openPhone({ as: world.inspector, width: 320, height: 700 });
  const row = (number) => page.getByRole('button', { name: new RegExp(`^${number} · `) });

  await tap(page, 'Pick machine');
  await row('MC-1').waitFor();
  await page.getByLabel('Type: All types').tap();
  await screenshot('picker-types-320');
  await page.getByRole('dialog').getByText('Generator').tap();
  await row('MC-1').waitFor({ state: 'hidden' });
  await checkbox(page, 'Not yet checked today').tap();
  await checkbox(page, 'Favourite GN-1').tap();
  await screenshot('picker-320');

  await row('GN-1').tap();
  await answerAllOk(page, { except: [1] });
  await answer(page, 1, 'N/A');
  await tap(page, 'Submit');
  await shown(page, 'GN-1 sent · 1 of 3 today').waitFor();
  assert.equal(await row('GN-1').count(), 0);
  assert.equal(await row('GN-2').count(), 1);
  assert.equal((await listed(world))[0].method, 'select');

  await tap(page, 'Back');
  await tap(page, 'Favourites');
  assert.match(await row('GN-1').getAttribute('aria-label'), /Checked \d\d:\d\d/);
  await tap(page, 'Back');
  await tap(page, 'From history');
  await row('GN-1').waitFor();
  await screenshot('from-history-320');
});
