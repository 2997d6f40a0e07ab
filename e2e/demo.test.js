import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { createCaller } from '../server/test/support/world.js';
import { startBrowser } from './support/browser.js';
import { shown } from './support/checklist.js';
import { startDemo } from './support/demo.js';

test('the demo prints sign-ins and labels that work, holds a month of history, and cleans up', async (t) => {
  const demo = await startDemo(t);
  const { password } = demo;
  const [, labels] = demo.output().match(/Labels to scan: (.*)/);
  assert.match(await readFile(labels, 'latin1'), /^%PDF/);

  const emails = demo.output().match(/\w+@example\.com/g);
  const sessions = await Promise.all(
    emails.map((email) => createCaller(demo.url).post('/auth/login', { email, password })),
  );
  assert.deepEqual(
    sessions.map(({ member }) => member.roles.length),
    [1, 1, 1, 4],
  );

  const { token, sites } = sessions.at(-1);
  const list = async (query) =>
    (await createCaller(demo.url, token).get(`/sites/${sites[0].id}/${query}`)).items;
  const valuesOf = (rows, field) => [...new Set(rows.map((row) => row[field]))].sort();
  const recent = await list('inspections?limit=200');
  assert.deepEqual(valuesOf(recent, 'status'), ['approved', 'returned', 'submitted']);
  assert.ok(recent.some(({ guidance }) => guidance));
  assert.equal(
    valuesOf(await list(`inspections?kind=pre_use&machine_id=${recent[0].machine_id}`), 'period').length,
    30,
  );
  assert.deepEqual(valuesOf(await list('faults'), 'status'), ['closed', 'corrected', 'open']);

  const { page } = await (await startBrowser(t, demo.url)).openPhone({ as: { email: emails[0], password } });
  await shown(page, '0 of 9').waitFor();

  // Windows ends a process without a signal that it could act on.
  if (process.platform === 'win32') return;
  assert.equal(await demo.stop(), 0);
  assert.equal(existsSync(path.dirname(labels)), false);
});
