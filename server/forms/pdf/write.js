import { pipeline } from 'node:stream/promises';
import { setImmediate as letStreamFlow } from 'node:timers/promises';
import PDFDocument from 'pdfkit';
import QRCode from 'qrcode';
import { withoutIsolates } from './direction.js';
import { MARGIN, SMALL, createPages } from './pages.js';
import { UNPRINTABLE, createTypesetter } from './typesetter.js';

const PAPER_POINTS = { a4: [595.28, 841.89], letter: [612, 792] };
const QUIET_MODULES = 4;

/** `size` includes the clear margin. Level Q survives dirt, and still fits the smallest QR code. */
function drawQrCode(doc, { payload, x, y, size }) {
  const { modules } = QRCode.create(payload, { errorCorrectionLevel: 'Q' });
  doc
    .save()
    .translate(x, y)
    .scale(size / (modules.size + 2 * QUIET_MODULES));
  modules.data.forEach((isDark, index) => {
    const [row, column] = [Math.floor(index / modules.size), index % modules.size];
    if (isDark) doc.rect(QUIET_MODULES + column, QUIET_MODULES + row, 1, 1);
  });
  doc.fill('black').restore();
}

function drawPage(doc, typesetter, page, footer) {
  if (page.shades.length > 0) {
    for (const box of page.shades) doc.rect(...box);
    doc.fill('#e2e2e2');
  }
  for (const [x1, y1, x2, y2] of page.rules) doc.moveTo(x1, y1).lineTo(x2, y2);
  doc.lineWidth(0.4).stroke('#555555').fillColor('black');
  for (const code of page.qrCodes) drawQrCode(doc, code);
  const lacksGlyphs = page.texts.map(typesetter.draw).includes(true);

  const y = doc.page.height - MARGIN + 2;
  const number = `Page ${page.number} of ${page.count}`;
  const note = lacksGlyphs ? ` · ${UNPRINTABLE} is a character that these fonts lack. The CSV has it.` : '';
  typesetter.draw({ ...SMALL, text: footer + note, x: MARGIN, y });
  typesetter.draw({
    ...SMALL,
    text: number,
    x: doc.page.width - MARGIN - typesetter.widthOf(number, SMALL),
    y,
  });
}

/** Writes the pages that `layOut(pages)` makes to a stream, each with the heading, footer and its number. */
export async function writePdf(output, { paper, landscape, heading, footer, printedAt, layOut }) {
  const [width, height] = landscape ? PAPER_POINTS[paper].toReversed() : PAPER_POINTS[paper];
  const doc = new PDFDocument({
    size: [width, height],
    margin: 0,
    autoFirstPage: false,
    font: null,
    lang: 'en-GB',
    info: {
      Title: heading.title,
      Subject: withoutIsolates(heading.subtitle),
      CreationDate: new Date(printedAt),
    },
  });
  const typesetter = createTypesetter(doc);
  const pages = createPages({ width, height, heading, typesetter });
  await layOut(pages);

  async function drawAll() {
    for (const page of pages.finish()) {
      drawPage(doc.addPage(), typesetter, page, footer);
      await letStreamFlow();
    }
    doc.end();
  }
  await Promise.all([pipeline(doc, output), drawAll()]);
}
