import type { Listing } from '@stockbed/domain';
import { categoryOf } from '../catalogueOrder';
import type { Cell, Table } from '../table';
import type { Catalogue } from './catalogue';
import { DIMENSIONS } from './dimensions';

type Column = Table['columns'][number] & { cell(listing: Listing): Cell };

/** Metric lengths are numbers that a buyer can filter on. Feet and inches can only be text. */
function dimensionColumns({ words, units }: Catalogue): Column[] {
  return DIMENSIONS.map(({ field, word, metricUnit, format }) => ({
    title: units === 'metric' ? `${words[word]} (${metricUnit})` : words[word],
    cell: ({ [field]: value }) =>
      value === null || units === 'metric' ? value : format(value, units),
  }));
}

export function toSpreadsheet(catalogue: Catalogue): Table {
  const { words, siteName } = catalogue;
  const columns: Column[] = [
    { title: words.category, cell: (listing) => words.categories[categoryOf(listing)] },
    { title: words.botanicalName, cell: (listing) => listing.botanicalName },
    { title: words.commonName, cell: (listing) => listing.commonName },
    { title: words.container, cell: (listing) => listing.containerSize },
    { title: words.grade, cell: (listing) => listing.grade },
    ...dimensionColumns(catalogue),
    { title: words.available, cell: (listing) => listing.quantity },
    { title: words.price, cell: (listing) => listing.unitPrice, isPrice: true },
    { title: words.currency, cell: (listing) => listing.currency },
    { title: words.location, cell: (listing) => siteName(listing.locationId) },
    { title: words.notes, cell: (listing) => listing.notes },
  ];
  return {
    sheetName: `${words.availability} ${catalogue.date}`,
    columns,
    rows: catalogue.listings.map((listing) => columns.map((column) => column.cell(listing))),
  };
}
