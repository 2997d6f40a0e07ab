import assert from 'node:assert/strict';
import { test } from 'node:test';
import { unsentWorkOnPhone } from '../../database/unsentWork.js';
import { DAY_MS, MINUTE_MS, openSite } from './support/site.js';
import { aDraft, anInspection, aReport, essenceOf } from './support/work.js';

const states = (ws) => ws.getState().queue.map((item) => item.state);
const isWrite = (request) => request.method !== 'GET';

test('Q1: a double tap, with each first reply dropped, gives one inspection, fault and photo', async (t) => {
  const { ws, phone, clock, machines, switches, listed } = await openSite(t);
  const seen = new Set();
  switches.dropReply = (request) => isWrite(request) && !seen.has(request.url) && seen.add(request.url);
  const report = aReport(machines[0], clock.now(), { photo_ids: [phone.takePhoto()] });
  const inspection = anInspection(machines[0], clock.now(), { reports: [report] });
  await Promise.all([ws.submit(inspection), ws.submit(inspection)]);
  assert.equal(ws.getState().queue.length, 1);

  await clock.advance(MINUTE_MS);
  assert.deepEqual(states(ws), []);
  assert.equal(seen.size, 3);
  assert.deepEqual(
    (await listed('inspections')).map((row) => [row.id, row.revision]),
    [[inspection.id, 1]],
  );
  const faults = await listed('faults');
  assert.deepEqual(
    faults.map((fault) => [fault.reports.length, fault.photos.map((photo) => photo.uploaded)]),
    [[1, [true]]],
  );

  await ws.submit(inspection);
  assert.deepEqual(states(ws), []);
});

for (const [action, status] of [
  ['return', 'returned'],
  ['approve', 'approved'],
]) {
  test(`Q2: a repeated PUT is acknowledged, and the inspection stays ${status}`, async (t) => {
    const { ws, clock, machines, switches, approver, stored } = await openSite(t);
    const inspection = anInspection(machines[0], clock.now());
    switches.dropReply = isWrite;
    await ws.submit(inspection);
    await clock.settle();
    switches.reset();
    await approver.post(`/inspections/${inspection.id}/${action}`, { reason: 'Check the hook again' });
    assert.deepEqual(states(ws), ['waiting']);

    await clock.advance(MINUTE_MS);
    assert.deepEqual(states(ws), []);
    assert.equal((await stored(`/inspections/${inspection.id}`)).status, status);
    assert.equal((await ws.findInspection(inspection.id)).status, status);
  });
}

test('Q3: twenty 500s and a restart lose nothing, and the banner shows 1 throughout', async (t) => {
  const { ws, phone, clock, machines, switches, stored } = await openSite(t);
  switches.status = (request) => isWrite(request) && 500;
  const inspection = anInspection(machines[0], clock.now(), { items: 30 });
  await ws.submit(inspection);
  const counts = new Set();
  ws.subscribe(() => counts.add(ws.getState().queue.length));
  const began = clock.now();
  assert.ok(await clock.advance(DAY_MS, () => phone.writes().length === 20));
  assert.ok(clock.now() - began > 7 * MINUTE_MS, 'it backs off');
  assert.deepEqual([...counts], [1]);

  const restarted = await phone.start();
  assert.deepEqual(states(restarted), ['waiting']);
  switches.reset();
  await clock.advance(MINUTE_MS);
  assert.deepEqual(states(restarted), []);
  assert.deepEqual(
    essenceOf((await stored(`/inspections/${inspection.id}`)).answers),
    essenceOf(inspection.answers),
  );
});

test('Q4: a refused record is kept with its reason, and holds up nothing', async (t) => {
  const { ws, phone, clock, machines, listed } = await openSite(t);
  phone.online = false;
  const [a, b, c] = machines.map((machine) => anInspection(machine, clock.now()));
  a.answers[0].result = 'ng';
  for (const inspection of [a, b, c]) await ws.submit(inspection);
  await phone.reconnect(ws);
  assert.deepEqual((await listed('inspections')).map((row) => row.id).sort(), [b.id, c.id].sort());

  const restarted = await phone.start();
  await clock.advance(10 * MINUTE_MS);
  const [item] = restarted.getState().queue;
  assert.deepEqual([item.id, item.state, item.title], [a.id, 'refused', 'M-001 · Pre-use check']);
  assert.match(item.reason, /is NG, so it needs a fault report/);
  assert.deepEqual((await restarted.findInspection(a.id)).answers, a.answers);
  assert.equal(restarted.getState().view.countingFor(a.machine_id, 'pre_use', '2027-01-11'), undefined);

  phone.requests = [];
  await restarted.retry(a.id);
  await clock.settle();
  assert.deepEqual(phone.writes(), [`PUT /inspections/${a.id}`]);
  await restarted.remove(a.id);
  assert.deepEqual(states(await phone.start()), []);
});

test('Q6: a record for a machine that was retired meanwhile is accepted as history', async (t) => {
  const { ws, phone, clock, machines, admin, stored } = await openSite(t);
  phone.online = false;
  const inspection = anInspection(machines[0], clock.now());
  await ws.submit(inspection);
  await admin.post(`/machines/${machines[0].id}/retire`);
  await phone.reconnect(ws);
  assert.deepEqual(states(ws), []);
  assert.equal((await stored(`/inspections/${inspection.id}`)).status, 'submitted');
  assert.equal(ws.getState().view.machineById(machines[0].id).status, 'retired');
});

test('Q6: an inspector who was taken off the site keeps the record, and it goes once they are back', async (t) => {
  const { ws, phone, clock, machines, admin, inspector, site, addSite, listed } = await openSite(t);
  const other = await addSite();
  const moveTo = (site_ids) =>
    admin.put(`/members/${inspector.member.user_id}`, { roles: ['inspector'], site_ids, active: true });
  phone.online = false;
  const inspection = anInspection(machines[0], clock.now());
  await ws.submit(inspection);
  await moveTo([other.id]);
  await phone.reconnect(ws);
  const { member, sites, siteId, view, queue, unsentIds } = ws.getState();
  assert.deepEqual(
    [member.site_ids, sites.map(({ id }) => id), siteId, view],
    [[other.id], [other.id], null, null],
  );
  assert.deepEqual([queue[0].state, unsentIds.has(inspection.id)], ['refused', true]);
  assert.match(queue[0].reason, /site/);

  await moveTo([other.id, site.id]);
  await clock.advance(2 * MINUTE_MS);
  assert.deepEqual(states(ws), []);
  assert.equal((await listed('inspections')).length, 1);
});

test('Q7: "online" and "foreground" together make one flush', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  phone.online = false;
  await ws.submit(anInspection(machines[0], clock.now(), { reports: [aReport(machines[0], clock.now())] }));
  await clock.settle();
  Object.assign(phone, { online: true, requests: [] });
  ws.wake();
  ws.wake();
  await clock.settle();
  assert.deepEqual(
    phone.writes().map((request) => request.split('/')[1]),
    ['faults', 'inspections'],
  );
  assert.deepEqual(states(ws), []);
});

test('Q7: an app that is killed mid-send sends on its next start, with no tap', async (t) => {
  const { ws, phone, clock, machines, listed } = await openSite(t);
  phone.holdReply = () => phone.kill();
  await ws.submit(anInspection(machines[0], clock.now()));
  await clock.settle();
  assert.deepEqual(states(ws), ['sending']);
  phone.holdReply = null;
  assert.deepEqual(states(await phone.start()), []);
  assert.equal((await listed('inspections')).length, 1);
});

test('Q9: a web page, a redirect, other JSON and a hang acknowledge nothing; a timed retry sends it', async (t) => {
  const answers = [
    (reply) => reply.type('text/html').send('<h1>Welcome to site Wi-Fi</h1>'),
    (reply) => reply.redirect('/api/health', 307),
    (reply) => reply.code(401).type('text/html').send('<h1>Sign in to the Wi-Fi</h1>'),
    (reply) => reply.send({ ok: true, revision: 1 }),
    (reply) => reply.code(204).send(),
    (reply) => reply.hijack(),
  ];
  const extend = (app) =>
    app.addHook('onRequest', (request, reply, done) => {
      if (request.url.startsWith('/api/inspections') && isWrite(request) && answers.length > 0)
        answers.shift()(reply);
      else done();
    });
  const { ws, phone, clock, machines, listed } = await openSite(t, { extend });
  assert.ok(phone.api.defaults.timeout > 0);
  phone.api.defaults.timeout = 1000;
  await ws.submit(anInspection(machines[0], clock.now()));
  await clock.settle();
  assert.match(ws.getState().queue[0].reason, /Wi-Fi/);

  await clock.advance(DAY_MS, () => answers.length === 0);
  assert.deepEqual([states(ws), phone.signInsEnded, await listed('inspections')], [['waiting'], 0, []]);
  phone.api.defaults.timeout = 20_000;
  await clock.advance(MINUTE_MS);
  assert.deepEqual(states(ws), []);
  assert.equal((await listed('inspections')).length, 1);
});

test('Q10: a 401 keeps the queue and the draft for the next sign-in', async (t) => {
  const { ws, phone, clock, machines, inspector, anonymous, listed } = await openSite(t);
  phone.online = false;
  for (const machine of machines.slice(1)) await ws.submit(anInspection(machine, clock.now()));
  const draft = aDraft(anInspection(machines[0], clock.now()));
  await ws.saveDraft(draft);
  await inspector.post('/auth/logout');
  await phone.reconnect(ws);
  assert.ok(phone.signInsEnded > 0);
  assert.deepEqual(states(ws), ['waiting', 'waiting']);
  ws.close();

  const again = await phone.start(
    await anonymous.post('/auth/login', { email: inspector.email, password: inspector.password }),
  );
  assert.deepEqual([states(again), again.getState().drafts], [[], [draft]]);
  assert.equal((await listed('inspections')).length, 2);
});

test("Q11: two users of one phone send their own records, and see only each other's stop-use", async (t) => {
  const { ws, phone, clock, machines, inspector, addMember, listed, url } = await openSite(t);
  const second = await addMember(['inspector'], undefined, 'Demo Second');
  phone.online = false;
  const photo = phone.takePhoto();
  const first = anInspection(machines[0], clock.now(), {
    reports: [aReport(machines[0], clock.now(), { photo_ids: [photo] })],
  });
  await ws.submit(first);
  await ws.saveDraft(
    aDraft(anInspection(machines[1], clock.now()), { reports: [aReport(machines[1], clock.now())] }),
  );
  ws.close();
  const { user_id, email, display_name } = inspector.member;
  assert.deepEqual(await unsentWorkOnPhone(phone.storage), [
    { server: url, user_id, email, display_name, count: 1, stopped: ['M-001'] },
  ]);

  phone.online = true;
  phone.skewMs = 2 * DAY_MS;
  const theirs = await phone.start(second);
  const { drafts, queue, view } = theirs.getState();
  assert.deepEqual([drafts, queue, view.history], [[], [], []]);
  assert.deepEqual(
    view.machines.map((machine) => machine.status),
    ['out_of_service', 'out_of_service', 'active'],
  );
  const own = anInspection(machines[2], clock.now());
  await theirs.submit(own);
  await clock.settle();
  assert.equal((await listed('inspections')).length, 1);
  assert.ok(phone.photos.has(photo));

  assert.equal((await phone.start(inspector)).getState().drafts.length, 1);
  const authors = Object.fromEntries((await listed('inspections')).map((row) => [row.id, row.inspector_id]));
  assert.deepEqual(authors, { [first.id]: user_id, [own.id]: second.member.user_id });
});
