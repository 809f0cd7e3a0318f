import { AvailabilityScreen } from '../screens/documents/AvailabilityScreen';
import { ExportInventoryScreen } from '../screens/documents/ExportInventoryScreen';
import { LabelsScreen } from '../screens/documents/LabelsScreen';
import type { ScreenTable } from './types';

export type DocumentParams = {
  Availability: undefined;
  ExportInventory: undefined;
  Labels: { listingIds: string[] };
};

export const documentScreens: ScreenTable<DocumentParams> = {
  Availability: AvailabilityScreen,
  ExportInventory: ExportInventoryScreen,
  Labels: LabelsScreen,
};
