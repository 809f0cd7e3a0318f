import { INVENTORY_COLUMNS, inventoryRow, type InventoryExportQuery } from '@stockbed/domain';
import { parseListing } from '../listings/records';
import { sortCatalogue } from './catalogueOrder';
import { siteNameLookup, type Job } from './stock';
import { writeTable } from './table';
import { WORDING } from './wording';

/** Columns that are there for the importer, not for people. */
const NARROW_WIDTHS: Partial<Record<string, number>> = { listingId: 14, stamp: 14 };

export function writeInventory({ stock, request: query }: Job<InventoryExportQuery>) {
  const siteName = siteNameLookup(stock.sites);
  const listings = sortCatalogue(stock.records.map((record) => parseListing(record)));
  return writeTable(
    {
      sheetName: `${WORDING[query.language].inventory} ${query.date}`,
      columns: INVENTORY_COLUMNS.map((column) => ({
        title: column[query.language],
        isPrice: column.key === 'unitPrice',
        width: NARROW_WIDTHS[column.key],
      })),
      rows: listings.map((listing) => inventoryRow(listing, siteName(listing.locationId))),
    },
    query.format,
  );
}
