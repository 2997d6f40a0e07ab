// Runs a list of seeds, and posts a tally of what happened in them.
import { parentPort, workerData } from 'node:worker_threads';
import { startStandIn } from '../../../../server/test/support/standIn.js';
import { simulate } from './simulate.js';

const SEEDS_FOR_EACH_SERVER = 50;

const tally = {};
for (let first = 0; first < workerData.length; first += SEEDS_FOR_EACH_SERVER) {
  const standIn = await startStandIn();
  try {
    for (const seed of workerData.slice(first, first + SEEDS_FOR_EACH_SERVER)) {
      await simulate(standIn, seed, tally).catch((error) => {
        throw new Error(`To repeat: SIM_FIRST_SEED=${seed} SIM_SEEDS=1\n${error.stack}`);
      });
    }
  } finally {
    await standIn.close();
  }
}
parentPort.postMessage(tally);
