// A PDF has no font fallback, so text is cut into runs by the font that has each character.
import { LineBreaker } from 'linebreak';
import {
  CHARACTERS,
  RIGHT_TO_LEFT,
  UNITS,
  inPageOrder,
  lettersInPageOrder,
  withoutIsolates,
} from './direction.js';
import { fontFor, latinFont } from './fonts.js';

export const UNPRINTABLE = '\ufffd';

// Nearly all of most forms: the Latin font has each of these, and none needs tidying.
const PLAIN = /^[ -~·–]*$/;

// NFC would swap these kanji, which are mostly used in names, for their common forms.
const NOT_NAME_KANJI = /[^\uf900-\ufaff\u{2f800}-\u{2fa1f}]+/gu;

// Kept are joiners, isolates and a kanji's variation selector. A skin tone can't show in black and white.
const UNSEEN =
  /(?![\p{Join_C}\u2068\u2069]|(?<=\p{Ideographic})\p{Variation_Selector})[\p{DI}\p{Emoji_Modifier}]/gu;

// Thai and its neighbours put no spaces between words, which only the first of these can find.
const SPLITTERS = ['word', 'grapheme'].map((granularity) => new Intl.Segmenter('en', { granularity }));

const ON_BASELINE = { lineBreak: false, baseline: 'alphabetic' };

const tidy = (text) =>
  text
    .replace(NOT_NAME_KANJI, (part) => part.normalize('NFC'))
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(UNSEEN, '')
    .trim();

/** A character and its marks in one font if there is one, or else each part in whichever font has it. */
function* piecesByFont(text, weight) {
  for (const character of text.match(CHARACTERS) ?? []) {
    const found = fontFor(character, weight);
    if (found) {
      yield { ...found, text: character };
      continue;
    }
    for (const part of character.replace(/\p{DI}/gu, '')) {
      const own = fontFor(part, weight);
      yield own ? { ...own, text: part } : { font: latinFont(weight), text: UNPRINTABLE };
    }
  }
}

function runsOf(text, bold) {
  const weight = bold ? 'bold' : 'regular';
  if (PLAIN.test(text)) return [{ font: latinFont(weight), text }];
  const visible = withoutIsolates(text);
  return (RIGHT_TO_LEFT.test(visible) ? visible.match(UNITS) : [visible]).flatMap((unit) => {
    const runs = [];
    for (const piece of piecesByFont(unit, weight)) {
      if (runs.at(-1)?.font === piece.font) runs.at(-1).text += piece.text;
      else runs.push(piece);
    }
    return RIGHT_TO_LEFT.test(unit) ? runs.reverse() : runs;
  });
}

/** Measures, wraps and draws text in a PDFKit document. A style is `{size, bold}`. */
export function createTypesetter(doc) {
  const widthOfRun = (run, size) => doc.font(run.font, size).widthOfString(run.text);

  const widthOf = (text, { size, bold }) =>
    runsOf(text, bold).reduce((sum, run) => sum + widthOfRun(run, size), 0);

  function* splitToFit(text, width, style, [splitter, ...finer]) {
    if (!splitter || widthOf(text.trimEnd(), style) <= width) return yield text;
    for (const { segment } of splitter.segment(text)) yield* splitToFit(segment, width, style, finer);
  }

  /** The pieces between which a line may end. A word wider than the line may end anywhere. */
  function* piecesOf(paragraph, width, style) {
    const breaker = new LineBreaker(paragraph);
    for (let start = 0, next; (next = breaker.nextBreak()); start = next.position) {
      yield* splitToFit(paragraph.slice(start, next.position), width, style, SPLITTERS);
    }
  }

  function breakLines(paragraph, width, style) {
    if (widthOf(paragraph, style) <= width) return [paragraph];
    const lines = [''];
    let used = 0;
    for (const piece of piecesOf(paragraph, width, style)) {
      if (used > 0 && piece.trim() && used + widthOf(piece.trimEnd(), style) > width) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(piece, style);
    }
    return lines;
  }

  function wrapParagraph(paragraph, width, style) {
    const lines = breakLines(paragraph, width, style);
    return RIGHT_TO_LEFT.test(paragraph) ? inPageOrder(lines) : lines.map((line) => line.trimEnd());
  }

  return {
    widthOf,

    wrap: (text, width, style) =>
      (PLAIN.test(text) ? [text] : tidy(text).split(/\s*\n\s*/)).flatMap((paragraph) =>
        wrapParagraph(paragraph, width, style),
      ),

    /** Draws one line on the baseline `y`. Says whether it held a character that no font has. */
    draw({ text, x, y, size, bold }) {
      const runs = runsOf(text, bold);
      let left = x;
      for (const run of runs) {
        // Shaped glyphs no longer spell their text, so it is given too, for searching and copying.
        if (run.isShaped) doc.markContent('Span', { actual: lettersInPageOrder(run.text) });
        doc.font(run.font, size).text(run.text, left, y, ON_BASELINE);
        if (run.isShaped) doc.endMarkedContent();
        left = doc.x;
      }
      return runs.some((run) => run.text.includes(UNPRINTABLE));
    },
  };
}
