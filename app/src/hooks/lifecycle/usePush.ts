import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { Platform } from 'react-native';
import { useDevice, useServices } from '../../context';
import { announceNews } from '../../services/push/announce';
import { listenForPush } from '../../services/push/listenForPush';
import { createStreamGateway } from '../../services/push/streamGateway';
import { usePreferences } from '../../stores/preferences';
import { useAppNavigation } from '../useAppNavigation';

const TOKEN_KEY = 'installationToken';
const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

/** Mount it inside the navigator, for exactly as long as someone is signed in. */
export function usePush() {
  useLiveNews();
  useNotificationTaps();
  usePermissionPrompt();
}

function useLiveNews() {
  const services = useServices();
  const { notificationCenter } = useDevice();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!inForeground) return;
    return listenForPush({
      sync: services.sync,
      gateway: createStreamGateway(services.api, notificationCenter, PLATFORM),
      async installationToken() {
        const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? services.newId();
        await AsyncStorage.setItem(TOKEN_KEY, token);
        return token;
      },
      announce: () =>
        announceNews(services, notificationCenter, usePreferences.getState().language),
    });
  }, [services, notificationCenter, inForeground]);

  // The next person to hold the phone should not find this one's notifications.
  useEffect(
    () => () => {
      if (!services.session.state.getState().profile) void notificationCenter.dismissAll();
    },
    [services, notificationCenter],
  );
}

function useNotificationTaps() {
  const { notifications } = useServices();
  const { notificationCenter } = useDevice();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      notificationCenter.onOpened(async ({ id, listingId }) => {
        // A read mark that cannot be saved is no reason to withhold the listing.
        await notifications.markRead([id]).catch(() => undefined);
        navigation.navigate('ListingDetail', { id: listingId });
      }),
    [notifications, notificationCenter, navigation],
  );
}

/** Asks once there is news to wait for: a listing under review, or one that buyers can request. */
function usePermissionPrompt() {
  const { listings, onChange } = useServices();
  const { notificationCenter } = useDevice();

  useEffect(() => {
    let settled = false;
    async function askIfDue() {
      if (settled) return;
      const submitted = await listings.count({ statuses: ['pending', 'approved'] });
      if (settled || submitted === 0) return;
      settled = true;
      if ((await notificationCenter.permissionState()) === 'undetermined') {
        await notificationCenter.requestPermission();
      }
    }
    void askIfDue();
    return onChange(() => void askIfDue());
  }, [listings, onChange, notificationCenter]);
}
