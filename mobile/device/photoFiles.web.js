import { createStore, del, entries, get, set } from 'idb-keyval';

const store = createStore('eqi-photos', 'photos');
const TYPE = { type: 'image/jpeg' };

export const photoFiles = {
  // As bytes, since Safari can lose the file behind a stored Blob.
  save: async (id, jpeg) => set(id, { bytes: await jpeg.arrayBuffer(), saved_at: Date.now() }, store),
  async open(id) {
    const photo = await get(id, store);
    if (!photo) return null;
    const uri = URL.createObjectURL(new Blob([photo.bytes], TYPE));
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },
  async formPart(id) {
    const photo = await get(id, store);
    if (!photo) throw new Error('The photo is no longer on this phone.');
    return new File([photo.bytes], `${id}.jpg`, TYPE);
  },
  remove: (id) => del(id, store),
  list: async () => (await entries(store)).map(([id, { saved_at }]) => ({ id, saved_at })),
};
