import { decode, encode, keyOf } from './entries.js';
import { makingRoom } from './siteCopies.js';

/**
 * One user's part of the phone's storage. Every change runs inside `inTurn`, one at a time across all
 * tabs, so changes land in the order in which they were asked for.
 */
export function createStore({ storage, tabs, server, userId }) {
  const owner = { server, userId };
  let lastTurn = Promise.resolve();

  const put = (entity, id, data) => storage.setItem(keyOf(owner, entity, id), encode(data));

  return {
    storage,
    owner,
    owns: (entry) => entry.server === server && entry.userId === userId,

    inTurn(work) {
      const turn = lastTurn.then(() => (tabs ? tabs.withStorage(work) : work()));
      lastTurn = turn.catch(() => {});
      return turn;
    },

    read: async (entity, id) => decode(entity, await storage.getItem(keyOf(owner, entity, id))),

    put,

    /** Unsent work wins: site copies, which can be downloaded again, give up their room to it. */
    async write(entity, id, data) {
      // What could not be read back must not pass for saved.
      const [issue] = entity.schema.safeParse(data).error?.issues ?? [];
      if (issue) throw new Error(`This ${entity.name} is incomplete: ${issue.path.join('.')}`);
      await makingRoom(storage, () => put(entity, id, data));
    },

    remove: (entity, id) => storage.removeItem(keyOf(owner, entity, id)),
  };
}
