import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createInstallation } from '../support/installation.js';
import { aCorrection, aFault, anInspection } from '../support/records.js';
import { createWorkload } from '../support/workload.js';
import { createCaller, createWorld } from '../support/world.js';

const ROUNDS = 15;
const skip = !process.env.DATABASE_URL && 'needs DATABASE_URL';

test('two servers on one PostgreSQL and one photo folder', { skip }, async (t) => {
  const eqi = await createInstallation(t);
  const servers = await Promise.all([eqi.start(), eqi.start()]);
  const world = await createWorld(servers[1]);
  const work = await createWorkload(world);
  const onBoth = (person) => servers.map(({ url }) => createCaller(url, person.token));
  const [inspectors, approvers, repairers] = [world.inspector, world.approver, world.repairer].map(onBoth);
  const statuses = async (requests) => (await Promise.all(requests)).map(({ status }) => status).sort();
  const race = (name, round) =>
    t.test(name, async () => {
      for (let count = 0; count < ROUNDS; count++) await round();
    });

  await t.test('start together on an empty database, and seed the catalogue once', async () => {
    const names = (await inspectors[0].get('/equipment-types')).map(({ name }) => name);
    assert.ok(names.includes('Mobile crane'));
    assert.equal(new Set(names).size, names.length);
    await assert.rejects(createWorld(servers[0]), { code: 'link_not_valid' });
  });

  await race('keep one copy of a record and photo sent to both', async () => {
    const record = work.nextRecord();
    await Promise.all(inspectors.flatMap((phone) => [record.sendInspection(phone), record.sendPhoto(phone)]));
    const { faults } = await inspectors[0].get(`/inspections/${record.id}`);
    assert.deepEqual(
      faults.map(({ reports, photos }) => [reports.length, photos.length]),
      [[1, 1]],
    );
  });

  await race("let one of two phones have a machine's day", async () => {
    const { body } = work.nextRecord();
    const allOk = { ...body, answers: body.answers.slice(0, 1), faults: [] };
    const puts = inspectors.map((phone) => phone.request('PUT', `/inspections/${randomUUID()}`, allOk));
    assert.deepEqual(await statuses(puts), [200, 409]);
  });

  await race('approve or return an inspection, never both', async () => {
    const record = work.nextRecord();
    await record.sendInspection();
    const decisions = [
      approvers[0].request('POST', `/inspections/${record.id}/approve`, {}),
      approvers[1].request('POST', `/inspections/${record.id}/return`, { reason: 'Check the horn again' }),
    ];
    assert.deepEqual(await statuses(decisions), [200, 409]);
  });

  await race('keep a machine out of service when a repair races a new report', async () => {
    const machine = await world.addMachine();
    const first = aFault(machine);
    await inspectors[0].post('/faults', first);
    await Promise.all([
      repairers[0].post(`/faults/${first.id}/corrections`, aCorrection({ covers: [first.id] })),
      inspectors[1].post('/faults', aFault(machine, { repeats_id: first.id })),
    ]);
    assert.equal((await world.admin.get(`/machines/${machine.id}`)).status, 'out_of_service');
  });

  await race("show on one's next refresh what the other has stored", async () => {
    const refresh = (etag = '') =>
      repairers[0].request('GET', `/sites/${world.site.id}/snapshot`, undefined, {
        headers: { 'if-none-match': etag },
      });
    const machine = await world.addMachine();
    const id = randomUUID();
    const writes = [
      () =>
        inspectors[1].put(
          `/inspections/${id}`,
          anInspection(machine, { performed_at: new Date().toISOString() }),
        ),
      () => approvers[1].post(`/inspections/${id}/approve`),
      () => world.admin.put(`/machines/${machine.id}`, { ...machine, name: 'Renamed' }),
      () => world.admin.post(`/machines/${machine.id}/retire`),
    ];
    for (const write of writes) {
      const { etag } = (await refresh()).headers;
      assert.equal((await refresh(etag)).status, 304);
      await write();
      assert.equal((await refresh(etag)).status, 200);
    }
  });

  await t.test('lose nothing when one of them is killed', async () => {
    const record = work.nextRecord();
    await record.sendInspection(inspectors[0]);
    await record.sendPhoto(inspectors[0]);
    await servers[0].stop('SIGKILL');
    await work.assertKept();
  });
});
