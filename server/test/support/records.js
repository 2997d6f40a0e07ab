// Bodies as a phone sends them. Like the world, this imports nothing of the server.
import { randomUUID } from 'node:crypto';

/** A Wednesday morning, for a stand-in's clock. */
export const MORNING = '2027-01-06T07:30:00.000Z';

export const aReport = (fields) => ({
  id: randomUUID(),
  item_id: 'hoses',
  item_text: 'Hydraulic hoses',
  severity: 'stop_use',
  comment: 'Dripping at the clamp',
  reported_at: MORNING,
  photo_ids: [],
  ...fields,
});

/** A report that travels by itself. */
export const aFault = (machine, fields) =>
  aReport({ machine_id: machine.id, site_id: machine.site_id, ...fields });

export const aCorrection = (fields) => ({
  id: randomUUID(),
  comment: 'Hose replaced',
  corrected_at: MORNING.slice(0, 10),
  photo_ids: [],
  ...fields,
});

/** An inspection with one OK answer, and an NG for each of its `faults`. */
export const anInspection = (machine, { faults = [], ...fields } = {}) => ({
  machine_id: machine.id,
  site_id: machine.site_id,
  kind: 'pre_use',
  method: 'qr',
  performed_at: MORNING,
  status: 'submitted',
  revision: 1,
  answers: [
    { item_id: 'horn', item_text: 'Horn', result: 'ok' },
    ...faults.map(({ id, item_id, item_text }) => ({ item_id, item_text, result: 'ng', fault_id: id })),
  ],
  faults,
  ...fields,
});

export function aPhotoForm(bytes, fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), owner_kind: 'fault', ...fields })) {
    form.append(name, value);
  }
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Submits an inspection made `ago` milliseconds before the real time. Gives the record, with the `body` sent. */
export async function submitAs(person, machine, { ago = 0, ...fields } = {}) {
  const performed_at = new Date(Date.now() - ago).toISOString();
  const body = anInspection(machine, { performed_at, submitted_at: performed_at, ...fields });
  return { body, ...(await person.put(`/inspections/${randomUUID()}`, body)) };
}
