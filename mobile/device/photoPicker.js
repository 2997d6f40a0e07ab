import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { JPEG_QUALITY, keptSize } from './photoFormat.js';

/**
 * Opens the 'camera' or the 'library'. Resolves to the pictures chosen, or to null when the camera is not
 * allowed. It waits for the promise `saving` first, since Android may end the app meanwhile.
 */
export async function choosePictures(source, { limit, saving }) {
  await saving;
  if (source === 'library') {
    // The system's own picker needs no permission.
    const options = { allowsMultipleSelection: limit > 1, selectionLimit: limit };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  return granted ? ((await ImagePicker.launchCameraAsync()).assets ?? []) : null;
}

/** The pictures that were chosen while Android had ended the app. */
export const takeInterruptedPictures = async () => (await ImagePicker.getPendingResultAsync())?.assets ?? [];

/** Draws the picture anew, upright and with no location or other metadata. Rejects if it can't be read. */
export async function toJpeg({ uri }) {
  // Measured after loading, since the picker may give the size from before its EXIF rotation.
  const context = ImageManipulator.manipulate(uri);
  const upright = await context.renderAsync();
  const kept = await context.resize(keptSize(upright)).renderAsync();
  const jpeg = await kept.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // 12 megapixels take 48 MB, which the garbage collector can't see.
  for (const bitmap of [context, upright, kept]) bitmap.release();
  return jpeg;
}
