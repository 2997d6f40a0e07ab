// The first week of January 2027 at a site in Tokyo, with one of everything that a form must show.
import { randomUUID } from 'node:crypto';
import { aCorrection, aFault, aReport, anInspection } from './records.js';
import { createWorld } from './world.js';

export const JANUARY = { from: '2027-01-01', to: '2027-01-31' };

const onDay = (day, time = '07:10') => new Date(`2027-01-0${day}T${time}:00+09:00`).toISOString();

const MONTHLY_ANSWERS = [
  { item_text: 'Wire rope condition', result: 'ok' },
  { item_text: 'Tyre pressure', result: 'ok', value: 880, unit: 'kPa', min: 850, max: 900 },
  { item_text: 'Coolant protection', result: 'ok', value: -25.5, unit: '°C', max: -20 },
  { item_text: 'Fly jib', result: 'na' },
];

/** Leaves the stand-in's clock at noon on Wednesday the 6th. */
export async function playSiteWeek(standIn) {
  const { clock } = standIn;
  clock.set('2026-12-28T00:00:00Z');
  const world = await createWorld(standIn, { timeZone: 'Asia/Tokyo' });
  const { admin, approver, repairer, site } = world;
  const nguyen = await world.addMember(['inspector'], [site.id], 'Nguyễn');
  const ivanov = await world.addMember(['inspector'], [site.id], 'Иванов');
  const otherSite = await world.addSite();
  const crane = await world.addMachine({ mgmt_no: 'MC-003', name: '移動式クレーン' });
  const idle = await world.addMachine({ mgmt_no: 'MC-10', name: '=SUM(A1:A9)', owner: 'Łódź Ґанок, "Hire"' });
  const retired = await world.addMachine({ mgmt_no: 'MC-20', name: 'Old crane' });
  const moved = await world.addMachine({ mgmt_no: 'MC-30', name: 'Lent crane' });

  async function inspect(inspector, machine, at, fields) {
    clock.set(at);
    const body = anInspection(machine, { performed_at: at, submitted_at: at, ...fields });
    return inspector.put(`/inspections/${randomUUID()}`, body);
  }
  const review = ({ id }, action, body) => approver.post(`/inspections/${id}/${action}`, body);

  await review(await inspect(nguyen, crane, onDay(1)), 'approve');

  // All OK in the morning, then a hose bursts. The machine stands through the 3rd and is repaired on the 4th.
  await review(await inspect(nguyen, crane, onDay(2)), 'approve');
  await inspect(ivanov, moved, onDay(2, '07:30'), { answers: [{ item_text: 'Horn', result: 'na' }] });
  clock.set(onDay(2, '14:00'));
  const burst = aFault(crane, { comment: 'Boom hose burst', reported_at: onDay(2, '14:00') });
  await nguyen.post('/faults', burst);

  await inspect(ivanov, retired, onDay(3));
  await admin.put(`/machines/${moved.id}`, { ...moved, site_id: otherSite.id });
  clock.set(onDay(4, '09:00'));
  await admin.post(`/machines/${retired.id}/retire`);
  await repairer.post(`/faults/${burst.id}/corrections`, aCorrection({ corrected_at: '2027-01-04' }));
  const elsewhere = {
    site_id: otherSite.id,
    comment: 'Seen at the other site',
    reported_at: onDay(4, '09:00'),
  };
  await admin.post('/faults', aFault(moved, elsewhere));

  const mirror = aReport({
    item_id: 'mirror',
    item_text: 'Mirrors',
    severity: 'caution',
    comment: 'Left mirror cracked',
    reported_at: onDay(4, '10:00'),
  });
  const monthly = await inspect(ivanov, crane, onDay(4, '10:00'), {
    kind: 'monthly',
    answers: [
      ...MONTHLY_ANSWERS,
      { item_id: 'mirror', item_text: 'Mirrors', result: 'ng', fault_id: mirror.id },
    ],
    faults: [mirror],
  });
  await review(monthly, 'approve');
  await approver.put(`/inspections/${monthly.id}/guidance`, { guidance: 'Order a mirror' });
  await approver.put(`/inspections/${monthly.id}/guidance`, {
    guidance: 'Use a banksman until it is replaced',
  });

  const original = await inspect(nguyen, crane, onDay(5));
  await inspect(world.inspector, crane, onDay(5, '07:15'), { status: 'draft' });
  const copy = await inspect(ivanov, crane, onDay(5, '13:00'), { supersedes_id: original.id });
  await review(copy, 'return', { reason: 'Check the horn again' });

  const horn = aReport({ item_id: 'horn', item_text: 'Horn', comment: 'No sound', reported_at: onDay(6) });
  const answers = [{ item_id: 'horn', item_text: 'Horn', result: 'ng', fault_id: horn.id }];
  const waiting = await inspect(nguyen, idle, onDay(6), { answers, faults: [horn] });

  clock.set(onDay(6, '12:00'));
  return { world, otherSite, crane, idle, retired, moved, monthly, waiting, burst };
}
