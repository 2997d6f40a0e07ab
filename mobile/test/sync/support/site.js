import axios from 'axios';
import { startStandIn } from '../../../../server/test/support/standIn.js';
import { createWorld } from '../../../../server/test/support/world.js';
import { createClock } from './clock.js';
import { createPhone } from './phone.js';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const overHttp = axios.getAdapter('http');

/**
 * A site on the real server, with three machines and the inspector's phone, which has downloaded it.
 * Phones speak HTTP. Each lists its `requests`, loses signal with `online = false`, and keeps a reply
 * waiting for as long as `holdReply(request)` does.
 */
export async function openSite(test, { timeZone, extend } = {}) {
  const clock = createClock('2027-01-11T07:00:00Z');
  const standIn = await startStandIn({ now: clock.now(), extend });
  test.after(() => standIn.close());
  standIn.clock.now = clock.now;
  const world = await createWorld(standIn, { timeZone });
  const machines = [await world.addMachine(), await world.addMachine(), await world.addMachine()];

  function addPhone() {
    async function adapter(config) {
      const request = `${config.method.toUpperCase()} ${config.url}`;
      phone.requests.push(request);
      if (!phone.online) throw new Error('No signal');
      const response = await clock.track(overHttp({ ...config, proxy: false }));
      await phone.holdReply?.(request);
      return response;
    }
    const phone = Object.assign(createPhone({ server: standIn.url, clock, adapter }), {
      online: true,
      requests: [],
      writes: () => phone.requests.filter((request) => !request.startsWith('GET')),
      /** Starts the app, and lets it do all that it can without time passing. */
      async start(person = world.inspector, options) {
        const workspace = await phone.open(person, options);
        await clock.settle();
        return workspace;
      },
      async reconnect(workspace) {
        phone.online = true;
        workspace.wake();
        await clock.settle();
      },
    });
    return phone;
  }

  const phone = addPhone();
  return {
    ...world,
    standIn,
    switches: standIn.switches,
    clock,
    machines,
    addPhone,
    phone,
    ws: await phone.start(),
    stored: (path) => world.admin.get(path),
    listed: async (name) => (await world.admin.get(`/sites/${world.site.id}/${name}`)).items,
  };
}
