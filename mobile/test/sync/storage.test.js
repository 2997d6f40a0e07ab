import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enlargeSite, serveSnapshot } from './support/largeSite.js';
import { DAY_MS, MINUTE_MS, openSite } from './support/site.js';
import { aDraft, anInspection, aReport } from './support/work.js';

const BROWSER_QUOTA = 5_000_000;

const keysOf = (phone, entity) => [...phone.values.keys()].filter((key) => key.includes(`|${entity}|`));

function recordWrites(phone) {
  const writes = [];
  phone.beforeWrite = (key, value) => value && writes.push(value.length);
  return writes;
}

async function queueMany(ws, machine, now, count) {
  for (let day = 1; day <= count; day++)
    await ws.submit(anInspection(machine, now - day * DAY_MS, { items: 30 }));
}

async function openLargeSite(t) {
  const site = await openSite(t);
  const snapshot = await enlargeSite(site, 2000);
  site.phone.quota = BROWSER_QUOTA;
  serveSnapshot(site.phone, snapshot);
  await site.ws.refresh();
  return { ...site, snapshot };
}

test('Q8: 500 queued inspections load, and a save that fails is reported and loses nothing', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  phone.online = false;
  await queueMany(ws, machines[0], clock.now(), 500);
  const restarted = await phone.start();
  assert.equal(restarted.getState().queue.length, 500);

  const inspection = anInspection(machines[1], clock.now());
  const draft = aDraft(inspection, { answered: 2 });
  await restarted.saveDraft(draft);
  phone.beforeWrite = (key, value) => assert.equal(value, null, 'Disk full');
  await assert.rejects(restarted.saveDraft({ ...draft, answered: 3 }), /Storage is full/);
  await assert.rejects(restarted.submit(inspection), /Storage is full/);
  assert.deepEqual([restarted.getState().drafts[0].answered, restarted.getState().queue.length], [3, 500]);

  phone.beforeWrite = null;
  const { drafts, queue, view } = (await phone.start()).getState();
  assert.deepEqual([drafts, queue.length, view.machines.length], [[draft], 500, 3]);
});

test('a record that could not be read back is refused at Submit, and its draft stays', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  const inspection = anInspection(machines[0], clock.now(), { performed_at: null });
  await ws.saveDraft(aDraft(inspection));
  await assert.rejects(ws.submit(inspection), /performed_at/);
  const { drafts, unreadable, view } = (await phone.start()).getState();
  assert.deepEqual([drafts.length, unreadable, view.machines.length], [1, 0, 3]);
});

test('a kill at any write of Submit leaves the draft or the whole record, never both or neither', async (t) => {
  const { addPhone, clock, machines } = await openSite(t);
  const outcomes = [];
  for (const survivingWrites of [0, 1, 2]) {
    const phone = addPhone();
    const ws = await phone.start();
    phone.online = false;
    const report = aReport(machines[0], clock.now(), { photo_ids: [phone.takePhoto()] });
    const inspection = anInspection(machines[0], clock.now(), { reports: [report] });
    await ws.saveDraft(aDraft(inspection));
    let writes = 0;
    phone.beforeWrite = () => writes++ === survivingWrites && phone.kill();
    ws.submit(inspection);
    await clock.settle();
    phone.beforeWrite = null;
    const { drafts, unsentIds } = (await phone.start()).getState();
    outcomes.push([drafts.length, unsentIds.size]);
  }
  assert.deepEqual(outcomes, [
    [1, 0],
    [0, 3],
    [0, 3],
  ]);
});

test("draft writes land in order, and a late save can't bring back a finished draft", async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  phone.online = false;
  phone.storageDelayMs = () => clock.random() * 50;
  const inspections = machines.map((machine) => anInspection(machine, clock.now()));
  const [kept, submitted, discarded] = inspections.map((inspection) => aDraft(inspection));
  for (let answered = 1; answered <= 20; answered++) {
    for (const draft of [kept, submitted, discarded]) ws.saveDraft({ ...draft, answered });
    await clock.advance(20);
  }
  ws.submit(inspections[1]).then(() => ws.saveDraft(submitted));
  ws.saveDraft(submitted);
  ws.discardDraft(discarded.id);
  ws.saveDraft(discarded);
  await clock.advance(MINUTE_MS);
  phone.storageDelayMs = null;
  assert.equal(keysOf(phone, 'draft').length, 1);
  for (const each of [ws, await phone.start()])
    assert.deepEqual(each.getState().drafts, [{ ...kept, answered: 20 }]);
});

test('unreadable records are counted and left untouched, and the rest load and send', async (t) => {
  const { ws, phone, clock, machines, listed } = await openSite(t);
  phone.online = false;
  await queueMany(ws, machines[0], clock.now(), 6);
  const damages = [
    (text) => text.slice(0, 99),
    (text) => text.replace('"version":1', '"version":2'),
    (text) => text.replace('"answers":[', '"answers":[null,'),
    (text) => text.padEnd(3_000_000),
  ];
  const damaged = damages.map((damage, index) => {
    const key = keysOf(phone, 'record')[index];
    return [key, damage(phone.values.get(key))];
  });
  for (const [key, text] of [...damaged, [keysOf(phone, 'part')[0], '{}']]) phone.values.set(key, text);
  const offline = (await phone.start()).getState();
  assert.deepEqual([offline.unreadable, offline.queue.length, offline.view], [4, 2, null]);

  phone.online = true;
  const online = (await phone.start()).getState();
  assert.deepEqual(
    [online.queue, online.view.machines.length, (await listed('inspections')).length],
    [[], 3, 2],
  );
  for (const [key, text] of damaged) assert.equal(phone.values.get(key), text);
});

test('the notice of unreadable records stays dismissed until there is more damage, and the data stays', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  phone.online = false;
  await queueMany(ws, machines[0], clock.now(), 2);
  const [first, second] = keysOf(phone, 'record');
  phone.values.set(first, '{"cut short');
  const app = await phone.start();
  await app.acknowledgeUnreadable();
  for (const each of [app, await phone.start()]) assert.equal(each.getState().unreadable, 0);

  phone.values.set(second, '{"cut short');
  assert.equal((await phone.start()).getState().unreadable, 1);
  assert.equal(phone.values.get(first), '{"cut short');
});

test("2,000 checked machines and 500 queued inspections fit a browser's storage, and load again", async (t) => {
  const { ws, phone, clock, machines, snapshot } = await openLargeSite(t);
  assert.ok(phone.usedCharacters() < 2_000_000, `The copy takes ${phone.usedCharacters()} characters`);
  phone.online = false;
  await queueMany(ws, machines[0], clock.now(), 500);
  const { view, queue } = (await phone.start()).getState();
  assert.deepEqual([view.machines.length, queue.length], [2000, 500]);
  for (const row of snapshot.counting)
    assert.deepEqual(view.countingFor(row.machine_id, row.kind, row.period), row);
  for (const machine of snapshot.machines)
    assert.deepEqual(view.findByLabel({ qrCode: machine.qr_code }), { machine });
});

test('a draft, an acknowledgement and a small download rewrite little of a large site', async (t) => {
  const { ws, phone, clock, machines, snapshot } = await openLargeSite(t);
  const writes = recordWrites(phone);
  const before = ws.getState();
  const inspection = anInspection(machines[1], clock.now());
  await ws.saveDraft(aDraft(inspection));
  assert.equal(writes.length, 1);
  for (const slice of ['view', 'queue', 'unsentIds', 'link', 'member'])
    assert.ok(ws.getState()[slice] === before[slice], slice);

  snapshot.counting.splice(1000, 0, {
    ...snapshot.counting[0],
    id: inspection.id,
    machine_id: machines[1].id,
  });
  await ws.submit(inspection);
  assert.ok(ws.getState().view.machines === before.view.machines);
  await clock.advance(1000);
  assert.ok(ws.getState().view.machines !== before.view.machines, 'the site was downloaded again');
  assert.ok(writes.reduce((sum, size) => sum + size) < phone.usedCharacters() / 4);
});

test('a kill at any write of a download leaves the old copy or the new, whole', async (t) => {
  const { addPhone, clock, inspector, addMachine, machines } = await openSite(t);
  const phone = addPhone();
  await phone.start();
  const oldValues = [...phone.values];
  await addMachine({ type: 'Mobile crane' });
  await inspector.post('/faults', aReport(machines[0], clock.now()));
  const seen = new Set();
  for (let survivingWrites = 0; survivingWrites < 6; survivingWrites++) {
    phone.values.clear();
    for (const [key, value] of oldValues) phone.values.set(key, value);
    let writes = 0;
    Object.assign(phone, { online: true, beforeWrite: () => writes++ === survivingWrites && phone.kill() });
    await phone.start();
    Object.assign(phone, { online: false, beforeWrite: null });
    const { view } = (await phone.start()).getState();
    seen.add(`${view.machines.length} machines, ${view.openFaults.length} faults`);
  }
  assert.deepEqual([...seen], ['3 machines, 0 faults', '4 machines, 1 faults']);
});

test('on a full phone unsent work takes the room of the copy, and still drains', async (t) => {
  const { ws, phone, clock, machines, listed } = await openSite(t);
  phone.online = false;
  phone.quota = phone.usedCharacters() + 20_000;
  await assert.rejects(queueMany(ws, machines[0], clock.now(), 100), /Storage is full/);
  assert.deepEqual(keysOf(phone, 'part'), []);
  await ws.refresh();
  const { queue, view, link } = ws.getState();
  assert.equal(view.machines.length, 3);
  assert.match(link.error, /no room/);

  phone.quota = phone.usedCharacters();
  await phone.reconnect(ws);
  await clock.advance(5 * MINUTE_MS);
  assert.deepEqual([ws.getState().queue, (await listed('inspections')).length], [[], queue.length]);
});

test('after a week without signal everything arrives, and the phone keeps only the last 30', async (t) => {
  const { ws, phone, clock, machines, stored, site } = await openSite(t);
  phone.online = false;
  let app = ws;
  const today = () => new Date(clock.now()).toISOString().slice(0, 10);
  for (let day = 0; day < 7; day++) {
    phone.kill();
    await clock.advance(DAY_MS);
    app = await phone.start();
    for (const machine of machines) {
      const counting = () => app.getState().view.countingFor(machine.id, 'pre_use', today());
      assert.equal(counting(), undefined);
      const reports = [
        aReport(machine, clock.now(), { severity: 'caution', photo_ids: [phone.takePhoto()] }),
      ];
      await app.submit(anInspection(machine, clock.now(), { reports }));
      await app.submit(anInspection(machine, clock.now(), { supersedes_id: counting().id }));
      assert.equal(counting().queued, true);
    }
  }
  await clock.settle();
  assert.deepEqual([app.getState().queue.length, app.getState().view.openFaults.length], [42, 21]);
  await phone.reconnect(app);
  assert.equal((await stored(`/sites/${site.id}/inspections`)).items.length, 42);
  assert.deepEqual([app.getState().queue, phone.photos.size, keysOf(phone, 'record').length], [[], 0, 30]);

  phone.online = false;
  const offline = await phone.start();
  const [latest] = offline.getState().view.history;
  assert.equal((await offline.findInspection(latest.id)).answers.length, 3);
});
