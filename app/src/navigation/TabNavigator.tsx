import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/ui';
import { colors, fonts, spacing } from '../constants';
import { useAccountLanguage } from '../hooks/account/useAccountLanguage';
import { useFilterUpkeep } from '../hooks/lifecycle/useFilterUpkeep';
import { usePush } from '../hooks/lifecycle/usePush';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { clearOverlays } from '../stores/overlays';
import { shortCount } from '../utils/numbers';
import type { TabParams } from './types';

const Tab = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;
const NARROW_PHONE = 360;

const ICONS = {
  Dashboard: 'home',
  Inventory: 'leaf',
  Requests: 'reader',
  Locations: 'location',
  Settings: 'settings',
} as const;

export function TabNavigator() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const narrow = useSafeAreaFrame().width < NARROW_PHONE;
  const unread = useUnreadCount();

  // The tabs are mounted for exactly as long as someone is signed in.
  useAccountLanguage();
  useFilterUpkeep();
  usePush();
  useEffect(() => clearOverlays, []);

  return (
    <Tab.Navigator
      screenListeners={({ navigation, route }) => ({
        // The Dashboard opens a tab narrowed to what it counted. The tab's own button does not.
        tabPress(event) {
          if (!route.params) return;
          event.preventDefault();
          navigation.navigate(route.name, undefined);
        },
      })}
      screenOptions={({ route: { name } }) => ({
        title: t(`tab.${name}`),
        headerShown: false,
        tabBarAccessibilityLabel: t(`tab.${name}`),
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: [styles.label, narrow && styles.narrowLabel],
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarBadgeStyle: [styles.badge, { end: -spacing.sm * shortCount(unread).length }],
        tabBarIcon: ({ focused }) =>
          focused ? (
            <Icon name={ICONS[name]} size={24} color="accent" />
          ) : (
            <Icon name={`${ICONS[name]}-outline`} size={24} color="muted" />
          ),
      })}
    >
      <Tab.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={{ tabBarBadge: unread > 0 ? shortCount(unread) : undefined }}
      />
      <Tab.Screen name="Inventory" component={InventoryScreen} />
      <Tab.Screen name="Requests" component={RequestsScreen} />
      <Tab.Screen name="Locations" component={LocationsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // A label may use its tab's padding, which "Ubicaciones" needs on a small phone.
  label: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: -0.2,
    maxWidth: '120%',
    marginHorizontal: -spacing.xs,
  },
  narrowLabel: { fontSize: 10 },
  badge: { fontFamily: fonts.semiBold, fontSize: 11 },
});
