import type { AvailabilityQuery } from '@stockbed/domain';
import type { Settled, Stock } from '../stock';
import { writeTable } from '../table';
import { toCatalogue } from './catalogue';
import { writePages } from './pages';
import { toSpreadsheet } from './spreadsheet';
import { loadThumbnails } from './thumbnails';

interface Job {
  stock: Stock;
  query: Settled<AvailabilityQuery>;
  mediaDir: string;
}

export async function writeAvailability({ stock, query, mediaDir }: Job): Promise<Uint8Array> {
  const catalogue = toCatalogue(stock, query);
  return query.format === 'pdf'
    ? writePages(catalogue, await loadThumbnails(mediaDir, catalogue.listings))
    : writeTable(toSpreadsheet(catalogue), query.format);
}
