import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { DocumentParams } from './documentRoutes';
import type { FieldParams } from './fieldRoutes';
import type { ImportParams } from './importRoutes';
import type { ListingParams } from './listingRoutes';

export type TabParams = {
  Dashboard: undefined;
  Inventory: undefined;
  Requests: { beyondStock: boolean } | undefined;
  Locations: { selectedOnly: boolean } | undefined;
  Settings: undefined;
};

type SignedOutParams = {
  SignIn: undefined;
  Password: { email: string };
};

type HomeParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Notifications: undefined;
  LocationEditor: { id?: string };
};

export type RootParams = SignedOutParams &
  HomeParams &
  ListingParams &
  FieldParams &
  ImportParams &
  DocumentParams;

/** The `route` and `navigation` that a screen of the stack is given. */
export type ScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

export type ScreenTable<Params> = {
  [Name in keyof Params & keyof RootParams]?: ComponentType<ScreenProps<Name>>;
};
