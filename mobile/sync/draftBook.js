import memoizeOne from 'memoize-one';
import { DRAFT } from '../database/drafts.js';
import { newStamp } from '../database/entries.js';
import { createOrder } from './inOrder.js';

/**
 * The user's drafts. They change in memory at once. A draft is written whole and without being read, so
 * it needs no turn, and in a browser it is in storage before the tap's task ends.
 */
export function createDraftBook({ store, clock, entries: loaded, mayReopen, onChange }) {
  let entries = new Map(loaded.map((entry) => [entry.draft.id, entry]));
  // The id and `edit_id` of each draft that was submitted or discarded, and the stamps of those ended here.
  const ended = new Set();
  const unwritten = new Set();
  const inOrder = createOrder();

  function set(id, entry) {
    if (!entry) ended.add(id).add(entries.get(id)?.draft.edit_id ?? id);
    entries = new Map(entries);
    if (entry) entries.set(id, entry);
    else entries.delete(id);
    onChange();
  }

  /** A returned inspection is edited under its old id, so each opening of it has an `edit_id` of its own. */
  function isOver({ id, edit_id }) {
    if (ended.has(edit_id)) return true;
    return ended.has(id) && !entries.has(id) && !(edit_id && mayReopen(id));
  }

  // Each write stores the draft as it is by then, so a burst of taps on slow storage costs two writes.
  function change(id, entry) {
    set(id, entry);
    unwritten.add(id);
    return inOrder(id, async () => {
      if (!unwritten.has(id)) return;
      const latest = entries.get(id);
      await (latest ? store.writeAtOnce(DRAFT, id, latest) : store.remove(DRAFT, id));
      if (entries.get(id) === latest) unwritten.delete(id);
    });
  }

  function finish(id) {
    if (entries.has(id)) ended.add(entries.get(id).stamp);
    return change(id, undefined);
  }

  const listEntries = memoizeOne((map) => [...map.values()]);
  const listDrafts = memoizeOne((map) => listEntries(map).map((entry) => entry.draft));

  return {
    entries: () => listEntries(entries),
    list: () => listDrafts(entries),
    stampOf: (id) => entries.get(id)?.stamp,
    finish,

    async save(draft) {
      if (isOver(draft)) return;
      const life = entries.get(draft.id) ?? {
        stamp: newStamp(),
        started_at: new Date(clock.now()).toISOString(),
      };
      await change(draft.id, { ...life, draft });
    },

    /** Takes up another tab's change, unless that tab saved a draft before it heard that this one ended it. */
    reload: (id) =>
      inOrder(id, async () => {
        const stored = await store.read(DRAFT, id);
        if (unwritten.has(id)) return;
        if (ended.has(stored?.stamp)) await store.remove(DRAFT, id);
        else set(id, stored);
      }),
  };
}
