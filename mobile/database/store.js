import { decode, encode, keyOf } from './entries.js';
import { makingRoom } from './siteCopies.js';

// What could not be read back must not pass for saved.
function requireWhole(entity, data) {
  const [issue] = entity.schema.safeParse(data).error?.issues ?? [];
  if (issue) throw new Error(`This ${entity.name} is incomplete: ${issue.path.join('.')}`);
}

/**
 * One user's part of the phone's storage. A change that depends on what is stored runs inside `inTurn`,
 * one at a time across all tabs.
 */
export function createStore({ storage, tabs, server, userId }) {
  const owner = { server, userId };
  let lastTurn = Promise.resolve();

  function inTurn(work) {
    const turn = lastTurn.then(() => (tabs ? tabs.withStorage(work) : work()));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  const put = (entity, id, data) => storage.setItem(keyOf(owner, entity, id), encode(data));

  /** Unsent work wins: site copies, which can be downloaded again, give up their room to it. */
  async function write(entity, id, data) {
    requireWhole(entity, data);
    await makingRoom(storage, () => put(entity, id, data));
  }

  return {
    storage,
    owner,
    owns: (entry) => entry.server === server && entry.userId === userId,
    inTurn,
    read: async (entity, id) => decode(entity, await storage.getItem(keyOf(owner, entity, id))),
    put,
    write,

    /** For use outside a turn. It waits for one only if it has to make room. */
    async writeAtOnce(entity, id, data) {
      requireWhole(entity, data);
      await put(entity, id, data).catch(() => inTurn(() => write(entity, id, data)));
    },

    remove: (entity, id) => storage.removeItem(keyOf(owner, entity, id)),
  };
}
