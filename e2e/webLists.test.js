import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays } from '@eqi/core/periods';
import { anInspection } from '../server/test/support/records.js';
import { audit, button, link, rowsOf, startOffice, waitForFocus } from './support/office.js';

test("Today counts the site's day, and each count leads to its list", async (t) => {
  const page = await (await startOffice(t)).open('');
  await page.getByText('Wed 6 Jan 2027 at Demo Site').waitFor();
  for (const count of ['1 of 2 Checked', '1 Out of service', '2 Open faults'])
    await link(page, count).waitFor();
  assert.match((await rowsOf(page, 'Open stop-use faults', 1))[0], /^Horn No sound MC-10/);
  await audit(page, 'today');

  await link(page, '1 Not checked').click();
  assert.match(
    (await rowsOf(page, 'Machines today', 1))[0],
    /^MC-003 .* Not checked 4 Jan 2027, 10:00 Иванов/,
  );
  await link(page, '4 Waiting for approval').click();
  await rowsOf(page, 'Inspections', 4);
});

test('filters narrow a list, stay in the URL, and follow a change of site', async (t) => {
  const { open, crane, otherSite } = await startOffice(t);
  const page = await open('machines');
  await rowsOf(page, 'Machines', 3);
  await audit(page, 'machines');
  await page.getByLabel('Search').pressSequentially('mc 003');
  await rowsOf(page, 'Machines', 1);
  await link(page, 'Inspections of MC-003').click();
  await rowsOf(page, 'Inspections', 6);
  await audit(page, 'inspections');

  await page.getByLabel('Kind').selectOption('Pre-use');
  await page.getByLabel('From', { exact: true }).fill('2027-01-02');
  await page.getByLabel('To', { exact: true }).fill('2027-01-05');
  await page.getByLabel('Status').selectOption('Approved');
  await page.waitForURL(
    `**?machine_id=${crane.id}&kind=pre_use&from=2027-01-02&to=2027-01-05&status=approved`,
  );
  await page.reload();
  assert.deepEqual(await rowsOf(page, 'Inspections', 1), [
    '2 Jan 2027, 07:10 MC-003 移動式クレーン Pre-use Nguyễn OK Approved',
  ]);

  await page.getByLabel('Site', { exact: true }).selectOption(otherSite.name);
  await page.getByText('Nothing matches these filters').waitFor();
  assert.equal(await page.getByLabel('Kind').inputValue(), 'pre_use');
  await link(page, 'Clear the filters').click();
  await page.getByText('No inspections yet').waitFor();
  assert.equal(await page.getByLabel('Kind').inputValue(), '');
  await audit(page, 'inspections-empty');
});

test('the arrow keys go through the sites, and the switcher keeps the focus', async (t) => {
  const { open, world, otherSite } = await startOffice(t);
  const lastSite = await world.addSite();
  const page = await open('forms');
  await waitForFocus(page.getByRole('heading', { name: 'Forms' }));
  await page.getByLabel('Site', { exact: true }).focus();
  for (const { name } of [otherSite, lastSite]) {
    await page.keyboard.press('ArrowDown');
    await page.getByText(`For ${name}`).waitFor();
  }
});

test('a link to the records of a machine that has left does not claim to show all machines', async (t) => {
  const { open, moved } = await startOffice(t);
  const page = await open(`inspections?machine_id=${moved.id}`);
  await rowsOf(page, 'Inspections', 1);
  const filter = page.getByLabel('Machine', { exact: true });
  assert.equal(await filter.locator(':checked').innerText(), 'Other');
  await filter.selectOption('All');
  await rowsOf(page, 'Inspections', 9);
});

test('a long list is paged, both ways', async (t) => {
  const { open, world, idle } = await startOffice(t);
  for (let back = 1; back <= 104; back += 1) {
    const performed_at = `${addDays('2027-01-01', -back)}T00:00:00Z`;
    await world.inspector.put(`/inspections/${randomUUID()}`, anInspection(idle, { performed_at }));
  }
  const page = await open(`inspections?machine_id=${idle.id}`);
  await link(page, 'Next page').click();
  await link(page, '12 Nov 2026, 09:00').waitFor();
  await waitForFocus(page.getByRole('heading', { name: 'Inspections' }));
  await link(page, 'Next page').click();
  assert.match((await rowsOf(page, 'Inspections', 5)).at(-1), /^19 Sep 2026/);
  await link(page, 'Previous page').click();
  await link(page, '12 Nov 2026, 09:00').waitFor();
  await page.getByLabel('Kind').selectOption('Pre-use');
  await link(page, '6 Jan 2027, 07:10').waitFor();
});

test('loading and failed each look different from empty, and a failure can be tried again', async (t) => {
  const { open, standIn } = await startOffice(t);
  const page = await open('machines');
  await rowsOf(page, 'Machines', 3);
  Object.assign(standIn.switches, { delayMs: 1000, status: 500 });
  await link(page, 'Faults').click();
  await page.getByRole('status').getByText('Loading…').waitFor();
  await page.getByRole('alert').getByText('The server could not finish that.').waitFor();
  assert.equal(await page.getByText('No faults').count(), 0);
  await audit(page, 'faults-failed');

  standIn.switches.reset().offline = true;
  await button(page, 'Try again').click();
  await page.getByRole('alert').getByText('Connect to continue').waitFor();
  standIn.switches.reset();
  await button(page, 'Try again').click();
  await rowsOf(page, 'Faults', 3);
  await audit(page, 'faults');
});
