import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { findMemberByEmail, findPasswordHash, renewPasswordHash } from '../data/members.js';
import { connectDatabase } from '../database.js';
import { aCorrection, aPhotoForm, aReport, anInspection } from './support/records.js';
import { RELEASES, openRelease } from './support/releases.js';
import { aPicture, refused } from './support/suite.js';

// These come from today's catalogue, not from what a site stored.
const OF_THE_CATALOGUE = ['types', 'type_name'];

/** `value` with only the fields that `model` has, since a later release may add more. */
function cutTo(model, value) {
  if (!model || !value || typeof model !== 'object') return value;
  if (Array.isArray(value)) return value.map((each, index) => cutTo(model[index], each));
  const names = Object.keys(model).filter((name) => !OF_THE_CATALOGUE.includes(name));
  return Object.fromEntries(names.map((name) => [name, cutTo(model[name], value[name])]));
}

async function assertAnswersAsBefore({ answers, personOf }) {
  for (const { by, path, body } of answers) {
    assert.deepEqual({ [path]: cutTo(body, await personOf(by).get(path)) }, { [path]: cutTo(body, body) });
  }
}

for (const version of RELEASES) {
  test(`what ${version} stored opens whole`, async (t) => {
    const release = await openRelease(t, version);
    const { people, personOf, anonymous, checklist, recorded_at } = release;
    const [admin, inspector, repairer, approver] = people;

    await t.test('each old token reads what the release answered', () => assertAnswersAsBefore(release));

    await t.test('each photo and thumbnail has the same bytes', async () => {
      for (const [path, digest] of Object.entries(release.photos)) {
        assert.equal(
          hash('sha256', await admin.get(path, undefined, { responseType: 'arraybuffer' })),
          digest,
        );
      }
    });

    await t.test("a phone's late repeat of any write is acknowledged, and changes nothing", async () => {
      for (const { by, method, path, body } of release.sent) await personOf(by)[method](path, body);
      await assertAnswersAsBefore(release);
    });

    await t.test('overrides still add, move, hide and reword items', async () => {
      const edited = checklist.items.map(({ id }) => id);
      const read = async (list) =>
        (await admin.get(`/machines/${checklist.machine_id}/${list}`)).filter(({ id }) =>
          edited.includes(id),
        );
      const ours = (item) => (checklist.written_ids.includes(item.id) ? item : [item.id, item.hidden]);
      assert.deepEqual(cutTo(checklist.items, await read('items')).map(ours), checklist.items.map(ours));
      assert.deepEqual(
        (await read('checklist')).map(({ id }) => id),
        checklist.items.filter(({ hidden }) => !hidden).map(({ id }) => id),
      );
    });

    await t.test('old passwords sign in, and the invitation can be accepted', async () => {
      const signIn = (email, password) => anonymous.post('/auth/login', { email, password });
      await refused(signIn(admin.email, 'another password'), 401, 'wrong_password');
      // Twice, as a sign-in may store the password anew.
      for (const { email, password } of [admin, admin, inspector]) {
        assert.equal((await signIn(email, password)).member.email, email);
      }
      const { code, ...invited } = release.invitation;
      const newcomer = { code, display_name: 'Demo Newcomer', password: 'a new password' };
      assert.deepEqual(
        cutTo(invited, (await anonymous.post('/invitations/accept', newcomer)).member),
        invited,
      );
    });

    await t.test('old records take part in new work', async () => {
      const machine = await admin.get(`/machines/${checklist.machine_id}`);
      const { faults, counting } = await admin.get(`/sites/${machine.site_id}/snapshot`);
      const today = counting.find((each) => each.machine_id === machine.id && each.kind === 'pre_use');
      const repeat = aReport({ repeats_id: faults[0].id, reported_at: recorded_at });
      const body = anInspection(machine, { performed_at: recorded_at, faults: [repeat] });
      const path = `/inspections/${randomUUID()}`;

      await refused(inspector.put(path, body), 409, 'already_inspected');
      await inspector.put(path, { ...body, supersedes_id: today.id });
      await inspector.post('/photos', aPhotoForm(await aPicture().toBuffer(), { owner_id: repeat.id }));
      assert.equal((await approver.post(`${path}/approve`)).status, 'approved');
      const { fault } = await repairer.post(`/faults/${repeat.id}/corrections`, aCorrection());
      assert.deepEqual([fault.id, fault.reports.length, fault.photos.length], [faults[0].id, 3, 1]);
      const { status } = await admin.get(`/machines/${machine.id}`);
      assert.deepEqual([machine.status, status], ['out_of_service', 'active']);
    });
  });
}

/** Gives how many reports had the column that this takes away. */
async function undoMigration004(config) {
  const db = connectDatabase(config);
  const moved = await db.selectFrom('reports').select('id').where('moved_to', 'is not', null).execute();
  await db.schema.dropIndex('reports_moved').execute();
  await db.schema.alterTable('reports').dropColumn('moved_to').execute();
  await db.deleteFrom('kysely_migration').where('name', '=', '004-moved-reports').execute();
  await db.destroy();
  return moved.length;
}

test("migration 004 lists a moved machine's settled faults at its new site", async (t) => {
  const release = await openRelease(t, '0.1.0', async (config) => {
    assert.ok((await undoMigration004(config)) > 0);
  });
  await assertAnswersAsBefore(release);
});

test('after migration 005, a change to an old machine or an old record ends the 304s', async (t) => {
  const { people, checklist } = await openRelease(t, '0.1.0');
  const [admin, , repairer, approver] = people;
  const machine = await admin.get(`/machines/${checklist.machine_id}`);
  const path = `/sites/${machine.site_id}/snapshot`;
  const [waiting] = (await repairer.get(path)).counting.filter((each) => each.pending);
  const writes = [
    () => approver.post(`/inspections/${waiting.id}/approve`),
    () => admin.delete(`/machines/${machine.id}/photo`),
    () => admin.put(`/machines/${randomUUID()}`, { ...machine, mgmt_no: 'New', nfc_tag_id: '' }),
  ];
  for (const write of writes) {
    const headers = { 'if-none-match': (await repairer.request('GET', path)).headers.etag };
    const refresh = async () => (await repairer.request('GET', path, undefined, { headers })).status;
    assert.equal(await refresh(), 304);
    await write();
    assert.equal(await refresh(), 200);
  }
});

test("a sign-in stores an old password at today's cost, unless it has just been reset", async (t) => {
  const { people, anonymous, db } = await openRelease(t, '0.1.0');
  const [{ email, password }] = people;
  const { user_id } = await findMemberByEmail(db, email);
  const old = await findPasswordHash(db, user_id);
  await anonymous.post('/auth/login', { email, password });
  const renewed = await findPasswordHash(db, user_id);
  assert.match(old, /^scrypt\$16384\$8\$5\$/);
  assert.match(renewed, /^scrypt\$32768\$8\$3\$/);

  await renewPasswordHash(db, user_id, old, 'from a sign-in that began earlier');
  assert.equal(await findPasswordHash(db, user_id), renewed);
});
