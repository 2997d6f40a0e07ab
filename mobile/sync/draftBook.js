import memoizeOne from 'memoize-one';
import { DRAFT } from '../database/drafts.js';
import { newStamp } from '../database/entries.js';

/** The user's drafts. They change in memory at once, and storage follows in order. */
export function createDraftBook({ store, clock, entries: loaded, mayReopen, onChange }) {
  let entries = new Map(loaded.map((entry) => [entry.draft.id, entry]));
  const finished = new Set();
  const unwritten = new Set();

  function set(id, entry) {
    entries = new Map(entries);
    if (entry) entries.set(id, entry);
    else entries.delete(id);
    finished[entry ? 'delete' : 'add'](id);
    onChange();
  }

  // Each write stores the draft as it is when its turn comes, so an early write can't undo a later one.
  function change(id, entry) {
    set(id, entry);
    unwritten.add(id);
    return store.inTurn(async () => {
      if (!unwritten.has(id)) return;
      const latest = entries.get(id);
      await (latest ? store.write(DRAFT, id, latest) : store.remove(DRAFT, id));
      if (entries.get(id) === latest) unwritten.delete(id);
    });
  }

  const listEntries = memoizeOne((map) => [...map.values()]);
  const listDrafts = memoizeOne((map) => listEntries(map).map((entry) => entry.draft));

  return {
    entries: () => listEntries(entries),
    list: () => listDrafts(entries),
    stampOf: (id) => entries.get(id)?.stamp,

    async save(draft) {
      if (finished.has(draft.id) && !mayReopen(draft.id)) return;
      const life = entries.get(draft.id) ?? {
        stamp: newStamp(),
        started_at: new Date(clock.now()).toISOString(),
      };
      await change(draft.id, { ...life, draft });
    },

    finish: (id) => change(id, undefined),

    /** Takes up another tab's change. */
    reload: (id) =>
      store.inTurn(async () => {
        const stored = await store.read(DRAFT, id);
        if (!unwritten.has(id)) set(id, stored);
      }),
  };
}
