import type { Listing } from '@stockbed/domain';
import type { Pdf } from '../pdf/document';
import { plantNames } from '../pdf/plantNames';
import { plain, widthOf, type Alignment, type Paragraph } from '../pdf/text';
import type { Catalogue } from './catalogue';
import { DIMENSIONS } from './dimensions';
import { TYPE } from './style';

interface ColumnContent {
  title: string;
  width: number;
  align?: Alignment;
  text(listing: Listing): Paragraph[];
}

export type PageColumn = ColumnContent & { left: number };

const GUTTER = 10;
const MIN_PRICE_WIDTH = 44;

function sizeText(listing: Listing, { words, units }: Catalogue): Paragraph[] {
  const measured = DIMENSIONS.flatMap(({ field, word, format }) => {
    const value = listing[field];
    return value === null ? [] : `${words[word]} ${format(value, units)}`;
  });
  return [
    plain([listing.containerSize, listing.grade].filter(Boolean).join(' · '), TYPE.body),
    plain(measured.slice(0, 2).join(' · '), TYPE.detail),
    plain(measured[2] ?? null, TYPE.detail),
  ];
}

function priceText({ unitPrice }: Listing, { words, prices }: Catalogue): Paragraph {
  const price = Number(unitPrice);
  return price > 0
    ? plain(prices.format(price), TYPE.lead)
    : plain(words.priceOnRequest, TYPE.detail);
}

/** Fits the longest price, because a figure must never break across lines. */
const priceWidth = (pdf: Pdf, catalogue: Catalogue) =>
  catalogue.listings.reduce((widest, listing) => {
    const { runs, style } = priceText(listing, catalogue);
    return Math.max(widest, Math.ceil(widthOf(pdf, runs, style.size)));
  }, MIN_PRICE_WIDTH);

/** The location has a column only when the listings differ in it. */
function fixedColumns(pdf: Pdf, catalogue: Catalogue): ColumnContent[] {
  const { words, listings, siteName, counts } = catalogue;
  const location: ColumnContent = {
    title: words.location,
    width: 58,
    text: (listing) => [plain(siteName(listing.locationId), TYPE.detail)],
  };
  const hasSeveralSites = new Set(listings.map((listing) => listing.locationId)).size > 1;
  return [
    { title: words.size, width: 122, text: (listing) => sizeText(listing, catalogue) },
    ...(hasSeveralSites ? [location] : []),
    {
      title: words.available,
      width: 44,
      align: 'right',
      text: (listing) => [plain(counts.format(listing.quantity ?? 0), TYPE.body)],
    },
    {
      title: words.price,
      width: priceWidth(pdf, catalogue),
      align: 'right',
      text: (listing) => [priceText(listing, catalogue)],
    },
  ];
}

/** The text columns between `left` and `right`. The plant's name takes what the others leave. */
export function pageColumns(
  pdf: Pdf,
  catalogue: Catalogue,
  left: number,
  right: number,
): PageColumn[] {
  const fixed = fixedColumns(pdf, catalogue);
  const plant: ColumnContent = {
    title: catalogue.words.plant,
    width: fixed.reduce((room, column) => room - column.width - GUTTER, right - left),
    text: (listing) => [
      ...plantNames(listing, TYPE.lead, TYPE.body),
      plain(listing.notes, TYPE.detail),
    ],
  };
  let next = left;
  return [plant, ...fixed].map((column) => {
    const placed = { ...column, left: next };
    next += column.width + GUTTER;
    return placed;
  });
}
