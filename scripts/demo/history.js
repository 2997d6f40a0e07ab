// A month of work at the sample site, sent through the API while the server's clock is walked forward.
import { randomUUID } from 'node:crypto';
import { addDays, dayOf, periodOf, startOfDay } from '@eqi/core/periods';
import { aPhotoForm } from '../../server/test/support/records.js';
import { drawPhoto } from './photo.js';

const DAYS = 30;
const MINUTE_MS = 60_000;
const METHODS = ['qr', 'qr', 'qr', 'favorite', 'select'];

// Each is found on the first item of the machine's checklist that matches `item`. Days count back from today.
const FAULTS = [
  {
    daysAgo: 26,
    machine: 'EX-001',
    item: /hydraulic/i,
    severity: 'stop_use',
    comment: 'Boom hose is dripping at the clamp.',
    repair: 'Hose replaced and tested under load.',
    closed: true,
  },
  {
    daysAgo: 17,
    machine: 'MC-001',
    item: /hook/i,
    severity: 'stop_use',
    comment: 'The safety latch does not spring shut.',
    repair: 'New latch and spring fitted.',
    closed: true,
  },
  {
    daysAgo: 9,
    machine: 'GN-001',
    item: /fuel/i,
    severity: 'caution',
    comment: 'The filler cap seal is cracked.',
    repair: 'Cap replaced.',
  },
  {
    daysAgo: 1,
    machine: 'EX-002',
    item: /lights/i,
    severity: 'caution',
    comment: 'The left work light is out.',
  },
  {
    daysAgo: 1,
    machine: 'MC-002',
    item: /^wire rope/i,
    severity: 'stop_use',
    comment: 'Broken wires about a metre above the hook block.',
  },
];

const GUIDANCE = [
  { daysAgo: 26, machine: 'EX-001', text: 'Well spotted. Look at the clamps on the other excavators too.' },
  { daysAgo: 17, machine: 'MC-001', text: 'Try the latch by hand each morning: looking is not enough.' },
  { daysAgo: 4, machine: 'LD-001', text: 'Clean the mud off the feet before checking them.' },
];

const RETURNED = {
  daysAgo: 2,
  machine: 'GN-002',
  reason: 'Was the emergency stop tried with the engine running?',
};

function answerOk({ id, text, answer, unit, min, max }) {
  const value = answer === 'number' ? (min ?? max) : null;
  const result = answer === 'number' && value === null ? 'na' : 'ok';
  return { item_id: id, item_text: text, answer, unit, min, max, value, result };
}

export async function addHistory({ site, people, machines }, clock) {
  const { inspector, repairer, approver } = people;
  const today = dayOf(Date.now(), site.time_zone);
  const now = () => new Date(clock.now()).toISOString();
  const monthsDone = new Set();
  let count = 0;

  async function inspect(machine, kind, fault) {
    clock.set(clock.now() + 4 * MINUTE_MS);
    const answers = (await inspector.get(`/machines/${machine.id}/checklist?kind=${kind}`)).map(answerOk);
    const faults = [];
    if (fault) {
      const answer = answers.find(({ item_text }) => fault.item.test(item_text));
      Object.assign(answer, { result: 'ng', value: null, fault_id: randomUUID() });
      const { item_id, item_text, fault_id: id } = answer;
      const { severity, comment } = fault;
      faults.push({
        id,
        item_id,
        item_text,
        severity,
        comment,
        reported_at: now(),
        photo_ids: [randomUUID()],
      });
    }
    const inspection = await inspector.put(`/inspections/${randomUUID()}`, {
      machine_id: machine.id,
      site_id: site.id,
      kind,
      method: METHODS[count++ % METHODS.length],
      performed_at: now(),
      submitted_at: now(),
      status: 'submitted',
      revision: 1,
      answers,
      faults,
    });
    for (const { id, photo_ids } of faults) {
      await inspector.post('/photos', aPhotoForm(await drawPhoto(), { id: photo_ids[0], owner_id: id }));
    }
    return inspection;
  }

  async function followUp(inspection, daysAgo) {
    const applies = (event) => event.daysAgo === daysAgo && event.machine === inspection.machine.mgmt_no;
    const address = `/inspections/${inspection.id}`;
    for (const { id } of inspection.faults) {
      const { repair: comment, closed } = FAULTS.find(applies);
      const corrected_at = addDays(today, -daysAgo);
      if (comment)
        await repairer.post(`/faults/${id}/corrections`, {
          id: randomUUID(),
          comment,
          corrected_at,
          photo_ids: [],
        });
      if (closed) await approver.post(`/faults/${id}/close`);
    }
    if (inspection.kind === 'pre_use') {
      const guidance = GUIDANCE.find(applies)?.text;
      if (guidance) await approver.put(`${address}/guidance`, { guidance });
      if (applies(RETURNED)) return approver.post(`${address}/return`, { reason: RETURNED.reason });
    }
    // Yesterday's are left for the Approval Queue.
    if (daysAgo > 1) await approver.post(`${address}/approve`, {});
  }

  // Today is left empty, so that every machine can be scanned.
  for (let daysAgo = DAYS; daysAgo > 0; daysAgo--) {
    const midnight = Date.parse(startOfDay(addDays(today, -daysAgo), site.time_zone));
    clock.set(midnight + 7 * 60 * MINUTE_MS);
    const month = periodOf('monthly', now(), site.time_zone);
    const done = [];
    for (const machine of machines) {
      const fault = FAULTS.find((each) => each.daysAgo === daysAgo && each.machine === machine.mgmt_no);
      done.push(await inspect(machine, 'pre_use', fault));
      if (!monthsDone.has(month)) done.push(await inspect(machine, 'monthly'));
    }
    monthsDone.add(month);
    clock.set(midnight + 15 * 60 * MINUTE_MS);
    for (const inspection of done) await followUp(inspection, daysAgo);
  }
}
