import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLink } from './support/link.js';
import { createPhone } from './support/phone.js';
import { MINUTE_MS, openSite } from './support/site.js';
import { anInspection, aReport } from './support/work.js';

test('a record is given up on and sent again well within a minute, and a photo is given longer', async (t) => {
  const { standIn, clock, inspector, machines } = await openSite(t);
  const writes = [];
  async function meddle({ method, url }, deliver) {
    const isFirstTry = method !== 'get' && !writes.includes(url);
    if (method !== 'get') writes.push(url);
    if (isFirstTry) await clock.sleep(2 * MINUTE_MS);
    return deliver();
  }
  const adapter = createLink({ clock, standIn, roundTripMs: 300, meddle });
  const phone = createPhone({ server: standIn.url, clock, adapter });
  const ws = await phone.open(inspector);
  await ws.report(aReport(machines[0], clock.now(), { photo_ids: [phone.takePhoto()] }));
  await clock.advance(MINUTE_MS / 2);
  assert.deepEqual(writes, ['/faults', '/faults', '/photos']);
  await clock.advance(2 * MINUTE_MS);
  assert.deepEqual([writes.length, ws.getState().queue], [3, []]);
});

test('phones that fail in the same instant try again at different times', async (t) => {
  const { addPhone, clock, machines } = await openSite(t);
  const phones = machines.map(() => addPhone());
  for (const [index, phone] of phones.entries()) {
    const ws = await phone.start();
    phone.online = false;
    await ws.submit(anInspection(machines[index], clock.now()));
  }
  const retried = () => phones.filter((phone) => phone.writes().length > 1).length;
  const times = new Set();
  for (const count of [1, 2, 3]) {
    assert.ok(await clock.advance(MINUTE_MS, () => retried() >= count));
    times.add(clock.now());
  }
  assert.equal(times.size, 3);
});
