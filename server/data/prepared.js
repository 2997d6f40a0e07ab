// For the few statements that every Submit runs: building and planning them costs more than running them.
import { CompiledQuery } from 'kysely';

const statementNames = new Map();

/** The name under which PostgreSQL keeps a statement's plan, if it is one of these. */
export const statementNameOf = (text) => statementNames.get(text);

/**
 * Gives `(db, values) -> rows` for a query that is compiled once for each database. `build(db, values)`
 * must use its values only as parameters, and every call must give the same names.
 */
export function prepared(build) {
  const compiledFor = new WeakMap();
  return async (db, values) => {
    const { adapter } = db.getExecutor();
    if (!compiledFor.has(adapter)) {
      // Each value stands in as its own name, so the parameters come out as the names in order.
      const compiled = build(db, Object.fromEntries(Object.keys(values).map((name) => [name, name]))).compile(
        db,
      );
      if (!statementNames.has(compiled.sql)) statementNames.set(compiled.sql, `eqi_${statementNames.size}`);
      compiledFor.set(adapter, compiled);
    }
    const { sql, parameters } = compiledFor.get(adapter);
    const { rows } = await db.executeQuery(
      CompiledQuery.raw(
        sql,
        parameters.map((name) => values[name]),
      ),
    );
    return rows;
  };
}

export const preparedInsert = (table) => prepared((db, row) => db.insertInto(table).values(row));
