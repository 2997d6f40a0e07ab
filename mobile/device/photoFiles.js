import { Directory, File, Paths } from 'expo-file-system';

// Found anew from the id each time, since iOS moves the documents folder when the app is updated.
const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (id) => new File(folder(), `${id}.jpg`);

export const photoFiles = {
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
    return files.map((file) => ({ id: file.name.replace('.jpg', ''), saved_at: file.modificationTime }));
  },
};
