import type { ListingFilter } from '../services';
import type { ScreenTable } from './types';

export type FieldParams = {
  Sync: undefined;
  ReviewChanges: { entityId: string };
  StockCount: undefined;
  Scan: undefined;
  SelectListings: { filter: ListingFilter };
};

export const fieldScreens: ScreenTable<FieldParams> = {};
