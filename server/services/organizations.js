import { randomUUID } from 'node:crypto';
import { ROLE_NAMES } from '@eqi/core/words';
import { DAY_MS, systemClock, timestamp } from '../clock.js';
import { insertMember } from '../data/members.js';
import {
  findSetupCode,
  hasOrganizations,
  insertOrganization,
  insertSetupCode,
  takeSetupCode,
} from '../data/organizations.js';
import { insertSite } from '../data/sites.js';
import { ApiError } from '../errors.js';
import { fingerprint, hashPassword, newSecret } from './secrets.js';
import { startSession } from './sessions.js';

const SETUP_LINK_LIFE_MS = 7 * DAY_MS;

/** A one-time link that makes an organisation. */
export async function createSetupLink({ db, config, clock = systemClock }, { forFirst = false } = {}) {
  const code = newSecret();
  await insertSetupCode(db, {
    code_hash: fingerprint(code),
    for_first: Number(forFirst),
    expires_at: timestamp(clock, SETUP_LINK_LIFE_MS),
  });
  return `${config.publicUrl}/setup?code=${code}`;
}

/** The link to print on start, or null once an organisation exists. Links from earlier starts end then too. */
export async function createFirstSetupLink(context) {
  return (await hasOrganizations(context.db)) ? null : createSetupLink(context, { forFirst: true });
}

export async function setUpOrganization({ db, config, clock }, setup) {
  const codeHash = fingerprint(setup.code);
  const now = timestamp(clock);
  if (!(await findSetupCode(db, codeHash, now))) throw new ApiError('link_not_valid');
  const password_hash = await hashPassword(setup.password, config.passwordCost);

  return db.transaction().execute(async (trx) => {
    if (!(await takeSetupCode(trx, codeHash))) throw new ApiError('link_not_valid');
    const org_id = randomUUID();
    const site = { id: randomUUID(), org_id, ...setup.site, active: true };
    await insertOrganization(trx, { id: org_id, name: setup.organization, created_at: now });
    await insertSite(trx, site);
    const admin = await insertMember(trx, {
      user_id: randomUUID(),
      org_id,
      email: setup.email,
      display_name: setup.display_name,
      password_hash,
      roles: Object.keys(ROLE_NAMES),
      site_ids: [site.id],
      active: true,
    });
    if (!admin) throw new ApiError('email_taken');
    return startSession({ db: trx, clock }, admin);
  });
}
