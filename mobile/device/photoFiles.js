import { Directory, File, Paths } from 'expo-file-system';

// Found anew from the id each time, since iOS moves the documents folder when the app is updated.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

export const photoFiles = {
  /** Takes what `toJpeg` gave out of the cache, which the system may empty at any time. */
  async save(id, jpeg) {
    folder().create({ idempotent: true });
    await new File(jpeg.uri).move(fileOf(id));
  },
  /** Resolves to `{uri, close?}` for drawing the photo, or to null when this phone has no file for it. */
  async open(id) {
    const file = fileOf(id);
    return file.exists ? { uri: file.uri } : null;
  },
  async formPart(id) {
    const file = fileOf(id);
    if (!file.exists) throw new Error('The photo is no longer on this phone.');
    return { uri: file.uri, name: file.name, type: 'image/jpeg' };
  },
  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },
  async list() {
    const files = folder().exists ? folder().list() : [];
    return files.map((file) => ({ id: file.name.replace('.jpg', ''), saved_at: file.lastModified }));
  },
};
