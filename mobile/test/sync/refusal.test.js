// Storage that refuses every write must not hold back a stop-use report.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, openSite } from './support/site.js';
import { aDraft, anInspection, aReport } from './support/work.js';

/** A checklist with a stop-use report and a lesser one, whose Submit has just failed with no signal. */
async function failToSubmit(t) {
  const site = await openSite(t);
  const { ws, phone, clock, machines, listed } = site;
  const stopUse = aReport(machines[0], clock.now(), { photo_ids: [phone.takePhoto()] });
  const caution = aReport(machines[0], clock.now(), { severity: 'caution' });
  const inspection = anInspection(machines[0], clock.now(), { reports: [stopUse, caution] });
  await ws.saveDraft(aDraft(inspection));
  Object.assign(phone, { online: false, refusesWrites: true });
  await assert.rejects(ws.submit(inspection), /Storage is full/);
  await clock.settle();
  const arrived = async () =>
    Object.fromEntries(
      (await listed('faults')).map(({ severity, reports, photos }) => [
        severity,
        { reports: reports.length, photos: photos.map((photo) => photo.uploaded) },
      ]),
    );
  return { ...site, inspection, arrived };
}

const STOP_USE = { stop_use: { reports: 1, photos: [true] } };
const BOTH = { ...STOP_USE, caution: { reports: 1, photos: [] } };

test('a stop-use report that storage refuses goes from memory, and is not doubled by a later Submit', async (t) => {
  const { ws, phone, clock, machines, inspection, listed, arrived } = await failToSubmit(t);
  await assert.rejects(ws.submit(inspection), /Storage is full/);
  const { queue, drafts, view } = ws.getState();
  assert.deepEqual(
    [queue.map(({ type, unsaved }) => [type, unsaved]), drafts.length],
    [[['report', true]], 1],
  );
  assert.match(queue[0].reason, /could not save it/);
  assert.equal(view.machineById(machines[0].id).status, 'out_of_service');

  phone.online = true;
  await clock.advance(MINUTE_MS);
  assert.deepEqual([await arrived(), await listed('inspections'), ws.getState().queue], [STOP_USE, [], []]);
  await assert.rejects(ws.submit(inspection), /Storage is full/);

  phone.refusesWrites = false;
  await ws.submit(inspection);
  await clock.settle();
  assert.deepEqual([await arrived(), (await listed('inspections')).length], [BOTH, 1]);
});

test('it is stored with no tap once storage works, and then outlasts a restart', async (t) => {
  const { ws, phone, clock, arrived } = await failToSubmit(t);
  phone.refusesWrites = false;
  await clock.advance(10_000);
  assert.equal(ws.getState().queue[0].unsaved, false);
  phone.online = true;
  await phone.start();
  assert.deepEqual(await arrived(), STOP_USE);
});

test('if the app ends between that report and its photo, the next Submit sends the photo', async (t) => {
  const { ws, phone, clock, switches, inspection, arrived } = await failToSubmit(t);
  switches.offline = ({ url }) => url === '/api/photos';
  await phone.reconnect(ws);
  assert.deepEqual(await arrived(), { stop_use: { reports: 1, photos: [false] } });

  phone.kill();
  switches.reset();
  phone.refusesWrites = false;
  const restarted = await phone.start();
  phone.requests = [];
  await Promise.all([restarted.submit(inspection), restarted.submit(inspection)]);
  await clock.settle();
  assert.deepEqual([await arrived(), restarted.getState().queue], [BOTH, []]);
  assert.equal(phone.writes().filter((request) => request === 'POST /photos').length, 1);
});

test('"Do not use" outlasts the draft, though no download that shows the report could be stored', async (t) => {
  const { ws, phone, clock, machines, inspection } = await failToSubmit(t);
  await phone.reconnect(ws);
  const restarted = await phone.start();
  Object.assign(phone, { online: false, refusesWrites: false });
  await restarted.submit(inspection);
  await clock.settle();
  const { view, drafts } = (await phone.start()).getState();
  assert.deepEqual([view.machineById(machines[0].id).status, drafts], ['out_of_service', []]);
});
