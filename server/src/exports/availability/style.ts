import { PALETTE } from '../../look';
import type { Pdf } from '../pdf/document';
import type { TextStyle } from '../pdf/text';

/** All lengths are in points. */
export const MARGIN = 40;

export const contentWidth = (pdf: Pdf) => pdf.page.width - 2 * MARGIN;

const { accent, ink, muted } = PALETTE;

export const TYPE = {
  nursery: { font: 'strong', size: 22, color: ink, maxLines: 4 },
  title: { font: 'strong', size: 9, color: accent },
  date: { font: 'strong', size: 13, color: ink },
  address: { font: 'regular', size: 9, color: muted, maxLines: 3 },
  category: { font: 'strong', size: 13, color: accent },
  columnTitle: { font: 'strong', size: 7, color: ink },
  lead: { font: 'strong', size: 9.5, color: ink, maxLines: 6 },
  body: { font: 'regular', size: 9, color: ink, maxLines: 6 },
  detail: { font: 'regular', size: 7.5, color: muted, maxLines: 4 },
  footer: { font: 'regular', size: 7.5, color: muted },
} satisfies Record<string, TextStyle>;
