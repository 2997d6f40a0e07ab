import { labelPayload } from '@eqi/core/labels';
import { formatDay } from '@eqi/core/periods';
import { MACHINE_COLUMNS } from './answerRows.js';
import { MARGIN, lineHeightOf } from './pdf/pages.js';
import { addNotice } from './pdf/table.js';

const ACROSS = 2;
const DOWN = 5;
const CODE_SIZE = 120;
const INSET = 5;
const NAME_SIZES = [11, 9, 8, 7, 6, 5];
const ONE_LINE_SIZES = [30, 26, 22, 19, 16];
const WRAPPED_SIZES = [16, 14, 12, 10, 8, 7];

/** A label is for a machine that is at the site now, whatever period was asked for. */
function machinesToLabel({ machines, site, request }) {
  const isChosen = ({ qr_code }) => request.qrCodes?.includes(qr_code) ?? true;
  return machines.filter((machine) => machine.site_id === site.id && !machine.retired && isChosen(machine));
}

/** The text at the first of `sizes` at which it fits the box, or else at the last. */
function fit({ typesetter }, text, { sizes, bold, width, height }) {
  let block;
  for (const size of sizes) {
    const style = { size, bold };
    const lines = typesetter.wrap(text, width, style);
    block = { lines, style, height: lines.length * lineHeightOf(style) };
    if (block.height <= height) break;
  }
  return block;
}

/** The words have a box of their own beside the code's clear margin, so no length can reach the code. */
function addLabel(pages, machine, { x, y, width, height }) {
  pages.addRule(x, y, x + width, y);
  pages.addRule(x, y + height, x + width, y + height);
  for (const side of [x, x + width]) pages.addRule(side, y, side, y + height);
  const payload = labelPayload(machine.qr_code);
  pages.addQrCode({ payload, x: x + INSET, y: y + (height - CODE_SIZE) / 2, size: CODE_SIZE });

  const left = x + INSET + CODE_SIZE;
  const box = { width: x + width - 2 * INSET - left, height: height - 2 * INSET };
  const fitsOneLine = (size) => pages.typesetter.widthOf(machine.mgmt_no, { size, bold: true }) <= box.width;
  const sizes = [...ONE_LINE_SIZES.filter(fitsOneLine), ...WRAPPED_SIZES];
  const number = fit(pages, machine.mgmt_no, { ...box, sizes, bold: true, height: box.height * 0.6 });
  const name = fit(pages, machine.name, { ...box, sizes: NAME_SIZES, height: box.height - number.height });
  const top = y + (height - number.height - name.height) / 2;
  pages.addLines(number.lines, left, top, number.style);
  pages.addLines(name.lines, left, top + number.height, name.style);
}

export const labelSheet = {
  landscape: false,

  describePeriod: ({ today }) => `Machines on site, ${formatDay(today)}`,

  layOut(pages, source) {
    const machines = machinesToLabel(source);
    if (machines.length === 0) addNotice(pages, 'There are no machines to label at this site.');
    machines.forEach((machine, index) => {
      const place = index % (ACROSS * DOWN);
      if (place === 0) pages.startPage();
      const [width, height] = [pages.width / ACROSS, (pages.bottom - pages.y) / DOWN];
      const [x, y] = [MARGIN + (place % ACROSS) * width, pages.y + Math.floor(place / ACROSS) * height];
      addLabel(pages, machine, { x, y, width, height });
    });
  },

  csv: (source) => ({
    records: machinesToLabel(source).map((machine) => ({ machine })),
    columns: { ...MACHINE_COLUMNS, 'QR code text': ({ machine }) => labelPayload(machine.qr_code) },
  }),
};
