import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { z } from 'zod';
import { aPhotoForm, aReport, anInspection } from './support/records.js';
import { aPicture, startSuite } from './support/suite.js';

const { fresh } = await startSuite({ onDisk: true });
const world = await fresh();
const { paths } = await world.anonymous.get('/openapi.json');

const accepts = ({ content }, value) =>
  z.fromJSONSchema(content['application/json'].schema).safeParse(value).success;

test('the OpenAPI document describes what Submit takes, who may send it, and its errors', async () => {
  const { requestBody, responses, description } = paths['/api/inspections/{id}'].put;
  const body = anInspection(world.machine, { faults: [aReport()] });
  const wrong = { ...body, kind: 'weekly' };
  const refusal = await world.inspector.request('PUT', `/inspections/${randomUUID()}`, wrong);
  assert.deepEqual([accepts(requestBody, body), accepts(requestBody, wrong)], [true, false]);
  assert.deepEqual([accepts(responses.default, refusal.body), accepts(responses.default, {})], [true, false]);
  assert.equal(description, 'For the inspector role.');
});

test('each GET answers with a status and a type that the document gives it', async () => {
  const { admin, site, machine, inspect } = world;
  const { id, faults } = await inspect({ faults: [aReport()] });
  const picture = aPhotoForm(await aPicture().toBuffer(), { owner_kind: 'machine', owner_id: machine.id });
  const ids = {
    sites: site.id,
    machines: machine.id,
    'equipment-types': machine.type_id,
    inspections: id,
    faults: faults[0].id,
    photos: (await admin.post('/photos', picture)).id,
  };
  // The callback needs a provider.
  const readable = Object.keys(paths).filter((path) => paths[path].get && !path.includes('/sso/'));
  assert.ok(readable.length > 15);
  for (const path of readable) {
    const address = path.replace('{id}', ids[path.split('/')[2]]).replace('{form}.{format}', 'machines.csv');
    const { status, headers } = await admin.request('GET', address.slice('/api'.length));
    const types = Object.keys(paths[path].get.responses[status].content ?? {});
    const type = headers['content-type']?.replace('json; charset=utf-8', 'json');
    assert.ok(type ? types.includes(type) : types.length === 0, `${path} gave ${type}`);
  }
});
