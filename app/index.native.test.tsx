import '../test/native/modules';
import { act, fireEvent, render, screen, configure } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { randomUUID } from 'node:crypto';
import { createMemoryServer } from '../test/memoryServer/createMemoryServer';
import { answerNativeRequests } from '../test/native/network';
import { listingOp } from '../test/support/ops';

configure({ asyncUtilTimeout: 60_000 });

process.env.EXPO_PUBLIC_API_URL = 'https://stockbed.test/';
jest.requireActual('./index');
const [[Root]] = registerRootComponent.mock.calls;
const [[taskName, runBackgroundTask]] = defineTask.mock.calls;
const [registration] = registerTaskAsync.mock.calls;

/** Puts the in-memory server behind the native network layer, adding `news` to what it syncs. */
function connectTo(server, news) {
  answerNativeRequests(async (reply, { url, method, headers, body }) => {
    if (url.endsWith('/events')) return reply.stream();
    const response = await server.app.fetch(new Request(url, { method, headers, body }));
    if (url.includes('/sync'))
      return reply.json({ ...(await response.json()), notifications: news });
    reply.text(await response.text(), 'application/json', response.status);
  });
}

test('the background task is defined and registered before any screen is drawn', () => {
  expect(registration).toEqual([taskName, { minimumInterval: 15 }]);
});

test('a grower signs in, is notified once with the app closed, and taps through to the listing', async () => {
  const [server, news, listingId] = [createMemoryServer(), [], randomUUID()];
  const grower = await server.addSupplier();
  connectTo(server, news);

  render(<Root />);
  fireEvent.changeText(await screen.findByLabelText('Email'), grower.email);
  fireEvent.changeText(screen.getByLabelText('Password'), grower.password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('Total listings');
  await act(runBackgroundTask);
  screen.unmount();

  await server.app.fetch(
    new Request(`${server.url}/outbox`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${grower.accessToken}`,
        'Content-Type': 'application/json',
      },
      body: JSON.stringify({ ops: [listingOp.create({ commonName: 'Hornbeam' }, listingId)] }),
    }),
  );
  news.push({
    id: randomUUID(),
    supplierId: grower.supplierId,
    type: 'listing_approved',
    refId: listingId,
    title: '',
    body: '',
    facts: { listingId, plantName: 'Hornbeam' },
    read: false,
    createdAt: new Date().toISOString(),
  });
  expect([await runBackgroundTask(), await runBackgroundTask()]).toEqual(['success', 'success']);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

  const [[request]] = Notifications.scheduleNotificationAsync.mock.calls;
  expect(request.content.body).toBe('Hornbeam is now on the marketplace.');
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  render(<Root />);

  expect(await screen.findByText('Hornbeam')).toBeOnTheScreen();
  await act(runBackgroundTask);
});
