import { JPEG_QUALITY, keptSize } from './photoFormat.js';

// A browser opens its chooser only from inside a tap, so nothing is awaited first. Expo's picker is not
// used here: one file that is no image makes it drop all that were chosen.
export function choosePictures(source, { limit }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    multiple: source === 'library' && limit > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  }).finally(() => input.remove());
}

/** A page that was reloaded gets nothing back from its chooser. */
export const takeInterruptedPictures = async () => [];

// The browser's own scaling, since Expo's runs in JavaScript and freezes the page for seconds.
export async function toJpeg(file) {
  const upright = await createImageBitmap(file);
  const canvas = Object.assign(document.createElement('canvas'), keptSize(upright));
  const pen = Object.assign(canvas.getContext('2d'), { fillStyle: 'white', imageSmoothingQuality: 'high' });
  // What is transparent would turn black.
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.drawImage(upright, 0, 0, canvas.width, canvas.height);
  upright.close();
  return new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
}
