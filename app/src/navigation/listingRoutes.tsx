import type { ListingFields } from '@stockbed/domain';
import { CropPhotoScreen } from '../screens/inventory/CropPhotoScreen';
import { FinishDraftsScreen } from '../screens/inventory/FinishDraftsScreen';
import { ListingDetailScreen } from '../screens/inventory/ListingDetailScreen';
import { ListingEditorScreen } from '../screens/inventory/ListingEditorScreen';
import type { ScreenTable } from './types';

export type ListingParams = {
  ListingDetail: { id: string };
  ListingEditor: {
    id?: string;
    duplicateOf?: string;
    /** Starts from the conflict draft of `id`, and saving replaces that draft. */
    fromReview?: boolean;
    /** With `fromReview`, the values that the user chose there, in place of the draft's own. */
    chosen?: Partial<ListingFields>;
  };
  CropPhoto: undefined;
  FinishDrafts: undefined;
};

export const listingScreens: ScreenTable<ListingParams> = {
  ListingDetail: ListingDetailScreen,
  ListingEditor: ListingEditorScreen,
  CropPhoto: CropPhotoScreen,
  FinishDrafts: FinishDraftsScreen,
};
