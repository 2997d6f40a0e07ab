import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../clock.js';
import { aPhotoForm, aReport } from './support/records.js';
import { aPicture, startSuite } from './support/suite.js';

const { fresh, db, standIn } = await startSuite();

/** Gives a phone's refresh, which answers its status. */
function createRefresh(person, site) {
  let etag = '';
  return async () => {
    const options = { headers: { 'if-none-match': etag } };
    const { status, headers } = await person.request('GET', `/sites/${site.id}/snapshot`, undefined, options);
    etag = headers.etag;
    return status;
  };
}

test('every kind of write that alters the download ends its 304s', async () => {
  const { admin, approver, repairer, site, machine, ...world } = await fresh();
  const { inspect, report, correct, change, addMachine, addSite } = world;
  const [yard, picture] = [await addSite(), await aPicture().toBuffer()];
  const [first, fault, path] = [randomUUID(), randomUUID(), `/machines/${machine.id}`];
  const sendPhoto = (person, fields) => person.post('/photos', aPhotoForm(picture, fields));
  const writes = {
    inspection: () => inspect({}, { id: first }),
    'inspection with a fault': () => inspect({ kind: 'monthly', faults: [aReport()] }),
    return: () => approver.post(`/inspections/${first}/return`, { reason: 'Look again.' }),
    resubmission: () => inspect({ revision: 2 }, { id: first }),
    approval: () => approver.post(`/inspections/${first}/approve`),
    guidance: () => approver.put(`/inspections/${first}/guidance`, { guidance: 'Well kept.' }),
    report: () => report({ id: fault }),
    "fault's photo": () => sendPhoto(world.inspector, { owner_id: fault }),
    correction: () => correct(fault),
    "machine's photo": () => sendPhoto(admin, { owner_kind: 'machine', owner_id: machine.id }),
    'removal of that photo': () => admin.delete(`${path}/photo`),
    checklist: async () =>
      admin.put(`${path}/items`, { kind: 'pre_use', items: (await admin.get(`${path}/items`)).reverse() }),
    favourite: () => repairer.put(`/favorites/${machine.id}`),
    retirement: () => admin.post(`${path}/retire`),
    restoration: () => admin.post(`${path}/restore`),
    'new machine': () => addMachine(),
    'new machine elsewhere': () => addMachine({ site_id: yard.id }),
    "site's name": () => admin.put(`/sites/${site.id}`, { ...site, name: 'North Quay' }),
    move: () => change(machine, { site_id: yard.id }),
    'copy after the move': () => inspect({ supersedes_id: first }),
  };

  const refresh = createRefresh(repairer, site);
  await refresh();
  for (const [name, write] of Object.entries(writes)) {
    await write();
    assert.deepEqual([name, await refresh(), await refresh()], [name, 200, 304]);
  }
});

test('a review ends the 304s of a site that a retired machine only passed through', async () => {
  const { admin, site, machine, inspect, change, addSite, addMember } = await fresh();
  const yard = await addSite();
  await admin.post(`/machines/${machine.id}/retire`);
  const [on, by] = [await change(machine, { site_id: yard.id }), await addMember(['inspector'], [yard.id])];
  const { id } = await inspect({}, { on, by });
  await change(machine, { site_id: site.id });
  const refresh = createRefresh(await addMember(['repairer'], [yard.id]), yard);
  await refresh();
  await admin.post(`/inspections/${id}/approve`);
  assert.deepEqual([await refresh(), await refresh()], [200, 304]);
});

test("midnight ends the 304s, as the day's inspections no longer count", async () => {
  const { repairer, site, inspect } = await fresh();
  await inspect();
  const refresh = createRefresh(repairer, site);
  await refresh();
  standIn.clock.advance(DAY_MS);
  assert.deepEqual([await refresh(), await refresh()], [200, 304]);
});

test("a 304 does not read the site's machines again", async () => {
  const { inspector, site, machine } = await fresh();
  const refresh = createRefresh(inspector, site);
  await refresh();
  await db.updateTable('machines').set({ name: 'Unnoticed' }).where('id', '=', machine.id).execute();
  assert.equal(await refresh(), 304);
});

test('a write that leaves the download as it was, or a restart, costs no download', async () => {
  const { inspector, site, machine, change } = await fresh();
  const refresh = createRefresh(inspector, site);
  await refresh();
  await change(machine, {});
  assert.equal(await refresh(), 304);
  await standIn.restart();
  assert.equal(await refresh(), 304);
});
