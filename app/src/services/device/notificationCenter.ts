import { notificationSchema } from '@stockbed/domain';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { NotificationCenter, PermissionState } from '../../types/device';

const CHANNEL_ID = 'marketplace';

const targetSchema = notificationSchema
  .pick({ id: true, type: true, refId: true })
  .extend({ listingId: z.string() });

/** Android shows neither its permission prompt nor a banner without one. iOS has no channels. */
const ensureChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Stockbed',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** From Android 13 on, the status is "denied" before the user has ever been asked. */
function stateOf({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

// Without a handler, a notification that is raised while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const notificationCenter: NotificationCenter = {
  permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await ensureChannel();
    return stateOf(await Notifications.requestPermissionsAsync());
  },

  async show({ title, body, target }) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: target.id,
      content: { title, body, data: target, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  onOpened(listener) {
    function report(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      // Or the next listener would take this tap for the one that started the app.
      Notifications.clearLastNotificationResponse();
      const target = targetSchema.safeParse(response.notification.request.content.data);
      if (target.success) listener(target.data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    report(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),
};
