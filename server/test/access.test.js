// Every route, tried by each role, by a member of another site, by another organisation and with no token.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Fastify from 'fastify';
import { guardRoutes } from '../routes/access.js';
import { aCorrection, aFault, aPhotoForm, anInspection } from './support/records.js';
import { aPicture, everythingStored, startSuite } from './support/suite.js';

const served = [];
const { standIn, fresh } = await startSuite({
  onDisk: true,
  extend: (app) =>
    app.addHook('onRoute', ({ method, url }) => served.push(`${method} ${url.replace('/api', '')}`)),
});
const jpeg = await aPicture().toBuffer();

const ROLES = ['inspector', 'repairer', 'approver', 'admin'];
const ANY = 'any role';

// What a holder of every role gets at another site of the organisation, and in another organisation.
const SITE = [403, 404];
const ORGANIZATION = [200, 404];
const THEIR_OWN = [200, 200];

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'POST /setup',
  'POST /auth/login',
  'GET /auth/options',
  'POST /auth/sso/start',
  'GET /auth/sso/callback',
  'POST /auth/sso/finish',
  'POST /invitations/lookup',
  'POST /invitations/accept',
];

// Route: [role, reach, what its :id is, its body].
const TABLE = {
  'GET /me': [ANY, THEIR_OWN],
  'POST /auth/logout': [ANY, THEIR_OWN],
  'GET /members': ['admin', THEIR_OWN],
  'PUT /members/:id': ['admin', ORGANIZATION, 'member', (w) => w.member],
  'GET /invitations': ['admin', THEIR_OWN],
  'POST /invitations': ['admin', ORGANIZATION, null, (w) => ({ ...w.member, email: 'new@example.com' })],
  'POST /invitations/withdraw': ['admin', THEIR_OWN, null, () => ({ email: 'new@example.com' })],
  'GET /sites': [ANY, THEIR_OWN],
  'PUT /sites/:id': ['admin', SITE, 'site', (w) => ({ ...w.site, name: 'Renamed' })],
  'GET /sites/:id/machines': [ANY, SITE, 'site'],
  'GET /sites/:id/inspections': [ANY, SITE, 'site'],
  'GET /sites/:id/faults': [ANY, SITE, 'site'],
  'GET /sites/:id/snapshot': [ANY, SITE, 'site'],
  'GET /sites/:id/forms/:form.:format': [ANY, SITE, 'site'],
  'GET /equipment-types': [ANY, THEIR_OWN],
  'GET /equipment-types/:id': [ANY, THEIR_OWN, 'type'],
  'GET /machines/:id': [ANY, SITE, 'machine'],
  // Each caller tries to take the machine to their own site.
  'PUT /machines/:id': ['admin', SITE, 'machine', (w, by) => ({ ...w.machine, site_id: by?.site_ids[0] })],
  'POST /machines/:id/retire': ['admin', SITE, 'machine'],
  'POST /machines/:id/restore': ['admin', SITE, 'machine'],
  'DELETE /machines/:id/photo': ['admin', SITE, 'machine'],
  'GET /machines/:id/checklist': [ANY, SITE, 'machine'],
  'GET /machines/:id/items': ['admin', SITE, 'machine'],
  'PUT /machines/:id/items': ['admin', SITE, 'machine', (w) => ({ kind: 'pre_use', items: [w.item] })],
  'PUT /favorites/:id': [ANY, SITE, 'machine'],
  'DELETE /favorites/:id': [ANY, THEIR_OWN, 'machine'],
  'PUT /inspections/:id': ['inspector', SITE, 'item', (w) => anInspection(w.machine, { kind: 'monthly' })],
  'GET /inspections/:id': [ANY, SITE, 'inspection'],
  'POST /inspections/:id/approve': ['approver', SITE, 'inspection'],
  'POST /inspections/:id/return': ['approver', SITE, 'inspection', () => ({ reason: 'Look again' })],
  'PUT /inspections/:id/guidance': ['approver', SITE, 'inspection', () => ({ guidance: 'Use a torch' })],
  'POST /faults': [ANY, SITE, null, (w) => aFault(w.machine)],
  'GET /faults/:id': [ANY, SITE, 'fault'],
  'POST /faults/:id/corrections': ['repairer', SITE, 'fault', () => aCorrection()],
  'POST /faults/:id/close': ['approver', SITE, 'fault'],
  'POST /photos': [
    'admin',
    SITE,
    null,
    (w) => aPhotoForm(jpeg, { owner_kind: 'machine', owner_id: w.machine.id }),
  ],
  'GET /photos/:id': [ANY, SITE, 'photo'],
};

const stranger = (await fresh()).admin;

async function prepare() {
  const world = await fresh();
  const fault = await world.report();
  await world.correct(fault.id);
  return {
    ...world,
    fault,
    admin: await world.addMember(['admin']),
    neighbour: await world.addMember(ROLES, [(await world.addSite()).id]),
    member: { ...world.repairer.member, id: world.repairer.member.user_id },
    type: { id: world.machine.type_id },
    item: { id: randomUUID(), text: 'Beacon', answer: 'okng' },
    inspection: await world.inspect(),
    photo: await world.inspector.post('/photos', aPhotoForm(jpeg, { owner_id: fault.id })),
  };
}

test('the table holds every route', () => {
  const routes = served.filter((route) => !route.startsWith('HEAD '));
  assert.deepEqual(routes.sort(), [...PUBLIC_ROUTES, ...Object.keys(TABLE)].sort());
});

test('a route that declares no access stops the server from starting', () => {
  const app = Fastify();
  guardRoutes(app, {});
  assert.throws(() => app.get('/forgotten', () => ({})), /declares no access/);
});

test('public routes ask for no token, and the OpenAPI document says which do', async () => {
  const { anonymous } = await fresh();
  const { paths } = await anonymous.get('/openapi.json');
  for (const route of [...PUBLIC_ROUTES, ...Object.keys(TABLE)]) {
    const [method, path] = route.split(' ');
    const { security } = paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()];
    assert.equal(Boolean(security), route in TABLE, route);
    if (!security) assert.notEqual((await anonymous.request(method, path)).status, 401, route);
  }
});

for (const [route, [role, [atOtherSite, inOtherOrganization], subject, bodyFor]] of Object.entries(TABLE)) {
  test(`${route} is for ${role}, and a refusal changes nothing`, async () => {
    const world = await prepare();
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(':id', world[subject]?.id).replace(':form.:format', 'machines.csv');
    const callers = [
      ['no token', world.anonymous, 401],
      ['another site', world.neighbour, atOtherSite],
      [
        'another organisation',
        inOtherOrganization === 200 ? (await fresh()).admin : stranger,
        inOtherOrganization,
      ],
      ...ROLES.map((name) => [name, world[name], role === ANY || role === name ? 200 : 403]),
    ];
    async function expectStatuses(some) {
      for (const [name, caller, expected] of some) {
        const { status } = await caller.request(method, path, bodyFor?.(world, caller.member));
        assert.equal(status, expected, name);
      }
    }
    const before = await everythingStored(standIn);
    await expectStatuses(callers.filter(([, , status]) => status !== 200));
    assert.deepEqual(await everythingStored(standIn), before);
    await expectStatuses(callers.filter(([, , status]) => status === 200));
  });
}

test("lists hold only the caller's own organisation", async () => {
  const { admin, site } = await fresh();
  await admin.post('/invitations', { email: 'new@example.com', roles: ['admin'], site_ids: [site.id] });
  for (const path of ['/members', '/invitations', '/sites']) {
    const organizations = new Set((await admin.get(path)).map((each) => each.org_id));
    assert.deepEqual([...organizations], [admin.member.org_id], path);
  }
});

test("a report's photos are added by nobody from another site or organisation", async () => {
  const { neighbour, fault } = await prepare();
  const send = async (caller) =>
    (await caller.request('POST', '/photos', aPhotoForm(jpeg, { owner_id: fault.id }))).status;
  assert.deepEqual([await send(neighbour), await send(stranger)], SITE);
});
