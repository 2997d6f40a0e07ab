import { createStore, del, entries, get } from 'idb-keyval';

const store = createStore('eqi-photos', 'photos');

export const photoFiles = {
  async formPart(id) {
    const photo = await get(id, store);
    if (!photo) throw new Error('The photo is no longer on this phone.');
    return new File([photo.bytes], `${id}.jpg`, { type: 'image/jpeg' });
  },
  remove: (id) => del(id, store),
  list: async () => (await entries(store)).map(([id, { saved_at }]) => ({ id, saved_at })),
};
