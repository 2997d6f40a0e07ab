import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { readConfig } from '../config.js';
import { startStandIn } from './support/standIn.js';
import { startSuite } from './support/suite.js';
import { createWorld } from './support/world.js';

const PASSWORD = 'p@ss:word';
let received;
let answer;

beforeEach(() => {
  received = [];
  answer = (done) => done();
});

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  closeTimeout: 100,
  onAuth: ({ username, password }, session, done) => done(null, { user: password === PASSWORD && username }),
  async onData(stream, { envelope }, done) {
    const [head, ...body] = (await text(stream)).split('\r\n\r\n');
    received.push({
      to: envelope.rcptTo.map(({ address }) => address),
      headers: head.split(/\r\n(?!\s)/),
      body: decodeQuotedPrintable(body.join('\n\n')),
    });
    answer(done);
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
after(() => smtp.close());

const decodeQuotedPrintable = (body) =>
  decodeURIComponent(
    body
      .replaceAll('=\r\n', '')
      .replaceAll('%', '%25')
      .replace(/=(?=[\dA-F]{2})/g, '%'),
  );

const env = {
  SMTP_URL: `smtp://eqi:${encodeURIComponent(PASSWORD)}@127.0.0.1:${smtp.server.address().port}`,
  MAIL_FROM: 'Inspections <inspections@example.com>',
};
const { db, fresh } = await startSuite({ env });

/** Invites an email as `by`, and checks that the link in the reply works. */
async function invite({ admin, anonymous, site }, email, by = admin) {
  received = [];
  const invitation = await by.post('/invitations', { email, roles: ['inspector'], site_ids: [site.id] });
  const code = new URL(invitation.link).searchParams.get('code');
  assert.equal((await anonymous.post('/invitations/lookup', { code })).email, invitation.email);
  return invitation;
}

test('an invitation is mailed to its address, with the link that the admin is shown', async () => {
  const { link, mail } = await invite(await fresh(), ' Mailed@Example.com');
  const [{ to, headers, body }] = received;
  assert.deepEqual([mail, to], ['sent', ['mailed@example.com']]);
  assert.ok(headers.includes(`From: ${env.MAIL_FROM}`));
  assert.ok(body.split('\n').includes(link), body);
  assert.match(body, /^Demo Admin .* Demo Construction /);
});

test("users' text adds no header, recipient, line or markup", async () => {
  const world = await fresh();
  const name = 'Nguyễn <b>\r\nBcc: other@example.com\r\n.\r\n';
  const sender = await world.addMember(['admin'], [world.site.id], name);
  await db.updateTable('organizations').set({ name }).where('id', '=', sender.member.org_id).execute();

  await invite(world, "o'brien+crane@example.com", sender);
  const [{ to, headers, body }] = received;
  assert.deepEqual(to, ["o'brien+crane@example.com"]);
  assert.deepEqual(
    headers.filter((header) => /^(bcc|content-type)/i.test(header)),
    ['Content-Type: text/plain; charset=utf-8'],
  );
  assert.match(body, /^Nguyễn <b> Bcc: other@example.com \. has sent you/);
});

test('an email that reads as a group or a comment goes to no other mailbox', async () => {
  const world = await fresh();
  for (const email of ['crew:other@example.com', '(crew)other@example.com']) {
    await invite(world, email);
    assert.ok(!received.some(({ to }) => to.includes('other@example.com')), email);
  }
});

test('a mail server that refuses, or never answers, does not cost the link', async () => {
  const world = await fresh();
  answer = (done) => done(new Error('Mailbox full'));
  assert.equal((await invite(world, 'refused@example.com')).mail, 'failed');
  answer = () => {};
  assert.equal((await invite(world, 'unanswered@example.com')).mail, 'failed');
});

test('with no mail server, or a wrong password for it, the reply says so', async (t) => {
  for (const [settings, mail] of [
    [{}, 'off'],
    [{ ...env, SMTP_URL: env.SMTP_URL.replace('word', 'port') }, 'failed'],
  ]) {
    const standIn = await startStandIn({ env: settings });
    t.after(() => standIn.close());
    assert.equal((await invite(await createWorld(standIn), 'unmailed@example.com')).mail, mail);
    assert.deepEqual(received, []);
  }
});

test('mail settings that are incomplete or malformed are refused by name', () => {
  assert.throws(() => readConfig({ SMTP_URL: env.SMTP_URL }), /MAIL_FROM must be set along with SMTP_URL/);
  assert.throws(() => readConfig({ ...env, SMTP_URL: 'mail.example.com' }), /SMTP_URL must be an address/);
});
