import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildApp } from '../../app.js';
import { readConfig } from '../../config.js';
import { prepareDatabase } from '../../database.js';
import { createSetupLink } from '../../services/organizations.js';
import { createScratchDatabase } from './databases.js';
import { createSwitches, obeySwitches } from './switches.js';

/** Follows the real time until it is set, and then stands still. */
function createClock(start) {
  let fixed;
  const clock = {
    now: () => fixed ?? Date.now(),
    set: (time) => (fixed = new Date(time).getTime()),
    advance: (ms) => clock.set(clock.now() + ms),
  };
  if (start !== undefined) clock.set(start);
  return clock;
}

/**
 * The real server on loopback, on in-memory SQLite or a fresh database beside DATABASE_URL.
 * `now` sets its clock, `env` adds settings, and `extend(app)` runs before each listen.
 * Forms need `onDisk`: they are made by another process, which can't open an in-memory database.
 */
export async function startStandIn({ now, env, extend, logger, onDisk } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'eqi-stand-in-'));
  const database = await createScratchDatabase();
  const config = {
    ...readConfig({ ...env, PORT: '0', DATA_DIR: dataDir, DATABASE_URL: database.url }),
    ...(!onDisk && { databaseFile: ':memory:' }),
    passwordCost: { N: 16, r: 1, p: 1 },
  };
  const context = { db: await prepareDatabase(config), config, clock: createClock(now) };

  async function listen() {
    standIn.app = buildApp({ ...context, logger });
    obeySwitches(standIn.app, standIn.switches);
    await extend?.(standIn.app);
    standIn.url = await standIn.app.listen({ host: config.host, port: config.port });
    config.port = standIn.app.server.address().port;
    if (!env?.PUBLIC_URL) config.publicUrl = standIn.url;
  }

  function stop() {
    standIn.app.server.closeAllConnections();
    return standIn.app.close();
  }

  const standIn = {
    ...context,
    switches: createSwitches(),
    newSetupCode: async () => new URL(await createSetupLink(context)).searchParams.get('code'),
    /** Cuts every connection, then serves the same data at the same address. */
    restart: () => stop().then(listen),
    async close() {
      await stop();
      await context.db.destroy();
      await database.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await listen();
  return standIn;
}
