// One seeded run: three phones and two users on the same machines, over a bad network, across midnight.
import assert from 'node:assert/strict';
import { createWorld } from '../../../../server/test/support/world.js';
import { createClock, seededRandom } from '../support/clock.js';
import { createLink } from '../support/link.js';
import { createPhone } from '../support/phone.js';
import { DAY_MS, MINUTE_MS } from '../support/site.js';
import { createLedger } from './ledger.js';
import { createOffice } from './office.js';
import { createWorker } from './worker.js';

const STEPS = 50;
const NEVER = new Promise(() => {});

function createDice(seed) {
  const random = seededRandom(seed);
  let count = 0;
  const hex = (value, digits) => Math.floor(value).toString(16).padStart(digits, '0');
  return {
    random,
    chance: (share) => random() < share,
    pick: (choices) => choices[Math.floor(random() * choices.length)],
    id: () => `${hex(random() * 2 ** 32, 8)}-${hex(count++, 4)}-4000-8000-${hex(seed, 12)}`,
  };
}

function mishaps(clock, dice) {
  const answer = (status, data, headers = {}) => ({ status, data, headers });
  const refuse = (status, code, headers) =>
    answer(status, JSON.stringify({ error: { code, message: 'Not now.' } }), headers);
  return {
    lostRequest: () => NEVER,
    lostReply: (deliver) => deliver().then(() => NEVER),
    lateRequest: (deliver) => clock.sleep(dice.random() * MINUTE_MS).then(deliver),
    lateReply: (deliver) => deliver().finally(() => clock.sleep(dice.random() * 15_000)),
    duplicate(deliver) {
      clock.setTimeout(deliver, dice.random() * MINUTE_MS);
      return deliver();
    },
    signInEnded: () => refuse(401, 'not_signed_in'),
    serverError: () => refuse(500, 'server_error'),
    busy: () => refuse(503, 'server_error', { 'retry-after': '10' }),
    webPage: () => answer(200, '<h1>Site Wi-Fi</h1>'),
    strangeJson: () => answer(200, '{"ok":true}'),
  };
}

/** Throws if anything was lost, doubled or hidden. Adds what happened to `tally`. */
export async function simulate(standIn, seed, tally) {
  const dice = createDice(seed);
  const clock = createClock('2027-01-31T23:58:00Z', dice.random);
  standIn.clock.now = clock.now;
  const note = (name, count = 1) => (tally[name] = (tally[name] ?? 0) + count);

  const world = await createWorld(standIn);
  const { admin, site } = world;
  const otherSite = await world.addSite();
  const addMachine = () => world.addMachine({ type: 'Stepladder' });
  const machines = [await addMachine(), await addMachine()];
  const addPerson = () => world.addMember(['inspector', 'repairer'], [site.id, otherSite.id]);
  const people = [await addPerson(), await addPerson()];
  const office = createOffice({ world, people, machines, otherSite, dice });
  const ledger = createLedger();

  let mishapShare = 0;
  const troubles = Object.entries(mishaps(clock, dice));
  async function meddle(request, deliver) {
    const [name, trouble] = dice.chance(mishapShare) ? dice.pick(troubles) : ['sound', deliver];
    note(name);
    const reply = await trouble(deliver);
    if (reply.status === 409) note('conflicts');
    return reply;
  }

  const workers = [0, 1, 0].map((user) => {
    const link = createLink({ clock, standIn, roundTripMs: dice.pick([20, 300]), meddle });
    const phone = createPhone({ server: standIn.url, clock, adapter: link, newId: dice.id });
    phone.storageDelayMs = () => dice.pick([0, 0, 5]);
    const onDraftStored = () => dice.chance(0.05) && refuseWrites(phone);
    const worker = { link, ...createWorker({ phone, dice, ledger, siteId: site.id, onDraftStored }) };
    worker.start(people[user]);
    return worker;
  });

  function refuseWrites(phone) {
    note('storageFailures');
    phone.refusesWrites = true;
    clock.setTimeout(() => (phone.refusesWrites = false), dice.pick([100, 5000, 30_000]));
  }

  function killAtAWrite(worker) {
    let left = dice.pick([0, 1, 2, 3, 4, 6]);
    worker.phone.beforeWrite = () => {
      if (left-- > 0) return;
      note('kills');
      worker.phone.beforeWrite = null;
      worker.phone.kill();
      clock.setTimeout(worker.start, 1000);
    };
  }

  const events = [
    [12, (worker) => worker.work('inspect')],
    [8, (worker) => worker.work('resubmit')],
    [3, (worker) => worker.work('report')],
    [3, (worker) => worker.work('correct')],
    [1, (worker) => worker.work('star')],
    [3, (worker) => worker.catchUp()],
    [3, (worker) => worker.link.setUp(false)],
    [4, (worker) => worker.link.setUp(true) ?? (dice.chance(0.7) && void worker.wake())],
    [4, killAtAWrite],
    [2, (worker) => worker.start(dice.pick(people))],
    [1, (worker) => (worker.phone.skewMs = dice.pick([0, 20 * MINUTE_MS, DAY_MS, -DAY_MS]))],
    [5, office.sendBack],
    [1, office.approve],
    [2, office.editElsewhere],
    [2, office.administer],
  ].flatMap(([weight, event]) => Array(weight).fill(event));

  await clock.advance(5000);
  for (const worker of workers) worker.catchUp();
  await clock.advance(5000);
  mishapShare = dice.pick([0.1, 0.3, 0.6]);
  const restartAt = dice.chance(0.1) ? Math.floor(dice.random() * STEPS) : -1;
  for (let step = 0; step < STEPS; step++) {
    await dice.pick(events)(dice.pick(workers));
    if (step === restartAt) await standIn.restart().then(() => note('restarts'));
    await clock.advance(dice.pick([5, 200, 3000, 12_000]));
    for (const worker of workers) {
      worker.checkWarnings();
      if (worker.phone.signInsEnded === 0) continue;
      worker.phone.signInsEnded = 0;
      worker.start();
    }
  }

  mishapShare = 0;
  await office.restoreAccess();
  for (const worker of workers) {
    worker.phone.beforeWrite = null;
    worker.link.setUp(true);
  }
  await clock.advance(MINUTE_MS);
  const stuck = await drain({ clock, workers, people });

  if (ledger.failures.length > 0) throw ledger.failures[0];
  await ledger.checkInspections(admin, site.id, stuck);
  const stored = await Promise.all(machines.map(({ id }) => admin.get(`/machines/${id}`)));
  await ledger.checkFaults(admin, [site.id, otherSite.id], stored);
  const statuses = (rows) => rows.filter((row) => row.site_id === site.id).map((row) => [row.id, row.status]);
  for (const worker of workers) worker.wake();
  await clock.advance(5000);
  for (const worker of workers)
    assert.deepEqual(
      statuses(worker.state().view.machines),
      statuses(stored),
      'Each phone agrees with the server',
    );
  for (const [name, count] of Object.entries({ ...ledger.tally(), editConflicts: stuck.length }))
    note(name, count);
}

/** Each user opens each phone and answers its prompts. Gives what then stays in the queues. */
async function drain({ clock, workers, people }) {
  const isSettled = (item) => item.state === 'conflict' && !item.existing;
  const isDone = (worker) => worker.state().drafts.length === 0 && worker.state().queue.every(isSettled);

  async function visit(person, visited) {
    for (const worker of visited) worker.start(person);
    await clock.advance(5000);
    for (let round = 0; round < 8 && (round === 0 || !visited.every(isDone)); round++) {
      for (const worker of visited) worker.catchUp();
      await clock.advance(5000);
    }
    const left = visited.flatMap((worker) => {
      assert.deepEqual(worker.state().drafts, []);
      return worker
        .state()
        .queue.map(async (item) => ({ worker, item, inspection: await worker.findInspection(item.id) }));
    });
    return Promise.all(left);
  }

  const first = await visit(people[0], workers);
  const second = await visit(people[1], workers);
  // The first user's correction may have waited for the second's report.
  return [...second, ...(await visit(people[0], [...new Set(first.map(({ worker }) => worker))]))];
}
