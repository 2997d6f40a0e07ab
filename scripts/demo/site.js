import { randomBytes, randomUUID } from 'node:crypto';
import { createCaller } from '../../server/test/support/world.js';

const MACHINES = [
  ['MC-001', 'Mobile crane', '25 t rough-terrain crane'],
  ['MC-002', 'Mobile crane', '60 t all-terrain crane'],
  ['EX-001', 'Excavator', '20 t excavator'],
  ['EX-002', 'Excavator', '13 t excavator'],
  ['EX-003', 'Excavator', '8 t excavator'],
  ['GN-001', 'Generator', '45 kVA generator'],
  ['GN-002', 'Generator', '100 kVA generator'],
  ['LD-001', 'Extension ladder', '7 m ladder'],
  ['LD-002', 'Stepladder', '1.8 m stepladder'],
];

/** An organisation with one site, a person in each role, and machines. They share one random password. */
export async function createSampleSite(url, setupCode, timeZone) {
  const password = `demo-${randomBytes(3).toString('hex')}`;
  const anonymous = createCaller(url);
  const asPerson = (session) => ({ ...session, ...createCaller(url, session.token) });

  const admin = asPerson(
    await anonymous.post('/setup', {
      code: setupCode,
      organization: 'Demo Construction',
      site: { name: 'Demo Site', time_zone: timeZone },
      email: 'admin@example.com',
      display_name: 'Demo Admin',
      password,
    }),
  );
  const [site] = admin.sites;

  async function invite(role, display_name) {
    const { code } = await admin.post('/invitations', {
      email: `${role}@example.com`,
      roles: [role],
      site_ids: [site.id],
    });
    return asPerson(await anonymous.post('/invitations/accept', { code, display_name, password }));
  }
  const people = {
    inspector: await invite('inspector', 'Demo Inspector'),
    repairer: await invite('repairer', 'Demo Repairer'),
    approver: await invite('approver', 'Demo Approver'),
    admin,
  };

  const types = await admin.get('/equipment-types');
  const machines = [];
  for (const [mgmt_no, typeName, name] of MACHINES) {
    const type_id = types.find((type) => type.name === typeName).id;
    const fields = { site_id: site.id, type_id, name, mgmt_no, owner: 'Demo Plant Hire' };
    machines.push(await admin.put(`/machines/${randomUUID()}`, fields));
  }
  for (const machine of machines.slice(0, 3)) await people.inspector.put(`/favorites/${machine.id}`);

  return { site, people, password, machines };
}
