import {
  describeSize,
  LABEL_STOCKS,
  labelCode,
  labelsPerSheet,
  type LabelOrder,
  type Listing,
  type Paper,
  type Units,
} from '@stockbed/domain';
import QRCode from 'qrcode';
import { parseListing } from '../listings/records';
import { writePdf, type Pdf } from './pdf/document';
import { plantNames } from './pdf/plantNames';
import { drawText, layOut, plain, type TextStyle } from './pdf/text';
import type { Job } from './stock';
import { WORDING } from './wording';

const INCH = 72;
const MM = INCH / 25.4;

/** In points. Rows touch, and the grid is centred on the page. `code` is the QR code's side. */
const GEOMETRY = {
  a4: { width: 63.5 * MM, height: 38.1 * MM, gutter: 2.54 * MM, code: 60 },
  letter: { width: 2.625 * INCH, height: INCH, gutter: 0.125 * INCH, code: 56 },
} satisfies Record<Paper, object>;

/** Four modules of blank around the code, which also absorbs a printer's drift. */
const QUIET_ZONE = 7.5;
const MIN_TEXT_INSET = 4;

/** Type is set as large as fits the label. The smallest always does, by cutting long text short. */
const LARGER_TYPE = [10, 9, 8, 7].map((size) => ({ size, maxLines: Infinity }));
const SMALLEST_TYPE = { size: 6.5, maxLines: 2 };

/** Where a sheet's label number `slot` starts, counting across and then down from 0. */
function cornerOf(pdf: Pdf, paper: Paper, slot: number) {
  const { columns, rows } = LABEL_STOCKS[paper];
  const { width, height, gutter } = GEOMETRY[paper];
  const left = (pdf.page.width - columns * width - (columns - 1) * gutter) / 2;
  const top = (pdf.page.height - rows * height) / 2;
  return {
    x: left + (slot % columns) * (width + gutter),
    y: top + Math.floor(slot / columns) * height,
  };
}

/** Drawn as shapes, so that it is sharp on any printer. */
function drawCode(pdf: Pdf, text: string, x: number, y: number, side: number) {
  // Naming the mode spares a search for the shortest mix of modes, which an id gains nothing from.
  const { size, data } = QRCode.create([{ data: Buffer.from(text), mode: 'byte' }]).modules;
  pdf
    .save()
    .translate(x, y)
    .scale(side / size);
  for (let row = 0; row < size; row++) {
    const modules = data.subarray(row * size, (row + 1) * size).join('');
    for (const dark of modules.matchAll(/1+/g)) pdf.rect(dark.index, row, dark[0].length, 1);
  }
  pdf.fill('black').restore();
}

/** All in black, which fades least outdoors. */
function labelText(listing: Listing, units: Units, type: typeof SMALLEST_TYPE) {
  const name: TextStyle = {
    font: 'strong',
    size: type.size,
    color: 'black',
    maxLines: type.maxLines,
  };
  const detail: TextStyle = { ...name, font: 'regular', size: type.size * 0.85 };
  return [
    ...plantNames(listing, name, detail),
    plain(describeSize(listing, units), { ...detail, font: 'strong' }),
    plain(listing.sku && `SKU ${listing.sku}`, detail),
  ];
}

function fitText(pdf: Pdf, listing: Listing, { paper, units }: LabelOrder) {
  const { width, height, code } = GEOMETRY[paper];
  const room = width - code - 3 * QUIET_ZONE;
  for (const type of LARGER_TYPE) {
    const block = layOut(pdf, labelText(listing, units, type), room);
    if (block.height <= height - 2 * MIN_TEXT_INSET) return block;
  }
  return layOut(pdf, labelText(listing, units, SMALLEST_TYPE), room);
}

function drawLabel(pdf: Pdf, listing: Listing, order: LabelOrder, slot: number) {
  const { height, code } = GEOMETRY[order.paper];
  const { x, y } = cornerOf(pdf, order.paper, slot);
  const text = fitText(pdf, listing, order);
  drawCode(pdf, labelCode(listing.id), x + QUIET_ZONE, y + (height - code) / 2, code);
  drawText(pdf, text, x + code + 2 * QUIET_ZONE, y + (height - text.height) / 2);
}

export function writeLabels({ stock, request: order }: Job<LabelOrder>) {
  const parsed = stock.records.map((record) => parseListing(record));
  const byId = new Map(parsed.map((listing) => [listing.id, listing]));
  const labels = order.listingIds
    .flatMap((id) => byId.get(id) ?? [])
    .flatMap((listing) => Array.from({ length: order.copies }, () => listing));

  const title = WORDING[order.language].labels;
  return writePdf({ ...order, title, author: stock.supplier.name }, (pdf) => {
    labels.forEach((listing, index) => {
      const slot = (order.skip + index) % labelsPerSheet(order.paper);
      if (index === 0 || slot === 0) pdf.addPage();
      drawLabel(pdf, listing, order, slot);
    });
  });
}
