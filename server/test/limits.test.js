// A request that is past a limit is refused before the server does the work that it asks for.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_JSON_BYTES } from '@eqi/core/limits';
import { aPhotoForm } from './support/records.js';
import { aPicture, refused, startSuite } from './support/suite.js';

const { fresh, standIn } = await startSuite();

test('a JSON body over 1 MB is refused by its header, before any of it is sent', async () => {
  const { inspector } = await fresh();
  const request = http.request(`${standIn.url}/api/faults`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${inspector.token}`,
      'content-type': 'application/json',
      'content-length': MAX_JSON_BYTES + 1,
    },
  });
  request.flushHeaders();
  const [reply] = await once(request, 'response');
  assert.deepEqual([reply.statusCode, (await json(reply)).error.code], [413, 'too_large']);
  request.destroy();
});

test('a list that is too long is refused by its length, before its entries are checked', async () => {
  const { admin, machine, inspect, report, correct } = await fresh();
  const junk = Array(100_000).fill(1);
  const { id } = await report();
  await refused(inspect({ answers: junk }), 400, 'invalid', /at most 200 items/);
  const items = { kind: 'pre_use', items: junk };
  await refused(admin.put(`/machines/${machine.id}/items`, items), 400, 'invalid', /at most 200 items/);
  await refused(report({ photo_ids: junk }), 400, 'invalid', /At most 5 photos/);
  await refused(correct(id, { covers: junk }), 400, 'invalid', /at most 10000 reports/);
});

test('a photo over 64 megapixels is refused by its header, before it is decoded', async () => {
  const { inspector } = await fresh();
  // A small picture whose frame header claims 9000 by 8000, so it could not be decoded.
  const bytes = await aPicture().toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(8000, frame + 5);
  bytes.writeUInt16BE(9000, frame + 7);
  const upload = inspector.post('/photos', aPhotoForm(bytes, { owner_id: randomUUID() }));
  await refused(upload, 413, 'too_large', /64 megapixels/);
});

test('a return reason and guidance hold 500 code points', async () => {
  const { approver, inspect } = await fresh();
  const path = `/inspections/${(await inspect()).id}`;
  const [most, more] = ['🚧'.repeat(500), '🚧'.repeat(501)];
  await refused(approver.put(`${path}/guidance`, { guidance: more }), 400, 'invalid', /500 characters/);
  await refused(approver.post(`${path}/return`, { reason: more }), 400, 'invalid', /500 characters/);
  assert.equal((await approver.put(`${path}/guidance`, { guidance: most })).guidance, most);
  assert.equal((await approver.post(`${path}/return`, { reason: most })).return_reason, most);
});
