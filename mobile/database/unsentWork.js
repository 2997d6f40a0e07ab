import { isStopUse } from '@eqi/core/faults';
import { ACCOUNT } from './account.js';
import { DRAFT } from './drafts.js';
import { listKeys, readEntries } from './entries.js';
import { groupUnsent, isUnsent, RECORD } from './records.js';

const dataOf = (entries) => entries.map((entry) => entry.data).filter(Boolean);

/** The account, drafts and records of each user of this phone whose keys `isWanted` accepts. */
export async function readWork(storage, isWanted = () => true) {
  const keys = (await listKeys(storage, ACCOUNT, DRAFT, RECORD)).filter(isWanted);
  const owners = new Map(keys.map((key) => [`${key.server} ${key.userId}`, key]));
  return Promise.all(
    [...owners.values()].map(async ({ server, userId }) => {
      const own = keys.filter((key) => key.server === server && key.userId === userId);
      const [accounts, drafts, records] = await Promise.all(
        [ACCOUNT, DRAFT, RECORD].map((entity) => readEntries(storage, entity, own)),
      );
      return {
        server,
        userId,
        account: dataOf(accounts)[0],
        drafts: dataOf(drafts),
        records: dataOf(records),
        unreadable: [...drafts, ...records].filter((entry) => !entry.data),
      };
    }),
  );
}

const holdsStopUse = ({ steps }) => steps.some((step) => isUnsent(step) && isStopUse(step.body));

/** Who has work waiting on this phone, how much, and which machines it stops, for the Sign in screen. */
export async function unsentWorkOnPhone(storage) {
  return (await readWork(storage))
    .map(({ server, userId, account, records }) => ({
      server,
      user_id: userId,
      display_name: account?.member.display_name ?? 'Another user',
      email: account?.member.email ?? '',
      count: groupUnsent(records).size,
      stopped: [...new Set(records.filter(holdsStopUse).map(({ machine }) => machine.mgmt_no))],
    }))
    .filter((work) => work.count > 0);
}
