import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { webApps } from '../webApps.js';
import { startStandIn } from './support/standIn.js';

const FILES = {
  'private.txt': 'not for the web',
  'web/index.html': 'web page',
  'web/assets/index-abc.js': 'web script',
  'web/assets/index-abc.js.gz': gzipSync('web script'),
  'phone/index.html': 'phone page',
  'phone/sw.js': 'worker',
  'phone/assets/reader.abc.wasm': 'decoder',
};

test('the built apps', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'eqi-apps-'));
  t.after(() => rm(folder, { recursive: true }));
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), content);
  }
  const roots = { webRoot: path.join(folder, 'web'), phoneRoot: path.join(folder, 'phone') };
  const standIn = await startStandIn({ extend: (app) => app.register(webApps, roots) });
  t.after(() => standIn.close());
  const get = (address) => fetch(standIn.url + address);
  const header = async (address, name) => (await get(address)).headers.get(name);

  await t.test('each answer for their own pages', async () => {
    for (const address of ['/', '/setup?code=a.b', '/inspections/1', '/approvals']) {
      assert.equal(await (await get(address)).text(), 'web page', address);
    }
    for (const address of ['/app', '/app/', '/app?from=a.b', '/app/scan']) {
      assert.equal(await (await get(address)).text(), 'phone page', address);
    }
  });

  await t.test('never answer for a missing file or an unknown API address', async () => {
    for (const address of ['/assets/gone.js', '/app/assets/gone.wasm', '/api', '/api/nowhere']) {
      assert.equal((await get(address)).status, 404, address);
    }
    assert.equal((await (await get('/api/nowhere')).json()).error.code, 'not_found');
  });

  await t.test('serve nothing from outside their folders', async () => {
    for (const address of [
      '/..%2Fprivate.txt',
      '/app/..%2Fprivate.txt',
      '/app/..%5Cprivate.txt',
      '/a%00.js',
    ]) {
      const { status } = await get(address);
      assert.ok(status >= 400 && status < 500, `${address} gave ${status}`);
    }
  });

  await t.test('are cached for good only where the name holds a digest', async () => {
    assert.match(await header('/assets/index-abc.js', 'cache-control'), /max-age=31536000, immutable/);
    for (const address of ['/', '/app/', '/app/sw.js']) {
      assert.match(await header(address, 'cache-control'), /max-age=0$/);
      assert.equal(await header(address, 'etag'), null);
    }
  });

  await t.test('are sent compressed, and with their types', async () => {
    assert.equal(await header('/assets/index-abc.js', 'content-encoding'), 'gzip');
    assert.equal(await header('/app/assets/reader.abc.wasm', 'content-type'), 'application/wasm');
  });

  await t.test('may load from our origin alone, and are not forced on to HTTPS', async () => {
    for (const address of ['/', '/app']) {
      const policy = await header(address, 'content-security-policy');
      assert.match(policy, /^default-src 'self';/);
      assert.doesNotMatch(policy, /https?:|\*|upgrade-insecure-requests/);
    }
  });
});
