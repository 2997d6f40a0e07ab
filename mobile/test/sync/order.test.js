import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, openSite } from './support/site.js';
import { aCorrection, anInspection, aReport } from './support/work.js';

test('stop-use goes first, then other reports, records and photos', async (t) => {
  const { ws, phone, clock, machines } = await openSite(t);
  phone.online = false;
  const caution = aReport(machines[0], clock.now(), { severity: 'caution', photo_ids: [phone.takePhoto()] });
  await ws.submit(anInspection(machines[0], clock.now(), { reports: [caution] }));
  await ws.report(aReport(machines[1], clock.now()));
  await clock.settle();
  const order = [];
  phone.api.interceptors.request.use((request) => {
    if (request.method !== 'get') order.push(request.data.severity ?? request.url.split('/')[1]);
    return request;
  });
  await phone.reconnect(ws);
  assert.deepEqual(order, ['stop_use', 'caution', 'inspections', 'photos']);
});

test('a copy waits for the record that it supersedes, and a correction for its reports', async (t) => {
  const { ws, phone, clock, machines, switches, addMember, stored } = await openSite(t);
  ws.close();
  const fitter = await phone.start(await addMember(['inspector', 'repairer']));
  const report = aReport(machines[0], clock.now());
  const original = anInspection(machines[0], clock.now());
  const copy = anInspection(machines[0], clock.now(), { supersedes_id: original.id });
  switches.status = (request) => (request.url.endsWith(original.id) || request.url === '/api/faults') && 500;
  await fitter.report(report);
  await fitter.correct(aCorrection(fitter.getState().view.faultById(report.id), clock.now()));
  await fitter.submit(original);
  await fitter.submit(copy);
  await clock.advance(5 * MINUTE_MS);
  assert.deepEqual(new Set(phone.writes()), new Set(['POST /faults', `PUT /inspections/${original.id}`]));
  assert.equal(fitter.getState().view.countingFor(machines[0].id, 'pre_use', '2027-01-11').id, copy.id);

  switches.reset();
  await clock.advance(MINUTE_MS);
  assert.deepEqual(fitter.getState().queue, []);
  assert.equal((await stored(`/inspections/${original.id}`)).superseded_by, copy.id);
  assert.equal((await stored(`/faults/${report.id}`)).status, 'corrected');
});

test('records that always fail do not starve the rest', async (t) => {
  const { ws, phone, clock, machines, switches } = await openSite(t);
  phone.online = false;
  const days = Array.from({ length: 12 }, (_, day) => anInspection(machines[0], clock.now() - day * DAY_MS));
  for (const inspection of days) await ws.submit(inspection);
  await ws.report(aReport(machines[1], clock.now(), { photo_ids: [phone.takePhoto()] }));
  const failing = days.slice(0, 8).map(({ id }) => id);
  switches.offline = (request) => failing.some((id) => request.url.endsWith(id));
  await phone.reconnect(ws);
  await clock.advance(MINUTE_MS);
  assert.deepEqual(
    ws.getState().queue.map((item) => item.id),
    failing,
  );
});

for (const status of [429, 503]) {
  test(`a ${status}'s Retry-After is honoured, but holds back no other stop-use report`, async (t) => {
    let busy = false;
    const extend = (app) =>
      app.addHook('onRequest', (request, reply, done) => {
        if (!busy || request.method !== 'PUT') return done();
        reply
          .code(status)
          .header('retry-after', '300')
          .send({ error: { code: 'too_fast', message: 'Wait.' } });
      });
    const { ws, phone, clock, machines } = await openSite(t, { extend });
    busy = true;
    await ws.submit(anInspection(machines[0], clock.now()));
    await clock.settle();
    busy = false;
    phone.requests = [];
    await ws.submit(anInspection(machines[1], clock.now()));
    await ws.report(aReport(machines[2], clock.now()));
    ws.wake();
    await clock.advance(299_000);
    assert.deepEqual(phone.writes(), ['POST /faults']);
    await clock.advance(5000);
    assert.deepEqual(ws.getState().queue, []);
  });
}
