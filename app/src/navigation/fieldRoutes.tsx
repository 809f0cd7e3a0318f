import { ScanScreen } from '../screens/field/ScanScreen';
import { StockCountScreen } from '../screens/field/StockCountScreen';
import { ReviewChangesScreen } from '../screens/sync/ReviewChangesScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import type { ListingFilter } from '../services';
import type { ScreenTable } from './types';

export type FieldParams = {
  Sync: undefined;
  ReviewChanges: { entityId: string };
  StockCount: undefined;
  Scan: undefined;
  SelectListings: { filter: ListingFilter };
};

export const fieldScreens: ScreenTable<FieldParams> = {
  Sync: SyncScreen,
  ReviewChanges: ReviewChangesScreen,
  StockCount: StockCountScreen,
  Scan: ScanScreen,
};
