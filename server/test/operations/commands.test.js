import assert from 'node:assert/strict';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { assertRefused, createInstallation } from '../support/installation.js';
import { createWorkload } from '../support/workload.js';
import { createWorld } from '../support/world.js';

test('--help names every command and setting', async (t) => {
  const { code, stdout } = await (await createInstallation(t, { sqlite: true })).run(['--help']);
  assert.equal(code, 0);
  const words = 'start new-org backup restore reset-password PORT HOST PUBLIC_URL DATA_DIR DATABASE_URL';
  for (const word of words.split(' ')) assert.match(stdout, new RegExp(`^  ${word} `, 'm'));
});

test('start prints a set-up link only while there is no organisation, and new-org prints another', async (t) => {
  const eqi = await createInstallation(t);
  const first = await eqi.start();
  const ours = await createWorld(first);
  await first.stop();
  const { url, setupCode } = await eqi.start();
  assert.equal(setupCode, undefined);

  const { stdout } = await eqi.run(['new-org'], { env: { PUBLIC_URL: 'https://inspect.example.com/' } });
  const [, code] = stdout.match(/ https:\/\/inspect\.example\.com\/setup\?code=(\S+)\n$/);
  const theirs = await createWorld({ url, setupCode: code });
  assert.notEqual(theirs.admin.member.org_id, ours.admin.member.org_id);
});

test('a start that cannot work says why', async (t) => {
  const eqi = await createInstallation(t, { sqlite: true });
  await eqi.start();
  assertRefused(await eqi.run(['start']), /Port \d+ is in use/);
  assertRefused(await eqi.run(['start'], { env: { PORT: 'eighty' } }), /PORT must be a number/);
  await writeFile(path.join(eqi.folder, 'file'), '');
  assertRefused(await eqi.run(['start'], { env: { DATA_DIR: 'file/data' } }), /not a directory.*file.data/);
});

test("reset-password sets a locked-out admin's password, and ends their sign-ins", async (t) => {
  const eqi = await createInstallation(t);
  const { admin, anonymous } = await createWorld(await eqi.start());
  const signIn = (password) => anonymous.post('/auth/login', { email: admin.email, password });
  const reset = (email, input) => eqi.run(['reset-password', email], { input });

  assertRefused(await reset(admin.email, 'short\n'), /at least 8 characters/);
  assertRefused(await reset(admin.email, ''), /No password was typed/);
  assertRefused(await reset('nobody@example.com', 'a new password\n'), /No member has the email/);
  await admin.get('/me');

  const { code, stdout } = await reset(admin.email.toUpperCase(), 'a new password\n');
  assert.equal(code, 0);
  assert.doesNotMatch(stdout, /a new password/);
  await assert.rejects(admin.get('/me'), { status: 401 });
  await assert.rejects(signIn(admin.password), { status: 401 });
  assert.equal((await signIn('a new password')).member.user_id, admin.member.user_id);
});

test('the log holds no password, token or one-time code, apart from the set-up link', async (t) => {
  const eqi = await createInstallation(t);
  const server = await eqi.start();
  const world = await createWorld(server);
  const { admin, inspector, anonymous, site } = world;
  const { code } = await admin.post('/invitations', {
    email: 'new@example.com',
    roles: ['inspector'],
    site_ids: [site.id],
  });

  await anonymous.request('POST', '/auth/login', { email: admin.email, password: 'a mistyped password' });
  await anonymous.request('POST', '/auth/login', `{"password": "${admin.password}"`, {
    headers: { 'content-type': 'application/json' },
    transformRequest: (text) => text,
  });
  await anonymous.request('POST', '/invitations/accept', { code, password: admin.password });
  for (const address of ['/invite', '/api/nowhere', '/nowhere.js', '/%E0%A4%A', '/..%2Fdata.js']) {
    await (await fetch(`${server.url}${address}?code=${code}`)).text();
  }
  // A file where the photo folder should be makes a request fail inside the server.
  await mkdir(eqi.dataDir, { recursive: true });
  await writeFile(path.join(eqi.dataDir, 'photos'), '');
  const work = await createWorkload(world);
  await assert.rejects(work.send(work.nextRecord()), { status: 500 });
  await server.stop();

  const log = server.output();
  assert.match(log, /request failed/);
  for (const secret of [admin.password, 'a mistyped password', admin.token, inspector.token, code]) {
    assert.ok(!log.includes(secret), `"${secret}" is in:\n${log}`);
  }
  assert.equal(log.split(server.setupCode).length - 1, 1);
});
