import { deflateSync, inflateSync } from 'node:zlib';

export const MARGIN = 30;
export const SMALL = { size: 7 };

const FOOTER_HEIGHT = 12;
const TITLE = { size: 14, bold: true };
const SUBTITLE = { size: 9 };

export const lineHeightOf = ({ size }) => size * 1.32;

/**
 * A form's pages as lists of marks to draw. Nothing is drawn until the page count is known, and a
 * finished page is kept deflated, so that thousands fit in a few megabytes.
 *
 * `y` is the top of the free space on the open page, which ends at `bottom`.
 */
export function createPages({ width, height, heading, typesetter }) {
  const finished = [];
  let marks = null;

  function finishPage() {
    if (marks) finished.push(deflateSync(JSON.stringify(marks), { level: 1 }));
    marks = null;
  }

  const pages = {
    typesetter,
    width: width - 2 * MARGIN,
    bottom: height - MARGIN - FOOTER_HEIGHT,
    y: 0,

    /** `lines` come from the typesetter's `wrap`. */
    addLines(lines, x, top, style, centredIn) {
      lines.forEach((text, index) => {
        if (!text) return;
        const indent = centredIn ? (centredIn - typesetter.widthOf(text, style)) / 2 : 0;
        const y = top + index * lineHeightOf(style) + style.size;
        marks.texts.push({ text, x: x + indent, y, size: style.size, bold: style.bold });
      });
    },

    addRule: (...ends) => marks.rules.push(ends),
    addShade: (...box) => marks.shades.push(box),
    addQrCode: (code) => marks.qrCodes.push(code),

    addParagraph(text, style, gapAfter = 0) {
      const lines = typesetter.wrap(text, pages.width, style);
      pages.addLines(lines, MARGIN, pages.y, style);
      pages.y += lines.length * lineHeightOf(style) + gapAfter;
    },

    startPage() {
      finishPage();
      marks = { shades: [], rules: [], qrCodes: [], texts: [] };
      pages.y = MARGIN - 6;
      pages.addParagraph(heading.title, TITLE, 1);
      pages.addParagraph(heading.subtitle, SUBTITLE, 9);
    },

    /** Ends the layout, and gives each page's marks with its number and the page count. */
    *finish() {
      finishPage();
      for (const [index, page] of finished.entries()) {
        yield { ...JSON.parse(inflateSync(page)), number: index + 1, count: finished.length };
      }
    },
  };
  return pages;
}
