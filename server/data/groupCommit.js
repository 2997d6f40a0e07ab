import { setImmediate as endOfTurn } from 'node:timers/promises';

const gathering = new WeakMap();

async function commitAtEndOfTurn(db, writes) {
  await endOfTurn();
  gathering.delete(db);
  await db.transaction().execute(async (trx) => {
    for (const write of writes) await write(trx);
  });
}

/**
 * Runs `write` in one transaction with the others of this turn of the event loop, so that they share
 * one flush to disk. Resolves after that flush. If the group fails, each write runs again by itself.
 */
export async function groupCommit(db, write) {
  if (!gathering.has(db)) {
    const writes = [];
    gathering.set(db, { writes, committed: commitAtEndOfTurn(db, writes) });
  }
  const { writes, committed } = gathering.get(db);
  writes.push(write);
  try {
    await committed;
  } catch (error) {
    if (writes.length === 1) throw error;
    await db.transaction().execute(write);
  }
}
