import { sortedBy } from '@eqi/core/text';
import { DRAFT } from '../database/drafts.js';
import { readCopy } from '../database/siteCopies.js';
import { ACKNOWLEDGED, markOf } from '../database/unreadable.js';
import { readWork } from '../database/unsentWork.js';

export const readOthersWork = (store) =>
  readWork(store.storage, (key) => key.server === store.owner.server && !store.owns(key));

/** Reads one user's work. What can't be read is counted and left as it is, for a later release to try. */
export async function loadWork(store, signedIn) {
  const [[own], others] = await Promise.all([readWork(store.storage, store.owns), readOthersWork(store)]);
  const { account: stored, drafts = [], records = [], unreadable = [] } = own ?? {};

  // A kill just after Submit leaves the draft beside the record that replaced it.
  const replaced = new Set(records.map((record) => record.draft_stamp));
  for (const { draft } of drafts.filter(({ stamp }) => replaced.has(stamp))) {
    await store.inTurn(() => store.remove(DRAFT, draft.id)).catch(() => {});
  }

  const acknowledged = (await store.read(ACKNOWLEDGED, '').catch(() => undefined)) ?? [];
  const { member, sites } = stored ?? signedIn;
  const activeSites = sites.filter((site) => site.active);
  const siteId = stored?.siteId ?? (activeSites.length === 1 ? activeSites[0].id : null);
  return {
    account: { member, sites, siteId },
    isNew: siteId !== stored?.siteId,
    copy: siteId && (await store.inTurn(() => readCopy(store, siteId))),
    drafts: sortedBy(
      drafts.filter(({ stamp }) => !replaced.has(stamp)),
      (entry) => entry.started_at,
    ),
    records: sortedBy(records, (record) => record.queued_at),
    unreadable: unreadable.map(markOf),
    acknowledged,
    others,
  };
}
