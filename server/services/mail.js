import { setTimeout as sleep } from 'node:timers/promises';
import { isLoopback } from '@eqi/core/addresses';
import { formatDateTime } from '@eqi/core/periods';
import { createTransport } from 'nodemailer';
import { findOrganization } from '../data/organizations.js';

// Well inside the phone's timeout, so that a silent mail server can't cost the admin the link.
const PATIENCE_MS = 8000;

function openTransport(smtpUrl) {
  const url = new URL(smtpUrl);
  // A link opens an account, so it leaves this computer encrypted unless the setting says otherwise.
  if (!isLoopback(url) && !url.searchParams.has('requireTLS')) url.searchParams.set('requireTLS', 'true');
  return createTransport(url.href);
}

const oneLine = (text) => text.replace(/\s+/g, ' ');

function composeInvitation({ email, link, expires_at }, inviter, organization) {
  return {
    // As an object, so that nothing in it is read as a list, group or comment.
    to: { address: email },
    subject: `Your link to equipment inspections at ${organization}`,
    text: [
      `${inviter} has sent you a link to the app that ${organization} uses to inspect its equipment.`,
      'Open it to set your password:',
      link,
      `It works once, until ${formatDateTime(expires_at, 'UTC')} UTC. If you did not expect it, ignore this mail.`,
    ].join('\n\n'),
  };
}

/** Mails an invitation. Resolves to 'sent', 'failed' or, with no mail server set, 'off'. It never rejects. */
export async function mailInvitation({ db, config, log }, admin, invitation) {
  if (!config.mail) return 'off';
  try {
    const { name } = await findOrganization(db, admin.org_id);
    const message = composeInvitation(invitation, oneLine(admin.display_name), oneLine(name));
    const sending = openTransport(config.mail.url).sendMail({ from: config.mail.from, ...message });
    if (await Promise.race([sending, sleep(PATIENCE_MS, null, { ref: false })])) return 'sent';
    throw new Error('The mail server did not answer in time.');
  } catch (error) {
    log.warn({ reason: error.message }, 'invitation not mailed');
    return 'failed';
  }
}
