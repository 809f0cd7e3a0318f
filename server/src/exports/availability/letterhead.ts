import type { Address } from '@stockbed/domain';
import { PALETTE } from '../../look';
import type { Pdf } from '../pdf/document';
import { drawText, layOut, plain } from '../pdf/text';
import type { Catalogue } from './catalogue';
import { contentWidth, MARGIN, TYPE } from './style';

const DATE_WIDTH = 175;
const PAGE_NUMBER_WIDTH = 90;
const GAP = 6;
const RULE_HEIGHT = 2;

const joined = (separator: string, parts: (string | null)[]) =>
  parts.filter(Boolean).join(separator);

const addressLines = (address: Address) => [
  joined(', ', [address.addressLine1, address.addressLine2]),
  joined(', ', [address.city, joined(' ', [address.region, address.postcode])]),
];

/** Heads the first page, and gives the height at which it ends. */
export function drawLetterhead(pdf: Pdf, catalogue: Catalogue): number {
  const { supplier, homeSite, words } = catalogue;
  const senderWidth = contentWidth(pdf) - DATE_WIDTH - GAP;
  const contactLines = [...(homeSite ? addressLines(homeSite) : []), supplier.email];
  const onlySite = catalogue.locationId && homeSite ? words.stockAt(homeSite.name) : null;

  const name = layOut(pdf, [plain(supplier.name, TYPE.nursery)], senderWidth);
  const contact = layOut(
    pdf,
    contactLines.map((line) => plain(line, TYPE.address)),
    senderWidth,
  );
  const title = layOut(
    pdf,
    [plain(words.availabilityList.toUpperCase(), TYPE.title), plain(catalogue.longDate, TYPE.date)],
    DATE_WIDTH,
  );
  const terms = layOut(
    pdf,
    [plain(onlySite, TYPE.address), plain(words.pricesIn(supplier.currency), TYPE.address)],
    DATE_WIDTH,
  );

  const right = pdf.page.width - MARGIN - DATE_WIDTH;
  const contactTop = MARGIN + name.height + GAP;
  drawText(pdf, name, MARGIN, MARGIN);
  drawText(pdf, contact, MARGIN, contactTop);
  drawText(pdf, title, right, MARGIN, 'right');
  drawText(pdf, terms, right, contactTop, 'right');

  const ruleTop = contactTop + Math.max(contact.height, terms.height) + 2 * GAP;
  pdf.rect(MARGIN, ruleTop, contentWidth(pdf), RULE_HEIGHT).fill(PALETTE.accent);
  return ruleTop + RULE_HEIGHT;
}

/** Says on every page whose list it is and of what date, since pages get passed on singly. */
export function drawFooters(pdf: Pdf, { supplier, words, longDate }: Catalogue) {
  const { count } = pdf.bufferedPageRange();
  const source = plain([supplier.name, longDate, supplier.email].join(' · '), TYPE.footer);
  const sourceBlock = layOut(pdf, [source], contentWidth(pdf) - PAGE_NUMBER_WIDTH);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    const top = pdf.page.height - MARGIN;
    const number = plain(words.pageOf(page + 1, count), TYPE.footer);
    drawText(pdf, sourceBlock, MARGIN, top);
    drawText(pdf, layOut(pdf, [number], contentWidth(pdf)), MARGIN, top, 'right');
  }
}
