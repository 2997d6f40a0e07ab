import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { digestOf } from '../lib/stamps.js';

test('a build is stale when a source changes or moves, and not when only dates, tests or output do', (t) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'eqi-stamps-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const at = (name) => path.join(folder, name);
  for (const name of ['app', 'dist', 'test']) mkdirSync(at(name));
  writeFileSync(at('app/Home.js'), 'one');
  const first = digestOf([folder]);

  utimesSync(at('app/Home.js'), 0, 0);
  writeFileSync(at('dist/index.js'), 'output');
  writeFileSync(at('test/home.test.js'), 'test');
  assert.equal(digestOf([folder]), first);

  writeFileSync(at('app/Home.js'), 'two');
  const edited = digestOf([folder]);
  assert.notEqual(edited, first);
  renameSync(at('app/Home.js'), at('app/Home.web.js'));
  assert.notEqual(digestOf([folder]), edited);
});
