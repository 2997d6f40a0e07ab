import { z } from 'zod';
import { ApiError } from '../api/client.js';
import { ACCOUNT, memberShape, siteShape } from '../database/account.js';
import { newStamp } from '../database/entries.js';
import { COPY, readCopy, removeCopy, snapshotShape, writeCopy } from '../database/siteCopies.js';

const DOWNLOAD_TIMEOUT_MS = 60_000;
const NO_ROOM = 'This phone has no room to keep the site for use without signal. Free some storage space.';

const meShape = z.object({ member: memberShape, sites: z.array(siteShape) });

const keepIfSame = (old, next) => (JSON.stringify(old) === JSON.stringify(next) ? old : next);

/** Holds the user's account and the active site's copy, and downloads both. */
export function createSiteKeeper({ store, api, clock, outbox, account, copy, onChange, onAccess, onStored }) {
  let link = { reachable: null, clockOffsetMs: 0, error: null };

  function setLink(change) {
    link = keepIfSame(link, { ...link, ...change });
  }

  // A failed write loses only the choice of site.
  const saveAccount = () => store.write(ACCOUNT, '', account).catch(() => {});

  /** Runs in the store's turn. A site that the user no longer holds stops being the active one. */
  async function setAccount(change) {
    const before = account;
    const { member, sites, siteId } = { ...account, ...change };
    const isHeld = sites.some((site) => site.id === siteId);
    account = keepIfSame(account, {
      member: keepIfSame(account.member, member),
      sites: keepIfSame(account.sites, sites),
      siteId: isHeld ? siteId : null,
    });
    if (!isHeld) copy = null;
    onChange();
    if (account.member !== before.member) onAccess();
    if (account !== before) await saveAccount();
    if (siteId && !isHeld) await removeCopy(store.storage, store.owner, siteId);
  }

  async function get(url, shape, options) {
    const response = await api.get(url, { ...options, timeout: DOWNLOAD_TIMEOUT_MS });
    if (response.status !== 304 && !shape.safeParse(response.data).success) throw new ApiError();
    const clockOffsetMs = clock.now() - Date.parse(response.headers.date);
    setLink({ reachable: true, error: null, clockOffsetMs: clockOffsetMs || 0 });
    return response;
  }

  async function downloadAccount(signal) {
    const { member, sites } = (await get('/me', meShape, { signal })).data;
    await store.inTurn(() => setAccount({ member, sites }));
  }

  /** Runs in the store's turn. The new copy shows even if it can't be stored. Says whether it was. */
  async function adopt({ status, data, headers }, { old, head, includes }) {
    const about = {
      stamp: newStamp(),
      downloadedAt: clock.now(),
      includes: keepIfSame(old?.includes, includes),
    };
    if (status === 304) {
      copy = { ...old, ...about };
    } else {
      const { member, sites, ...snapshot } = data;
      copy = { ...about, etag: headers.etag ?? null, snapshot };
      await setAccount({ member, sites });
    }
    try {
      if (status === 304 && head?.stamp === old.stamp)
        await store.put(COPY, account.siteId, { ...head, ...about });
      else await writeCopy(store, copy);
      return true;
    } catch {
      setLink({ error: NO_ROOM });
      return false;
    }
  }

  async function downloadSite(signal) {
    const { siteId } = account;
    const old = copy;
    // Only what was acknowledged before the request left is sure to be in its answer. Later work stays
    // laid over the copy, so a slow download never hides it.
    const includes = outbox.steps().flatMap(({ step }) => (step.reply ? step.stamp : []));
    const readHead = () => store.read(COPY, siteId).catch(() => undefined);
    const headBefore = await readHead();
    const headers = old?.etag ? { 'If-None-Match': old.etag } : {};
    const response = await get(`/sites/${siteId}/snapshot`, snapshotShape, { signal, headers });

    const { stored, overtaken } = await store.inTurn(async () => {
      const head = await readHead();
      if (signal.aborted || siteId !== account.siteId) return {};
      if (head && head.stamp !== headBefore?.stamp) return { overtaken: true };
      return { stored: (await adopt(response, { old, head, includes })) && copy };
    });
    // Another tab stored a copy meanwhile, and there is no telling which of the two is newer.
    if (overtaken) await downloadSite(signal);
    if (stored) await onStored(stored);
  }

  async function downloadActive(signal) {
    if (!account.siteId) return downloadAccount(signal);
    try {
      await downloadSite(signal);
    } catch (error) {
      if (error.offline || ![403, 404].includes(error.status)) throw error;
      await downloadAccount(signal);
      setLink({ error: error.message });
    }
  }

  // A copy that gave up its room to unsent work is stored again as soon as it fits.
  const restoreCopy = () =>
    store.inTurn(async () => {
      if (copy && !(await store.read(COPY, account.siteId))) await writeCopy(store, copy);
    });

  return {
    account: () => account,
    copy: () => copy,
    link: () => link,
    setLink,
    saveAccount: () => store.inTurn(saveAccount),

    /** Resolves to `{reached, retryAfterMs}`, and never rejects. */
    async download(signal) {
      try {
        await downloadActive(signal);
        return { reached: true };
      } catch (error) {
        if (signal.aborted) return { reached: false };
        setLink({ reachable: !error.offline, error: error.offline ? null : error.message });
        await restoreCopy().catch(() => setLink({ error: NO_ROOM }));
        return { reached: false, retryAfterMs: error.retryAfterMs };
      } finally {
        onChange();
      }
    },

    selectSite: (siteId) =>
      store.inTurn(async () => {
        if (siteId !== account.siteId) copy = await readCopy(store, siteId);
        setLink({ error: null });
        await setAccount({ siteId });
      }),

    /** Takes up a copy that another tab stored. */
    reload: (siteId) =>
      store.inTurn(async () => {
        if (siteId === account.siteId) copy = (await readCopy(store, siteId)) ?? copy;
        onChange();
      }),
  };
}
