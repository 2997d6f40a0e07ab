import { existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { readConfig } from '../config.js';
import { thumbnailKey } from '../services/photoFiles.js';
import { requireDatabase } from './existingData.js';

// A copy made in steps starts again whenever the server writes, so on a busy site it would never end.
const ALL_PAGES_AT_ONCE = { progress: () => 0x7fffffff };

/** A backup is laid out as a data folder is. */
const layoutOf = (folder) => readConfig({ DATA_DIR: path.resolve(folder) });

function requireSqlite({ databaseUrl, photoDir }) {
  if (!databaseUrl) return;
  throw new Error(`With PostgreSQL, use pg_dump and pg_restore, and copy ${photoDir}. See docs/server.md.`);
}

/** Copies a database as it is at one instant, and lists what the copy holds. */
async function copyDatabase(from, to) {
  let source, copy;
  try {
    source = new Sqlite(from, { fileMustExist: true });
    await source.backup(to, ALL_PAGES_AT_ONCE);
    copy = new Sqlite(to);
    const verdict = copy.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
    return {
      inspections: copy.prepare('select count(*) from inspections').pluck().get(),
      photoKeys: copy.prepare('select object_key from photos').pluck().all(),
    };
  } catch (error) {
    throw new Error(`${from} could not be copied: ${error.message}`, { cause: error });
  } finally {
    source?.close();
    copy?.close();
  }
}

async function copyToDisk(from, to) {
  await mkdir(path.dirname(to), { recursive: true, mode: 0o700 });
  await copyFile(from, to);
  const handle = await open(to, 'r+');
  await handle.sync().finally(() => handle.close());
}

/**
 * A photo's files are written before its row and never change, so those that the copied database names
 * are whole. The database gets its name last: a copy that was cut short can't pass for a whole one.
 */
async function copyData(from, to) {
  await mkdir(to.dataDir, { recursive: true, mode: 0o700 });
  const unfinished = await mkdtemp(path.join(to.dataDir, 'unfinished-'));
  try {
    const { databaseFile } = layoutOf(unfinished);
    const { inspections, photoKeys } = await copyDatabase(from.databaseFile, databaseFile);
    const missing = [];
    for (const key of photoKeys.flatMap((each) => [each, thumbnailKey(each)])) {
      const file = path.join(from.photoDir, key);
      if (existsSync(file)) await copyToDisk(file, path.join(to.photoDir, key));
      else missing.push(file);
    }
    await rename(databaseFile, to.databaseFile);
    if (missing.length > 0) {
      throw new Error(
        `All else was copied, but photo files are missing: ${missing.length}, such as ${missing[0]}.`,
      );
    }
    console.log(`Copied to ${to.dataDir}. Inspections: ${inspections}. Photos: ${photoKeys.length}.`);
  } finally {
    await rm(unfinished, { recursive: true });
  }
}

// SQLite would replay a log left by another database into this one.
const holdsDatabase = ({ databaseFile }) => existsSync(databaseFile) || existsSync(`${databaseFile}-wal`);

export async function backup(config, folder) {
  requireSqlite(config);
  requireDatabase(config);
  const target = layoutOf(folder);
  if (holdsDatabase(target))
    throw new Error(`${target.dataDir} already holds a database. Name a new folder.`);
  await copyData(config, target);
}

export async function restore(config, folder) {
  requireSqlite(config);
  const source = layoutOf(folder);
  if (!existsSync(source.databaseFile)) throw new Error(`${source.dataDir} holds no finished backup.`);
  if (holdsDatabase(config)) {
    throw new Error(
      `${config.dataDir} already holds a database, which may have newer records. ` +
        'Stop the server and move that folder aside, or set DATA_DIR to a new one.',
    );
  }
  await copyData(source, config);
}
