import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, sql } from 'kysely';
import pg from 'pg';
import { statementNameOf } from './data/prepared.js';
import { migrate } from './migrations/index.js';
import { readBuiltInCatalogue, seedCatalogue } from './services/catalogue.js';

const MAX_CACHED_STATEMENTS = 500;

/**
 * SQLite goes on writing to files that were deleted or replaced under it, and reports success.
 * Gives a check that throws once that has happened.
 */
function watchFiles(sqlite) {
  const identityOf = (file) => statSync(file, { bigint: true, throwIfNoEntry: false })?.ino;
  // The first read is what creates the write-ahead log.
  sqlite.pragma('schema_version');
  const files = sqlite.memory ? [] : [sqlite.name, `${sqlite.name}-wal`];
  const opened = files.map(identityOf);
  return () => {
    const lost = files.find((file, index) => identityOf(file) !== opened[index]);
    if (lost) throw new Error(`${lost} was deleted or replaced while in use. Restart the server.`);
  };
}

/** The driver's own rows are hash tables to V8. These share one shape, so they are quicker to use. */
function withFastRows(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  function toRow(values) {
    const row = { ...blank };
    for (let at = 0; at < names.length; at += 1) row[names[at]] = values[at];
    return row;
  }
  statement.raw();
  return {
    reader: true,
    readonly: statement.readonly,
    all: (parameters) => statement.all(parameters).map(toRow),
  };
}

// Kysely prepares each statement anew, which costs SQLite more than running it.
function forKysely(sqlite) {
  const statements = new Map();
  const requireFiles = watchFiles(sqlite);
  return {
    close: () => sqlite.close(),
    prepare(text) {
      // On a full disk SQLite rolls back by itself. A second rollback would fail, and hide the cause.
      if (text === 'rollback' && !sqlite.inTransaction) return sqlite.prepare('select 1');
      if (statements.size > MAX_CACHED_STATEMENTS) statements.clear();
      if (!statements.has(text)) {
        const prepared = sqlite.prepare(text);
        statements.set(text, prepared.reader ? withFastRows(prepared) : prepared);
      }
      const statement = statements.get(text);
      const startsWrite = !sqlite.inTransaction && !(statement.reader && statement.readonly);
      if (startsWrite) requireFiles();
      return statement;
    },
  };
}

function sqliteDialect(file) {
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(file);
  // A Submit flushes a page of each of 12 indexes, so small pages are quicker. Only a new database takes this.
  sqlite.pragma('page_size = 2048');
  sqlite.pragma('journal_mode = WAL');
  // Without FULL, a commit that was acknowledged can be lost in a power cut.
  sqlite.pragma('synchronous = FULL');
  // 4 MB. The system's own cache holds the rest.
  sqlite.pragma('cache_size = -4000');
  // Submits rewrite the same index pages, so a longer log (40 MB) is copied back far less often.
  sqlite.pragma('wal_autocheckpoint = 20000');
  return new SqliteDialect({ database: forKysely(sqlite) });
}

/** Kysely names no statement, and PostgreSQL plans an unnamed one afresh each time. */
class NamingClient extends pg.Client {
  query(text, ...rest) {
    const name = statementNameOf(text);
    if (!name) return super.query(text, ...rest);
    // Given {name, text}, the driver would copy it by its property descriptors, which is slow.
    const query = Object.assign(new pg.Query(text, ...rest), { name });
    return new Promise((resolve, reject) => super.query(query.on('end', resolve).on('error', reject)));
  }
}

function postgresDialect(connectionString) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000, Client: NamingClient });
  // A lost connection fails the request that uses it. Unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Connects to a database as it is, for a worker thread or a tool beside a running server. */
export function connectDatabase({ databaseUrl, databaseFile }) {
  return new Kysely({ dialect: databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(databaseFile) });
}

/** Connects, migrates and seeds the catalogue. Close it with `db.destroy()`. */
export async function prepareDatabase(config) {
  const db = connectDatabase(config);
  try {
    if (config.databaseUrl) {
      await migrate(db, 'postgres');
    } else {
      // Kysely neither locks nor wraps SQLite's migrations. Closing the connection rolls this back.
      await sql`begin immediate`.execute(db);
      await migrate(db, 'sqlite');
      await sql`commit`.execute(db);
    }
    await seedCatalogue(db, readBuiltInCatalogue());
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
