import type { AvailabilityQuery } from '@stockbed/domain';
import type { Job } from '../stock';
import { writeTable } from '../table';
import { toCatalogue } from './catalogue';
import { writePages } from './pages';
import { toSpreadsheet } from './spreadsheet';
import { loadThumbnails } from './thumbnails';

export async function writeAvailability({
  stock,
  request: query,
  mediaDir,
}: Job<AvailabilityQuery> & { mediaDir: string }): Promise<Uint8Array> {
  const catalogue = toCatalogue(stock, query);
  return query.format === 'pdf'
    ? writePages(catalogue, await loadThumbnails(mediaDir, catalogue.listings))
    : writeTable(toSpreadsheet(catalogue), query.format);
}
