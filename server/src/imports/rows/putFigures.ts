import type { ImportRow } from '@stockbed/domain';
import { readPrice, readQuantity, splitCountAtPrice } from '../cells/numbers';
import { cellOf, type Cell, type Line } from '../sheet';
import type { Offer } from './offers';
import type { Plant } from './plants';
import { flag, put } from './rowDraft';
import { offersOn, usableCell, type Table } from './table';

/** The cells that hold a row's figures. An offer's own columns come before the table's. */
function figuresOn(table: Table, line: Line, plant: Plant, offer: Offer) {
  const { byRole } = table;
  // One count for several sizes or sites does not say how many there are of each.
  const counts = offersOn(table, line).length > 1 ? {} : byRole;
  const quantities = offer.quantities ?? counts.quantity?.[0];
  const prices = offer.prices ?? byRole.unitPrice?.[0];
  const price = prices ? usableCell(line, prices) : cellOf(offer.titlePrice ?? plant.price ?? '');
  const both = splitCountAtPrice(usableCell(line, quantities ?? offer.prices));
  return {
    available: both?.count ?? usableCell(line, quantities),
    onHand: quantities || both ? undefined : usableCell(line, counts.onHand?.[0]),
    reserved: usableCell(line, offer.reserved ?? counts.reserved?.[0]),
    price: both?.price ?? price,
  };
}

export function putFigures(row: ImportRow, table: Table, line: Line, plant: Plant, offer: Offer) {
  const { byRole, decimalMark, currency } = table;
  const { available, onHand, reserved, price } = figuresOn(table, line, plant, offer);
  const putCount = (
    field: 'quantity' | 'reserved' | 'lowStockThreshold',
    cell?: Cell,
    less = 0,
  ) => {
    // A count that is merged over several lines is not each line's own.
    if (!cell || cell.merged) return;
    const { value, doubt } = readQuantity(cell, decimalMark);
    flag(row, doubt, cell.text, field);
    if (value !== undefined)
      put(row, field, value - less, less ? `${cell.text} − ${less}` : cell.text);
  };
  putCount('reserved', reserved);
  putCount('lowStockThreshold', usableCell(line, byRole.lowStockThreshold?.[0]));
  putCount('quantity', available);
  putCount('quantity', onHand, row.fields.reserved ?? 0);
  for (const column of byRole.ignore ?? []) {
    const cell = column.isPassedOver && usableCell(line, column);
    if (cell && readQuantity(cell).value) flag(row, 'other_quantity', cell.text);
  }

  if (!price) return;
  const unit = usableCell(line, table.priceUnits)?.text ?? '';
  if (/\b1[,.]?00/.test(unit)) {
    flag(row, 'not_a_price', `${price.text} / ${unit}`, 'unitPrice');
    return;
  }
  const { value, doubt } = readPrice(price, currency, decimalMark);
  flag(row, doubt, price.text, 'unitPrice');
  put(row, 'unitPrice', value, price.text);
}
