import { existsSync } from 'node:fs';
import { prepareDatabase } from '../database.js';

/** Run from the wrong folder, a command would otherwise make an empty database and seem to succeed. */
export function requireDatabase({ databaseUrl, databaseFile, dataDir }) {
  if (databaseUrl || existsSync(databaseFile)) return;
  throw new Error(
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL as it is set for the server.`,
  );
}

export async function withDatabase(config, work) {
  requireDatabase(config);
  const db = await prepareDatabase(config);
  try {
    return await work({ db, config });
  } finally {
    await db.destroy();
  }
}
