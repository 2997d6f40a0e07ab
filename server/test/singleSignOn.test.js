import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { signOnAnswerIn } from '@eqi/core/addresses';
import { DAY_MS } from '../clock.js';
import { readConfig } from '../config.js';
import { startProvider } from './support/provider.js';
import { startStandIn } from './support/standIn.js';
import { everythingStored, refused, startSuite } from './support/suite.js';
import { createCaller, createWorld } from './support/world.js';

const provider = await startProvider();
after(provider.close);
const { standIn, fresh } = await startSuite({ env: provider.env });
provider.register(standIn.url);
const anonymous = createCaller(standIn.url);

/** Starts a sign-on and signs in at the provider. Gives what the app then holds. */
async function authorise(email, { app = 'web', server = anonymous } = {}) {
  const { url, secret } = await server.post('/auth/sso/start', { app });
  const address = await provider.signInAt(url, email);
  return { address, answer: signOnAnswerIn(address), secret };
}

const finish = (proof) => anonymous.post('/auth/sso/finish', proof);
const signOn = async (email) => finish(await authorise(email));
const invite = ({ admin, site }, email) =>
  admin.post('/invitations', { email, roles: ['repairer'], site_ids: [site.id] });

test('a member gets the same kind of token as with a password, and no address holds it or the secret', async () => {
  const { inspector, site } = await fresh();
  const proof = await authorise(inspector.email.toUpperCase());
  const { token, member, sites } = await finish(proof);
  assert.deepEqual([member, sites], [inspector.member, [site]]);
  assert.deepEqual((await createCaller(standIn.url, token).get('/me')).member, inspector.member);
  assert.ok(!proof.address.includes(token) && !proof.address.includes(proof.secret));
});

test('an invited email joins with its roles and no password, and the link is used up', async () => {
  const world = await fresh();
  const { code, email } = await invite(world, 'joins@example.com');
  const { member } = await signOn(email);
  assert.deepEqual(
    [member.display_name, member.roles, member.site_ids],
    ['Demo Starter', ['repairer'], [world.site.id]],
  );
  await refused(anonymous.post('/invitations/lookup', { code }), 403, 'link_not_valid');
  await refused(anonymous.post('/auth/login', { email, password: 'anything' }), 401, 'wrong_password');
});

test('someone whose provider gives no name joins under their email', async () => {
  const { email } = await invite(await fresh(), 'nameless@example.com');
  provider.claims.set(email, { name: ' ' });
  assert.equal((await signOn(email)).member.display_name, email);
});

test('nobody else gets in, and a refusal changes nothing', async () => {
  const [world, other] = [await fresh(), await fresh()];
  const { admin, inspector, repairer, approver } = world;
  await invite(world, 'expired@example.com');
  standIn.clock.advance(8 * DAY_MS);
  await invite(world, 'withdrawn@example.com');
  await admin.post('/invitations/withdraw', { email: 'Withdrawn@example.com' });
  await Promise.all([world, other].map((each) => invite(each, 'twice@example.com')));
  await admin.put(`/members/${repairer.member.user_id}`, { ...repairer.member, active: false });
  provider.claims.set(inspector.email, { email_verified: false });
  provider.claims.set(approver.email, { email_verified: undefined });

  const before = await everythingStored(standIn);
  for (const [email, words] of [
    ['stranger@example.com', /has not been invited/],
    ['expired@example.com', /has not been invited/],
    ['withdrawn@example.com', /has not been invited/],
    ['twice@example.com', /More than one organisation/],
    [repairer.email, /deactivated/],
    [inspector.email, /not verified/],
    [approver.email, /not verified/],
    [admin.email.replace('a', 'ａ'), /not verified/],
  ]) {
    await refused(signOn(email), 403, 'sso_refused', words);
  }
  assert.deepEqual(await everythingStored(standIn), before);
});

test('an answer works once, and only with the secret of the app that asked for it', async () => {
  const { inspector, repairer } = await fresh();
  const [mine, theirs] = [await authorise(inspector.email), await authorise(repairer.email)];
  for (const secret of ['', theirs.secret]) await refused(finish({ ...mine, secret }), 403, 'sso_failed');

  const mixed = new URLSearchParams(mine.answer);
  mixed.set('code', new URLSearchParams(theirs.answer).get('code'));
  await refused(finish({ ...mine, answer: String(mixed) }), 403, 'sso_failed');

  assert.equal((await finish(mine)).member.email, inspector.email);
  await refused(finish(mine), 403, 'sso_failed');
});

test('cancelling at the provider signs nobody in', () => refused(signOn(''), 403, 'sso_failed'));

test('the browser is sent back only to one of our three apps', async () => {
  const addresses = { web: `${standIn.url}/`, browser: `${standIn.url}/app/`, installed: 'eqi://sso' };
  for (const [app, address] of Object.entries(addresses)) {
    assert.equal((await authorise('someone@example.com', { app })).address.split('#')[0], address);
  }
  await refused(anonymous.post('/auth/sso/start', { app: 'https://example.com' }), 400, 'invalid');
  for (const query of ['', '?state=https://example.com/.x', '?state=constructor.x&code=%0D%0Aa:b%23']) {
    const { headers } = await anonymous.request('GET', `/auth/sso/callback${query}`);
    assert.equal(headers.location.split('#')[0], addresses.web);
  }
});

test('one server finishes what another started', async (t) => {
  // It shares nothing with the first but its settings.
  const second = await startStandIn({ env: { ...provider.env, PUBLIC_URL: standIn.url } });
  t.after(() => second.close());
  const { inspector } = await fresh();
  const proof = await authorise(inspector.email, { server: createCaller(second.url) });
  assert.equal((await finish(proof)).member.email, inspector.email);
});

test('a provider that is down is named as such, and is used once it is up, with claims in its ID token', async (t) => {
  const late = await startProvider({ claimsInIdToken: true });
  const server = await startStandIn({ env: late.env });
  t.after(() => server.close().finally(late.close));
  const world = await createWorld(server);
  await refused(world.anonymous.post('/auth/sso/start', { app: 'web' }), 502, 'sso_unreachable');

  late.register(server.url);
  const proof = await authorise(world.admin.email, { server: world.anonymous });
  assert.equal((await world.anonymous.post('/auth/sso/finish', proof)).member.email, world.admin.email);
});

test('it is offered only when it is set up', async (t) => {
  const server = await startStandIn();
  t.after(() => server.close());
  const caller = createCaller(server.url);
  assert.deepEqual(
    [(await anonymous.get('/auth/options')).sso, (await caller.get('/auth/options')).sso],
    [true, false],
  );
  await refused(caller.post('/auth/sso/start', { app: 'web' }), 409, 'sso_off');
});

test('settings that are incomplete, or unencrypted, are refused by name', () => {
  assert.throws(
    () => readConfig({ ...provider.env, OIDC_CLIENT_SECRET: '' }),
    /OIDC_CLIENT_SECRET must be set along/,
  );
  for (const OIDC_ISSUER of ['http://login.example.com', 'login.example.com']) {
    assert.throws(() => readConfig({ ...provider.env, OIDC_ISSUER }), /OIDC_ISSUER must be an HTTPS address/);
  }
});
