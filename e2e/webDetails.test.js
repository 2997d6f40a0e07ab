import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { aFault, aPhotoForm, anInspection } from '../server/test/support/records.js';
import { audit, button, link, rowsOf, startOffice, waitForFocus } from './support/office.js';

async function tabTo(page, target) {
  await target.waitFor();
  for (let presses = 0; presses < 40; presses += 1) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press('Tab');
  }
  assert.fail(`The keyboard never reached ${target}.`);
}

test('an approver reads, guides and approves an inspection by keyboard alone', async (t) => {
  const { open, world, waiting } = await startOffice(t);
  const page = await open('inspections?status=waiting', world.approver);
  await tabTo(page, link(page, '6 Jan 2027, 07:10'));
  await page.keyboard.press('Enter');
  assert.deepEqual(await rowsOf(page, 'Answers', 1), ['1. Horn NG']);
  await audit(page, 'inspection-waiting');

  await tabTo(page, button(page, 'Approve'));
  await page.keyboard.press('Enter');
  await page.getByText('Approved. Its answers can no longer change.').waitFor();
  await waitForFocus(link(page, 'See what else is waiting'));
  await tabTo(page, page.getByLabel('Guidance for the inspector'));
  await page.keyboard.type('Keep it <b>tagged</b> out');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.getByText('Saved', { exact: true }).waitFor();
  await page.getByRole('listitem').getByText('Keep it <b>tagged</b> out').waitFor();
  const { status, guidance } = await world.admin.get(`/inspections/${waiting.id}`);
  assert.deepEqual([status, guidance], ['approved', 'Keep it <b>tagged</b> out']);
  await link(page, 'See what else is waiting').press('Enter');
  await rowsOf(page, 'Inspections', 3);
});

test('a return needs a reason, which is lost neither by leaving nor by a failed save', async (t) => {
  const { open, world, waiting, standIn } = await startOffice(t);
  const page = await open(`inspections/${waiting.id}`, world.approver);
  await button(page, 'Return…').click();
  await button(page, 'Return to inspector').click();
  await page.getByText("The reason can't be empty.").waitFor();
  await page.getByLabel('Reason for returning').fill('Add a photo');

  const questioned = page
    .waitForEvent('dialog')
    .then((dialog) => dialog.dismiss().then(() => dialog.message()));
  await link(page, 'Machines').click();
  assert.equal(await questioned, 'Go on without saving what you typed?');
  standIn.switches.offline = true;
  await button(page, 'Return to inspector').click();
  await page.locator('form').getByText('Connect to continue').waitFor();
  standIn.switches.reset();
  await button(page, 'Return to inspector').click();
  await page.getByText('Returned. It waits for its inspector').waitFor();
  assert.equal((await world.admin.get(`/inspections/${waiting.id}`)).return_reason, 'Add a photo');
});

test('nobody approves their own, an inspector approves nothing, and the slower approver is told', async (t) => {
  const { open, world, crane, waiting, monthly, standIn } = await startOffice(t);
  const performed_at = new Date(standIn.clock.now()).toISOString();
  const own = await world.admin.put(`/inspections/${randomUUID()}`, anInspection(crane, { performed_at }));
  assert.ok(await button(await open(`inspections/${own.id}`), 'Approve').isDisabled());

  const reader = await open(`inspections/${monthly.id}`, world.inspector);
  assert.equal((await rowsOf(reader, 'Answers', 5))[1], '2. Tyre pressure OK 880 kPa 850 to 900 kPa');
  await reader.getByText('Use a banksman until it is replaced').waitFor();
  assert.deepEqual(await reader.getByRole('main').getByRole('button').allInnerTexts(), []);
  await audit(reader, 'inspection-approved');

  const page = await open(`inspections/${waiting.id}`);
  await button(page, 'Approve').waitFor();
  await world.approver.post(`/inspections/${waiting.id}/return`, { reason: 'Add a photo' });
  await button(page, 'Approve').click();
  await page.getByRole('alert').getByText('Demo Approver has already returned this inspection.').waitFor();
  await button(page, 'Approve').waitFor({ state: 'detached' });
});

test('a fault shows its history and photos, and says which photo has yet to arrive', async (t) => {
  const { open, world, crane, burst, standIn } = await startOffice(t);
  const photo_ids = [randomUUID(), randomUUID()];
  const reported_at = new Date(standIn.clock.now()).toISOString();
  const repeat = aFault(crane, { repeats_id: burst.id, comment: 'Leaking again', photo_ids, reported_at });
  await world.inspector.post('/faults', repeat);
  const jpeg = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: '#c90' } })
    .jpeg()
    .toBuffer();
  await world.inspector.post('/photos', aPhotoForm(jpeg, { id: photo_ids[0], owner_id: repeat.id }));

  const page = await open('faults?status=open');
  await link(page, 'Hydraulic hoses').click();
  await page.getByText('Still on the phone').waitFor();
  assert.deepEqual(await page.getByRole('heading', { level: 3 }).allInnerTexts(), [
    'Reported',
    'Corrected',
    'Seen again',
  ]);
  await button(page, 'Photo 1 of 2').waitFor();
  await audit(page, 'fault');

  await button(page, 'Photo 1 of 2').click();
  const full = page.getByRole('dialog').getByRole('img');
  assert.equal(await full.evaluate((image) => image.decode().then(() => image.naturalWidth)), 1600);
  await audit(page, 'photo');
  await page.keyboard.press('Escape');
  await full.waitFor({ state: 'detached' });
});
