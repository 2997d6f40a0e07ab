import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after } from 'node:test';
import sharp from 'sharp';
import { MORNING, aCorrection, aFault, anInspection } from './records.js';
import { startStandIn } from './standIn.js';
import { createWorld } from './world.js';

/** One stand-in for a test file. `fresh()` gives each test its own organisation with one machine. */
export async function startSuite(options) {
  const standIn = await startStandIn({ now: MORNING, ...options });
  after(() => standIn.close());

  async function fresh(worldOptions) {
    standIn.clock.set(MORNING);
    const world = await createWorld(standIn, worldOptions);
    const machine = await world.addMachine();
    return {
      ...world,
      machine,
      inspect: (fields, { by = world.inspector, on = machine, id = randomUUID() } = {}) =>
        by.put(`/inspections/${id}`, anInspection(on, fields)),
      report: (fields, { by = world.inspector, on = machine } = {}) => by.post('/faults', aFault(on, fields)),
      correct: (faultId, fields) =>
        world.repairer.post(`/faults/${faultId}/corrections`, aCorrection(fields)),
      change: (target, fields) => world.admin.put(`/machines/${target.id}`, { ...target, ...fields }),
      statusOf: async ({ id }) => (await world.admin.get(`/machines/${id}`)).status,
    };
  }

  return { ...standIn, standIn, fresh };
}

export const refused = (call, status, code, words = /./) =>
  assert.rejects(call, (error) => {
    assert.deepEqual([error.status, error.code], [status, code], error.message);
    assert.match(error.body.error.message, words);
    return true;
  });

/** Each call's error code, or 'ok', sorted. */
export const outcomesOf = async (calls) =>
  (await Promise.allSettled(calls))
    .map(({ reason }) => (reason ? (reason.code ?? reason.message) : 'ok'))
    .sort();

export const idsOf = (records) => records.map((record) => record.id);

export const aPicture = ({ width = 64, height = 48, background = 'orange' } = {}) =>
  sharp({ create: { width, height, channels: 3, background } }).jpeg();

/** Every row and photo file, to show that a request changed nothing. */
export async function everythingStored({ db, config }) {
  const stored = {
    files: (await readdir(config.dataDir, { recursive: true })).filter((name) => /jpg/.test(name)).sort(),
  };
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'template_items') continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    // `changes` counts each time that a row is locked, which a harmless repeat does too.
    stored[name] = rows.map(({ changes, ...row }) => JSON.stringify(row)).sort();
  }
  return stored;
}
