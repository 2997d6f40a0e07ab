import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelPayload } from '@eqi/core/labels';
import sharp from 'sharp';
import { answer, answerAllOk, itemCard, shown, tap } from './support/checklist.js';
import { startProduct } from './support/product.js';

const banner = (page) => page.getByRole('button', { name: /^\d+ queued/ });

async function openWithoutSignal(t, numbers) {
  const { world, openPhone } = await startProduct(t);
  const machines = await Promise.all(
    numbers.map((mgmt_no) => world.addMachine({ type: 'Excavator', mgmt_no })),
  );
  const phone = await openPhone({ as: world.inspector });
  await shown(phone.page, `0 of ${numbers.length}`).waitFor();
  await phone.goOffline();
  const stored = async () => (await world.admin.get(`/sites/${world.site.id}/inspections`)).items;
  return { ...phone, world, machines, stored };
}

test('check 7: an inspection with a photo, made after a start with no signal, is queued and then sent', async (t) => {
  const { page, world, machines, showLabel, goOnline, screenshot, stored } = await openWithoutSignal(t, [
    'EX-014',
  ]);
  await page.reload();
  await showLabel(labelPayload(machines[0].qr_code));
  await tap(page, 'Scan QR');
  await answerAllOk(page, { except: [1] });
  await answer(page, 1, 'NG');
  await answer(page, 1, 'Stop use');
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'orange' } })
    .jpeg()
    .toBuffer();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Library')]);
  await chooser.setFiles({ name: 'leak.jpg', mimeType: 'image/jpeg', buffer });
  await itemCard(page, 1).getByRole('button', { name: 'Photo 1', exact: true }).waitFor();
  await tap(page, 'Submit');
  await shown(page, 'The report has not reached the server yet').waitFor();
  await screenshot('tag-out-offline');
  await tap(page, 'Got it');
  await shown(page, 'Not sent yet. Open the app where there is signal.').waitFor();

  await page.goto('/app/');
  await shown(page, '1 queued · saved on this phone').waitFor();
  await shown(page, '1 of 1').waitFor();
  await page.getByRole('button', { name: 'Open faults: 1' }).waitFor();
  await shown(page, 'Keep your unsent work safe').waitFor();
  await screenshot('home-offline');
  await banner(page).tap();
  await shown(page, /1 photo to go/).waitFor();
  await screenshot('queue');
  await tap(page, 'Back');
  assert.deepEqual(await stored(), []);

  await goOnline();
  await banner(page).waitFor({ state: 'detached' });
  const [{ id }, ...others] = await stored();
  const { faults } = await world.admin.get(`/inspections/${id}`);
  assert.deepEqual(
    [others, faults.map((fault) => fault.photos.map((photo) => photo.uploaded))],
    [[], [[true]]],
  );
});

test('two tabs share one queue, and each record arrives once', async (t) => {
  const { page, context, goOnline, stored } = await openWithoutSignal(t, ['EX-1', 'EX-2']);
  const other = await context.newPage();
  await other.goto('/app/');
  for (const [tab, number] of [
    [page, 'EX-1'],
    [other, 'EX-2'],
  ]) {
    await tab.bringToFront();
    await tap(tab, 'Pick machine');
    await tap(tab, new RegExp(`^${number} ·`));
    await answerAllOk(tab);
    await tap(tab, 'Submit');
    await shown(tab, `${number} saved`).waitFor();
    await tap(tab, 'Back');
  }
  for (const tab of [page, other]) await shown(tab, /^2 queued/).waitFor();

  await goOnline();
  for (const tab of [page, other]) await banner(tab).waitFor({ state: 'detached' });
  assert.deepEqual(
    (await stored()).map(({ machine }) => machine.mgmt_no),
    ['EX-2', 'EX-1'],
  );
});
