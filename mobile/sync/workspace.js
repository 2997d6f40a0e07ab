// One user's work on one server: the only part of `sync/` that screens use. docs/offline.md describes it.
import memoizeOne from 'memoize-one';
import { DRAFT } from '../database/drafts.js';
import { parseKey } from '../database/entries.js';
import { RECORD } from '../database/records.js';
import { COPY } from '../database/siteCopies.js';
import { createStore } from '../database/store.js';
import { ACKNOWLEDGED } from '../database/unreadable.js';
import { createActions } from './actions.js';
import { withoutProblem } from './compose.js';
import { createDraftBook } from './draftBook.js';
import { findInspection } from './findInspection.js';
import { createHeldReports } from './heldReports.js';
import { createListeners } from './listeners.js';
import { loadWork, readOthersWork } from './load.js';
import { createOutbox } from './outbox.js';
import { prunePhotos, pruneRecords } from './prune.js';
import { listQueue, listUnsentIds } from './queueList.js';
import { createRefresher } from './refresher.js';
import { createSender } from './sender.js';
import { createSiteKeeper } from './siteKeeper.js';
import { createViewBuilder } from './view.js';

// The tab that queued a record sends it. The others step in only if it has not done so by then.
const OTHER_TABS_TURN_MS = 5000;

/** Reads storage and resolves, without waiting for the network. Sending and refreshing then run by themselves. */
export async function openWorkspace({ storage, api, clock, newId, photoFiles, tabs, ...account }) {
  const { server, member, sites } = account;
  const store = createStore({ storage, tabs, server, userId: member.user_id });
  const loaded = await loadWork(store, { member, sites });
  const listeners = createListeners(clock);
  let senderChanges = 0;
  let takeOverTimer;
  let unreadable = loaded.unreadable.filter((mark) => !loaded.acknowledged.includes(mark)).length;

  const outbox = createOutbox({ store, records: loaded.records, onChange: listeners.tellSoon });
  const held = createHeldReports({ clock, onChange: listeners.tellSoon });
  const holdDraftReports = () => held.setDrafts(drafts.entries(), keeper.account().member);
  const drafts = createDraftBook({
    store,
    clock,
    entries: loaded.drafts,
    mayReopen: (id) => getView()?.returned.some((inspection) => inspection.id === id),
    onChange() {
      holdDraftReports();
      listeners.tell();
    },
  });
  const keeper = createSiteKeeper({
    store,
    api,
    clock,
    outbox,
    account: loaded.account,
    copy: loaded.copy,
    onChange: listeners.tell,
    onAccess: () => retryWhere(({ problem }) => problem.status === 403).catch(() => {}),
    onStored: (copy) => followDownload(copy).catch(() => {}),
  });
  const refresher = createRefresher({ clock, download: keeper.download });
  const sender = createSender({
    api,
    clock,
    photoFiles,
    tabs,
    outbox,
    onChange() {
      senderChanges += 1;
      listeners.tellSoon();
    },
    onAnswer(reachable) {
      keeper.setLink({ reachable });
      outbox.saveUnsaved().catch(() => {});
    },
    onDrained: refresher.refresh,
  });

  const buildView = createViewBuilder();
  const getSnapshot = () => keeper.copy()?.snapshot;
  function getView() {
    const copy = keeper.copy();
    return (
      copy && buildView(copy.snapshot, copy.includes, outbox.steps(), held.list(), keeper.account().member)
    );
  }
  const actions = createActions({
    clock,
    newId,
    outbox,
    drafts,
    sender,
    getSnapshot,
    getView,
    onChange: listeners.tell,
  });

  const queueOf = memoizeOne((records) => listQueue(records, sender));
  const unsentIdsOf = memoizeOne(listUnsentIds);
  const linkOf = memoizeOne((link, downloadedAt) => ({ ...link, downloadedAt }));
  const stateOf = memoizeOne((user, view, draftList, queue, unsentIds, link, unreadableCount) => ({
    ...user,
    view,
    drafts: draftList,
    queue,
    unsentIds,
    unreadable: unreadableCount,
    link,
  }));

  async function retryWhere(mayPassNow) {
    const refused = outbox.steps().filter(({ step }) => step.problem && mayPassNow(step));
    for (const { record, step } of refused) {
      await outbox.updateSteps(record.id, (stored) =>
        stored.stamp === step.stamp ? withoutProblem(stored) : stored,
      );
    }
    if (refused.length > 0) sender.flush();
  }

  // Photos are pruned before records, which say what was sent. The next refresh makes up for a failure.
  async function followDownload(copy) {
    const hasArrived = (id) =>
      copy.snapshot.faults.some((fault) => fault.reports.some((report) => report.id === id));
    await retryWhere(({ problem, body }) => problem.status === 404 && hasArrived(body.fault_id));
    await prunePhotos({ storage, clock, photoFiles, outbox });
    await pruneRecords({ outbox, drafts, copy, member: keeper.account().member });
  }

  async function hearOtherTab(key) {
    if (key?.server !== server) return;
    const isWork = key.name === DRAFT.name || key.name === RECORD.name;
    if (!store.owns(key)) return isWork && held.setOthers(await readOthersWork(store));
    if (key.name === DRAFT.name) await drafts.reload(key.id);
    if (key.name === COPY.name) await keeper.reload(key.id);
    if (key.name !== RECORD.name) return;
    await outbox.reload(key.id);
    clock.clearTimeout(takeOverTimer);
    takeOverTimer = clock.setTimeout(sender.flush, OTHER_TABS_TURN_MS);
  }

  const stopHearing = tabs?.onChange((key) => hearOtherTab(parseKey(key)).catch(() => {}));
  held.setOthers(loaded.others);
  holdDraftReports();
  if (loaded.isNew) keeper.saveAccount();
  sender.flush();
  refresher.refresh();

  return {
    ...actions,
    subscribe: listeners.subscribe,
    batch: listeners.batch,
    saveDraft: drafts.save,
    discardDraft: drafts.finish,
    refresh: refresher.refresh,
    rest: refresher.rest,

    getState: () =>
      stateOf(
        keeper.account(),
        getView(),
        drafts.list(),
        queueOf(outbox.list(), senderChanges),
        unsentIdsOf(outbox.steps()),
        linkOf(keeper.link(), keeper.copy()?.downloadedAt ?? null),
        unreadable,
      ),

    /** Ends the notice. If storage refuses this, it only returns at the next start. */
    async acknowledgeUnreadable() {
      unreadable = 0;
      listeners.tell();
      await store.put(ACKNOWLEDGED, '', loaded.unreadable).catch(() => {});
    },

    findInspection: async (id) =>
      findInspection(id, { outbox, snapshot: getSnapshot(), view: getView(), ...keeper.account() }),

    /** Resolves once the stored copy shows. The download follows. */
    async selectSite(siteId) {
      await keeper.selectSite(siteId);
      refresher.restart();
    },

    wake() {
      sender.hurry();
      return refresher.wake();
    },

    close() {
      stopHearing?.();
      clock.clearTimeout(takeOverTimer);
      for (const part of [listeners, held, sender, refresher]) part.close();
    },
  };
}
