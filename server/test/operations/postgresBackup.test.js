import { execFile } from 'node:child_process';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { createInstallation } from '../support/installation.js';
import { createWorkload } from '../support/workload.js';
import { createWorld } from '../support/world.js';

const run = promisify(execFile);
const skip = !process.env.DATABASE_URL && 'needs DATABASE_URL';

test('the pg_dump steps in docs/server.md bring everything back', { skip }, async (t) => {
  const [old, fresh] = [await createInstallation(t), await createInstallation(t)];
  const server = await old.start();
  const work = await createWorkload(await createWorld(server));
  await work.sendWhile(() => work.acknowledged.photos.size < 3);

  const dump = path.join(fresh.folder, 'eqi.dump');
  await run('pg_dump', ['--format=custom', `--file=${dump}`, `--dbname=${old.databaseUrl}`]);
  await cp(path.join(old.dataDir, 'photos'), path.join(fresh.dataDir, 'photos'), { recursive: true });
  await server.stop();
  await run('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${fresh.databaseUrl}`, dump]);

  await fresh.start({ env: { PORT: new URL(server.url).port } });
  await work.assertKept();
  await work.send(work.nextRecord());
});
