import assert from 'node:assert/strict';
import { copyFile, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import pg from 'pg';
import { createInstallation } from '../support/installation.js';
import { aNoisyPhoto, createWorkload } from '../support/workload.js';
import { createWorld } from '../support/world.js';

const onWindows = process.platform === 'win32';
const RETRY_LATER = { status: 500, code: 'server_error' };

async function startWorking(t, options) {
  const eqi = await createInstallation(t, options);
  const server = await eqi.start();
  const work = await createWorkload(await createWorld(server));
  await work.send(work.nextRecord());
  return { eqi, server, work };
}

test('a full disk gives a 5xx, and the retry is kept once there is room', { skip: onWindows }, async (t) => {
  const { eqi, server, work } = await startWorking(t, { sqlite: true });
  await server.stop();
  // The system refuses to let any file of this process pass 512 KB.
  const cramped = await eqi.start({ through: ['sh', '-c', 'ulimit -f 1024 && exec "$@"', 'sh'] });

  const withLargePhoto = work.nextRecord(await aNoisyPhoto(1600));
  await withLargePhoto.sendInspection();
  await assert.rejects(withLargePhoto.sendPhoto(), RETRY_LATER);
  const files = await readdir(path.join(eqi.dataDir, 'photos'), { recursive: true });
  assert.equal(
    files.filter((name) => name.includes('.jpg')).length,
    2,
    'a part of the photo was left behind',
  );

  const refused = await work.sendWhile(() => work.acknowledged.inspections.size < 500);
  assert.equal(refused.error.status, 500);
  await work.assertKept();

  await cramped.stop('SIGKILL');
  assert.match(cramped.output(), /disk I\/O error/);
  await eqi.start();
  await work.send(withLargePhoto);
  await work.send(refused.record);
  await work.assertKept();
});

const LOSSES = {
  deleted: (file) => rm(path.dirname(file), { recursive: true }),
  'replaced by another file': (file) => copyFile(file, `${file}.new`).then(() => rename(`${file}.new`, file)),
  'without its write-ahead log': (file) => rm(`${file}-wal`),
};

for (const [loss, lose] of Object.entries(LOSSES)) {
  test(
    `a SQLite database that is ${loss} gives a 5xx, not a false success`,
    { skip: onWindows },
    async (t) => {
      const { eqi, server, work } = await startWorking(t, { sqlite: true });
      await lose(path.join(eqi.dataDir, 'eqi.sqlite'));

      const record = work.nextRecord();
      await assert.rejects(record.sendInspection(), RETRY_LATER);
      await assert.rejects(record.sendPhoto(), RETRY_LATER);
      await server.stop();
      assert.match(server.output(), /eqi\.sqlite.* was deleted or replaced/);
    },
  );
}

test(
  'while PostgreSQL is away writes get a 5xx, and the server carries on when it is back',
  { skip: !process.env.DATABASE_URL && 'needs DATABASE_URL' },
  async (t) => {
    const { eqi, work } = await startWorking(t);
    const name = new URL(eqi.databaseUrl).pathname.slice(1);
    const operator = new pg.Client(process.env.DATABASE_URL);
    await operator.connect();
    t.after(() => operator.end());

    const phones = [1, 2, 3, 4].map(() => work.sendWhile(() => true));
    await work.send(work.nextRecord());
    await operator.query(`alter database ${name} allow_connections false`);
    await operator.query('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [name]);
    const refused = await Promise.all(phones);
    for (const { error } of refused) assert.equal(error.status, 500, error.message);

    await operator.query(`alter database ${name} allow_connections true`);
    for (const { record } of refused) await work.send(record);
    await work.assertKept();
  },
);
