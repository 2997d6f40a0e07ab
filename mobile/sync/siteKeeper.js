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

  function setAccount(change) {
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
    if (account !== before) saveAccount();
  }

  // A failed write loses only the choice of site.
  const saveAccount = () => store.inTurn(() => store.write(ACCOUNT, '', account)).catch(() => {});

  async function get(url, shape, options) {
    const response = await api.get(url, { ...options, timeout: DOWNLOAD_TIMEOUT_MS });
    if (response.status !== 304 && !shape.safeParse(response.data).success) throw new ApiError();
    const clockOffsetMs = clock.now() - Date.parse(response.headers.date);
    setLink({ reachable: true, error: null, clockOffsetMs: clockOffsetMs || 0 });
    return response;
  }

  async function downloadAccount(signal) {
    const { member, sites } = (await get('/me', meShape, { signal })).data;
    const { siteId } = account;
    setAccount({ member, sites });
    if (siteId && !account.siteId) await store.inTurn(() => removeCopy(store.storage, store.owner, siteId));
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
    const { member, sites, ...snapshot } = response.status === 304 ? account : response.data;

    return store.inTurn(async () => {
      const head = await readHead();
      if (signal.aborted || siteId !== account.siteId) return 'dropped';
      if (head && head.stamp !== headBefore?.stamp) return 'overtaken';
      const about = {
        stamp: newStamp(),
        downloadedAt: clock.now(),
        includes: keepIfSame(old?.includes, includes),
      };
      const unchanged = response.status === 304;
      copy = unchanged ? { ...old, ...about } : { ...about, etag: response.headers.etag ?? null, snapshot };
      const saving =
        unchanged && head?.stamp === old.stamp
          ? store.put(COPY, siteId, { ...head, ...about })
          : writeCopy(store, copy);
      setAccount({ member, sites });
      return saving.then(
        () => 'stored',
        () => setLink({ error: NO_ROOM }),
      );
    });
  }

  // A copy that gave up its room to unsent work is stored again as soon as it fits.
  const restoreCopy = () =>
    store.inTurn(async () => {
      if (copy && !(await store.read(COPY, account.siteId))) await writeCopy(store, copy);
    });

  /** Resolves to `{reached, retryAfterMs}`, and never rejects. */
  async function download(signal) {
    try {
      if (!account.siteId) await downloadAccount(signal);
      else {
        const result = await downloadSite(signal).catch(async (error) => {
          if (error.offline || ![403, 404].includes(error.status)) throw error;
          await downloadAccount(signal);
          setLink({ error: error.message });
        });
        // Another tab stored a copy meanwhile, and there is no telling which of the two is newer.
        if (result === 'overtaken') return await download(signal);
        if (result === 'stored' && copy) await onStored(copy);
      }
      return { reached: true };
    } catch (error) {
      if (signal.aborted) return { reached: false };
      setLink({ reachable: !error.offline, error: error.offline ? null : error.message });
      await restoreCopy().catch(() => setLink({ error: NO_ROOM }));
      return { reached: false, retryAfterMs: error.retryAfterMs };
    } finally {
      onChange();
    }
  }

  return {
    account: () => account,
    copy: () => copy,
    link: () => link,
    setLink,
    saveAccount,
    download,

    selectSite: (siteId) =>
      store.inTurn(async () => {
        if (siteId !== account.siteId) copy = await readCopy(store, siteId);
        setLink({ error: null });
        setAccount({ siteId });
      }),

    /** Takes up a copy that another tab stored. */
    reload: (siteId) =>
      store.inTurn(async () => {
        if (siteId === account.siteId) copy = (await readCopy(store, siteId)) ?? copy;
        onChange();
      }),
  };
}
