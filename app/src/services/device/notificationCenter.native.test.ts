import * as Notifications from 'expo-notifications';
import { randomUUID } from 'node:crypto';
import { notificationCenter } from './notificationCenter';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const [[foregroundHandler]] = Notifications.setNotificationHandler.mock.calls;

const newTarget = () => ({
  id: randomUUID(),
  type: 'request_new',
  refId: randomUUID(),
  listingId: randomUUID(),
});
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

function startAppBy(response) {
  let last = response;
  const listeners = new Set();
  Notifications.getLastNotificationResponse.mockImplementation(() => last);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (last = null));
  Notifications.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (tap) => {
    last = tap;
    listeners.forEach((listener) => listener(tap));
  };
}

test.each([
  ['iOS before asking', 'undetermined', false, true, 'undetermined'],
  ['Android 13 before asking', 'denied', false, true, 'undetermined'],
  ['a refusal', 'denied', false, false, 'denied'],
  ['Android with notifications switched off', 'denied', true, true, 'denied'],
  ['consent', 'granted', true, true, 'granted'],
])('the permission is read rightly for %s', async (_name, status, granted, canAskAgain, state) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });

  expect(await notificationCenter.permissionState()).toBe(state);
});

test('the channel exists before the user is asked', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.calls.length ? 'granted' : 'denied',
  }));

  expect(await notificationCenter.requestPermission()).toBe('granted');
});

test('a notification shows at once as a banner, while the app is open too', async () => {
  const target = newTarget();

  await notificationCenter.show({ title: 'New request', body: '5 × Yew', target });

  const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(channel.importance).toBe(Notifications.AndroidImportance.HIGH);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: target.id,
    content: { title: 'New request', body: '5 × Yew', data: target, sound: true },
    trigger: { channelId },
  });
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('the tap that started the app is reported once', () => {
  const target = newTarget();
  startAppBy(tapOn(target));
  const listener = jest.fn();

  notificationCenter.onOpened(listener)();
  notificationCenter.onOpened(listener)();

  expect(listener.mock.calls).toEqual([[target]]);
});

test("later taps are reported, unless the notification is not Stockbed's", () => {
  const target = newTarget();
  const tap = startAppBy(null);
  const listener = jest.fn();
  const stop = notificationCenter.onOpened(listener);

  tap(tapOn({ profile: 0 }));
  tap(tapOn(target));
  stop();
  tap(tapOn(newTarget()));

  expect(listener.mock.calls).toEqual([[target]]);
});
