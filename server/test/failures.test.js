import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_JSON_BYTES } from '@eqi/core/limits';
import { readConfig } from '../config.js';
import { aReport } from './support/records.js';
import { everythingStored, refused, startSuite } from './support/suite.js';

const logLines = [];
const logger = { level: 'trace', stream: { write: (line) => logLines.push(line) } };
const { standIn, fresh, db, switches } = await startSuite({ logger });
const asJson = { headers: { 'content-type': 'application/json' }, transformRequest: [] };

test('what the server cannot read gets an error in the one shape', async () => {
  const { inspector, anonymous, inspect } = await fresh();
  await refused(anonymous.get('/nowhere'), 404, 'not_found');
  await refused(anonymous.get('/%zz'), 400, 'invalid');
  await refused(inspector.get('/machines/17'), 400, 'invalid', /id must be a uuid/);
  for (const body of ['{"id":', '[]', 'null', '']) {
    await refused(inspector.post('/faults', body, asJson), 400, 'invalid');
  }
  await refused(
    inspector.post('/faults', '<a/>', { headers: { 'content-type': 'text/xml' } }),
    400,
    'invalid',
  );
  await refused(inspect({ kind: 'weekly' }), 400, 'invalid', /kind must be one of pre_use, monthly/);
  await refused(inspect({ padding: 'x'.repeat(MAX_JSON_BYTES) }), 413, 'too_large', /1 MB/);
});

test('text is kept as text, in any script', async () => {
  const { report, addMachine, inspector } = await fresh();
  const name = `移動式クレーン Nguyễn '); drop table machines; -- $1 ?`;
  const { id } = await report({ comment: `${name}\0` }, { on: await addMachine({ name }) });
  const fault = await inspector.get(`/faults/${id}`);
  assert.deepEqual([fault.comment, fault.machine.name], [name, name]);
});

test('a database failure in mid-write is a 500 that stores nothing and tells nothing', async () => {
  const { inspect } = await fresh();
  const [id, sent] = [randomUUID(), { faults: [aReport()] }];
  const before = await everythingStored(standIn);
  await db.schema.alterTable('reports').renameColumn('comment', 'lost').execute();
  await refused(inspect(sent, { id }), 500, 'server_error', /^The server could not finish that/);
  await db.schema.alterTable('reports').renameColumn('lost', 'comment').execute();
  assert.deepEqual(await everythingStored(standIn), before);
  assert.match(logLines.at(-1), /request failed/);
  await inspect(sent, { id });
});

test('logs hold no password, token or code', async () => {
  const { admin, anonymous, site } = await fresh();
  const { code } = await admin.post('/invitations', {
    email: 'a@example.com',
    roles: ['admin'],
    site_ids: [site.id],
  });
  await admin.request('GET', `/nowhere?code=${code}`);
  await admin.request('GET', `/../invite?code=${code}`);
  await anonymous.request('POST', '/auth/login', `{"password": ${admin.password}}`, asJson);
  await anonymous.request('POST', '/invitations/accept', { code, password: admin.password });
  const log = logLines.join('');
  assert.match(log, /invitations\/accept/);
  for (const secret of [code, admin.token, admin.password]) assert.ok(!log.includes(secret));
});

test('a bad setting is named, and the defaults are loopback and SQLite', () => {
  for (const [name, value] of Object.entries({
    PORT: 'eighty',
    PUBLIC_URL: 'example.com',
    DATABASE_URL: 'mysql://db',
    TRUST_PROXY: 'true',
  })) {
    assert.throws(() => readConfig({ [name]: value }), new RegExp(`${name} must`));
  }
  const { host, databaseUrl, trustProxy, publicUrl } = readConfig({ PORT: '8080', DATABASE_URL: '' });
  assert.deepEqual(
    [host, databaseUrl, trustProxy, publicUrl],
    ['127.0.0.1', null, false, 'http://localhost:8080'],
  );
});

test("the stand-in's switches fail a request before or after it is handled", async (t) => {
  t.after(switches.reset);
  const { inspect, inspector } = await fresh();
  const id = randomUUID();
  const isStored = async () => (await inspector.request('GET', `/inspections/${id}`)).status === 200;
  const cases = [
    ['offline', true, 'ECONNRESET', false],
    ['status', 500, 'server_error', false],
    ['dropReply', true, 'ECONNRESET', true],
  ];
  for (const [name, value, code, stored] of cases) {
    switches[name] = value;
    await assert.rejects(inspect({}, { id }), { code });
    switches.reset();
    assert.equal(await isStored(), stored, name);
  }
});
