import { buffer } from 'node:stream/consumers';
import type { Paper } from '@stockbed/domain';
import PDFDocument from 'pdfkit';
import { FONT_FILES } from '../../look';

export type Pdf = PDFKit.PDFDocument;

export type Font = keyof typeof FONT_FILES;

interface PdfOptions {
  paper: Paper;
  title: string;
  author: string;
  language: string;
}

/** Runs `draw` on a document with no pages and no margins, and gives the finished file. */
export function writePdf(options: PdfOptions, draw: (pdf: Pdf) => void): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: options.paper,
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    lang: options.language,
    displayTitle: true,
    info: { Title: options.title, Author: options.author, Creator: 'Stockbed' },
  });
  for (const [font, file] of Object.entries(FONT_FILES)) pdf.registerFont(font, file);
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}
