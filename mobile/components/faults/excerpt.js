import { leadingReport } from '@eqi/core/faults';

const MAX_CHARACTERS = 80;

/** The start of a fault's present comment on one line, for a row, badge or button. Fault Detail has it whole. */
export function excerptOf(fault) {
  const characters = [...leadingReport(fault).comment.replace(/\s+/g, ' ')];
  return characters.slice(0, MAX_CHARACTERS).join('') + (characters.length > MAX_CHARACTERS ? '…' : '');
}
