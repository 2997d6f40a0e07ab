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

/**
 * Makes other transactions that lock this row wait until this one ends. It is an update, since SQLite
 * has no `for update`; there it takes the one write lock.
 */
export function lockRow(trx, table, id) {
  return trx
    .updateTable(table)
    .set((eb) => ({ name: eb.ref('name') }))
    .where('id', '=', id)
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
