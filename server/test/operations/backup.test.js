import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { assertRefused, createInstallation } from '../support/installation.js';
import { createWorkload } from '../support/workload.js';
import { createWorld } from '../support/world.js';

async function startWorking(t) {
  const eqi = await createInstallation(t, { sqlite: true });
  const server = await eqi.start();
  const world = await createWorld(server);
  const work = await createWorkload(world);
  await work.sendWhile(() => work.acknowledged.photos.size < 3);
  return { eqi, server, world, work };
}

test('a backup taken during writes brings back the records, photos and sign-ins', async (t) => {
  const { eqi, server, world, work } = await startWorking(t);
  const before = work.acknowledgedSoFar();
  let backingUp = true;
  const phone = work.sendWhile(() => backingUp);
  const backup = await eqi.run(['backup', 'backups/monday morning']);
  backingUp = false;
  assert.equal(await phone, undefined, 'a write failed during the backup');
  assert.equal(backup.code, 0, backup.stderr);

  await server.stop('SIGKILL');
  await rm(eqi.dataDir, { recursive: true });
  const restore = await eqi.run(['restore', 'backups/monday morning']);
  assert.equal(restore.code, 0, restore.stderr);
  assert.equal(restore.stdout.match(/Inspections.*/)[0], backup.stdout.match(/Inspections.*/)[0]);

  assert.equal((await eqi.start()).setupCode, undefined);
  await work.assertKept(before);
  assert.equal((await world.admin.get(`/machines/${work.machine.id}`)).status, 'out_of_service');
  await work.send(work.nextRecord());
});

test('neither command overwrites a database', async (t) => {
  const { eqi, work } = await startWorking(t);
  await eqi.run(['backup', 'copy']);
  await work.send(work.nextRecord());

  assertRefused(await eqi.run(['backup', 'copy']), /already holds a database/);
  assertRefused(await eqi.run(['backup', 'data']), /already holds a database/);
  assertRefused(await eqi.run(['restore', 'copy']), /may have newer records/);
  await work.assertKept();
});

test('a lost photo file is reported, and does not stop the rest from being backed up', async (t) => {
  const { eqi } = await startWorking(t);
  const photosIn = async (folder) =>
    (await readdir(path.join(eqi.folder, folder, 'photos'), { recursive: true }))
      .filter((name) => name.endsWith('.jpg'))
      .sort();
  const [lost, ...rest] = await photosIn('data');
  await rm(path.join(eqi.dataDir, 'photos', lost));

  assertRefused(await eqi.run(['backup', 'copy']), /All else was copied, but photo files are missing: 1/);
  assert.deepEqual(await photosIn('copy'), rest);
  assert.ok(existsSync(path.join(eqi.folder, 'copy', 'eqi.sqlite')));
});

test('what is no backup is refused, and leaves no database behind', async (t) => {
  const eqi = await createInstallation(t, { sqlite: true });
  await mkdir(path.join(eqi.folder, 'damaged'));
  await writeFile(path.join(eqi.folder, 'damaged', 'eqi.sqlite'), 'not a database '.repeat(100));

  assertRefused(await eqi.run(['backup', 'copy']), /There is no database in/);
  assertRefused(await eqi.run(['restore', 'nowhere']), /holds no finished backup/);
  assertRefused(await eqi.run(['restore', 'damaged']), /could not be copied: file is not a database/);
  assertRefused(
    await eqi.run(['backup', 'copy'], { env: { DATABASE_URL: 'postgres://127.0.0.1/eqi' } }),
    /pg_dump/,
  );
  assert.deepEqual(await readdir(eqi.dataDir), []);
});
