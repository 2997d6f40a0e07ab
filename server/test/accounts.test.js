import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS } from '../clock.js';
import { resetPassword } from '../services/accounts.js';
import { createFirstSetupLink } from '../services/organizations.js';
import { everythingStored, outcomesOf, refused, startSuite } from './support/suite.js';
import { createCaller } from './support/world.js';

const { standIn, fresh, clock, url } = await startSuite({ env: { TRUST_PROXY: '127.0.0.1' } });
const anonymous = createCaller(url);
const newEmail = () => `${randomUUID()}@example.com`;
const signIn = ({ email, password }, options) => anonymous.post('/auth/login', { email, password }, options);
const accept = (code, password = 'a new password') =>
  anonymous.post('/invitations/accept', { code, display_name: 'Demo Member', password });
const invite = (admin, fields) =>
  admin.post('/invitations', {
    email: newEmail(),
    roles: ['inspector'],
    site_ids: admin.member.site_ids,
    ...fields,
  });
const setUp = (code, fields) =>
  anonymous.post('/setup', {
    code,
    organization: 'Demo Construction',
    site: { name: 'Demo Site', time_zone: 'asia/tokyo' },
    email: newEmail(),
    password: 'long enough',
    display_name: 'Demo Admin',
    ...fields,
  });

test('the first link makes an admin with all four roles, and ends the links of earlier starts', async () => {
  const print = async () => new URL(await createFirstSetupLink(standIn)).searchParams.get('code');
  const [earlier, code] = [await print(), await print()];
  await refused(setUp(code, { password: 'short' }), 400, 'invalid', /at least 8/);
  const { member, sites } = await setUp(code);
  assert.deepEqual(member.roles, ['inspector', 'repairer', 'approver', 'admin']);
  assert.deepEqual([member.site_ids, sites[0].time_zone], [[sites[0].id], 'Asia/Tokyo']);
  await refused(setUp(code), 403, 'link_not_valid');
  await refused(setUp(earlier), 403, 'link_not_valid');
  assert.equal(await createFirstSetupLink(standIn), null);
});

test('a link that is used twice at once works once', async () => {
  const { admin } = await fresh();
  const setupCode = await standIn.newSetupCode();
  assert.deepEqual(await outcomesOf([setUp(setupCode), setUp(setupCode)]), ['link_not_valid', 'ok']);
  const { code } = await invite(admin);
  assert.deepEqual(await outcomesOf([accept(code), accept(code)]), ['link_not_valid', 'ok']);
});

test('an email signs in whatever its case and spaces; a wrong password and an unknown email look alike', async () => {
  const { inspector } = await fresh();
  const session = await signIn({ ...inspector, email: ` ${inspector.email.toUpperCase()} ` });
  assert.deepEqual(session.member, inspector.member);
  await refused(signIn({ ...inspector, password: 'not the one' }), 401, 'wrong_password');
  await refused(signIn({ ...inspector, email: newEmail() }), 401, 'wrong_password');
});

test('failed sign-ins lock one account at one address, and nobody else', async () => {
  const { inspector, approver } = await fresh();
  const guesses = Array.from({ length: 12 }, () => signIn({ ...inspector, password: 'a guess' }));
  assert.deepEqual(await outcomesOf(guesses), ['too_fast', 'too_fast', ...Array(10).fill('wrong_password')]);
  const { status, headers } = await anonymous.request('POST', '/auth/login', {
    email: inspector.email,
    password: inspector.password,
  });
  assert.equal(status, 429);
  assert.ok(Number(headers['retry-after']) > 0);
  for (let count = 0; count < 12; count += 1) await signIn(approver);
  await signIn(inspector, { headers: { 'x-forwarded-for': '192.0.2.7' } });
  await inspector.get('/me');
});

test('a token lasts 90 days from its last use, and ends on sign-out', async () => {
  const { inspector, approver, repairer } = await fresh();
  await repairer.post('/auth/logout');
  await refused(repairer.get('/me'), 401, 'not_signed_in');
  for (const days of [0.9, 90, 90]) {
    clock.advance(days * DAY_MS);
    await inspector.get('/me');
  }
  await refused(approver.get('/me'), 401, 'not_signed_in');
  clock.advance(91 * DAY_MS);
  await refused(inspector.get('/me'), 401, 'not_signed_in');
});

test('no password, token or code is stored as it is', async () => {
  const { admin } = await fresh();
  const secrets = [admin.password, admin.token, (await invite(admin)).code, await standIn.newSetupCode()];
  const stored = JSON.stringify(await everythingStored(standIn));
  assert.ok(stored.includes(admin.email));
  for (const secret of secrets) assert.ok(!stored.includes(secret));
});

test('an invitation is listed until it expires, and a new one replaces it', async () => {
  const { admin } = await fresh();
  const first = await invite(admin);
  const { code, link, email } = await invite(admin, { email: first.email });
  assert.equal(link, `${url}/invite?code=${code}`);
  await refused(accept(first.code), 403, 'link_not_valid');
  const shown = await anonymous.post('/invitations/lookup', { code });
  assert.deepEqual(shown, { email, organization: 'Demo Construction', display_name: null });
  assert.deepEqual(
    (await admin.get('/invitations')).map((each) => each.email),
    [email],
  );
  clock.advance(8 * DAY_MS);
  await refused(accept(code), 403, 'link_not_valid');
  assert.deepEqual(await admin.get('/invitations'), []);
});

test('an invitation is withdrawn by its own organisation only', async () => {
  const [{ admin, anonymous, site }, other] = [await fresh(), await fresh()];
  const email = 'mistyped@example.com';
  const { code } = await admin.post('/invitations', { email, roles: ['admin'], site_ids: [site.id] });
  await other.admin.post('/invitations/withdraw', { email });
  assert.equal((await anonymous.post('/invitations/lookup', { code })).email, email);
  await admin.post('/invitations/withdraw', { email });
  await refused(anonymous.post('/invitations/lookup', { code }), 403, 'link_not_valid');
});

test("a new link resets a member's password and ends their sign-ins", async () => {
  const { admin, inspector } = await fresh();
  const { member } = await accept((await invite(admin, { email: inspector.email })).code);
  assert.equal(member.user_id, inspector.member.user_id);
  await refused(inspector.get('/me'), 401, 'not_signed_in');
  await refused(signIn(inspector), 401, 'wrong_password');
  await signIn({ ...inspector, password: 'a new password' });
});

test("a link can't take over another organisation's member, or name its site", async () => {
  const [ours, theirs] = [await fresh(), await fresh()];
  await refused(invite(ours.admin, { email: theirs.admin.email }), 409, 'email_taken');
  await refused(invite(ours.admin, { site_ids: [theirs.site.id] }), 404, 'not_found');
  const early = await invite(ours.admin);
  await accept((await invite(theirs.admin, { email: early.email })).code);
  await refused(accept(early.code), 409, 'email_taken');
  const setupCode = await standIn.newSetupCode();
  await refused(setUp(setupCode, { email: early.email }), 409, 'email_taken');
  await setUp(setupCode);
});

test('deactivating a member ends their tokens and links for good', async () => {
  const { admin, inspector } = await fresh();
  const { code } = await invite(admin, { email: inspector.email });
  const setActive = (active) =>
    admin.put(`/members/${inspector.member.user_id}`, { ...inspector.member, active });
  await setActive(false);
  await refused(signIn(inspector), 401, 'not_signed_in', /deactivated/);
  await refused(accept(code), 403, 'link_not_valid');
  await setActive(true);
  await refused(inspector.get('/me'), 401, 'not_signed_in');
  await signIn(inspector);
});

test("an earlier link can't give back a role that was since taken away", async () => {
  const { admin, approver } = await fresh();
  const { code } = await invite(admin, { email: approver.email, roles: ['approver'] });
  await admin.put(`/members/${approver.member.user_id}`, { ...approver.member, roles: ['repairer'] });
  assert.deepEqual((await accept(code)).member.roles, ['repairer']);
});

test("the last admin can't be removed, even when two step down at once", async () => {
  const { admin, addMember } = await fresh();
  const stepDown = (person, fields = { roles: ['inspector'] }) =>
    person.put(`/members/${person.member.user_id}`, { ...person.member, ...fields });
  await refused(stepDown(admin), 409, 'last_admin');
  await refused(stepDown(admin, { active: false }), 409, 'last_admin');
  await refused(invite(admin, { email: admin.email }), 409, 'last_admin');
  const second = await addMember(['admin']);
  assert.deepEqual(await outcomesOf([stepDown(admin), stepDown(second)]), ['last_admin', 'ok']);
});

test('the maker of a site joins it, and only admins list the sites of others', async () => {
  const { admin, inspector, addSite, addMember } = await fresh();
  const secondAdmin = await addMember(['admin']);
  await Promise.all([addSite(), addSite(), addSite()]);
  assert.equal((await admin.get('/me')).sites.length, 4);
  assert.equal((await secondAdmin.get('/sites')).length, 4);
  assert.equal((await inspector.get('/sites')).length, 1);
  await refused(addSite({ time_zone: 'Mars/Olympus' }), 400, 'invalid', /time zone/);
});

test('an operator can reset a password', async () => {
  const { admin } = await fresh();
  await assert.rejects(resetPassword(standIn, admin.email, 'short'), /at least 8/);
  await assert.rejects(resetPassword(standIn, newEmail(), 'long enough'), /No member/);
  await resetPassword(standIn, admin.email.toUpperCase(), 'long enough');
  await refused(admin.get('/me'), 401, 'not_signed_in');
  await signIn({ ...admin, password: 'long enough' });
});
