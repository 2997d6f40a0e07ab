import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { answer, shown, tap } from './support/checklist.js';
import {
  button,
  choosePhotos,
  drawnSize,
  openChecklist,
  photosOnPhone,
  smallPicture,
  startWithCrane,
  takePhoto,
  tick,
} from './support/faults.js';

async function openReport(t) {
  const site = await startWithCrane(t);
  const phone = await site.openPhone({ as: site.world.inspector });
  await openChecklist(phone.page);
  await answer(phone.page, 2, 'OK');
  await answer(phone.page, 3, 'N/A');
  await answer(phone.page, 1, 'NG');
  await tick(phone.page, 'Usable with caution');
  return { ...site, ...phone };
}

async function colourAt(jpeg, left, top) {
  const [red, green] = await sharp(jpeg).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  if (red > 240 && green > 240) return 'white';
  return red - green > 200 ? 'red' : 'grey';
}

test('P2: a 4000×3000 JPEG with orientation 6 and a position is 1200×1600, upright and bare, everywhere', async (t) => {
  const { page, world, storedFaults } = await openReport(t);
  const photo = await takePhoto();
  const taken = await sharp(photo).metadata();
  assert.deepEqual([taken.width, taken.height, taken.orientation], [4000, 3000, 6]);
  assert.ok(taken.exif.includes(Buffer.from([0x25, 0x88])), 'the original has a GPS block');

  await choosePhotos(page, 'Camera', [photo]);
  assert.deepEqual(await drawnSize(button(page, 'Photo 1')), [1200, 1600]);
  const [kept] = await photosOnPhone(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();
  const [{ photos }] = await storedFaults();
  const served = await world.repairer.get(`/photos/${photos[0].id}`, undefined, {
    responseType: 'arraybuffer',
  });

  for (const jpeg of [kept, served]) {
    const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
    assert.deepEqual([format, width, height, exif, xmp], ['jpeg', 1200, 1600, undefined, undefined]);
    assert.deepEqual([await colourAt(jpeg, 1100, 100), await colourAt(jpeg, 100, 1500)], ['red', 'grey']);
  }
});

test('a small, transparent PNG becomes a JPEG of the same size on white', async (t) => {
  const { page } = await openReport(t);
  await choosePhotos(page, 'Library', [await smallPicture('transparent')]);
  assert.deepEqual(await drawnSize(button(page, 'Photo 1')), [320, 240]);
  const [kept] = await photosOnPhone(page);
  assert.equal((await sharp(kept).metadata()).format, 'jpeg');
  assert.equal(await colourAt(kept, 10, 10), 'white');
});

test('a corrupt file costs neither the report nor the other photos, and five are the most', async (t) => {
  const { page, screenshot } = await openReport(t);
  const picture = await smallPicture();
  await page.getByLabel('Comment').fill('Chafed');
  await choosePhotos(page, 'Library', [Buffer.from('not a photo'), picture, Buffer.alloc(0)]);
  await shown(page, /could not be read as a photo/).waitFor();
  await shown(page, '1 of 5').waitFor();
  assert.equal(await page.getByLabel('Comment').inputValue(), 'Chafed');

  await choosePhotos(page, 'Library', Array(6).fill(await smallPicture('teal')));
  await shown(page, 'There was no room for 2 more photos.').waitFor();
  assert.equal(await button(page, /^(Camera|Library)$/).count(), 0);
  await screenshot('five-photos');

  await tap(page, 'Photo 2');
  await tap(page, 'Next');
  await shown(page, 'Photo 3 of 5').waitFor();
  await screenshot('photo-viewer-several');
  await tap(page, 'Close photo');
  await tap(page, 'Remove photo 1');
  await tap(page, 'Remove photo');
  await shown(page, '4 of 5').waitFor();
  await button(page, 'Camera').waitFor();
});

test('P4: with no signal a photo outlives restarts, in the draft and in the queue, and then uploads', async (t) => {
  const { page, goOffline, goOnline, storedFaults } = await openReport(t);
  await goOffline();
  await choosePhotos(page, 'Camera', [await smallPicture()]);
  await drawnSize(button(page, 'Photo 1'));
  await page.reload();
  await drawnSize(button(page, 'Photo 1'));
  await tap(page, 'Submit');
  await shown(page, /MC-003 saved/).waitFor();

  await page.goto('/app/');
  await tap(page, 'Open faults: 1');
  await tap(page, /^MC-003/);
  assert.deepEqual(await drawnSize(button(page, 'Photo 1')), [320, 240]);
  const upload = page.waitForResponse('**/api/photos');
  await goOnline();
  await upload;
  assert.equal((await storedFaults())[0].photos[0].uploaded, true);
});

test('another phone says that a photo is on its way, or why it can’t be fetched, and then draws it', async (t) => {
  const { page, standIn, world, openPhone } = await openReport(t);
  const photoRequests = (method) => (request) =>
    request.method === method && request.url.startsWith('/api/photos');
  standIn.switches.offline = photoRequests('POST');
  await choosePhotos(page, 'Camera', [await smallPicture()]);
  const report = page.waitForResponse('**/api/faults');
  await tap(page, 'Submit');
  await report;

  const other = await openPhone({ as: world.repairer });
  await tap(other.page, 'Open faults: 1');
  await tap(other.page, /^MC-003/);
  await shown(other.page, 'On its way').waitFor();
  await other.screenshot('photo-on-its-way');

  standIn.switches.offline = photoRequests('GET');
  await shown(page, /MC-003 sent/).waitFor();
  await other.page.reload();
  await shown(other.page, 'Needs a connection').waitFor();
  await other.screenshot('photo-offline');

  // The app may try again by itself first, and then there is no such tile to tap.
  const tryAgain = () =>
    button(other.page, /^Photo 1: /).evaluateAll((tiles) => tiles.forEach((each) => each.click()));
  standIn.switches.reset();
  for (const [status, cause] of [
    [403, 'No access'],
    [404, 'Not uploaded yet'],
    [500, 'Server problem'],
  ]) {
    standIn.switches.status = (request) => photoRequests('GET')(request) && status;
    await tryAgain();
    await shown(other.page, cause).waitFor();
  }
  standIn.switches.reset();
  await tryAgain();
  await drawnSize(button(other.page, 'Photo 1'));

  // The browser has the thumbnail by now, which must not pass for a connection.
  standIn.switches.offline = photoRequests('GET');
  await tap(other.page, 'Photo 1');
  await shown(other.page, 'Needs a connection').waitFor();
});
