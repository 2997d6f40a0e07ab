import { randomUUID } from 'node:crypto';
import { asSent, anInspection } from './work.js';

/**
 * Makes the server's snapshot stand for a site of `count` machines, all checked today and this month. It
 * multiplies the server's own rows, and gives the snapshot, which the test may change.
 */
export async function enlargeSite({ site, machines, inspector, clock }, count) {
  for (const kind of ['pre_use', 'monthly']) {
    const inspection = anInspection(machines[0], clock.now(), { kind });
    await inspector.put(`/inspections/${inspection.id}`, asSent(inspection));
  }
  const snapshot = await inspector.get(`/sites/${site.id}/snapshot`);
  const checks = [...snapshot.counting];
  for (let number = machines.length + 1; number <= count; number++) {
    const label = { mgmt_no: `M-${number}`, name: `Mobile crane ${number}` };
    const id = randomUUID();
    const at = (offset) => new Date(clock.now() - number * 1000 + offset).toISOString();
    snapshot.machines.push({
      ...machines[0],
      ...label,
      id,
      qr_code: id.slice(-12).toUpperCase(),
      created_at: at(0),
    });
    for (const check of checks) {
      const times = { performed_at: at(1), submitted_at: at(2), received_at: at(3), approved_at: at(4) };
      snapshot.counting.push({
        ...check,
        ...times,
        id: randomUUID(),
        machine_id: id,
        machine: label,
        status: 'approved',
      });
    }
  }
  return snapshot;
}

/** Answers the workspace's downloads with `snapshot`, as it is at each moment. */
export function serveSnapshot(phone, snapshot) {
  const { adapter } = phone.api.defaults;
  phone.api.defaults.adapter = async (config) =>
    config.url.endsWith('/snapshot')
      ? { status: 200, headers: {}, data: JSON.stringify(snapshot), config }
      : adapter(config);
}
