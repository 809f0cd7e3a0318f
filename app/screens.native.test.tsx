// The production entry with React Native's own components, which refuse what a browser lets by.
import '../test/native/modules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { RefreshControl, Switch } from 'react-native';
import { approvalOf, connectServer } from '../test/native/server';
import { shows, tap, type } from '../test/native/user';
import { listingFields, listingOp, siteFields, siteOp } from '../test/support/ops';
import { i18n } from './src/i18n';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
}));

process.env.EXPO_PUBLIC_API_URL = 'https://stockbed.test';
jest.requireActual('./index');
const [[Root]] = registerRootComponent.mock.calls;

const { t } = i18n;
const MAPLE = /Japanese Maple/;

const sale = (version, from, to) => ({
  version,
  at: `2027-01-0${version}T09:00:00.000Z`,
  accountName: 'Ana Reyes',
  reason: 'sold',
  quantity: { from, to },
});

const ROUTES = {
  '/history': (reply) =>
    reply.json({ items: [sale(2, 25, 20), sale(1, 30, 25)], nextCursor: null }),
  '/account': (reply) => reply.text('Sign in to the Wi-Fi', 'text/html'),
  '/media': () => undefined,
  '/imports/preview': (reply) =>
    reply.json({
      rows: [{ line: 2, fields: { commonName: 'Hornbeam', quantity: 40 }, problems: [] }],
      skipped: [],
      columns: [{ index: 0, role: 'commonName', title: 'Plant', samples: ['Hornbeam'] }],
      sheets: ['Stock'],
      sheet: 'Stock',
    }),
  async '/exports/'(reply) {
    await reply.stream();
    reply.write(new Uint8Array([1, 2, 3]));
    reply.end();
  },
};

function cached(name, content) {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file.uri;
}

/** That of the stack's lowest screen. */
const navigation = () =>
  screen.UNSAFE_root.findAll(({ props }) => props.route && props.navigation?.push)[0].props
    .navigation;

const open = (name, params?) => act(async () => navigation().navigate(name, params));

let server, services, grower, maple;

beforeEach(async () => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
  server = connectServer(ROUTES);
  services = await Root().props.device.openServices();
  grower = await server.addSupplier();
  const site = await server.apply(grower, siteOp.create(siteFields()));
  const fields = listingFields({ locationId: site.id, barcode: '0012345678905' });
  maple = await server.apply(grower, listingOp.create(fields));
  render(<Root />);
});

afterEach(async () => {
  await services.session.signOut();
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});

/** Signs in, erasing whatever an earlier test left unsent. */
async function enter() {
  const { email, password } = grower;
  await (await services.session.signIn({ email, password }))?.discard();
  await shows(t('dashboard.field.count'));
}

test('every screen opens', async () => {
  const { id, supplierId, commonName: plantName, createdAt } = maple;
  const request = { projectName: 'Riverside Park', quantity: 50, neededBy: '2031-04-01' };
  const about = { id, listingId: id, supplierId, plantName, createdAt };
  server.feeds.requests.push({ ...request, ...about, status: 'open' });
  server.feeds.notifications.push(approvalOf(maple));

  await tap(t('auth.setPassword'));
  await shows(t('auth.reset.sendCode'));
  act(() => navigation().popToTop());
  await enter();

  const yew = await server.apply(grower, listingOp.create({ commonName: 'Yew', quantity: 9 }));
  await server.apply(grower, listingOp.update(yew, { quantity: 8 }));
  await act(services.sync.syncNow);
  await act(() => services.listings.update(yew, { quantity: 7 }));

  const tabs = {
    Inventory: MAPLE,
    Requests: 'Riverside Park',
    Locations: 'North Field',
    Settings: grower.email,
  };
  for (const [tab, words] of Object.entries(tabs)) {
    await open('Tabs', { screen: tab });
    await shows(words);
  }

  const visits = {
    Notifications: [MAPLE],
    LocationEditor: [t('label.lat'), { id: maple.locationId }],
    ListingDetail: [/25 → 20/, { id }],
    ListingEditor: [t('label.botanicalName'), { id }],
    FinishDrafts: [t('inventory.drafts.needed')],
    Sync: ['Yew'],
    ReviewChanges: ['Yew', { entityId: yew.id }],
    SelectListings: [MAPLE, { filter: {} }],
    BulkPreview: [MAPLE, { title: '', listingIds: [id], bulk: { kind: 'delete' } }],
    Availability: ['PDF'],
    ExportInventory: ['CSV'],
    Labels: [/Avery/, { listingIds: [id] }],
  };
  for (const [name, [words, params]] of Object.entries(visits)) {
    await open(name, params);
    await shows(words);
    act(() => navigation().popToTop());
  }

  const walkedBelow = ['CropPhoto', 'Import', 'Scan', 'StockCount'];
  expect(new Set(['Tabs', ...Object.keys(visits), ...walkedBelow])).toEqual(
    new Set(navigation().getState().routeNames),
  );
});

test('a pull spins from the moment that it is let go until the server has answered', async () => {
  await enter();
  const control = screen.UNSAFE_getByType(RefreshControl);

  act(() => void control.props.onRefresh());

  expect(control.props.refreshing).toBe(true);
  await waitFor(() => expect(control.props.refreshing).toBe(false));
});

test('the digest switch stays where it is put while the server is asked', async () => {
  await enter();
  await open('Tabs', { screen: 'Settings' });
  const control = screen.UNSAFE_getByType(Switch);

  fireEvent(control, 'valueChange', false);

  expect(control.props.value).toBe(false);
  await shows(t('failure.unreachable'));
  await waitFor(() => expect(control.props.value).toBe(true));
});

test('a barcode read without its leading zero opens its listing and frees the camera', async () => {
  await enter();
  await open('Scan');
  fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data: '012345678905' });

  await tap(t('listing.adjust.title'));
  expect(screen.UNSAFE_queryByType('CameraView')).toBeNull();
  await type(t('label.quantity'), '1,150');
  await tap(t('common.save'));
  await shows('1,150');
});

test('a count is typed, reviewed and saved', async () => {
  await enter();
  await open('StockCount');
  await tap(t('field.count.start'));
  await tap('7');
  await tap(t('field.count.next'));
  await tap(t('field.count.save'));

  await waitFor(async () => expect((await services.listings.get(maple.id)).quantity).toBe(7));
});

test('a photo is turned before it is cut, and its bitmaps are freed', async () => {
  const steps = [];
  const step = (name) => (value) => steps.push([name, value]);
  const saveAsync = async () => ({ uri: cached('cut.jpg', 'JPEG'), width: 2048, height: 1536 });
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'shot.jpg', width: 3000, height: 4000 }] });
  ImageManipulator.manipulate.mockReturnValue({
    rotate: step('rotate'),
    crop: step('crop'),
    resize: step('resize'),
    release: step('release'),
    renderAsync: async () => ({ saveAsync, release: step('release') }),
  });
  await enter();
  await open('ListingEditor', { id: maple.id });

  await tap(t('listing.photos.source.camera'));
  fireEvent.press(await screen.findByLabelText(t('listing.crop.rotate')));
  await tap(t('listing.crop.use'));
  await tap(t('action.submit'));

  await shows(t('listing.photos.upload.uploading'));
  expect(steps).toEqual([
    ['rotate', 90],
    ['crop', { originX: 0, originY: 0, width: 4000, height: 3000 }],
    ['resize', { width: 2048, height: 1536 }],
    ['release', undefined],
    ['release', undefined],
  ]);
});

test('a picked spreadsheet is imported, and an export reaches the share sheet', async () => {
  const uri = cached('3f2a.csv', 'Plant\nHornbeam');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'Week 12.csv' }] });
  await enter();
  await open('Import');
  await tap(t('imports.chooseFile'));
  await tap(t('imports.showPreview'));
  await tap(t('imports.apply', { count: 1 }));
  await tap(t('common.done'));
  expect(server.calls.find(({ url }) => url.includes('/imports')).body).toContain('Hornbeam');

  await open('ExportInventory');
  await shows(t('common.listings', { count: 2 }));
  await tap(t('documents.inventory.action'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect([...(await new File(shareAsync.mock.calls[0][0]).bytes())]).toEqual([1, 2, 3]);
});
