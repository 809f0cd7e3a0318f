import { CropPhotoScreen } from '../screens/inventory/CropPhotoScreen';
import { FinishDraftsScreen } from '../screens/inventory/FinishDraftsScreen';
import { ListingDetailScreen } from '../screens/inventory/ListingDetailScreen';
import { ListingEditorScreen } from '../screens/inventory/ListingEditorScreen';
import type { ScreenTable } from './types';

export type ListingParams = {
  ListingDetail: { id: string };
  /** With `fromReview`, it starts from the conflict draft of `id`, and saving replaces that. */
  ListingEditor: { id?: string; duplicateOf?: string; fromReview?: boolean };
  CropPhoto: undefined;
  FinishDrafts: undefined;
};

export const listingScreens: ScreenTable<ListingParams> = {
  ListingDetail: ListingDetailScreen,
  ListingEditor: ListingEditorScreen,
  CropPhoto: CropPhotoScreen,
  FinishDrafts: FinishDraftsScreen,
};
