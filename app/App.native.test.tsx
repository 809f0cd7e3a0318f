import '../test/native/modules';
import { labelCode } from '@stockbed/domain';
import { act, render, screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { connectServer } from '../test/native/server';
import { signIn, tap, type } from '../test/native/user';
import { App } from './App';
import { notificationCenter } from './src/services/device/notificationCenter';
import { createServicesOpener } from './src/services/device/phoneServices';

let mockLaunchLink = null;
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLaunchLink,
  clearInitialURL: () => (mockLaunchLink = null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

async function newPhone() {
  const server = connectServer();
  const { email, password } = await server.addSupplier();
  const device = {
    openServices: createServicesOpener(server.url),
    onConnectivity: () => () => {},
    notificationCenter,
  };
  return { device, services: await device.openServices(), login: { email, password } };
}

/** Leaves nothing in flight for the next test. */
function close(services) {
  screen.unmount();
  return services.session.signOut();
}

test('a database that will not open says what to do, and can be tried again', async () => {
  const { device } = await newPhone();
  const openServices = jest.fn(device.openServices).mockRejectedValueOnce(new Error('disk full'));
  render(<App device={{ ...device, openServices }} />);

  expect(await screen.findByText(/Do not uninstall the app/)).toBeOnTheScreen();
  await tap('Try again');
  expect(await screen.findByText('Sign in')).toBeOnTheScreen();
});

test("a label's link waits for sign-in and opens once, and later links open at once", async () => {
  const { device, services, login } = await newPhone();
  await services.session.signIn(login);
  const hornbeam = await services.listings.create({ commonName: 'Hornbeam' });
  const yew = await services.listings.create({ commonName: 'Yew' });
  await services.session.signOut();

  mockLaunchLink = labelCode(hornbeam.id);
  render(<App device={device} />);
  await signIn(login);
  expect(await screen.findByText('Hornbeam')).toBeOnTheScreen();

  screen.unmount();
  render(<App device={device} />);
  expect(await screen.findByText('Total listings')).toBeOnTheScreen();

  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: labelCode(yew.id) }));
  expect(await screen.findByText('Yew')).toBeOnTheScreen();
  await close(services);
});

test('a screen that crashes gives way to recovery, which leads back to its form', async () => {
  const { device, services, login } = await newPhone();
  await services.session.signIn(login);
  function PinMap({ position }) {
    if (position) throw new Error('The map broke.');
    return null;
  }
  render(<App device={{ ...device, PinMap }} />);
  await tap(/Add your first site/);
  await type('Name', 'Hill Beds');
  await type('Latitude', '45');

  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  await type('Longitude', '7');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  report.mockRestore();

  await tap('Try again');
  await tap(/Not saved yet: Hill Beds/);
  await tap('Continue');
  expect(await screen.findByLabelText('Latitude')).toHaveDisplayValue('45');
  await close(services);
});
