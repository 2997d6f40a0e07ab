import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createListeners } from '../../sync/listeners.js';
import { createClock } from './support/clock.js';

test('a batch is told as progress, and at once when it ends, even in failure', async () => {
  const clock = createClock(0);
  const listeners = createListeners(clock);
  let told = 0;
  listeners.subscribe(() => (told += 1));

  const batch = listeners.batch(async () => {
    for (let action = 0; action < 50; action += 1) listeners.tell();
    assert.equal(told, 0);
    await clock.advance(200);
    assert.equal(told, 1);
    throw new Error('Storage is full');
  });
  await assert.rejects(batch, /Storage is full/);
  assert.equal(told, 2);
  listeners.tell();
  assert.equal(told, 3);
});
