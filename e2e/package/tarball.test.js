import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { fromRoot } from '../../scripts/lib/run.js';
import { assertInstalls, createProject, npm } from './installed.js';

test('the packed package runs the main job outside the checkout', async (t) => {
  const project = await createProject(t);
  await npm(['pack', '--pack-destination', project], fromRoot());
  const tarball = (await readdir(project)).find((name) => name.endsWith('.tgz'));
  await assertInstalls(t, project, `./${tarball}`);
});
