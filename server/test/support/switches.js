import { setTimeout as sleep } from 'node:timers/promises';
import { ApiError } from '../../errors.js';

const CODES = {
  400: 'invalid',
  401: 'not_signed_in',
  403: 'site_not_held',
  409: 'edit_conflict',
  429: 'too_fast',
};

const ALL_OFF = { delayMs: 0, offline: false, dropReply: false, status: null };

/**
 * Ways for the API to misbehave. Set each to a value, or to a function of the request that gives one:
 *   delayMs    wait before handling the request
 *   offline    cut the connection without handling it
 *   dropReply  handle it, then cut the connection
 *   status     answer 401, 409, 500 and so on without handling it
 */
export function createSwitches() {
  const switches = { ...ALL_OFF, reset: () => Object.assign(switches, ALL_OFF) };
  return switches;
}

export function obeySwitches(app, switches) {
  function read(name, request) {
    if (!request.url.startsWith('/api/')) return ALL_OFF[name];
    return typeof switches[name] === 'function' ? switches[name](request) : switches[name];
  }

  app.addHook('onRequest', async (request, reply) => {
    const delayMs = read('delayMs', request);
    if (delayMs) await sleep(delayMs);
    if (read('offline', request)) {
      reply.hijack();
      request.raw.socket.destroy();
      return;
    }
    const status = read('status', request);
    if (!status) return;
    const { code, message } = new ApiError(CODES[status] ?? 'server_error');
    return reply.code(status).send({ error: { code, message } });
  });

  app.addHook('onSend', (request, reply, payload, done) => {
    if (read('dropReply', request)) request.raw.socket.destroy();
    done();
  });
}
