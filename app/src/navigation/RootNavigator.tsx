import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants';
import { useProfile } from '../hooks/account/useSession';
import { useListingLinks } from '../hooks/lifecycle/useListingLinks';
import { PasswordScreen } from '../screens/auth/PasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { AvailabilityScreen } from '../screens/documents/AvailabilityScreen';
import { ExportInventoryScreen } from '../screens/documents/ExportInventoryScreen';
import { LabelsScreen } from '../screens/documents/LabelsScreen';
import { BulkPreviewScreen } from '../screens/field/BulkPreviewScreen';
import { ScanScreen } from '../screens/field/ScanScreen';
import { SelectListingsScreen } from '../screens/field/SelectListingsScreen';
import { StockCountScreen } from '../screens/field/StockCountScreen';
import { ImportScreen } from '../screens/imports/ImportScreen';
import { CropPhotoScreen } from '../screens/inventory/CropPhotoScreen';
import { FinishDraftsScreen } from '../screens/inventory/FinishDraftsScreen';
import { ListingDetailScreen } from '../screens/inventory/ListingDetailScreen';
import { ListingEditorScreen } from '../screens/inventory/ListingEditorScreen';
import { LocationEditorScreen } from '../screens/locations/LocationEditorScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { ReviewChangesScreen } from '../screens/sync/ReviewChangesScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { TabNavigator } from './TabNavigator';
import type { RootParams, ScreenProps, SignedInParams, SignedOutParams } from './types';

const Stack = createStackNavigator();

type ScreenTable<Names extends keyof RootParams> = {
  [Name in Names]: ComponentType<ScreenProps<Name>>;
};

// The first screen of each table is the one that opens.
const signedOutScreens: ScreenTable<keyof SignedOutParams> = {
  SignIn: SignInScreen,
  Password: PasswordScreen,
};

const signedInScreens: ScreenTable<keyof SignedInParams> = {
  Tabs: TabNavigator,
  Notifications: NotificationsScreen,
  LocationEditor: LocationEditorScreen,
  ListingDetail: ListingDetailScreen,
  ListingEditor: ListingEditorScreen,
  CropPhoto: CropPhotoScreen,
  FinishDrafts: FinishDraftsScreen,
  Sync: SyncScreen,
  ReviewChanges: ReviewChangesScreen,
  StockCount: StockCountScreen,
  Scan: ScanScreen,
  SelectListings: SelectListingsScreen,
  BulkPreview: BulkPreviewScreen,
  Import: ImportScreen,
  Availability: AvailabilityScreen,
  ExportInventory: ExportInventoryScreen,
  Labels: LabelsScreen,
};

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    primary: colors.accent,
    background: colors.page,
    card: colors.surface,
    text: colors.ink,
    border: colors.border,
    notification: colors.danger,
  },
};

export function RootNavigator() {
  const signedIn = useProfile() !== null;
  const navigation = useNavigationContainerRef<RootParams>();
  const [tabsAreUp, setTabsAreUp] = useState(false);
  const lookForTabs = () =>
    setTabsAreUp(navigation.getRootState()?.routeNames.includes('Tabs') ?? false);
  useListingLinks(navigation, signedIn && tabsAreUp);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={lookForTabs}
      onStateChange={lookForTabs}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        {Object.entries(signedIn ? signedInScreens : signedOutScreens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
