import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, openSite } from './support/site.js';
import { aCorrection, aDraft, anInspection, aReport } from './support/work.js';

const statusOn = (ws, machine) => ws.getState().view.machineById(machine.id).status;
const isSnapshot = (request) => request.url.endsWith('/snapshot');

test("Q13: Monday's repair, sent late, doesn't clear what was seen on Tuesday", async (t) => {
  const { ws, addPhone, clock, machines, repairer, stored } = await openSite(t);
  const [machine] = machines;
  const first = aReport(machine, clock.now());
  await ws.report(first);
  await clock.settle();
  const workshop = addPhone();
  const repairs = await workshop.start(repairer);
  workshop.online = false;
  await repairs.correct(aCorrection(repairs.getState().view.faultById(first.id), clock.now()));
  workshop.kill();
  ws.rest();
  await clock.advance(DAY_MS);

  await ws.submit(
    anInspection(machine, clock.now(), {
      reports: [aReport(machine, clock.now(), { repeats_id: first.id })],
    }),
  );
  await clock.settle();
  workshop.online = true;
  const later = await workshop.start(repairer);
  const fault = await stored(`/faults/${first.id}`);
  assert.deepEqual([fault.status, fault.corrections.length, later.getState().queue], ['open', 1, []]);
  assert.deepEqual(
    [(await stored(`/machines/${machine.id}`)).status, statusOn(later, machine)],
    ['out_of_service', 'out_of_service'],
  );
});

test('Q14: an acknowledged stop-use report still shows when the refresh never comes', async (t) => {
  const { ws, phone, clock, machines, switches } = await openSite(t);
  switches.offline = isSnapshot;
  await ws.report(aReport(machines[0], clock.now()));
  await clock.advance(5 * MINUTE_MS);
  assert.deepEqual([ws.getState().queue, statusOn(ws, machines[0])], [[], 'out_of_service']);
  phone.online = false;
  const { view } = (await phone.start()).getState();
  assert.equal(view.faultsOf(machines[0].id)[0].comment, 'Dripping at the clamp');
  assert.equal(view.findByLabel({ qrCode: machines[0].qr_code }).machine.status, 'out_of_service');
});

test('a queued correction returns a machine to service only once the server has it', async (t) => {
  const { phone, clock, machines, repairer, switches } = await openSite(t);
  const report = aReport(machines[0], clock.now());
  await repairer.post('/faults', report);
  const ws = await phone.start(repairer);
  phone.online = false;
  await ws.correct(
    aCorrection(ws.getState().view.faultById(report.id), clock.now(), { photo_ids: [phone.takePhoto()] }),
  );
  assert.equal(statusOn(ws, machines[0]), 'out_of_service');
  assert.equal(ws.getState().view.faultById(report.id).queued_corrections.length, 1);
  assert.deepEqual(
    ws.getState().queue.map((item) => [item.type, item.photos_left]),
    [['correction', 1]],
  );

  await clock.settle();
  switches.offline = isSnapshot;
  await phone.reconnect(ws);
  const { view, queue } = ws.getState();
  assert.deepEqual([statusOn(ws, machines[0]), view.openFaults, queue], ['active', [], []]);
  assert.deepEqual(
    view.faultById(report.id).photos.map((photo) => photo.uploaded),
    [true],
  );
});

test('a stop-use report in a draft shows at once, but not to its own checklist', async (t) => {
  const { ws, clock, machines } = await openSite(t);
  const [machine] = machines;
  const withReport = (fields) =>
    aDraft(
      { id: 'sheet', machine_id: machine.id, site_id: machine.site_id },
      { reports: [{ id: 'report', ...fields }] },
    );
  await ws.saveDraft(withReport({ severity: null }));
  assert.equal(statusOn(ws, machine), 'active');
  ws.saveDraft(withReport({ severity: 'stop_use' }));
  const { view } = ws.getState();
  assert.equal(statusOn(ws, machine), 'out_of_service');
  assert.equal(view.faultsOf(machine.id)[0].reports[0].draft_id, 'sheet');
  assert.deepEqual(view.faultsOf(machine.id, { exceptDraftId: 'sheet' }), []);

  await ws.saveDraft(withReport({ severity: 'stop_use', comment: 'Burst' }));
  assert.equal(ws.getState().view, view, 'a key press leaves the view alone');
  await clock.advance(2000);
  assert.equal(ws.getState().view.faultsOf(machine.id)[0].comment, 'Burst');
  ws.discardDraft('sheet');
  assert.equal(statusOn(ws, machine), 'active');
});

for (const online of [true, false]) {
  test(`"Report now" and its inspection make one report, ${online ? 'with' : 'without'} signal`, async (t) => {
    const { ws, phone, clock, machines, listed } = await openSite(t);
    phone.online = online;
    const report = aReport(machines[0], clock.now(), { photo_ids: [phone.takePhoto()] });
    const inspection = anInspection(machines[0], clock.now(), { reports: [report] });
    await ws.saveDraft(aDraft(inspection));
    await ws.report({ ...report, inspection_id: inspection.id });
    await clock.advance(3 * MINUTE_MS);
    await ws.submit(inspection);
    assert.deepEqual(
      ws.getState().queue.map((item) => [item.id, item.stop_use]),
      [[inspection.id, true]],
    );
    assert.equal(ws.getState().view.openFaults[0].reports.length, 1);

    await clock.settle();
    phone.requests = [];
    await phone.reconnect(ws);
    assert.equal(phone.writes().length, online ? 0 : 3);
    assert.deepEqual(
      [ws.getState().queue, (await listed('faults')).map((fault) => fault.reports.length)],
      [[], [1]],
    );
  });
}

test('a report that was edited after it was queued goes as a repeat, once', async (t) => {
  const { ws, clock, machines, stored } = await openSite(t);
  const report = aReport(machines[0], clock.now(), { severity: 'caution', comment: 'Weeping' });
  const inspection = anInspection(machines[0], clock.now(), {
    reports: [{ ...report, severity: 'stop_use', comment: 'Burst' }],
  });
  await ws.report({ ...report, inspection_id: inspection.id });
  await Promise.all([ws.submit(inspection), ws.submit(inspection)]);
  await clock.settle();
  const { severity, reports } = await stored(`/faults/${report.id}`);
  assert.deepEqual(
    [severity, reports.map(({ comment }) => comment), ws.getState().queue],
    ['stop_use', ['Weeping', 'Burst'], []],
  );
});

test('removing an inspection leaves its stop-use report on its way', async (t) => {
  const { ws, phone, clock, machines, listed } = await openSite(t);
  phone.online = false;
  const reports = ['stop_use', 'caution'].map((severity) => aReport(machines[0], clock.now(), { severity }));
  const inspection = anInspection(machines[0], clock.now(), { reports });
  await ws.submit(inspection);
  await ws.remove(inspection.id);
  assert.deepEqual(
    ws.getState().queue.map((item) => item.title),
    ['M-001 · Fault report'],
  );
  await clock.settle();
  await phone.reconnect(ws);
  assert.deepEqual(
    [(await listed('faults')).map(({ id }) => id), await listed('inspections')],
    [[reports[0].id], []],
  );
});

test('a report that hangs on the old link starts again when the link returns', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  const { adapter } = phone.api.defaults;
  phone.api.defaults.adapter = ({ signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  await ws.report(aReport(machines[0], clock.now()));
  await clock.advance(3000);
  phone.api.defaults.adapter = adapter;
  await phone.reconnect(ws);
  assert.deepEqual(ws.getState().queue, []);
});

for (const severity of ['stop_use', 'caution']) {
  test(`a ${severity} report takes the connection of a record that hangs`, async (t) => {
    const { ws, phone, clock, machines, listed } = await openSite(t);
    const { adapter } = phone.api.defaults;
    let hanging = 0;
    let hangingAtReport;
    phone.api.defaults.adapter = async (config) => {
      if (config.method === 'post') hangingAtReport = hanging;
      if (config.method !== 'put') return adapter(config);
      hanging += 1;
      return new Promise((resolve, reject) =>
        config.signal.addEventListener('abort', () => reject(hanging--)),
      );
    };
    for (let day = 0; day < 8; day++) await ws.submit(anInspection(machines[0], clock.now() - day * DAY_MS));
    await clock.settle();
    await ws.report(aReport(machines[0], clock.now(), { severity }));
    await clock.settle();
    assert.deepEqual([(await listed('faults')).length, hangingAtReport, hanging], [1, 4, 5]);
  });
}

test('P1: when the link drops during the fourth of five photos, two stay queued, and all arrive', async (t) => {
  const { ws, phone, clock, machines, switches, stored } = await openSite(t);
  let uploads = 0;
  switches.offline = (request) => request.url === '/api/photos' && ++uploads > 3;
  const photo_ids = Array.from({ length: 5 }, () => phone.takePhoto());
  const report = aReport(machines[0], clock.now(), { photo_ids });
  await ws.submit(anInspection(machines[0], clock.now(), { reports: [report] }));
  await clock.advance(2 * MINUTE_MS);
  const missing = (fault) => fault.photos.filter((photo) => !photo.uploaded).length;
  const { queue, view } = ws.getState();
  assert.deepEqual(
    queue.map((item) => [item.state, item.photos_left]),
    [['photos', 2]],
  );
  assert.deepEqual(
    [missing(view.faultById(report.id)), missing(await stored(`/faults/${report.id}`))],
    [2, 2],
  );

  switches.reset();
  const restarted = await phone.start();
  const fault = await stored(`/faults/${report.id}`);
  assert.deepEqual([fault.photos.length, missing(fault), restarted.getState().queue], [5, 0, []]);
  assert.equal(phone.photos.size, 0, 'sent photos are pruned');
});

test('a photo whose file is gone is shown with a reason, and holds up nothing', async (t) => {
  const { ws, phone, clock, machines, stored } = await openSite(t);
  const photo_ids = [phone.takePhoto(), phone.takePhoto()];
  phone.photos.delete(photo_ids[0]);
  const report = aReport(machines[0], clock.now(), { photo_ids });
  await ws.report(report);
  await clock.settle();
  const [item] = ws.getState().queue;
  assert.deepEqual([item.state, item.photos_left], ['refused', 1]);
  assert.match(item.reason, /no longer on this phone/);
  assert.equal((await stored(`/faults/${report.id}`)).photos.filter((photo) => photo.uploaded).length, 1);
  await ws.remove(item.id);
  assert.deepEqual([ws.getState().queue, statusOn(ws, machines[0])], [[], 'out_of_service']);
});

test('a photo is pruned only when it is old, and no draft or unreadable record names it', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  const [inDraft, inDamaged] = [phone.takePhoto(), phone.takePhoto(), phone.takePhoto()];
  await ws.saveDraft(
    aDraft(anInspection(machines[0], clock.now()), { reports: [{ id: 'report', photo_ids: [inDraft] }] }),
  );
  const draftKey = [...phone.values.keys()].find((key) => key.includes('|draft|'));
  phone.values.set(`${draftKey}-damaged`, `{"photo_ids":["${inDamaged}"`);
  phone.skewMs = 30 * DAY_MS;
  const justTaken = phone.takePhoto();
  await ws.refresh();
  assert.deepEqual([...phone.photos.keys()], [inDraft, inDamaged, justTaken]);
});

test("a correction of another user's unsent report is sent once that report has arrived", async (t) => {
  const { ws, phone, clock, machines, repairer, stored } = await openSite(t);
  const report = aReport(machines[0], clock.now());
  phone.online = false;
  await ws.report(report);
  phone.online = true;
  const repairs = await phone.start(repairer);
  await repairs.correct(aCorrection(repairs.getState().view.faultById(report.id), clock.now()));
  await clock.settle();
  assert.match(repairs.getState().queue[0].reason, /has not reached the server/);

  await phone.start();
  assert.deepEqual((await phone.start(repairer)).getState().queue, []);
  assert.equal((await stored(`/faults/${report.id}`)).status, 'corrected');
});
