// A site's copy is a small head that names the parts of its lists. New parts are written first, so the
// one write of the head switches to a new copy.
import { sortedBy } from '@eqi/core/text';
import { z } from 'zod';
import { memberShape, siteShape } from './account.js';
import { encode, keyOf, listKeys, parseKey, readEntries } from './entries.js';
import { packRows, splitRows, unpackRows } from './packing.js';

const LISTS = ['machines', 'types', 'overrides', 'elsewhere', 'counting', 'history', 'returned', 'faults'];

const eachList = (schema) => Object.fromEntries(LISTS.map((name) => [name, schema]));
const restShape = z.object({
  site: siteShape,
  favorites: z.array(z.string()),
  pending_approvals: z.number(),
});

export const snapshotShape = restShape.extend({
  member: memberShape,
  sites: z.array(siteShape),
  ...eachList(z.custom(Array.isArray)),
});

export const COPY = {
  name: 'copy',
  schema: z.object({
    stamp: z.string(),
    etag: z.string().nullable(),
    downloadedAt: z.number(),
    includes: z.array(z.string()),
    rest: restShape,
    parts: z.object(eachList(z.array(z.string()))),
  }),
};

const PART = {
  name: 'part',
  schema: z.object({
    count: z.int(),
    columns: z.array(z.object({ name: z.string(), values: z.custom(Array.isArray) })),
  }),
};

const partIdsOf = (head) => Object.values(head?.parts ?? {}).flat();

async function listParts(storage, owner, siteId) {
  const prefix = keyOf(owner, PART, `${siteId}/`);
  return (await listKeys(storage, PART)).filter((part) => part.key.startsWith(prefix));
}

async function removeParts(storage, owner, siteId, keptIds = []) {
  const kept = new Set(keptIds);
  const unused = (await listParts(storage, owner, siteId)).filter((part) => !kept.has(part.id));
  if (unused.length > 0) await storage.multiRemove(unused.map((part) => part.key));
}

/** `{stamp, etag, downloadedAt, includes, snapshot}`, or null when there is no whole copy. */
export async function readCopy(store, siteId) {
  const head = await store.read(COPY, siteId).catch(() => undefined);
  if (!head) return null;
  const keys = partIdsOf(head).map((id) => parseKey(keyOf(store.owner, PART, id)));
  const entries = await readEntries(store.storage, PART, keys);
  const tables = new Map(entries.map((entry) => [entry.id, entry.data]));
  if (!keys.every((key) => tables.get(key.id))) return null;
  const { rest, parts, ...about } = head;
  const lists = LISTS.map((name) => [name, parts[name].flatMap((id) => unpackRows(tables.get(id)))]);
  return { ...about, snapshot: { ...rest, ...Object.fromEntries(lists) } };
}

async function writeParts({ storage, owner }, { stamp, snapshot }) {
  const keys = await listParts(storage, owner, snapshot.site.id);
  const stored = new Map((await readEntries(storage, PART, keys)).map((part) => [part.text, part.id]));
  const parts = {};
  for (const name of LISTS) {
    parts[name] = [];
    for (const text of splitRows(snapshot[name]).map((rows) => encode(packRows(rows)))) {
      const id = stored.get(text) ?? `${snapshot.site.id}/${stamp}/${name}${parts[name].length}`;
      if (!stored.has(text)) await storage.setItem(keyOf(owner, PART, id), text);
      parts[name].push(id);
    }
  }
  return parts;
}

/** Writes the parts that changed. If that fails, the old copy stays whole. */
export async function writeCopy(store, copy) {
  const { snapshot, ...about } = copy;
  const { site, favorites, pending_approvals } = snapshot;
  const rest = { site, favorites, pending_approvals };
  const write = async () =>
    store.put(COPY, site.id, { ...about, rest, parts: await writeParts(store, copy) });
  try {
    await makingRoom(store.storage, write, keyOf(store.owner, COPY, site.id));
  } finally {
    await removeParts(store.storage, store.owner, site.id, partIdsOf(await store.read(COPY, site.id)));
  }
}

export async function removeCopy(storage, owner, siteId) {
  await removeParts(storage, owner, siteId);
  await storage.removeItem(keyOf(owner, COPY, siteId));
}

/** Removes the oldest copy on the phone, of any user, and says whether there was one. */
async function evictCopy(storage, keptKey) {
  const keys = (await listKeys(storage, COPY)).filter(({ key }) => key !== keptKey);
  const [oldest] = sortedBy(await readEntries(storage, COPY, keys), (head) => head.data?.downloadedAt ?? 0);
  if (!oldest) return false;
  // A store that is only full still takes a value that it already holds. If this throws, room won't help.
  await storage.setItem(oldest.key, oldest.text);
  await removeCopy(storage, oldest, oldest.id);
  return true;
}

/** Repeats a failed write while there are copies to remove, other than the one at `keptKey`. */
export async function makingRoom(storage, write, keptKey) {
  for (;;) {
    try {
      return await write();
    } catch (cause) {
      if (await evictCopy(storage, keptKey).catch(() => false)) continue;
      throw new Error('Storage is full, or not working', { cause });
    }
  }
}
