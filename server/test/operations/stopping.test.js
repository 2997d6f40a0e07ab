import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { createInstallation } from '../support/installation.js';
import { createWorkload } from '../support/workload.js';
import { createWorld } from '../support/world.js';

const KILLS = 20;
const PHONES = 4;

test('killed 20 times during writes, the server keeps every inspection and photo it acknowledged', async (t) => {
  const eqi = await createInstallation(t);
  let server = await eqi.start();
  const world = await createWorld(server);
  const work = await createWorkload(world);
  const unanswered = [];

  for (let kill = 0; kill < KILLS; kill++) {
    const enough = work.acknowledged.photos.size + PHONES;
    let killed;
    const keepSending = () => {
      // A different moment each time, while every phone is in the middle of something.
      if (work.acknowledged.photos.size >= enough) killed ??= sleep(kill).then(() => server.stop('SIGKILL'));
      return true;
    };
    const cutOff = await Promise.all(Array.from({ length: PHONES }, () => work.sendWhile(keepSending)));
    for (const { error } of cutOff) assert.equal(error.status, undefined, error.message);
    await killed;
    unanswered.push(...cutOff.map(({ record }) => record));
    server = await eqi.start();
  }

  await work.assertKept();
  for (const { id, body } of unanswered) {
    const { status, body: stored } = await world.inspector.request('GET', `/inspections/${id}`);
    if (status === 404) continue;
    assert.deepEqual(
      [stored.answers.length, stored.faults.length],
      [body.answers.length, 1],
      'half a record',
    );
  }
  for (const record of unanswered) await work.send(record);
  await work.assertKept();
  t.diagnostic(`${work.acknowledged.inspections.size} inspections, each with a photo`);
});

const noSignals = process.platform === 'win32' && 'Windows has no SIGTERM';

test(
  'SIGTERM finishes a request in flight, takes no new one, and exits cleanly',
  { skip: noSignals },
  async (t) => {
    const eqi = await createInstallation(t);
    const server = await eqi.start();
    const world = await createWorld(server);
    const { id, body } = (await createWorkload(world)).nextRecord();

    const request = http.request(`${server.url}/api/inspections/${id}`, {
      method: 'PUT',
      agent: new http.Agent({ keepAlive: true }),
      headers: {
        authorization: `Bearer ${world.inspector.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(request, 'continue');
    const exitCode = server.stop('SIGTERM');
    await server.printed(/Stopping/);
    await assert.rejects(world.inspector.get('/me'));
    // npm passes a signal on, so the server often gets two.
    server.stop('SIGTERM');

    const [reply] = await once(request.end(JSON.stringify(body)), 'response');
    assert.equal((await json(reply)).id, id);
    assert.equal(await exitCode, 0);

    await eqi.start();
    assert.equal((await world.inspector.get(`/inspections/${id}`)).status, 'submitted');
  },
);
