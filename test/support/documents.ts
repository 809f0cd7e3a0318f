import { read, utils } from '@e965/xlsx';
import { PDFiumLibrary, type PDFiumPage } from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import sharp from 'sharp';

/** 216 dots an inch, which is coarser than any office printer. */
const PIXELS_PER_POINT = 3;

/** In points, from the page's top left corner. */
interface Area {
  left: number;
  top: number;
  width: number;
  height: number;
}

async function readPages<Result>(pdf: Uint8Array, readPage: (page: PDFiumPage) => Result) {
  const library = await PDFiumLibrary.init();
  const document = await library.loadDocument(pdf);
  const results = await Promise.all(Array.from(document.pages(), readPage));
  document.destroy();
  library.destroy();
  return results;
}

/** Each page's size in points, its text on one line, and how many pictures it shows. */
export const readPdf = (pdf: Uint8Array) =>
  readPages(pdf, (page) => ({
    size: Object.values(page.getOriginalSize()).map(Math.round),
    text: page.getText().replace(/\s+/g, ' '),
    pictures: [...page.objects()].filter(({ type }) => type === 'image').length,
  }));

/** Renders each page, and gives ways to look at an area of it as a camera would. */
export const printPdf = (pdf: Uint8Array) =>
  readPages(pdf, async (page) => {
    const { data, width, height } = await page.render({ scale: PIXELS_PER_POINT });
    const toPixels = (points: number) => Math.round(points * PIXELS_PER_POINT);
    const crop = (area: Area) =>
      sharp(data, { raw: { width, height, channels: 4 } })
        .extract({
          left: toPixels(area.left),
          top: toPixels(area.top),
          width: toPixels(area.width),
          height: toPixels(area.height),
        })
        .toBuffer({ resolveWithObject: true });
    const countInk = (pixels: Uint8Array) => pixels.reduce((ink, level) => ink + 255 - level, 0);

    return {
      ink: countInk(data),
      inkIn: async (area: Area) => countInk((await crop(area)).data),
      async scan(area: Area) {
        const { data: pixels, info } = await crop(area);
        return jsQR(new Uint8ClampedArray(pixels), info.width, info.height)?.data;
      },
    };
  });

/** The rows of a workbook or CSV file, by column title. Every cell of a CSV is text. */
export function readRows(file: Uint8Array) {
  const [sheet] = Object.values(read(file, { raw: true }).Sheets);
  return utils.sheet_to_json<Record<string, string | number>>(sheet);
}
