import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, openSite } from './support/site.js';
import { aDraft, anInspection, aReport, asSent } from './support/work.js';

const statusOn = (ws, machine) => ws.getState().view.machineById(machine.id).status;

test('the site refreshes each minute while the app is in front, and unchanged it costs a 304', async (t) => {
  const { ws, phone, clock, machines, repairer } = await openSite(t);
  const statuses = [];
  phone.api.interceptors.response.use((response) => statuses.push(response.status) && response);
  const { view, member } = ws.getState();
  await clock.advance(MINUTE_MS);
  assert.equal(ws.getState().view, view);
  assert.equal(ws.getState().link.downloadedAt, clock.now());

  await repairer.post('/faults', aReport(machines[0], clock.now()));
  await clock.advance(MINUTE_MS);
  assert.equal(statusOn(ws, machines[0]), 'out_of_service');
  assert.equal(ws.getState().member, member);
  ws.rest();
  await clock.advance(10 * MINUTE_MS);
  assert.deepEqual(statuses, [304, 200]);

  phone.online = false;
  const { link } = (await phone.start()).getState();
  assert.deepEqual([link.downloadedAt, link.reachable], [clock.now() - 10 * MINUTE_MS, false]);
});

test('a slow refresh hides nothing that was done, or acknowledged, meanwhile', async (t) => {
  const { ws, phone, clock, machines, addMachine } = await openSite(t);
  await addMachine();
  const releases = [];
  phone.holdReply = (request) =>
    request.startsWith('GET') && new Promise((resolve) => releases.push(resolve));
  ws.refresh();
  await clock.settle();
  const inspection = anInspection(machines[0], clock.now(), { reports: [aReport(machines[0], clock.now())] });
  const draft = aDraft(anInspection(machines[1], clock.now()));
  await Promise.all([ws.submit(inspection), ws.saveDraft(draft), ws.setFavorite(machines[2].id, true)]);
  await clock.settle();
  phone.online = false;
  releases[0]();
  await clock.settle();

  for (const each of [ws, await phone.start()]) {
    const { view, queue, drafts } = each.getState();
    assert.deepEqual(
      [view.machines.length, queue, drafts, [...view.favorites]],
      [4, [], [draft], [machines[2].id]],
    );
    assert.equal(statusOn(each, machines[0]), 'out_of_service');
    assert.equal(view.countingFor(machines[0].id, 'pre_use', '2027-01-11').id, inspection.id);
  }
});

test("offline, another's inspection shows who, when and each NG", async (t) => {
  const { ws, phone, clock, machines, admin } = await openSite(t);
  const theirs = anInspection(machines[0], clock.now(), { reports: [aReport(machines[0], clock.now())] });
  await admin.put(`/inspections/${theirs.id}`, asSent(theirs));
  await ws.refresh();
  phone.online = false;
  const { inspector_name, performed_at, ng_items } = await (await phone.start()).findInspection(theirs.id);
  assert.deepEqual(
    [inspector_name, performed_at, ng_items],
    ['Demo Admin', theirs.performed_at, [theirs.answers[0].item_text]],
  );
});

test("a queued inspection counts for the site's day, and the phone learns how wrong its clock is", async (t) => {
  const { ws, phone, clock, machines } = await openSite(t, { timeZone: 'Asia/Tokyo' });
  phone.skewMs = DAY_MS;
  await ws.refresh();
  assert.equal(ws.getState().link.clockOffsetMs, DAY_MS);

  phone.online = false;
  await ws.submit(anInspection(machines[0], '2027-01-10T15:30:00Z'));
  await clock.settle();
  const counting = (day) => ws.getState().view.countingFor(machines[0].id, 'pre_use', day)?.queued;
  assert.deepEqual(['2027-01-10', '2027-01-11', '2027-01-12'].map(counting), [undefined, true, undefined]);

  phone.skewMs = -365 * DAY_MS;
  phone.online = true;
  await clock.advance(MINUTE_MS);
  assert.deepEqual(ws.getState().queue, [], 'a clock that jumps back delays no retry');
});

test('labels are found by code or tag, here or at another site, and an empty tag matches nothing', async (t) => {
  const { phone, site, addSite, addMachine, addMember } = await openSite(t);
  const [held, foreign] = [await addSite(), await addSite()];
  const tagged = await addMachine({ nfc_tag_id: '04:a2:5b' });
  const there = await addMachine({ site_id: held.id, nfc_tag_id: 'AA BB' });
  const hidden = await addMachine({ site_id: foreign.id });
  const ws = await phone.start(await addMember(['inspector'], [site.id, held.id]));
  assert.equal(ws.getState().siteId, null);
  await ws.selectSite(site.id);
  await ws.refresh();
  const { findByLabel } = ws.getState().view;
  assert.equal(findByLabel({ qrCode: null, tagId: '04A25B' }).machine.id, tagged.id);
  assert.deepEqual(
    [
      { qrCode: there.qr_code },
      { tagId: 'aa:bb' },
      { qrCode: hidden.qr_code },
      { qrCode: 'NONE' },
      { tagId: '' },
      {},
    ].map(findByLabel),
    [{ siteId: held.id }, { siteId: held.id }, { siteId: null }, null, null, null],
  );
});

test('each site keeps its copy, and its records are sent whichever site is active', async (t) => {
  const { phone, clock, site, machines, addSite, addMember, listed } = await openSite(t);
  const other = await addSite();
  const person = await addMember(['inspector'], [site.id, other.id]);
  const ws = await phone.start(person);
  for (const { id } of [other, site]) await ws.selectSite(id).then(clock.settle);
  phone.online = false;
  await ws.submit(anInspection(machines[0], clock.now()));
  await ws.selectSite(other.id);
  assert.deepEqual([ws.getState().view.site.id, ws.getState().view.history], [other.id, []]);

  phone.online = true;
  const { siteId, queue } = (await phone.start(person)).getState();
  assert.deepEqual([siteId, queue, (await listed('inspections')).length], [other.id, [], 1]);
});

test('favourites sync without being counted, and the last tap wins', async (t) => {
  const { ws, phone, addPhone, clock, machines } = await openSite(t);
  const [first, second] = machines.map(({ id }) => id);
  await ws.setFavorite(first, true);
  await clock.settle();
  phone.online = false;
  for (const [id, starred] of [
    [first, false],
    [second, true],
    [second, false],
    [second, true],
  ])
    await ws.setFavorite(id, starred);
  await clock.settle();
  assert.deepEqual([[...ws.getState().view.favorites], ws.getState().queue], [[second], []]);
  await phone.reconnect(ws);
  assert.deepEqual([...(await addPhone().start()).getState().view.favorites], [second]);
});

test('a closed workspace makes no further request', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  phone.online = false;
  await ws.submit(anInspection(machines[0], clock.now()));
  ws.close();
  await clock.settle();
  phone.requests = [];
  await clock.advance(DAY_MS);
  assert.deepEqual([await ws.refresh(), phone.requests], [false, []]);
});
