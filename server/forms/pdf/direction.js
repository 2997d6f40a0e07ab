// A PDF is drawn from left to right, so Arabic and Hebrew are put in that order first.
import createBidi from 'bidi-js';

const bidi = createBidi();

export const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}]/u;

export const withoutIsolates = (text) => text.replace(/[\u2068\u2069]/g, '');

/** Each character with the marks and joiners that follow it. */
export const CHARACTERS = /.[\p{M}\p{Join_C}]*/gu;

/**
 * What keeps its own order while a line is rearranged. A font turns and joins the letters of a whole
 * word itself, but would turn a number too, so any other character stands alone.
 */
export const UNITS = new RegExp(
  `(?:(?=\\p{L})(?=[\\p{scx=Arabic}\\p{scx=Hebrew}])${CHARACTERS.source})+|${CHARACTERS.source}`,
  'gu',
);

/** Marks a name or comment that is set among our own words, so that its direction does not spread to them. */
export const isolated = (text) =>
  RIGHT_TO_LEFT.test(text) ? withoutIsolates(text).replace(/.+/g, '\u2068$&\u2069') : text;

/** PDF readers expect a word's letters as they lie on the page, and turn them back themselves. */
export const lettersInPageOrder = (word) => (RIGHT_TO_LEFT.test(word) ? [...word].reverse().join('') : word);

/** A paragraph's lines, which must add up to it, each with its words in their order on the page. */
export function inPageOrder(lines) {
  const paragraph = lines.join('');
  const embedding = bidi.getEmbeddingLevels(paragraph);
  let end = 0;
  return lines.map((line) => {
    const start = end;
    end += line.length;
    const units = new Map();
    for (const { 0: unit, index } of line.trimEnd().matchAll(UNITS)) {
      const isTurned = embedding.levels[start + index] % 2 === 1;
      units.set(start + index, (isTurned && bidi.getMirroredCharacter(unit)) || unit);
    }
    const order = bidi.getReorderedIndices(paragraph, embedding, start, end - 1).slice(start, end);
    return order.map((index) => units.get(index)).join('');
  });
}
