import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { readBuiltInCatalogue, seedCatalogue } from '../services/catalogue.js';
import { idsOf, outcomesOf, refused, startSuite } from './support/suite.js';

const { fresh, db } = await startSuite();
const textsOf = (items) => items.map((item) => item.text);
const checklist = (person, machine, kind = 'pre_use') =>
  person.get(`/machines/${machine.id}/checklist?kind=${kind}`);

async function editItems(admin, machine, edit) {
  const items = await admin.get(`/machines/${machine.id}/items?kind=pre_use`);
  return admin.put(`/machines/${machine.id}/items`, { kind: 'pre_use', items: edit(items) });
}

test('check 1: a new mobile crane has a QR code and the built-in items', async () => {
  const { inspector, machine, site } = await fresh();
  assert.match(machine.qr_code, /^[A-Z0-9]{12}$/);
  assert.deepEqual(await inspector.get(`/sites/${site.id}/machines`), [machine]);
  const { items } = readBuiltInCatalogue().find((type) => type.name === 'Mobile crane');
  for (const kind of ['pre_use', 'monthly']) {
    const expected = items.filter((item) => item.kind === kind);
    assert.deepEqual(textsOf(await checklist(inspector, machine, kind)), textsOf(expected));
  }
});

test('types are listed whole, or searched', async () => {
  const { inspector } = await fresh();
  assert.equal((await inspector.get('/equipment-types?q=')).length, readBuiltInCatalogue().length);
  assert.equal((await inspector.get('/equipment-types?q=mobile%20cranes'))[0].name, 'Mobile crane');
  assert.deepEqual(await inspector.get('/equipment-types?q=zzqqxx'), []);
});

test('a duplicate management number or tag id is named, whatever its case or separators', async () => {
  const { addMachine, change } = await fresh();
  const tagged = await addMachine({ mgmt_no: 'EX-1', nfc_tag_id: '04:a2:5b' });
  await refused(addMachine({ mgmt_no: ' ex-1 ' }), 409, 'duplicate_mgmt_no', /EX-1/);
  await refused(addMachine({ nfc_tag_id: '04A25B' }), 409, 'duplicate_nfc_tag_id', /EX-1/);
  const racing = [addMachine({ mgmt_no: 'EX-2' }), addMachine({ mgmt_no: 'ex-2' })];
  assert.deepEqual(await outcomesOf(racing), ['duplicate_mgmt_no', 'ok']);
  assert.deepEqual(await change(tagged, { nfc_tag_id: undefined }), tagged);
  assert.equal((await change(tagged, { nfc_tag_id: ' ' })).nfc_tag_id, null);
  await addMachine({ nfc_tag_id: '' });
  await (await fresh()).addMachine({ mgmt_no: 'EX-1' });
});

test('a machine keeps its QR code when it is moved, retired and brought back', async () => {
  const { admin, machine, addSite, change, site } = await fresh();
  const yard = await addSite();
  await change(machine, { site_id: yard.id });
  assert.equal((await admin.post(`/machines/${machine.id}/retire`)).status, 'retired');
  assert.equal((await change(machine, { site_id: yard.id })).status, 'retired');
  assert.deepEqual(idsOf(await admin.get(`/sites/${yard.id}/machines`)), [machine.id]);
  assert.deepEqual(await admin.get(`/sites/${site.id}/machines`), []);
  assert.deepEqual(await admin.post(`/machines/${machine.id}/restore`), { ...machine, site_id: yard.id });
});

test('check 10: an item hidden on one machine still shows on another', async () => {
  const { admin, machine, addMachine } = await fresh();
  const other = await addMachine();
  const all = await checklist(admin, machine);
  await editItems(admin, machine, (items) => items.with(1, { ...items[1], hidden: true }));
  assert.deepEqual(await checklist(admin, machine), all.toSpliced(1, 1));
  assert.deepEqual(await checklist(admin, other), all);
  const hideAll = (items) => items.map((item) => ({ ...item, hidden: true }));
  await refused(editItems(admin, machine, hideAll), 400, 'invalid', /one visible item/);
});

test("a change of type keeps a machine's own items and drops those of the old type", async () => {
  const { admin, machine, change } = await fresh();
  const own = { id: randomUUID(), text: 'Tyre pressure', answer: 'number', unit: 'kPa', min: 0.1, max: 900 };
  await editItems(admin, machine, ([first, ...rest]) => [own, { ...first, text: 'Reworded' }, ...rest]);
  const type = (await admin.get('/equipment-types')).find(({ id }) => id !== machine.type_id);
  await change(machine, { type_id: type.id });
  const items = await checklist(admin, machine);
  assert.deepEqual(
    items.find(({ id }) => id === own.id),
    { ...own, hint: '', critical: false },
  );
  assert.ok(!textsOf(items).includes('Reworded'));
});

test('a later catalogue rewords, adds and withdraws, and leaves overrides and records intact', async (t) => {
  t.after(() => seedCatalogue(db, readBuiltInCatalogue()));
  const item = (key, order, text = key) => ({ key, kind: 'pre_use', order, text, hint: '', answer: 'okng' });
  const edition = (key, items) => [
    { key, name: key, category: 'machine', family: 'Test', aliases: [], items },
  ];
  const { admin, addMachine, inspect } = await fresh();
  await seedCatalogue(db, edition('hoist', [item('A', 1), item('B', 2), item('C', 3), item('D', 4)]));
  const hoist = await db
    .selectFrom('equipment_types')
    .select('id')
    .where('name', '=', 'hoist')
    .executeTakeFirst();
  const machine = await addMachine({ type_id: hoist.id });
  const [a] = await editItems(admin, machine, ([a, b, c, d]) => [
    a,
    { ...b, hidden: true },
    { ...c, text: 'Our C' },
    d,
  ]);
  const record = await inspect(
    { answers: [{ item_id: a.id, item_text: 'A', result: 'ok' }] },
    { on: machine },
  );

  const later = edition('hoist', [item('A', 1, 'Better A'), item('B', 2, 'Better B'), item('E', 5)]);
  await Promise.all([seedCatalogue(db, later), seedCatalogue(db, later)]);
  const items = await checklist(admin, machine);
  assert.deepEqual(textsOf(items), ['Better A', 'Our C', 'E']);
  assert.equal(items[0].id, a.id);
  assert.deepEqual(await admin.get(`/inspections/${record.id}`), record);

  await seedCatalogue(db, edition('winch', [item('Z', 1)]));
  assert.deepEqual(await checklist(admin, machine), items);
});
