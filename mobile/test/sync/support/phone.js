// A phone for the real workspace to run on: its storage, its photo files and its clock.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createClient } from '../../../api/client.js';
import { openWorkspace } from '../../../sync/workspace.js';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const NEVER = new Promise(() => {});

export const REFUSAL = 'The disk has failed';

const JPEG = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
  .jpeg()
  .toBuffer();

/** AsyncStorage at its least helpful: Android's limit on a value, and the browser's quota and batches. */
function createStorage(phone, pause, tabs) {
  const { values } = phone;
  async function getItem(key) {
    await pause();
    if (Buffer.byteLength(values.get(key) ?? '') > MAX_VALUE_BYTES) throw new Error('Row too big');
    return values.get(key) ?? null;
  }
  async function change(key, value) {
    await pause();
    phone.beforeWrite?.(key, value);
    await pause(0);
    if (phone.refusesWrites) throw new Error(REFUSAL);
    tabs?.tellOthers(key);
    if (value === null) return void values.delete(key);
    const growth = value.length - (values.get(key)?.length ?? -key.length);
    if (phone.quota && growth > 0 && phone.usedCharacters() + growth > phone.quota)
      throw new Error('Quota exceeded');
    values.set(key, value);
  }
  return {
    getItem,
    setItem: change,
    removeItem: (key) => change(key, null),
    getAllKeys: () => pause().then(() => [...values.keys()]),
    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await getItem(key)])),
    async multiRemove(keys) {
      for (const key of keys) await change(key, null);
    },
  };
}

/**
 * `adapter` carries requests.
 * Tests may set `skewMs`, `quota`, `refusesWrites`, `beforeWrite` and `storageDelayMs`.
 */
export function createPhone({ server, clock, adapter, newId = randomUUID }) {
  const photos = new Map();
  let life = { dead: false };

  const phone = {
    values: new Map(),
    photos,
    skewMs: 0,
    signInsEnded: 0,
    now: () => clock.now() + phone.skewMs,
    usedCharacters: () => [...phone.values].reduce((sum, [key, value]) => sum + key.length + value.length, 0),

    /** `bytes` pads the JPEG to the size of a real photo. */
    takePhoto(bytes = JPEG.length, id = randomUUID()) {
      photos.set(id, {
        blob: new Blob([Buffer.concat([JPEG], bytes)], { type: 'image/jpeg' }),
        saved_at: phone.now(),
      });
      return id;
    },

    /** Nothing that the app had started gets any further, and nothing is tidied up. */
    kill() {
      life.dead = true;
      life = { dead: false };
    },

    /** Starts the app as this person. With `tabs`, it runs beside the app that is already open. */
    async open({ token, member, sites }, { tabs } = {}) {
      if (!tabs) phone.kill();
      const own = life;
      const whileAlive = (value) => (own.dead ? NEVER : value);
      async function pause(ms = phone.storageDelayMs?.()) {
        if (ms) await clock.sleep(ms);
        return whileAlive();
      }
      const api = createClient({ server, token, onSignInEnded: () => (phone.signInsEnded += 1) });
      api.defaults.adapter = (config) => (own.dead ? NEVER : adapter(config).finally(() => whileAlive()));
      phone.api = api;
      phone.storage = createStorage(phone, pause, tabs);
      return openWorkspace({
        server,
        member,
        sites,
        api,
        newId,
        tabs,
        storage: phone.storage,
        clock: {
          ...clock,
          now: phone.now,
          setTimeout: (task, ms) => clock.setTimeout(() => own.dead || task(), ms),
        },
        photoFiles: {
          formPart: async (id) => photos.get(id).blob,
          remove: (id) => pause().then(() => photos.delete(id)),
          list: async () => [...photos].map(([id, { saved_at }]) => ({ id, saved_at })),
        },
      });
    },
  };
  return phone;
}

/** Gives a function that makes the `tabs` of one more tab of the same browser. */
export function createBrowser() {
  const locks = new Map();
  const listeners = new Map();
  return () => {
    const tabs = {
      withLock(name, work) {
        const turn = (locks.get(name) ?? Promise.resolve()).then(work);
        locks.set(
          name,
          turn.catch(() => {}),
        );
        return turn;
      },
      withStorage: (work) => tabs.withLock('storage', work),
      tellOthers(key) {
        for (const [tab, listener] of listeners) if (tab !== tabs) queueMicrotask(() => listener(key));
      },
      onChange(listener) {
        listeners.set(tabs, listener);
        return () => listeners.delete(tabs);
      },
    };
    return tabs;
  };
}
