import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromRoot } from '../scripts/lib/run.js';
import { createInstallation } from '../server/test/support/installation.js';

const options = { timeout: 120_000, skip: process.platform === 'win32' && 'Windows has no SIGTERM' };

test(
  'a later npm start builds nothing, serves both apps, and stops when npm is told to',
  options,
  async (t) => {
    const npm = [process.execPath, process.env.npm_execpath, '--prefix', fromRoot()];
    const server = await (await createInstallation(t, { command: npm })).start();
    assert.doesNotMatch(server.output(), /Installing|Updating|Building/);
    for (const address of ['/', '/app'])
      assert.match(await (await fetch(server.url + address)).text(), /<script/);

    await server.stop('SIGTERM');
    assert.match(server.output(), /Stopping/);
    await assert.rejects(fetch(server.url));
  },
);
