import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { shown, tap } from './checklist.js';
import { startProduct } from './product.js';

const ITEMS = [
  { text: 'Hydraulic hoses', hint: 'No leaks, bulges or chafing', answer: 'okng' },
  { text: 'Brakes', answer: 'okng', critical: true },
  { text: 'Tyre pressure', answer: 'number', unit: 'kPa', min: 850, max: 900 },
].map((item) => ({ ...item, id: randomUUID() }));

/** A site with the crane MC-003, whose checklist is hoses, brakes (critical) and tyre pressure. */
export async function startWithCrane(t) {
  const product = await startProduct(t);
  const { admin, site, addMachine } = product.world;
  const crane = await addMachine({ mgmt_no: 'MC-003', name: '25 t rough terrain' });
  await admin.put(`/machines/${crane.id}/items`, { kind: 'pre_use', items: ITEMS });
  return {
    ...product,
    crane,
    items: await admin.get(`/machines/${crane.id}/checklist?kind=pre_use`),
    storedFaults: async () => (await admin.get(`/sites/${site.id}/faults`)).items,
    craneStatus: async () => (await admin.get(`/machines/${crane.id}`)).status,
  };
}

export async function openChecklist(page) {
  await tap(page, 'Pick machine');
  await tap(page, /^MC-003/);
  await shown(page, '1. Hydraulic hoses').waitFor();
}

export const tick = (scope, name) => scope.getByRole('radio', { name, exact: true }).tap();

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });

/**
 * 12 megapixels of grain, as a phone held upright stores them: on their side, with EXIF orientation 6 and a
 * GPS position. The red band is the top of the scene.
 */
export function takePhoto() {
  const noise = { type: 'gaussian', mean: 128, sigma: 20 };
  const band = { create: { width: 1000, height: 3000, channels: 3, background: 'red' } };
  return sharp({ create: { width: 4000, height: 3000, channels: 3, noise } })
    .composite([{ input: band, left: 0, top: 0 }])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg({ quality: 90 })
    .toBuffer();
}

export const smallPicture = (background = 'orange') =>
  sharp({ create: { width: 320, height: 240, channels: 4, background } })
    .png()
    .toBuffer();

/** Taps the Camera or Library tile, and answers the browser's chooser with these files' bytes. */
export async function choosePhotos(page, source, buffers) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, source)]);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

/** Waits until a picture within `scope` has been drawn, and gives its size in pixels. */
export async function drawnSize(scope) {
  return scope
    .locator('img[src^="blob:"]')
    .first()
    .evaluate((image) => image.decode().then(() => [image.naturalWidth, image.naturalHeight]));
}

/** The photos that the browser holds, as the app stored them. */
export async function photosOnPhone(page) {
  const stored = await page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('eqi-photos'));
    const photos = await settled(database.transaction('photos').objectStore('photos').getAll());
    return photos.map(({ bytes }) => new Uint8Array(bytes));
  });
  return stored.map((bytes) => Buffer.from(bytes));
}
