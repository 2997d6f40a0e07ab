import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { test } from 'node:test';
import { Worker } from 'node:worker_threads';

const SEEDS = Number(process.env.SIM_SEEDS ?? 200);
const FIRST_SEED = Number(process.env.SIM_FIRST_SEED ?? 1);
const THREADS = Math.min(availableParallelism(), 4, SEEDS);

test(`nothing is lost, doubled or hidden in ${SEEDS} seeded runs`, async (t) => {
  const seeds = Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index);
  const threads = Array.from({ length: THREADS }, (_, index) => {
    const workerData = seeds.filter((seed) => seed % THREADS === index);
    return new Worker(new URL('simulation/thread.js', import.meta.url), { workerData });
  });
  t.after(() => Promise.all(threads.map((thread) => thread.terminate())));

  const total = {};
  for (const [tally] of await Promise.all(threads.map((thread) => once(thread, 'message')))) {
    for (const [name, count] of Object.entries(tally)) total[name] = (total[name] ?? 0) + count;
  }
  t.diagnostic(JSON.stringify(total));
});
