// Every stored thing has one key, `eqi|server|user|entity|id`, and a value that names its version.
// An entity is `{name, schema}`.

const VERSION = 1;

export const keyOf = ({ server, userId }, entity, id = '') =>
  ['eqi', encodeURIComponent(server), userId, entity.name, id].join('|');

/** The parts of one of our keys, or null for any other key. */
export function parseKey(key) {
  const [app, server, userId, name, id] = key.split('|');
  if (app !== 'eqi' || id === undefined) return null;
  return { key, server: decodeURIComponent(server), userId, name, id };
}

export async function listKeys(storage, ...entities) {
  const names = entities.map((entity) => entity.name);
  return (await storage.getAllKeys()).map(parseKey).filter((entry) => names.includes(entry?.name));
}

export const encode = (data) => JSON.stringify({ version: VERSION, data });

/** The data in a stored text, or undefined when it is missing, damaged or from a later release. */
export function decode(entity, text) {
  try {
    const { version, data } = JSON.parse(text);
    return version === VERSION && entity.schema.safeParse(data).success ? data : undefined;
  } catch {
    return undefined;
  }
}

// One value that the store can't read fails its whole batch, so the others are then read one by one.
async function readTexts(storage, keys) {
  if (keys.length === 0) return new Map();
  const readAlone = async (key) => [key, await storage.getItem(key).catch(() => undefined)];
  return new Map(await storage.multiGet(keys).catch(() => Promise.all(keys.map(readAlone))));
}

/** Adds `text` and `data` to each of the entity's keys. An unreadable entry has no `data`. */
export async function readEntries(storage, entity, keys) {
  const wanted = keys.filter((entry) => entry.name === entity.name);
  const texts = await readTexts(
    storage,
    wanted.map((entry) => entry.key),
  );
  return wanted
    .map((entry) => ({ ...entry, text: texts.get(entry.key), data: decode(entity, texts.get(entry.key)) }))
    .filter((entry) => entry.text !== null);
}

/** A short random mark that tells one version of a stored thing from another. */
export const newStamp = () => Math.random().toString(36).slice(2);
