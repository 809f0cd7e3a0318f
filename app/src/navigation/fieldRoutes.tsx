import { BulkPreviewScreen } from '../screens/field/BulkPreviewScreen';
import { ScanScreen } from '../screens/field/ScanScreen';
import { SelectListingsScreen } from '../screens/field/SelectListingsScreen';
import { StockCountScreen } from '../screens/field/StockCountScreen';
import { ReviewChangesScreen } from '../screens/sync/ReviewChangesScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import type { ListingFilter } from '../services';
import type { BulkEdit } from '../services/field/bulkEdit';
import type { ScreenTable } from './types';

export type FieldParams = {
  Sync: undefined;
  ReviewChanges: { entityId: string };
  StockCount: undefined;
  Scan: undefined;
  SelectListings: { filter: ListingFilter };
  /** Opens over `SelectListings`, and closes that too once the edit is applied. */
  BulkPreview: { title: string; listingIds: string[]; bulk: BulkEdit };
};

export const fieldScreens: ScreenTable<FieldParams> = {
  Sync: SyncScreen,
  ReviewChanges: ReviewChangesScreen,
  StockCount: StockCountScreen,
  Scan: ScanScreen,
  SelectListings: SelectListingsScreen,
  BulkPreview: BulkPreviewScreen,
};
