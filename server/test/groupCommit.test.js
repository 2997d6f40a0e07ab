import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { groupCommit } from '../data/groupCommit.js';
import { connectDatabase } from '../database.js';
import { aReport } from './support/records.js';
import { outcomesOf, startSuite } from './support/suite.js';

const { fresh, db, config } = await startSuite({ onDisk: true });

test('Submits that arrive together are all stored, though some among them clash', async () => {
  const { inspect, inspector, addMachine, site } = await fresh();
  const machines = await Promise.all(Array.from({ length: 8 }, () => addMachine()));
  const submits = [...machines, ...machines.slice(0, 2)].map((on) =>
    inspect({ faults: [aReport()] }, { on }),
  );

  assert.deepEqual(await outcomesOf(submits), [
    ...Array(2).fill('already_inspected'),
    ...Array(8).fill('ok'),
  ]);
  for (const list of ['inspections', 'faults']) {
    const { items } = await inspector.get(`/sites/${site.id}/${list}`);
    assert.deepEqual(items.map((item) => item.machine_id).sort(), machines.map(({ id }) => id).sort());
  }
});

/** A write of two rows. With no `name`, the second is refused. */
const addTwo = (id, name) => async (trx) => {
  await trx.insertInto('organizations').values({ id, name: 'First', created_at: '' }).execute();
  await trx
    .insertInto('organizations')
    .values({ id: `${id}-2`, name, created_at: '' })
    .execute();
};

/** Commits a group. As each write ends, gives whether it succeeded and how many rows another connection sees. */
function commitTogether(t, names) {
  const outside = connectDatabase(config);
  t.after(() => outside.destroy());
  return Promise.all(
    names.map(async (name) => {
      const id = randomUUID();
      const [{ status }] = await Promise.allSettled([groupCommit(db, addTwo(id, name))]);
      const seen = outside.selectFrom('organizations').select('id').where('id', 'like', `${id}%`);
      return [status, (await seen.execute()).length];
    }),
  );
}

test('writes of one turn share a transaction, and none resolves before its commit', async (t) => {
  const transaction = t.mock.method(db, 'transaction');
  assert.deepEqual(await commitTogether(t, ['A', 'B', 'C']), Array(3).fill(['fulfilled', 2]));
  assert.equal(transaction.mock.callCount(), 1);
});

test('a write that fails leaves nothing of itself, and fails no other of its group', async (t) => {
  assert.deepEqual(await commitTogether(t, ['A', null, 'C']), [
    ['fulfilled', 2],
    ['rejected', 0],
    ['fulfilled', 2],
  ]);
});
