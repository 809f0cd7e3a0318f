import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { answerNativeRequests } from '../../../../test/native/network';

// Android says this of a Wi-Fi network with a way to the server but none to the internet.
const LAN_ONLY = { type: 'wifi', isConnected: true, isInternetReachable: false };
const NO_SIGNAL = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };

Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  getCurrentState: async () => NO_SIGNAL,
});
const { createConnectivity } = jest.requireActual('./connectivity');

const moveTo = (network) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network);

async function startOffline() {
  const reports = [];
  createConnectivity('https://stockbed.test')((online) => reports.push(online));
  await waitFor(() => expect(reports).toEqual([false]));
  return reports;
}

afterEach(() => moveTo(NO_SIGNAL));

test('the phone is online once our own server answers, and nobody else is asked', async () => {
  const requests = answerNativeRequests((reply) => reply.json({}));
  const reports = await startOffline();

  moveTo(WIFI);

  await waitFor(() => expect(reports).toEqual([false, true]));
  expect(requests.map(({ url }) => url)).toEqual(['https://stockbed.test/health']);
});

test('a server on the LAN counts without the internet', async () => {
  answerNativeRequests((reply) => reply.json({}));
  const reports = await startOffline();

  moveTo(LAN_ONLY);

  await waitFor(() => expect(reports).toEqual([false, true]));
});

test('a captive portal is offline', async () => {
  answerNativeRequests((reply) => reply.json({}));
  const reports = await startOffline();
  moveTo(WIFI);
  await waitFor(() => expect(reports).toEqual([false, true]));

  answerNativeRequests((reply) => reply.text('Sign in to the Wi-Fi', 'text/html'));
  moveTo(WIFI);

  await waitFor(() => expect(reports).toEqual([false, true, false]));
});
