import memoizeOne from 'memoize-one';
import { RECORD } from '../database/records.js';

/** The user's records. Unlike a draft, a record changes in memory only once storage has the change. */
export function createOutbox({ store, records: loaded, onChange }) {
  let records = new Map(loaded.map((record) => [record.id, record]));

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

  /**
   * Stores what `change` makes of a record, or removes it if that is nothing. It starts from the stored
   * record, which another tab may have changed.
   */
  const update = (id, change) =>
    store.inTurn(async () => {
      const stored = await store.read(RECORD, id);
      const next = change(stored);
      if (next !== stored) await (next ? store.write(RECORD, id, next) : store.remove(RECORD, id));
      set(id, next);
    });

  /** Changes each step of a stored record. A step that becomes nothing is dropped. */
  const updateSteps = (id, change) =>
    update(id, (record) => {
      const steps = record?.steps.map(change).filter(Boolean);
      return steps?.length > 0 ? { ...record, steps } : undefined;
    });

  return {
    list: () => listRecords(records),
    steps: () => listSteps(records),
    get: (id) => records.get(id),
    reload: (id) => update(id, (record) => record),
    update,
    updateSteps,
  };
}
