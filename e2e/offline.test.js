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

test('a reload straight after a tap or Submit loses neither, though a frozen tab holds the lock', async (t) => {
  const { page, context, stored, goOnline } = await openWithoutSignal(t, ['EX-1']);
  const frozen = await context.newPage();
  await frozen.goto('/app/');
  await page.bringToFront();
  async function reloadAfter(action) {
    await frozen.evaluate(
      () =>
        new Promise((onHeld) => {
          navigator.locks.request(
            'eqi-storage',
            () => new Promise((end) => onHeld(void (window.thaw = end))),
          );
        }),
    );
    await action();
    await page.reload();
    await frozen.evaluate(() => window.thaw());
  }

  await tap(page, 'Pick machine');
  await tap(page, /^EX-1 ·/);
  const count = await answerAllOk(page, { except: [1] });
  await reloadAfter(() => answer(page, 1, 'N/A'));
  await shown(page, `${count} of ${count} answered`).waitFor();
  await reloadAfter(() => tap(page, 'Submit'));
  await goOnline();
  await page.goto('/app/');
  await shown(page, '1 of 1').waitFor();
  await banner(page).waitFor({ state: 'detached' });
  assert.equal((await stored()).length, 1);
});

test('when the browser refuses every write, a stop-use report still arrives', async (t) => {
  const { page, world, machines, goOnline, screenshot, stored } = await openWithoutSignal(t, ['EX-1']);
  await page.setViewportSize({ width: 320, height: 568 });
  await tap(page, 'Pick machine');
  await tap(page, /^EX-1 ·/);
  await answerAllOk(page, { except: [1] });
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await answer(page, 1, 'NG');
  await answer(page, 1, 'Stop use');
  await page.getByLabel('Comment').fill('Track frame cracked');
  await screenshot('unsaved-draft-320');
  await tap(page, 'Submit');
  await shown(page, /could not save it, so keep the app open/).waitFor();
  await screenshot('unsaved-tag-out-320');
  await goOnline();
  await shown(page, 'The report has reached the server').waitFor();
  await tap(page, 'Got it');
  await shown(page, 'Not submitted').waitFor();
  await screenshot('unsaved-submit-320');
  const { status } = await world.admin.get(`/machines/${machines[0].id}`);
  assert.deepEqual([status, await stored()], ['out_of_service', []]);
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
