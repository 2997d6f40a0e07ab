// For the few statements that every Submit runs: building and planning them costs more than running them.
const statementNames = new Map();

/** The name under which PostgreSQL keeps a statement's plan, if it is one of these. */
export const statementNameOf = (text) => statementNames.get(text);

function compile(db, build, groups) {
  // Each value's address stands in for it, so the parameters come out as the addresses in order.
  const addressesOf = (values, group) =>
    Object.fromEntries(Object.keys(values).map((name) => [name, { group, name }]));
  const compiled = build(db, ...groups.map(addressesOf)).compile(db);
  if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `eqi_${statementNames.size}`);
  return compiled;
}

/**
 * Gives `(db, ...groups) -> rows` for a query that is compiled once for each database. A group is an
 * object of values. `build(db, ...groups)` must use them only as parameters, and every call must give
 * the same names.
 */
export function prepared(build) {
  const compiledFor = new WeakMap();
  return async (db, ...groups) => {
    const { adapter } = db.getExecutor();
    if (!compiledFor.has(adapter)) compiledFor.set(adapter, compile(db, build, groups));
    const { query, queryId, sql, parameters: addresses } = compiledFor.get(adapter);
    const parameters = addresses.map(({ group, name }) => groups[group][name]);
    return (await db.executeQuery({ query, queryId, sql, parameters })).rows;
  };
}

export const preparedInsert = (table) => prepared((db, row) => db.insertInto(table).values(row));
