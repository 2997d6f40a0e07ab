// Finds the font that has a character. A file is opened only when a form needs it.
import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const require = createRequire(import.meta.url);

const WEIGHTS = { regular: { wght: 400, name: '400Regular' }, bold: { wght: 700, name: '700Bold' } };

// Their letters join, stack or change places, which only the script's own font can work out.
const SHAPED_SCRIPTS = [
  ...['Arabic', 'Bengali', 'Devanagari', 'Hebrew', 'Khmer'],
  ...['Lao', 'Myanmar', 'Sinhala', 'Tamil', 'Thai'],
].map((script) => ({ name: script.toLowerCase(), letters: new RegExp(`\\p{Script=${script}}`, 'u') }));

const HANGUL = /\p{Script=Hangul}/u;

// Each comes in many small files, with a list of the characters in each.
const LARGE_FAMILIES = ['noto-sans-sc', 'noto-emoji'];

/** Gives a function that makes each of its results once. Its arguments are words. */
function remembering(make) {
  const made = new Map();
  return (...words) => {
    const key = words.join(' ');
    if (!made.has(key)) made.set(key, make(...words));
    return made.get(key);
  };
}

/** fontkit would give a Bengali vowel its word-opening form in the middle of a word too. */
function mendBengali(font) {
  const layout = font.layout.bind(font);
  font.layout = (word) => {
    const [run, opening] = [layout(word, { init: false }), layout(word)];
    [run.glyphs[0], run.positions[0]] = [opening.glyphs[0], opening.positions[0]];
    return run;
  };
}

const openMain = remembering((family, fileName, weight) => {
  const { name } = WEIGHTS[weight];
  const font = openSync(require.resolve(`@expo-google-fonts/${family}/${name}/${fileName}_${name}.ttf`));
  const layout = font.layout.bind(font);
  // One glyph to a character keeps the text searchable. Set here, as PDFKit caches no run given features.
  font.layout = (text) => layout(text, { ccmp: false, liga: false });
  return font;
});

// A WOFF2 file is unpacked whole, to about a megabyte, so both weights share one.
const openVariable = remembering((family, part) =>
  openSync(require.resolve(`@fontsource-variable/${family}/files/${family}-${part}-wght-normal.woff2`)),
);

const openPart = remembering((family, part, weight) => {
  const font = openVariable(family, part).getVariation({ wght: WEIGHTS[weight].wght });
  // PDFKit takes two weights of one file for the same font, unless their names differ.
  Object.defineProperty(font, 'postscriptName', { value: `${family}-${part}-${weight}` });
  if (part === 'bengali') mendBengali(font);
  return font;
});

const shapedFont = ({ name }, weight) => ({
  font: openPart(`noto-sans-${name}`, name, weight),
  isShaped: true,
});

/** Each part of a family, with a pattern for its characters made from a list such as "U+4e00-4e03,U+4e07". */
const partsOf = remembering((family) =>
  Object.entries(require(`@fontsource-variable/${family}/unicode.json`)).map(([part, ranges]) => ({
    part: part.replace(/[[\]]/g, ''),
    characters: new RegExp(`[${ranges.replace(/U\+|,/g, ' ').replace(/ *(\w+)/g, '\\u{$1}')}]`, 'u'),
  })),
);

const latinFonts = {};

/** Asked for at every word of a form, so it has a quicker memory of its own. */
export const latinFont = (weight) => (latinFonts[weight] ??= openMain('noto-sans', 'NotoSans', weight));

function* candidatesFor(text, weight) {
  const script = SHAPED_SCRIPTS.find(({ letters }) => letters.test(text));
  if (script) return yield shapedFont(script, weight);
  yield { font: latinFont(weight) };
  yield { font: openMain('noto-sans-jp', 'NotoSansJP', weight) };
  if (HANGUL.test(text)) yield { font: openMain('nanum-gothic', 'NanumGothic', weight) };
  for (const family of LARGE_FAMILIES) {
    for (const { part, characters } of partsOf(family)) {
      if (characters.test(text)) yield { font: openPart(family, part, weight) };
    }
  }
  // Signs that belong to no one script, such as the Arabic comma.
  for (const other of SHAPED_SCRIPTS) yield shapedFont(other, weight);
}

/** `{font, isShaped}` for a character and its marks, if one font has them all. `weight` is regular or bold. */
export const fontFor = remembering((text, weight) => {
  const codePoints = Array.from(text.replace(/\p{Variation_Selector}/gu, ''), (each) => each.codePointAt(0));
  for (const candidate of candidatesFor(text, weight)) {
    if (codePoints.every((codePoint) => candidate.font.hasGlyphForCodePoint(codePoint))) return candidate;
  }
  return undefined;
});
