import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_LONGEST_EDGE } from '@eqi/core/limits';
import sharp from 'sharp';
import { ApiError } from '../errors.js';

const THUMBNAIL_EDGE = 320;
const MAX_MEGAPIXELS = 64;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

// Each photo is read once, so a cache would only hold memory.
sharp.cache(false);

export const thumbnailKey = (key) => key.replace(/\.jpg$/, '.thumb.jpg');

/** Upright, no larger than `edge`, and with no metadata. */
const shrink = (bytes, edge) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();

function refuseAsUnreadable() {
  throw new ApiError('invalid', 'That photo is not a readable JPEG. Take it again.');
}

/** The photo as it is kept, and its thumbnail. One that the phone has already prepared keeps its bytes. */
export async function preparePhoto(bytes) {
  // No other format's decoder ever sees an upload.
  if (!JPEG_START.equals(bytes.subarray(0, JPEG_START.length))) refuseAsUnreadable();
  const { width, height, exif, xmp, iptc } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError('too_large', `A photo can be at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const isPrepared = Math.max(width, height) <= PHOTO_LONGEST_EDGE && !exif && !xmp && !iptc;
  const full = isPrepared ? bytes : await shrink(bytes, PHOTO_LONGEST_EDGE).catch(refuseAsUnreadable);
  return { full, thumbnail: await shrink(full, THUMBNAIL_EDGE).catch(refuseAsUnreadable) };
}

async function writeWhole(file, bytes) {
  const partial = `${file}.${randomUUID()}.part`;
  try {
    await writeFile(partial, bytes, { flush: true });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function syncFolder(folder) {
  // Windows can't flush a folder.
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}

/** Returns once both files, and the folders that lead to them, would survive a power cut. */
export async function writePhoto(photoDir, key, { full, thumbnail }) {
  const folder = path.join(photoDir, path.dirname(key));
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeWhole(path.join(photoDir, key), full);
  await writeWhole(path.join(photoDir, thumbnailKey(key)), thumbnail);
  await Promise.all([folder, photoDir, path.dirname(photoDir)].map(syncFolder));
}

export const removePhoto = (photoDir, key) =>
  Promise.all([key, thumbnailKey(key)].map((each) => rm(path.join(photoDir, each), { force: true })));

export const readPhoto = (photoDir, key, size) =>
  readFile(path.join(photoDir, size === 'thumb' ? thumbnailKey(key) : key));
