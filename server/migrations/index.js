import { Migrator, sql } from 'kysely';
import { createAccounts } from './001-accounts.js';
import { createMachines } from './002-machines.js';
import { createRecords } from './003-records.js';
import { addMovedReports } from './004-moved-reports.js';
import { speedUpRefresh } from './005-refresh.js';

// A released migration never changes: add another.
const MIGRATIONS = {
  '001-accounts': createAccounts,
  '002-machines': createMachines,
  '003-records': createRecords,
  '004-moved-reports': addMovedReports,
  '005-refresh': speedUpRefresh,
};

// Ids and times are text on both engines, and compare byte by byte whatever the server's locale.
const KEY_TYPES = { sqlite: sql`text`, postgres: sql`text collate "C"` };

export async function migrate(db, engine) {
  const helpers = {
    key: KEY_TYPES[engine],
    required: (column) => column.notNull(),
    primary: (column) => column.notNull().primaryKey(),
    references: (target) => (column) => column.notNull().references(target),
  };
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [
      name,
      { up: (trx) => up(trx.schema, { ...helpers, db: trx }) },
    ]),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
