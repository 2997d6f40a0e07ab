import assert from 'node:assert/strict';
import { test } from 'node:test';
import { aFault } from '../server/test/support/records.js';
import { answer, itemCard, shown, tap } from './support/checklist.js';
import {
  button,
  choosePhotos,
  drawnSize,
  openChecklist,
  startWithCrane,
  takePhoto,
  tick,
} from './support/faults.js';

const comment = (scope) => scope.getByRole('textbox', { name: 'Comment' });

async function answerTheRest(page) {
  await answer(page, 2, 'OK');
  await answer(page, 3, 'N/A');
}

const hoseFault = ({ crane, items }, fields) =>
  aFault(crane, { item_id: items[0].id, reported_at: new Date().toISOString(), ...fields });

test('checks 5 and 6: a stop-use NG with a photo stops the machine, and a correction returns it', async (t) => {
  const { world, openPhone, storedFaults, craneStatus } = await startWithCrane(t);
  const photo = await takePhoto();
  const { page, screenshot } = await openPhone({ as: world.inspector });
  await openChecklist(page);
  await answer(page, 1, 'NG');
  await tick(page, 'Stop use');
  await choosePhotos(page, 'Camera', [photo]);
  await comment(page).fill('Boom hose dripping at the lower clamp.');
  await drawnSize(button(page, 'Photo 1'));
  await screenshot('fault-inline');
  await answerTheRest(page);
  await tap(page, 'Submit');
  await shown(page, 'The report has reached the server').waitFor();
  await screenshot('fault-tag-out');
  await tap(page, 'Got it');
  await shown(page, /MC-003 sent/).waitFor();
  await shown(page, 'Do not use: Hydraulic hoses').waitFor();

  const [fault] = await storedFaults();
  assert.deepEqual(
    [fault.status, fault.severity, fault.comment, fault.photos.map(({ uploaded }) => uploaded)],
    ['open', 'stop_use', 'Boom hose dripping at the lower clamp.', [true]],
  );
  assert.equal(await craneStatus(), 'out_of_service');

  const repairer = await openPhone({ as: world.repairer });
  await tap(repairer.page, 'Open faults: 1');
  await repairer.screenshot('faults');
  await tap(repairer.page, /^MC-003 · Hydraulic hoses/);
  await drawnSize(button(repairer.page, 'Photo 1'));
  await repairer.screenshot('fault-detail');
  await tap(repairer.page, 'Photo 1');
  assert.deepEqual(await drawnSize(repairer.page.getByRole('dialog')), [1200, 1600]);
  await repairer.screenshot('photo-viewer');
  await tap(repairer.page, 'Close photo');

  await tap(repairer.page, 'Report correction');
  await choosePhotos(repairer.page, 'Library', [photo]);
  await repairer.page.getByLabel('What was done').fill('Hose and clamp replaced.');
  await drawnSize(button(repairer.page, 'Photo 1'));
  await repairer.screenshot('correction');
  await tap(repairer.page, 'Send correction');
  await shown(repairer.page, 'Return MC-003 to service?').waitFor();
  assert.equal(await craneStatus(), 'out_of_service');
  await tap(repairer.page, 'It is repaired');
  await shown(repairer.page, 'Correction on MC-003 sent').waitFor();
  await shown(repairer.page, 'Do not use').waitFor({ state: 'hidden' });
  await repairer.screenshot('fault-corrected');

  const [corrected] = await storedFaults();
  assert.equal(corrected.status, 'corrected');
  assert.deepEqual(corrected.corrections[0].covers, [fault.id]);
  assert.deepEqual(
    corrected.photos.map(({ owner_kind, uploaded }) => [owner_kind, uploaded]),
    [
      ['fault', true],
      ['correction', true],
    ],
  );
  assert.equal(await craneStatus(), 'active');
});

test('a hose that bursts with no signal is reported, shows everywhere after a restart, and arrives later', async (t) => {
  const { world, openPhone, storedFaults, craneStatus } = await startWithCrane(t);
  const { page, screenshot, goOffline, goOnline } = await openPhone({
    as: world.inspector,
    width: 320,
    height: 568,
  });
  await button(page, 'Report a fault').waitFor();
  await goOffline();
  await tap(page, 'Report a fault');
  await tap(page, /^MC-003/);
  await screenshot('report-item-320');
  await tap(page, 'Hydraulic hoses');
  await tap(page, 'Send report');
  await shown(page, 'Not sent. Choose “Stop use” or “Usable with caution”.').waitFor();
  await screenshot('report-blocked-320');
  await tick(page, 'Stop use');
  await comment(page).fill('Burst at the boom foot');
  await page.reload();
  assert.equal(await comment(page).inputValue(), 'Burst at the boom foot');
  await tap(page, 'Send report');
  await shown(page, /Tell your supervisor in person/).waitFor();
  await screenshot('tag-out-offline-320');
  await tap(page, 'Got it');
  await shown(page, 'Fault report on MC-003 saved').waitFor();

  await page.reload();
  await openChecklist(page);
  await screenshot('checklist-stopped-320');
  await tap(page, /^Do not use.*Burst at the boom foot/);
  await shown(page, 'Not sent yet').first().waitFor();
  await screenshot('fault-queued-320');
  assert.deepEqual(await storedFaults(), []);

  await goOnline();
  await shown(page, 'Not sent yet').first().waitFor({ state: 'hidden' });
  assert.equal(await craneStatus(), 'out_of_service');
});

test('a weeping hose is the same fault the next day, raised to stop use and reported at once', async (t) => {
  const site = await startWithCrane(t);
  const { world, openPhone, storedFaults, craneStatus } = site;
  const reported_at = new Date(Date.now() - 24 * 3600_000).toISOString();
  await world.inspector.post(
    '/faults',
    hoseFault(site, { severity: 'caution', comment: 'Weeping', reported_at }),
  );
  const { page, screenshot } = await openPhone({ as: world.inspector });
  await openChecklist(page);
  await answer(page, 1, 'NG');
  await tap(page, 'Submit');
  await shown(page, 'Choose “Same fault” or “New fault”.').waitFor();
  await screenshot('same-or-new');
  await tap(page, 'Same fault');
  assert.equal(await comment(page).inputValue(), 'Weeping');
  await tick(page, 'Stop use');
  await comment(page).fill('Now spraying');
  await screenshot('same-fault');
  await button(page, 'Report now').dblclick();
  await shown(page, 'The report has reached the server').waitFor();
  await tap(page, 'Got it');
  assert.equal(await craneStatus(), 'out_of_service');
  await screenshot('reported-now');

  await answer(page, 2, 'OK');
  await itemCard(page, 3).getByRole('textbox').fill('700');
  await page.keyboard.press('Enter');
  await shown(page, /700 kPa is outside the limits/).waitFor();
  await tick(page, 'Usable with caution');
  await comment(page).fill('Rear left is soft');
  await screenshot('out-of-limits');
  await tap(page, 'Submit');
  await tap(page, 'Got it');
  await shown(page, /MC-003 sent/).waitFor();
  assert.deepEqual(
    (await storedFaults()).map(({ severity, reports }) => [
      severity,
      reports.map((report) => report.comment),
    ]),
    [
      ['stop_use', ['Weeping', 'Now spraying']],
      ['caution', ['Rear left is soft']],
    ],
  );
});

// Runs in the page, and taps the middle of the dialog's button in the first frame that shows it.
function tapAsDialogOpens() {
  const gotIt = document.querySelector('[aria-label="Got it"]');
  if (!gotIt) return false;
  const { x, y, width, height } = gotIt.getBoundingClientRect();
  document.elementFromPoint(x + width / 2, y + height / 2).click();
  return true;
}

test('the second tap of a double tap does not dismiss the order to tag out', async (t) => {
  const { world, openPhone } = await startWithCrane(t);
  const { page } = await openPhone({ as: world.inspector });
  await openChecklist(page);
  await answer(page, 2, 'NG');
  await comment(page).fill('No brakes');
  await Promise.all([page.waitForFunction(tapAsDialogOpens), tap(page, 'Report now')]);
  await shown(page, 'The report has reached the server').waitFor();
  await tap(page, 'Got it');
});

test('the browser’s own Back asks before it holds a stop-use report back', async (t) => {
  const { world, openPhone, craneStatus } = await startWithCrane(t);
  const { page } = await openPhone({ as: world.inspector });
  await openChecklist(page);
  await answer(page, 2, 'NG');
  await page.goBack();
  await tap(page, 'Stay here');
  await itemCard(page, 2).waitFor();
  await page.goBack();
  await tap(page, 'Send it now');
  await shown(page, 'The report has reached the server').waitFor();
  assert.equal(await craneStatus(), 'out_of_service');
});

test('a repair can’t be dated before its fault, or after today', async (t) => {
  const site = await startWithCrane(t);
  const dayFromNow = (days) => new Date(Date.now() + days * 24 * 3600_000).toISOString().slice(0, 10);
  const reported_at = `${dayFromNow(-3)}T07:00:00Z`;
  await site.world.inspector.post('/faults', hoseFault(site, { severity: 'caution', reported_at }));
  const { page, screenshot } = await site.openPhone({
    as: site.world.repairer,
    width: 320,
    height: 568,
    timezoneId: 'Pacific/Auckland',
  });
  await tap(page, 'Open faults: 1');
  await screenshot('faults-320');
  await tap(page, /^MC-003/);
  await tap(page, 'Report correction');
  await page.getByLabel('What was done').fill('Clamp tightened');
  for (const day of [dayFromNow(-4), dayFromNow(2), '']) {
    await page.getByLabel('Date of repair').fill(day);
    await tap(page, 'Send correction');
    await shown(page, /Not sent. Choose a date from .* to today/).waitFor();
  }
  await screenshot('correction-date-320');
  await page.getByLabel('Date of repair').fill(dayFromNow(-2));
  await tap(page, 'Send correction');
  await shown(page, 'Correction on MC-003 sent').waitFor();
  const [{ corrections }] = await site.storedFaults();
  assert.deepEqual(
    corrections.map((correction) => correction.corrected_at),
    [dayFromNow(-2)],
  );
});
