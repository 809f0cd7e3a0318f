import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ListingFields } from '@stockbed/domain';
import type { ListingFilter } from '../services';
import type { BulkEdit } from '../services/field/bulkEdit';

export type TabParams = {
  Dashboard: undefined;
  Inventory: undefined;
  Requests: { beyondStock: boolean } | undefined;
  Locations: { selectedOnly: boolean } | undefined;
  Settings: undefined;
};

export type SignedOutParams = {
  SignIn: undefined;
  Password: { email: string };
};

export type SignedInParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  LocationEditor: { id?: string };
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
  Sync: undefined;
  ReviewChanges: { entityId: string };
  StockCount: undefined;
  Scan: undefined;
  SelectListings: { filter: ListingFilter };
  /** Opens over `SelectListings`, and closes that too once the edit is applied. */
  BulkPreview: { title: string; listingIds: string[]; bulk: BulkEdit };
  Import: undefined;
  Availability: undefined;
  ExportInventory: undefined;
  Labels: { listingIds: string[] };
};

export type RootParams = SignedOutParams & SignedInParams;

/** The `route` and `navigation` that a screen of the stack is given. */
export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;
