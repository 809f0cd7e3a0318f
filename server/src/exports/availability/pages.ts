import type { Category, Listing } from '@stockbed/domain';
import { PALETTE } from '../../look';
import { categoryOf } from '../catalogueOrder';
import { writePdf, type Pdf } from '../pdf/document';
import { drawText, layOut, plain } from '../pdf/text';
import type { Catalogue } from './catalogue';
import { pageColumns, type PageColumn } from './columns';
import { drawFooters, drawLetterhead } from './letterhead';
import { contentWidth, MARGIN, TYPE } from './style';
import type { Thumbnails } from './thumbnails';

const PHOTO_SIDE = 42;
const PHOTO_GAP = 10;
const RADIUS = 4;
const INSET = 6;
const ROW_PADDING = 4;
const SECTION_GAP = 16;
const CATEGORY_HEIGHT = 22;
const TITLES_HEIGHT = 17;
const HEADING_HEIGHT = CATEGORY_HEIGHT + TITLES_HEIGHT;
const FOOTER_CLEARANCE = 10;

/** A category's name above the column titles. */
function drawHeading(pdf: Pdf, name: string, columns: PageColumn[], top: number) {
  drawText(pdf, layOut(pdf, [plain(name, TYPE.category)], contentWidth(pdf)), MARGIN, top);
  const bandTop = top + CATEGORY_HEIGHT;
  pdf.roundedRect(MARGIN, bandTop, contentWidth(pdf), TITLES_HEIGHT, RADIUS).fill(PALETTE.tint);
  for (const { title, left, width, align } of columns) {
    const block = layOut(pdf, [plain(title.toUpperCase(), TYPE.columnTitle)], width);
    drawText(pdf, block, left, bandTop + (TITLES_HEIGHT - block.height) / 2, align);
  }
}

function layOutRow(pdf: Pdf, listing: Listing, columns: PageColumn[], thumbnails: Thumbnails) {
  const photo = thumbnails.get(listing.photos[0]?.key ?? '');
  const cells = columns.map((column) => ({
    column,
    block: layOut(pdf, column.text(listing), column.width),
  }));
  const tallest = Math.max(photo ? PHOTO_SIDE : 0, ...cells.map(({ block }) => block.height));
  return { photo, cells, height: tallest + 2 * ROW_PADDING };
}

function drawRow(pdf: Pdf, { photo, cells, height }: ReturnType<typeof layOutRow>, top: number) {
  if (photo) {
    const photoTop = top + (height - PHOTO_SIDE) / 2;
    pdf.save().roundedRect(MARGIN, photoTop, PHOTO_SIDE, PHOTO_SIDE, RADIUS).clip();
    pdf.image(photo, MARGIN, photoTop, { width: PHOTO_SIDE }).restore();
  }
  for (const { column, block } of cells) {
    drawText(pdf, block, column.left, top + (height - block.height) / 2, column.align);
  }
  pdf.rect(MARGIN, top + height, contentWidth(pdf), 0.5).fill(PALETTE.border);
}

/** A row is never split, and a heading never ends a page. */
function drawListings(pdf: Pdf, catalogue: Catalogue, thumbnails: Thumbnails, top: number) {
  const { words } = catalogue;
  const left = MARGIN + (thumbnails.size > 0 ? PHOTO_SIDE + PHOTO_GAP : INSET);
  const columns = pageColumns(pdf, catalogue, left, pdf.page.width - MARGIN - INSET);
  const bottom = pdf.page.height - MARGIN - FOOTER_CLEARANCE;
  let y = top;
  let previous: Category | undefined;

  for (const listing of catalogue.listings) {
    const row = layOutRow(pdf, listing, columns, thumbnails);
    const category = categoryOf(listing);
    const name = words.categories[category];
    const opensCategory = category !== previous;
    const opensPage = y + (opensCategory ? SECTION_GAP + HEADING_HEIGHT : 0) + row.height > bottom;

    if (opensPage) pdf.addPage();
    if (opensCategory) pdf.outline.addItem(name);
    if (opensPage || opensCategory) {
      const headingTop = opensPage ? MARGIN : y + SECTION_GAP;
      drawHeading(pdf, opensCategory ? name : words.continued(name), columns, headingTop);
      y = headingTop + HEADING_HEIGHT;
    }
    drawRow(pdf, row, y);
    y += row.height;
    previous = category;
  }
}

export function writePages(catalogue: Catalogue, thumbnails: Thumbnails) {
  const { supplier, words, longDate, listings, paper, language } = catalogue;
  const title = [supplier.name, words.availabilityList, longDate].join(' · ');
  return writePdf({ paper, language, title, author: supplier.name }, (pdf) => {
    const top = drawLetterhead(pdf.addPage(), catalogue);
    drawListings(pdf, catalogue, thumbnails, top);
    if (listings.length === 0) {
      const notice = layOut(pdf, [plain(words.nothingInStock, TYPE.body)], contentWidth(pdf));
      drawText(pdf, notice, MARGIN, top + SECTION_GAP);
    }
    drawFooters(pdf, catalogue);
  });
}
