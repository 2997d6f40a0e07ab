import { sql } from 'kysely';

/** Converts between records and rows, in which flags are 0 or 1 and lists are JSON text. */
export function rowCodec({ flags = [], json = [] }) {
  const converter = (convertFlag, convertJson) => (source) => {
    if (!source) return undefined;
    const result = { ...source };
    for (const name of flags) if (name in source) result[name] = convertFlag(source[name]);
    for (const name of json) if (name in source) result[name] = convertJson(source[name]);
    return result;
  };
  const fromRow = converter(Boolean, JSON.parse);
  return {
    toRow: converter(Number, JSON.stringify),
    fromRow,
    all: async (query) => (await query.execute()).map(fromRow),
    first: async (query) => fromRow(await query.executeTakeFirst()),
  };
}

export const ONE_MORE_CHANGE = { changes: sql`changes + 1` };

/**
 * Makes other transactions that lock this row wait until this one ends, and counts one more in its
 * `changes`. SQLite has no `for update`; there, this takes the one write lock.
 */
export function lockRow(trx, table, key) {
  return trx
    .updateTable(table)
    .set(ONE_MORE_CHANGE)
    .where((eb) => eb.and(key))
    .execute();
}

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

const DUPLICATE_CODES = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

/**
 * Runs a write again when a unique index refuses it: another request got in after its reads, and the
 * next try sees that request's rows. `write` is told whether this is its first try.
 */
export async function retryOnDuplicate(write, tries = 4) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await write(attempt === 1);
    } catch (error) {
      if (attempt === tries || !DUPLICATE_CODES.includes(error.code)) throw error;
    }
  }
}

/** `column = value`, in a form that leaves a planner's choice of index to the other conditions. */
export const equalsUnindexed = (column, value) =>
  sql`case when ${sql.ref(column)} = ${value} then 1 end is not null`;
