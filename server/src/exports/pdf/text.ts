import { botanicalParts } from '@stockbed/domain';
import type { Font, Pdf } from './document';

// PDFKit cannot measure text that changes font midway, as a botanical name does, and a row's
// height must be known before the row is drawn. So lines are broken here.

interface Run {
  text: string;
  font: Font;
}

export interface TextStyle {
  font: 'regular' | 'strong';
  size: number;
  color: string;
  /** Text that needs more lines ends in an ellipsis. The default is one. */
  maxLines?: number;
}

export interface Paragraph {
  runs: Run[];
  style: TextStyle;
}

/** Paragraphs broken into lines of a known width, ready to draw. */
export interface TextBlock {
  lines: Paragraph[];
  width: number;
  height: number;
}

export type Alignment = 'left' | 'right';

const LINE_HEIGHT = 1.28;
const ITALIC_OF = { regular: 'italic', strong: 'strongItalic' } as const;

const onOneLine = (text: string) => text.normalize().replace(/[\s\p{Cc}]+/gu, ' ');

export function plain(text: string | null, style: TextStyle): Paragraph {
  return { runs: text ? [{ text: onOneLine(text), font: style.font }] : [], style };
}

export function botanical(name: string | null, style: TextStyle): Paragraph {
  const runs = botanicalParts(onOneLine(name ?? '')).map(({ text, italic }) => ({
    text,
    font: italic ? ITALIC_OF[style.font] : style.font,
  }));
  return { runs, style };
}

export const widthOf = (pdf: Pdf, runs: Run[], size: number) =>
  runs.reduce((sum, run) => sum + pdf.font(run.font).fontSize(size).widthOfString(run.text), 0);

/** The pieces that a line may end after: words, or the letters of a word wider than the line. */
function piecesOf(pdf: Pdf, { runs, style }: Paragraph, width: number): Run[] {
  return runs
    .flatMap(({ text, font }) => text.split(/(?<= )/).map((word) => ({ text: word, font })))
    .flatMap((word) =>
      widthOf(pdf, [word], style.size) > width
        ? Array.from(word.text, (letter) => ({ ...word, text: letter }))
        : word,
    );
}

function withEllipsis(pdf: Pdf, line: Run[], style: TextStyle, width: number): Run[] {
  const ended = [...line, { text: '…', font: style.font }];
  while (ended.length > 1 && widthOf(pdf, ended, style.size) > width) ended.splice(-2, 1);
  return ended;
}

function breakLines(pdf: Pdf, paragraph: Paragraph, width: number): Run[][] {
  const { size, maxLines = 1 } = paragraph.style;
  const full: Run[][] = [];
  let line: Run[] = [];
  let used = 0;
  for (const piece of piecesOf(pdf, paragraph, width)) {
    const pieceWidth = widthOf(pdf, [piece], size);
    if (used + pieceWidth > width) {
      if (full.length + 1 === maxLines) {
        return [...full, withEllipsis(pdf, line, paragraph.style, width)];
      }
      full.push(line);
      line = [];
      used = 0;
    }
    line.push(piece);
    used += pieceWidth;
  }
  return line.length > 0 ? [...full, line] : full;
}

function joinRuns(pieces: Run[]): Run[] {
  const runs: Run[] = [];
  for (const piece of pieces) {
    const last = runs.at(-1);
    if (last?.font === piece.font) last.text += piece.text;
    else runs.push({ ...piece });
  }
  return runs;
}

export function layOut(pdf: Pdf, paragraphs: Paragraph[], width: number): TextBlock {
  const lines = paragraphs.flatMap((paragraph) =>
    breakLines(pdf, paragraph, width).map((line) => ({ ...paragraph, runs: joinRuns(line) })),
  );
  const height = lines.reduce((sum, line) => sum + line.style.size * LINE_HEIGHT, 0);
  return { lines, width, height };
}

export function drawText(
  pdf: Pdf,
  block: TextBlock,
  left: number,
  top: number,
  align: Alignment = 'left',
) {
  let y = top;
  for (const { runs, style } of block.lines) {
    let x = align === 'left' ? left : left + block.width - widthOf(pdf, runs, style.size);
    pdf.fillColor(style.color);
    for (const run of runs) {
      pdf.font(run.font).fontSize(style.size).text(run.text, x, y, { lineBreak: false });
      x = pdf.x;
    }
    y += style.size * LINE_HEIGHT;
  }
}
