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
import { useListingLinks } from '../hooks/lifecycle/useListingLinks';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { PasswordScreen } from '../screens/auth/PasswordScreen';
import { LocationEditorScreen } from '../screens/locations/LocationEditorScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { useProfile } from '../stores/session';
import { documentScreens } from './documentRoutes';
import { fieldScreens } from './fieldRoutes';
import { importScreens } from './importRoutes';
import { listingScreens } from './listingRoutes';
import { TabNavigator } from './TabNavigator';
import type { RootParams, ScreenTable } from './types';

const Stack = createStackNavigator();

// The first screen of each table is the one that opens.
const signedOutScreens: ScreenTable<RootParams> = {
  SignIn: SignInScreen,
  Password: PasswordScreen,
};

const signedInScreens: ScreenTable<RootParams> = {
  Tabs: TabNavigator,
  Notifications: NotificationsScreen,
  LocationEditor: LocationEditorScreen,
  ...listingScreens,
  ...fieldScreens,
  ...importScreens,
  ...documentScreens,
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
