import type { ScreenTable } from './types';

export type DocumentParams = {
  Availability: undefined;
  ExportInventory: undefined;
  Labels: { listingIds: string[] };
};

export const documentScreens: ScreenTable<DocumentParams> = {};
