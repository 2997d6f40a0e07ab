import memoizeOne from 'memoize-one';
import { isUnsent, RECORD } from '../database/records.js';
import { createOrder } from './inOrder.js';

/**
 * The user's records. Unlike a draft, a record changes in memory only once storage has the change. The
 * exception is one marked `unsaved`: a stop-use report that storage refused, which is sent from memory.
 */
export function createOutbox({ store, records: loaded, onChange }) {
  let records = new Map(loaded.map((record) => [record.id, record]));
  const inOrder = createOrder();

  function set(id, record) {
    records = new Map(records);
    if (record) records.set(id, record);
    else records.delete(id);
    onChange();
  }

  const listRecords = memoizeOne((map) => [...map.values()]);
  const listSteps = memoizeOne((map) =>
    listRecords(map).flatMap((record) => record.steps.map((step) => ({ record, step }))),
  );
  const listUnsaved = memoizeOne((map) => listRecords(map).filter((record) => record.unsaved));
  const isUnsaved = (id) => records.get(id)?.unsaved;

  async function save(id, record, write = store.write) {
    const { unsaved, ...stored } = record ?? {};
    await (record ? write(RECORD, id, stored) : store.remove(RECORD, id));
    set(id, record && stored);
  }

  /** Starts from the stored record, which another tab may have changed. */
  const changeInTurn = (id, change) =>
    store.inTurn(async () => {
      const before = isUnsaved(id) ? records.get(id) : await store.read(RECORD, id);
      const next = change(before);
      if (next === before) set(id, next);
      else await save(id, next);
    });

  function changeInMemory(id, change) {
    const next = change(records.get(id));
    set(id, next);
    return store.inTurn(() => save(id, next)).catch(() => {});
  }

  /** Stores what `change` makes of a record, or removes it if that is nothing. */
  const update = (id, change) =>
    inOrder(id, () => (isUnsaved(id) ? changeInMemory : changeInTurn)(id, change));

  const reload = (id) => update(id, (record) => record);

  return {
    list: () => listRecords(records),
    steps: () => listSteps(records),
    get: (id) => records.get(id),
    reload,
    update,

    /** Changes each step of a record. A step that becomes nothing is dropped. */
    updateSteps: (id, change) =>
      update(id, (record) => {
        const steps = record?.steps.map(change).filter(Boolean);
        return steps?.length > 0 ? { ...record, steps } : undefined;
      }),

    /** Stores new work, or rejects. No tab is changing a record that doesn't exist yet, so that takes no turn. */
    add: (id, change) =>
      inOrder(id, async () => {
        if (records.has(id) || (await store.read(RECORD, id))) return changeInTurn(id, change);
        const record = change(undefined);
        if (record) await save(id, record, store.writeAtOnce);
      }),

    addUnsaved: (id, change) =>
      inOrder(id, async () => {
        const next = change(records.get(id));
        if (next !== records.get(id)) set(id, { ...next, unsaved: true });
      }),

    /** Offers storage the unsaved records again. Rejects if it refuses one that the server lacks too. */
    async saveUnsaved() {
      for (const { id, steps } of listUnsaved(records)) {
        if (steps.some(isUnsent)) await inOrder(id, () => changeInTurn(id, (kept) => kept && { ...kept }));
        else await reload(id);
      }
    },
  };
}
