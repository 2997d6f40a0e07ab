import { counted } from '@eqi/core/words';
import { openSettings } from '../../device/host';
import { newId } from '../../device/ids';
import { photoFiles } from '../../device/photoFiles';
import { choosePictures, toJpeg } from '../../device/photoPicker';
import { confirm } from '../Modal/questions.js';

const CAMERA_DENIED = 'The camera is not allowed. Allow it in the phone’s settings, or use the library.';

async function offerSettings() {
  const message = 'Allow it in the phone’s settings, or choose a photo from the library.';
  if (await confirm({ title: 'The camera is not allowed', message, label: 'Open settings' })) openSettings();
}

async function storePicture(picture) {
  const jpeg = await toJpeg(picture).catch(() => null);
  if (!jpeg) return { problem: 'A file could not be read as a photo. Take it again, or choose another.' };
  const id = newId();
  return photoFiles.save(id, jpeg).then(
    () => ({ id }),
    ({ message }) => ({
      problem: `A photo could not be saved (${message}). Free some space, and try again.`,
    }),
  );
}

/** Stores up to `limit` pictures, one at a time to spare memory. One that fails costs no other. */
export async function storePictures(pictures, limit) {
  const ids = [];
  const problems = new Set();
  for (const [index, picture] of pictures.entries()) {
    if (ids.length >= limit) {
      problems.add(`There was no room for ${counted(pictures.length - index, 'more photo')}.`);
      break;
    }
    const { id, problem } = await storePicture(picture);
    if (id) ids.push(id);
    else problems.add(problem);
  }
  return { ids, problem: [...problems].join(' ') || null };
}

/**
 * Gets photos from the 'camera' or the 'library' into `photoFiles`. Call it straight from a tap. It never
 * rejects: it resolves to `{ids, problem}`, where `problem` is a message to show, or null.
 */
export async function pickPhotos(source, { limit = 1, saving } = {}) {
  let pictures;
  try {
    pictures = await choosePictures(source, { limit, saving });
  } catch ({ message }) {
    return { ids: [], problem: `The ${source} gave no photo (${message}).` };
  }
  if (pictures) return storePictures(pictures, limit);
  offerSettings();
  return { ids: [], problem: CAMERA_DENIED };
}
