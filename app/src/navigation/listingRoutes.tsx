import type { ScreenTable } from './types';

export type ListingParams = {
  ListingDetail: { id: string };
  ListingEditor: { id?: string; duplicateOf?: string; fromReview?: boolean };
  FinishDrafts: undefined;
};

export const listingScreens: ScreenTable<ListingParams> = {};
