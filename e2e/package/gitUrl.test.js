import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { fromRoot } from '../../scripts/lib/run.js';
import { assertInstalls, createProject } from './installed.js';

test('the last commit, installed from a git URL, runs the main job', async (t) => {
  await assertInstalls(t, await createProject(t), `git+${pathToFileURL(fromRoot())}`);
});
