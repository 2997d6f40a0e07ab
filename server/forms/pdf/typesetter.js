// A PDF has no font fallback, so text is cut into runs by the first font that has each character.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { LineBreaker } from 'linebreak';

const { resolve } = createRequire(import.meta.url);

const FONT_FILES = {
  latin: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  japanese: '@expo-google-fonts/noto-sans-jp/400Regular/NotoSansJP_400Regular.ttf',
  latinBold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  japaneseBold: '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf',
};

export const UNPRINTABLE = '\ufffd';

const PLAIN = /^[ -~]*$/;
const GRAPHEMES = new Intl.Segmenter();
const ON_BASELINE = { lineBreak: false, baseline: 'alphabetic' };

const tidy = (text) =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .trim();

function openFont(name) {
  const font = openSync(resolve(FONT_FILES[name]));
  const layout = font.layout.bind(font);
  // One glyph to a character keeps the text searchable. Set here, as PDFKit caches no run given features.
  font.layout = (text) => layout(text, { ccmp: false, liga: false });
  return font;
}

/** Measures, wraps and draws text in a PDFKit document. A style is `{size, bold}`. */
export function createTypesetter(doc) {
  const fonts = {};
  const fontNamed = (name) => (fonts[name] ??= openFont(name));

  function runsOf(text, bold) {
    const names = bold ? ['latinBold', 'japaneseBold'] : ['latin', 'japanese'];
    if (PLAIN.test(text)) return [{ font: fontNamed(names[0]), text }];
    const runs = [];
    for (const character of text) {
      const name = names.find((each) => fontNamed(each).hasGlyphForCodePoint(character.codePointAt(0)));
      const font = fontNamed(name ?? names[0]);
      if (runs.at(-1)?.font !== font) runs.push({ font, text: '' });
      runs.at(-1).text += name ? character : UNPRINTABLE;
    }
    return runs;
  }

  const widthOfRun = (run, size) => doc.font(run.font, size).widthOfString(run.text);

  const widthOf = (text, { size, bold }) =>
    runsOf(text, bold).reduce((sum, run) => sum + widthOfRun(run, size), 0);

  /** The pieces between which a line may end. A word wider than the line may end anywhere. */
  function* piecesOf(paragraph, width, style) {
    const breaker = new LineBreaker(paragraph);
    for (let start = 0, next; (next = breaker.nextBreak()); start = next.position) {
      const word = paragraph.slice(start, next.position);
      if (widthOf(word.trimEnd(), style) <= width) yield word;
      else yield* Array.from(GRAPHEMES.segment(word), ({ segment }) => segment);
    }
  }

  function wrapParagraph(paragraph, width, style) {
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
    return lines.map((line) => line.trimEnd());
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
        doc.font(run.font, size).text(run.text, left, y, ON_BASELINE);
        left = doc.x;
      }
      return runs.some((run) => run.text.includes(UNPRINTABLE));
    },
  };
}
