// Today's server on a copy of what a release stored. See "A release's fixture" in docs/server.md.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import { readConfig } from '../../config.js';
import { serve } from '../../serve.js';
import { createInstallation } from './installation.js';
import { createCaller } from './world.js';

const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

export const RELEASES = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

/** `prepare(config)` runs before the server starts. The clock stands at the time of the recording. */
export async function openRelease(t, version, prepare) {
  // Before the installation's own clean-up, which removes the database.
  const running = [];
  t.after(() => running[0]?.stop());
  const { dataDir, databaseUrl } = await createInstallation(t);
  const config = readConfig({ PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl });
  const fixture = (name) => path.join(FIXTURES, version, databaseUrl ? 'postgres' : 'sqlite', name);
  const unpacked = (name) => gunzipSync(readFileSync(fixture(name)));

  mkdirSync(dataDir);
  cpSync(fixture('photos'), config.photoDir, { recursive: true });
  if (databaseUrl) execFileSync('pg_restore', ['--no-owner', `--dbname=${databaseUrl}`, fixture('eqi.dump')]);
  else writeFileSync(config.databaseFile, unpacked('eqi.sqlite.gz'));
  await prepare?.(config);

  const recording = JSON.parse(unpacked('recording.json.gz'));
  const server = await serve(config, { now: () => Date.parse(recording.recorded_at) });
  running.push(server);
  const url = `http://127.0.0.1:${server.port}`;
  const people = recording.people.map((person) => ({ ...person, ...createCaller(url, person.token) }));
  const personOf = (email) => people.find((person) => person.email === email);
  return { ...recording, people, personOf, db: server.db, anonymous: createCaller(url) };
}
