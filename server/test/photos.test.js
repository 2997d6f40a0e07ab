import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { MAX_PHOTO_BYTES } from '@eqi/core/limits';
import sharp from 'sharp';
import { aPhotoForm, aReport } from './support/records.js';
import { aPicture, everythingStored, outcomesOf, refused, startSuite } from './support/suite.js';

const { standIn, fresh, config } = await startSuite();
const jpeg = await aPicture().toBuffer();
const otherJpeg = await aPicture({ background: 'blue' }).toBuffer();
const upload = (person, fields, bytes = jpeg) => person.post('/photos', aPhotoForm(bytes, fields));
const download = (person, id, size = 'full') =>
  person.get(`/photos/${id}?size=${size}`, undefined, { responseType: 'arraybuffer' });
const statesOf = ({ photos }) => photos.map(({ id, uploaded }) => [id, uploaded]);

test('a photo shows as on its way until it is uploaded, and an upload can be repeated', async () => {
  const { report, inspector, approver } = await fresh();
  const [id, later] = [randomUUID(), randomUUID()];
  const { id: owner_id } = await report({ photo_ids: [id, later] });
  const [saved, again] = await Promise.all([
    upload(inspector, { id, owner_id }),
    upload(inspector, { id, owner_id }),
  ]);
  assert.deepEqual([again, await upload(inspector, { id, owner_id })], [saved, saved]);
  assert.deepEqual(statesOf(await approver.get(`/faults/${owner_id}`)), [
    [id, true],
    [later, false],
  ]);
  assert.deepEqual(await download(approver, id), jpeg);
  await refused(approver.get(`/photos/${later}`), 404, 'not_found');
});

test("a photo that comes before its report is only its sender's until then", async () => {
  const { inspect, inspector, approver } = await fresh();
  const leak = aReport({ photo_ids: [randomUUID()] });
  const { id } = await upload(inspector, { id: leak.photo_ids[0], owner_id: leak.id });
  await refused(approver.get(`/photos/${id}`), 404, 'not_found');
  assert.deepEqual(statesOf((await inspect({ faults: [leak] })).faults[0]), [[id, true]]);
  assert.deepEqual(await download(approver, id), jpeg);
});

test("listing another's photo gives no reach to it, and nobody fills another's place", async () => {
  const { report, admin, inspector, addSite, addMachine } = await fresh();
  const far = await report({}, { by: admin, on: await addMachine({ site_id: (await addSite()).id }) });
  const { id } = await upload(admin, { owner_id: far.id });
  const awaited = randomUUID();
  const { fault } = await report({ photo_ids: [id, awaited] });
  assert.deepEqual(statesOf(fault), [
    [id, false],
    [awaited, false],
  ]);
  await refused(inspector.get(`/photos/${id}`), 403, 'site_not_held');
  await refused(upload(admin, { id: awaited, owner_id: fault.id }), 403, 'not_author');
});

test('P2: a large turned photo is kept upright at 1600 px, with no location', async () => {
  const { report, inspector } = await fresh();
  const fromCamera = await aPicture({ width: 4000, height: 3000 })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  assert.equal((await sharp(fromCamera).metadata()).orientation, 6);
  const { id } = await upload(inspector, { owner_id: (await report()).id }, fromCamera);
  for (const [size, expected] of Object.entries({ full: [1200, 1600], thumb: [240, 320] })) {
    const { width, height, exif } = await sharp(await download(inspector, id, size)).metadata();
    assert.deepEqual([width, height, exif], [...expected, undefined]);
  }
});

test('a small photo loses its metadata too, and is never enlarged', async () => {
  const { report, inspector } = await fresh();
  const tagged = await aPicture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .toBuffer();
  const { id } = await upload(inspector, { owner_id: (await report()).id }, tagged);
  const { width, exif } = await sharp(await download(inspector, id)).metadata();
  assert.deepEqual([width, exif], [64, undefined]);
});

test('what is no JPEG, too large or would replace a photo is refused and leaves nothing behind', async () => {
  const { report, inspector } = await fresh();
  const { id: owner_id } = await report();
  const { id } = await upload(inspector, { owner_id });
  const whole = await aPicture({ width: 800, height: 600 }).toBuffer();
  const before = await everythingStored(standIn);
  for (const bytes of ['', 'hello', await aPicture().png().toBuffer(), whole.subarray(0, whole.length / 2)]) {
    await refused(upload(inspector, { owner_id }, bytes), 400, 'invalid', /JPEG/);
  }
  const padded = Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1);
  await refused(upload(inspector, { owner_id }, padded), 413, 'too_large', /10 MB/);
  await refused(upload(inspector, { id, owner_id }, otherJpeg), 409, 'edit_conflict');
  await refused(
    inspector.post('/photos', { id, owner_id, owner_kind: 'fault' }),
    400,
    'invalid',
    /not multipart/,
  );
  for (const type of ['multipart/form-data', 'multipart/form-data; boundary=x']) {
    const cutShort = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
    await refused(inspector.post('/photos', cutShort, { headers: { 'content-type': type } }), 400, 'invalid');
  }
  assert.deepEqual(await everythingStored(standIn), before);
});

test('uploads that race never exceed five, and leave room for a listed photo', async () => {
  const { report, inspector } = await fresh();
  const listed = randomUUID();
  const { id: owner_id } = await report({ photo_ids: [listed] });
  const { files } = await everythingStored(standIn);
  const outcomes = await outcomesOf(Array.from({ length: 6 }, () => upload(inspector, { owner_id })));
  assert.deepEqual(outcomes, [...Array(4).fill('ok'), ...Array(2).fill('too_many_photos')]);
  await upload(inspector, { id: listed, owner_id });
  assert.equal(
    (await inspector.get(`/faults/${owner_id}`)).photos.filter((photo) => photo.uploaded).length,
    5,
  );
  assert.equal((await everythingStored(standIn)).files.length, files.length + 10);
});

test("a correction's photos go with the machine to its next site", async () => {
  const { report, correct, repairer, machine, addSite, addMember, change } = await fresh();
  const id = randomUUID();
  const correction = await correct((await report()).id, { photo_ids: [id] });
  await upload(repairer, { id, owner_kind: 'correction', owner_id: correction.id });
  const yard = await addSite();
  const fitter = await addMember(['repairer'], [yard.id]);
  await change(machine, { site_id: yard.id });
  assert.deepEqual(statesOf(await fitter.get(`/faults/${correction.fault_id}`)), [[id, true]]);
  assert.deepEqual(await download(fitter, id), jpeg);
});

test('a machine shows its newest photo, which a late retry does not undo', async () => {
  const { admin, inspector, machine } = await fresh();
  const owner = { owner_kind: 'machine', owner_id: machine.id };
  await refused(upload(inspector, owner), 403, 'role_not_held');
  const [first, second] = [await upload(admin, owner), await upload(admin, owner, otherJpeg)];
  await upload(admin, { ...owner, id: first.id });
  assert.equal((await inspector.get(`/machines/${machine.id}`)).photo_id, second.id);
});

test("a photo that can't be written is a 500, and goes through once the disk is back", async () => {
  const { report, inspector } = await fresh();
  const id = `00${randomUUID().slice(2)}`;
  const { id: owner_id } = await report({ photo_ids: [id] });
  const folder = path.join(config.photoDir, '00');
  await mkdir(config.photoDir, { recursive: true });
  await rm(folder, { recursive: true, force: true });
  await writeFile(folder, 'in the way');
  await refused(upload(inspector, { id, owner_id }), 500, 'server_error');
  assert.deepEqual(statesOf(await inspector.get(`/faults/${owner_id}`)), [[id, false]]);
  await rm(folder);
  await upload(inspector, { id, owner_id });
});
