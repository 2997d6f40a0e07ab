import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../clock.js';
import { MORNING, aReport } from './support/records.js';
import { idsOf, refused, startSuite } from './support/suite.js';

const { fresh, clock } = await startSuite();
const daysAgo = (days) => new Date(Date.parse(MORNING) - days * DAY_MS).toISOString();

/** The ids on every page, two at a time. */
async function walk(person, path, filters = '') {
  const ids = [];
  let cursor = '';
  do {
    const page = await person.get(`${path}?limit=2&cursor=${cursor}&${filters}`);
    ids.push(...idsOf(page.items));
    cursor = page.next;
  } while (cursor);
  return ids;
}

test("inspections are paged newest first, and filtered by the site's days", async () => {
  const { inspect, inspector, approver, admin, site, addMachine } = await fresh({
    timeZone: 'Pacific/Honolulu',
  });
  const other = await addMachine();
  const sameTime = [await inspect(), await inspect({}, { on: other }), await inspect({ kind: 'monthly' })];
  const admins = await inspect({ performed_at: daysAgo(1) }, { by: admin });
  const approved = await inspect({ performed_at: daysAgo(2) });
  await approver.post(`/inspections/${approved.id}/approve`);
  const newest = idsOf(sameTime).sort().reverse();
  const expected = {
    '': [...newest, admins.id, approved.id],
    'mine=true': [...newest, approved.id],
    'mine=false&pending=true&kind=': [...newest, admins.id],
    'kind=monthly': [sameTime[2].id],
    'status=approved': [approved.id],
    [`machine_id=${other.id}`]: [sameTime[1].id],
    'from=2027-01-04&to=2027-01-04': [admins.id],
    'from=2027-01-06': [],
  };
  for (const [filters, ids] of Object.entries(expected)) {
    assert.deepEqual(await walk(inspector, `/sites/${site.id}/inspections`, filters), ids, filters);
  }
});

test('faults are paged with open stop-use first, each once', async () => {
  const { report, correct, approver, site, addMachine } = await fresh();
  const other = await addMachine();
  const at = async (days, fields, on) => (await report({ reported_at: daysAgo(days), ...fields }, { on })).id;
  const caution = { severity: 'caution' };
  const [weep, corrected, closed] = [await at(1, caution), await at(2), await at(3)];
  const [raised, stop, oldStop] = [await at(4, caution), await at(5, {}, other), await at(6)];
  const reopened = await at(9);
  for (const id of [corrected, closed, reopened]) await correct(id);
  for (const id of [closed, reopened]) await approver.post(`/faults/${id}/close`);
  await at(0, { repeats_id: raised });
  await at(0, { repeats_id: reopened, ...caution });
  const expected = {
    '': [raised, stop, oldStop, reopened, weep, corrected, closed],
    'status=open': [raised, stop, oldStop, reopened, weep],
    'status=corrected': [corrected],
    'status=closed': [closed],
    [`machine_id=${other.id}`]: [stop],
    'from=2027-01-02&to=2027-01-04': [raised, corrected, closed],
  };
  for (const [filters, ids] of Object.entries(expected)) {
    assert.deepEqual(await walk(approver, `/sites/${site.id}/faults`, filters), ids, filters);
  }
});

test("a machine filter does not reach another site's records", async () => {
  const { inspect, inspector, admin, site, addSite, addMachine } = await fresh();
  const on = await addMachine({ site_id: (await addSite()).id });
  await inspect({ faults: [aReport()] }, { on, by: admin });
  for (const list of ['inspections', 'faults']) {
    assert.deepEqual(await walk(inspector, `/sites/${site.id}/${list}`, `machine_id=${on.id}`), []);
  }
});

test('a bad filter is named', async () => {
  const { inspector, site } = await fresh();
  const cases = {
    'limit=201': /limit must be/,
    'cursor=nonsense': /cursor must be/,
    'status=lost': /status must be/,
    'from=2027-02-30': /from must be/,
    'to=9999-12-31': /to must be/,
    'from=2027-01-02&to=2027-01-01': /last day/,
  };
  for (const [query, words] of Object.entries(cases)) {
    await refused(inspector.get(`/sites/${site.id}/inspections?${query}`), 400, 'invalid', words);
  }
});

test('the download holds what a phone needs at its site', async () => {
  const { inspect, inspector, approver, admin, machine, site, addSite, addMachine } = await fresh();
  const second = await addMachine();
  const yard = await addSite();
  const far = await addMachine({ site_id: yard.id, nfc_tag_id: '04:a2' });
  const yesterday = await inspect({ performed_at: daysAgo(1) });
  await approver.post(`/inspections/${yesterday.id}/return`, { reason: 'Look again' });
  const monthly = await inspect({ kind: 'monthly', performed_at: daysAgo(2) }, { by: admin });
  const today = await inspect({ faults: [aReport()] });
  for (const { id } of [machine, second, second]) await inspector.put(`/favorites/${id}`);
  await inspector.delete(`/favorites/${machine.id}`);

  const snapshot = await inspector.get(`/sites/${site.id}/snapshot`);
  assert.deepEqual(snapshot.machines, [{ ...machine, status: 'out_of_service' }, second]);
  assert.deepEqual(snapshot.types, [await inspector.get(`/equipment-types/${machine.type_id}`)]);
  assert.deepEqual(idsOf(snapshot.counting), idsOf([monthly, today]));
  assert.deepEqual(snapshot.counting[1].ng_items, ['Hydraulic hoses']);
  assert.deepEqual(idsOf(snapshot.history), idsOf([today, yesterday]));
  assert.deepEqual(snapshot.returned, [await inspector.get(`/inspections/${yesterday.id}`)]);
  assert.deepEqual([snapshot.faults, snapshot.favorites], [today.faults, [second.id]]);
  const labels = { qr_codes: [far.qr_code], nfc_tag_ids: ['04A2'] };
  assert.deepEqual([snapshot.elsewhere, snapshot.pending_approvals], [[{ site_id: null, ...labels }], 0]);
  const { elsewhere, pending_approvals } = await admin.get(`/sites/${site.id}/snapshot`);
  assert.deepEqual([elsewhere, pending_approvals], [[{ site_id: yard.id, ...labels }], 2]);
});

test("the download is a 304 with the server's time until something changes, or the day does", async () => {
  const { inspect, report, inspector, site } = await fresh();
  await inspect();
  let etag = '';
  async function refresh() {
    const options = { headers: { 'if-none-match': etag } };
    const { status, headers } = await inspector.request(
      'GET',
      `/sites/${site.id}/snapshot`,
      undefined,
      options,
    );
    assert.equal(Date.parse(headers.date), clock.now());
    etag = headers.etag;
    return status;
  }
  assert.equal(await refresh(), 200);
  clock.advance(60_000);
  assert.equal(await refresh(), 304);
  await report();
  assert.deepEqual([await refresh(), await refresh()], [200, 304]);
  clock.advance(DAY_MS);
  assert.equal(await refresh(), 200);
});
