// Reads forms back as their readers' programs would: PDFium is the PDF engine of Chrome and Edge.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const POINTS_PER_INCH = 72;

const pdfium = await PDFiumLibrary.init();

// Left alone, the decoder would fetch its program from another host.
const wasmBinary = await readFile(
  createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm'),
);
prepareZXingModule({ overrides: { wasmBinary } });

async function mapPages(file, read) {
  const document = await pdfium.loadDocument(file);
  const results = [];
  for (const page of document.pages()) results.push(await read(page));
  document.destroy();
  return results;
}

/** Each page's text, with one space between words. */
export const pageTexts = (file) => mapPages(file, (page) => page.getText().replace(/\s+/g, ' ').trim());

export const pageSizes = (file) => mapPages(file, (page) => page.getOriginalSize());

/** Each page as a PNG, in greys, as an office printer gives it. */
export const printPages = (file, dotsPerInch = 150) =>
  mapPages(file, async (page) => {
    const { data, width, height } = await page.render({
      scale: dotsPerInch / POINTS_PER_INCH,
      colorSpace: 'Gray',
    });
    return sharp(data, { raw: { width, height, channels: 1 } })
      .png()
      .toBuffer();
  });

/** The QR codes in a picture, each as `{text, left, top, size}` in pixels. */
export async function findQrCodes(picture) {
  const found = await readBarcodes(picture, { formats: ['QRCode'] });
  return found.map(({ text, position: { topLeft, topRight } }) => ({
    text,
    left: topLeft.x,
    top: topLeft.y,
    size: topRight.x - topLeft.x,
  }));
}

/** A CSV's rows, as objects keyed by its headings. */
export const csvRows = (file) => parse(file, { bom: true, columns: true });

/** Asks for a form such as "monthly.pdf", and gives the reply whatever its status. */
export const requestForm = (person, site, name, params, options) =>
  person.request('GET', `/sites/${site.id}/forms/${name}`, undefined, {
    params,
    responseType: 'arraybuffer',
    ...options,
  });

export async function fetchForm(...asked) {
  const { status, body } = await requestForm(...asked);
  if (status !== 200) throw new Error(`The form was refused with ${status}: ${body}`);
  return body;
}
