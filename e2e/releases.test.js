// What an earlier release left on a phone opens whole in today's app, and reaches today's server.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { RELEASES } from '../server/test/support/releases.js';
import { answer, shown, tap } from './support/checklist.js';
import { button, drawnSize } from './support/faults.js';
import { startProduct } from './support/product.js';

const readFixture = (version, name) =>
  readFile(new URL(`../mobile/test/fixtures/${version}/${name}.json`, import.meta.url), 'utf8');

async function fillPhone({ storage, photos, token }) {
  for (const [key, value] of Object.entries({ ...storage, 'eqi.token': token }))
    localStorage.setItem(key, value);
  const opening = indexedDB.open('eqi-photos');
  opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('photos', 'readwrite');
  for (const { id, saved_at, base64 } of photos) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
    writing.objectStore('photos').put({ bytes, saved_at }, id);
  }
  await new Promise((resolve) => (writing.oncomplete = resolve));
}

/** Repeats what the release's server was sent, and opens its phone with no signal. */
async function restore(t, version) {
  const [serverText, phoneText] = await Promise.all(
    ['server', 'phone'].map((name) => readFixture(version, name)),
  );
  const then = JSON.parse(serverText);
  const { standIn, world, openPhone } = await startProduct(t, { now: then.now });
  const worker = await world.addMember(['inspector', 'repairer']);
  // Only what a server chooses for itself is changed: its address, and the ids of the site and the worker.
  const moved = (text) =>
    JSON.parse(
      text
        .replaceAll(encodeURIComponent(then.url), encodeURIComponent(standIn.url))
        .replaceAll(then.url, standIn.url)
        .replaceAll(then.site_id, world.site.id)
        .replaceAll(then.worker_id, worker.member.user_id),
    );
  for (const { user_id, method, path, body } of moved(serverText).writes)
    await (user_id === worker.member.user_id ? worker : world.admin)[method.toLowerCase()](path, body);

  const phone = await openPhone();
  await phone.page.clock.setFixedTime(then.now);
  await phone.page.evaluate(fillPhone, { ...moved(phoneText), token: worker.token });
  standIn.switches.offline = true;
  await phone.page.reload();
  return { ...phone, standIn, world, worker };
}

for (const version of RELEASES) {
  test(`${version}'s drafts, queue, photos and site open with no signal, and all of it is sent`, async (t) => {
    const { page, standIn, world, worker, screenshot } = await restore(t, version);
    const field = (label) => page.getByLabel(label).filter({ visible: true });
    await tap(page, 'Make mine a correction copy');
    await shown(page, '5 queued · 1 needs your attention').waitFor();
    await screenshot('release-home');

    await tap(page, /^Finish M-1/);
    await tap(page, 'Submit');
    await tap(page, /^Finish M-8/);
    assert.equal(await field(/^Reading for/).inputValue(), '875,5');
    await drawnSize(button(page, 'Photo 1'));
    await tap(page, 'Submit');
    await tap(page, 'Got it');
    await tap(page, /^Finish the fault report on M-7/);
    await tap(page, 'Send report');
    await tap(page, /^Finish the correction on M-3/);
    await tap(page, 'Send correction');
    await tap(page, 'It is repaired');
    await tap(page, /^Finish the bulk check/);
    await answer(page, 3, 'N/A');
    await tap(page, 'Submit');

    await tap(page, /^9 queued/);
    await screenshot('release-queue');
    standIn.switches.reset();
    await page.getByRole('button', { name: 'Retry' }).first().tap();
    await shown(page, 'Nothing is waiting to be sent').waitFor();

    const read = (name) => worker.get(`/sites/${world.site.id}/${name}`);
    const byMachine = (rows, describe) => rows.map((row) => [row.machine.mgmt_no, ...describe(row)]).sort();
    const own = await Promise.all(
      (await read('inspections?mine=true')).items.map(({ id }) => worker.get(`/inspections/${id}`)),
    );
    assert.deepEqual(
      byMachine(own, ({ status, answers }) => [
        status,
        ...answers.map(({ result, value }) => value ?? result),
      ]),
      [
        ['M-1', 'submitted', 'ok', 'na', 880],
        ['M-4', 'submitted', 'ok', 'ok', 880],
        ['M-5', 'submitted', 'ok', 'ok', 880],
        ['M-6', 'submitted', 'ng', 'ok', 'na'],
        ['M-7', 'submitted', 'ok', 'ok', 'na'],
        ['M-8', 'submitted', 'ng', 'ng', 875.5],
      ],
    );
    assert.deepEqual(
      byMachine((await read('faults')).items, ({ reports, corrections, photos }) => [
        (corrections[0] ?? reports[0]).comment,
        reports.length,
        photos.filter((photo) => photo.uploaded).length,
      ]),
      [
        ['M-2', 'Hose replaced', 1, 1],
        ['M-3', 'Clamp tightened', 1, 0],
        ['M-6', 'Burst at the clamp', 1, 1],
        ['M-7', 'Chafed sleeve', 1, 0],
        ['M-8', 'Pedal goes to the floor', 1, 0],
        ['M-8', 'Weeping', 1, 1],
      ],
    );
    assert.equal((await read('snapshot')).favorites.length, 1);
  });
}
