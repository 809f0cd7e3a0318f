import '../test/native/modules';
import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { approvalOf, connectServer } from '../test/native/server';
import { signIn } from '../test/native/user';
import { listingOp } from '../test/support/ops';

process.env.EXPO_PUBLIC_API_URL = 'https://stockbed.test/';
jest.requireActual('./index');
const [[Root]] = registerRootComponent.mock.calls;
const [[taskName, runBackgroundTask]] = defineTask.mock.calls;
const [registration] = registerTaskAsync.mock.calls;

test('the background task is defined and registered before any screen is drawn', () => {
  expect(registration).toEqual([taskName, { minimumInterval: 15 }]);
});

test('a grower signs in, is notified once with the app closed, and taps through to the listing', async () => {
  const server = connectServer();
  const grower = await server.addSupplier();

  render(<Root />);
  await signIn(grower);
  await screen.findByText('Total listings');
  await act(runBackgroundTask);
  screen.unmount();

  const hornbeam = await server.apply(grower, listingOp.create({ commonName: 'Hornbeam' }));
  server.feeds.notifications.push(approvalOf(hornbeam));
  expect([await runBackgroundTask(), await runBackgroundTask()]).toEqual(['success', 'success']);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request.content.body).toBe('Hornbeam is now on the marketplace.');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  render(<Root />);

  expect(await screen.findByText('Hornbeam')).toBeOnTheScreen();
  await act(runBackgroundTask);
});
