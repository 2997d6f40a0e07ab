// A stream of writes as phones make them, and the proof that each acknowledged one was kept.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { DAY_MS } from '../../clock.js';
import { aPhotoForm, aReport, anInspection } from './records.js';

const NOISE = { type: 'gaussian', mean: 128, sigma: 40 };

export const aNoisyPhoto = (edge) =>
  sharp({ create: { width: edge, height: edge, channels: 3, noise: NOISE } })
    .jpeg()
    .toBuffer();

export async function createWorkload(world) {
  const machine = await world.addMachine();
  const picture = await aNoisyPhoto(200);
  const firstDay = Date.now() - DAY_MS;
  const acknowledged = { inspections: new Map(), photos: new Set() };
  let count = 0;

  /** An inspection of a day of its own with one fault and its photo. Each send can be repeated. */
  function nextRecord(bytes = picture) {
    const time = new Date(firstDay - count++ * DAY_MS).toISOString();
    const [id, photoId] = [randomUUID(), randomUUID()];
    const report = aReport({ reported_at: time, photo_ids: [photoId] });
    const body = anInspection(machine, { performed_at: time, faults: [report] });
    return {
      id,
      body,
      async sendInspection(sender = world.inspector) {
        await sender.put(`/inspections/${id}`, body);
        acknowledged.inspections.set(id, body);
      },
      async sendPhoto(sender = world.inspector) {
        await sender.post('/photos', aPhotoForm(bytes, { id: photoId, owner_id: report.id }));
        acknowledged.photos.add({ id: photoId, bytes });
      },
    };
  }

  async function send(record) {
    await record.sendInspection();
    await record.sendPhoto();
  }

  /** Sends one record after another while `goOn()`. If one fails, gives it and its error. */
  async function sendWhile(goOn) {
    while (goOn()) {
      const record = nextRecord();
      try {
        await send(record);
      } catch (error) {
        return { record, error };
      }
    }
  }

  async function assertKept({ inspections, photos } = acknowledged) {
    const texts = (answers) => answers.map((answer) => `${answer.item_text} ${answer.result}`);
    for (const [id, sent] of inspections) {
      const stored = await world.inspector.get(`/inspections/${id}`);
      assert.deepEqual(texts(stored.answers), texts(sent.answers));
      assert.deepEqual(
        stored.faults.map((fault) => fault.id),
        [sent.faults[0].id],
      );
    }
    for (const { id, bytes } of photos) {
      const download = (query) =>
        world.inspector.get(`/photos/${id}${query}`, undefined, { responseType: 'arraybuffer' });
      assert.ok(bytes.equals(await download('')), `photo ${id} differs`);
      assert.equal((await sharp(await download('?size=thumb')).metadata()).format, 'jpeg');
    }
  }

  return {
    machine,
    acknowledged,
    acknowledgedSoFar: () => ({
      inspections: new Map(acknowledged.inspections),
      photos: new Set(acknowledged.photos),
    }),
    nextRecord,
    send,
    sendWhile,
    assertKept,
  };
}
