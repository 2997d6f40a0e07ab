// A bulk check is one ordinary pre-use sheet for each machine (see sheet.js), tied together by `bulk_id`.
import { answerOf, setResult } from './sheet.js';

/** Why a machine can't be selected, or null. `check` is the pre-use record that counts for it today, if any. */
export function findBulkObstacle(machine, check) {
  if (machine.status === 'out_of_service') return 'Out of service';
  return check ? 'Already checked today' : null;
}

export const joinBulk = (sheet, bulkId) => ({ ...sheet, method: 'bulk', bulk_id: bulkId });

/** "All OK" never invents a reading, and never passes an item that has an open fault. */
export const needsOwnAnswer = (item, openFaults) =>
  item.answer === 'number' || openFaults.some((fault) => fault.item_id === item.id);

/** The items that "All OK" would answer. An answer that was already given stays. */
export const findPassable = (sheet, openFaults) =>
  sheet.items.filter((item) => answerOf(sheet, item).result === null && !needsOwnAnswer(item, openFaults));

export const passAll = (sheet, openFaults, now) =>
  findPassable(sheet, openFaults).reduce((passed, item) => setResult(passed, item, 'ok', { now }), sheet);
