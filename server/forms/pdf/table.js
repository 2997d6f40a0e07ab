import { MARGIN, SMALL, lineHeightOf } from './pages.js';

const SIZE = 7.5;
const LINE = lineHeightOf({ size: SIZE });
const PADDING = { x: 3, y: 2 };
const HEADING = { size: 10.5, bold: true };
const ROOM_FOR_A_TABLE = 110;
const MAX_LINES_LEFT_BLANK = 12;

const heightOf = (lineCount) => lineCount * LINE + 2 * PADDING.y;

const countLines = (row) => Math.max(1, ...row.map((cell) => cell.lines.length));

/** A page that holds one sentence, for a form with nothing to list. */
export function addNotice(pages, text) {
  pages.startPage();
  pages.addParagraph(text, HEADING);
}

/**
 * Starts a ruled table whose heading, note and header row repeat on each of its pages. It opens a page
 * unless it `follows` another. A column is `{name, share, centred}`: shares divide the page's width. A
 * cell is text, or `{text, bold, shaded}`.
 */
export function startTable(pages, { heading, note, columns, follows = false }) {
  const unit = pages.width / columns.reduce((sum, { share }) => sum + share, 0);
  const boxes = columns.map(({ share, centred }) => ({ width: share * unit, centred }));
  const wholeWidth = [{ width: pages.width }];
  let groupTitle = null;

  const measure = (cells, inBoxes) =>
    cells.map((cell, index) => {
      const { text, bold, shaded } = typeof cell === 'object' && cell ? cell : { text: cell };
      const { width, centred } = inBoxes[index];
      const style = { size: SIZE, bold };
      const lines = text
        ? pages.typesetter.wrap(String(text), centred ? width : width - 2 * PADDING.x, style)
        : [];
      return { width, centred, shaded, style, lines };
    });

  const measureBand = (text) => measure([{ text, bold: true, shaded: true }], wholeWidth);

  function draw(row) {
    const top = pages.y;
    const height = heightOf(countLines(row));
    let x = MARGIN;
    for (const { width, centred, shaded, style, lines } of row) {
      if (shaded) pages.addShade(x, top, width, height);
      pages.addLines(lines, centred ? x : x + PADDING.x, top + PADDING.y, style, centred && width);
      pages.addRule(x, top, x, top + height);
      x += width;
    }
    pages.y += height;
    pages.addRule(x, top, x, pages.y);
    pages.addRule(MARGIN, pages.y, x, pages.y);
  }

  function drawHeader(title) {
    if (heading) pages.addParagraph(title, HEADING, 3);
    if (note) pages.addParagraph(note, SMALL, 4);
    pages.addRule(MARGIN, pages.y, MARGIN + pages.width, pages.y);
    draw(
      measure(
        columns.map(({ name }) => ({ text: name, bold: true, shaded: true })),
        boxes,
      ),
    );
  }

  function turnPage() {
    pages.startPage();
    drawHeader(`${heading} (continued)`);
    if (groupTitle) draw(measureBand(`${groupTitle} (continued)`));
  }

  const room = () => Math.floor((pages.bottom - pages.y - 2 * PADDING.y) / LINE);

  /** A row that does not fit moves whole to the next page. Only a very tall one is split. */
  function place(row) {
    if (countLines(row) > room() && room() < MAX_LINES_LEFT_BLANK) turnPage();
    while (countLines(row) > room()) {
      const fitting = room();
      draw(row.map((cell) => ({ ...cell, lines: cell.lines.splice(0, fitting) })));
      turnPage();
    }
    draw(row);
  }

  if (follows && pages.bottom - pages.y > ROOM_FOR_A_TABLE) pages.y += 14;
  else pages.startPage();
  drawHeader(heading);

  return {
    addRow: (cells) => place(measure(cells, boxes)),

    addNote: (text) => place(measure([text], wholeWidth)),

    /** A title over the rows that follow. It repeats when they run on to another page. */
    startGroup(title) {
      groupTitle = null;
      if (pages.bottom - pages.y < ROOM_FOR_A_TABLE) turnPage();
      place(measureBand(title));
      groupTitle = title;
    },
  };
}

/** A whole table, in which each column's `cell` gives its cell for a record. */
export function addTable(pages, { records, whenEmpty, ...layout }) {
  const table = startTable(pages, layout);
  for (const record of records) table.addRow(layout.columns.map(({ cell }) => cell(record)));
  if (records.length === 0) table.addNote(whenEmpty);
}
