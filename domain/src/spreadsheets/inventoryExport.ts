import type { Listing } from '../listings/listing';
import { stampOf, type BaselineField } from './baseline';
import type { ColumnRole } from './columns';

/** The columns of the full inventory export, in order. The reader knows them by these titles. */
export const INVENTORY_COLUMNS = [
  { key: 'sku', en: 'SKU', es: 'SKU' },
  { key: 'commonName', en: 'Common name', es: 'Nombre común' },
  { key: 'botanicalName', en: 'Botanical name', es: 'Nombre botánico' },
  { key: 'category', en: 'Category', es: 'Categoría' },
  { key: 'containerSize', en: 'Container size', es: 'Contenedor' },
  { key: 'grade', en: 'Grade', es: 'Clasificación' },
  { key: 'heightCm', en: 'Height (cm)', es: 'Altura (cm)' },
  { key: 'spreadCm', en: 'Spread (cm)', es: 'Ancho (cm)' },
  { key: 'caliperMm', en: 'Caliper (mm)', es: 'Calibre (mm)' },
  { key: 'quantity', en: 'Quantity', es: 'Cantidad' },
  { key: 'reserved', en: 'Reserved', es: 'Reservado' },
  { key: 'unitPrice', en: 'Unit price', es: 'Precio unitario' },
  { key: 'location', en: 'Location', es: 'Ubicación' },
  { key: 'bed', en: 'Bed', es: 'Cama' },
  { key: 'lowStockThreshold', en: 'Low-stock threshold', es: 'Umbral de pocas existencias' },
  { key: 'barcode', en: 'Barcode', es: 'Código de barras' },
  { key: 'notes', en: 'Notes', es: 'Notas' },
  { key: 'status', en: 'Status', es: 'Estado' },
  { key: 'listingId', en: 'Stockbed ID', es: 'Stockbed ID' },
  { key: 'stamp', en: 'Stockbed check (do not edit)', es: 'Control de Stockbed (no editar)' },
] as const satisfies { key: ColumnRole | 'status'; en: string; es: string }[];

/** One listing's cells under `INVENTORY_COLUMNS`. The price is decimal text, such as "45.00". */
export function inventoryRow(
  listing: Pick<Listing, 'id' | 'status' | 'version' | BaselineField>,
  siteName: string | null,
): (string | number | null)[] {
  const cells = { ...listing, location: siteName, listingId: listing.id, stamp: stampOf(listing) };
  return INVENTORY_COLUMNS.map(({ key }) => cells[key]);
}

/**
 * CSV text that a spreadsheet would run as a formula. An export puts an apostrophe before it and
 * the reader takes one off, so text that already starts with apostrophes counts too.
 */
export const FORMULA_START = /^'*[=+\-@\t\r]/;
