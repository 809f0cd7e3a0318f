import * as ImagePicker from 'expo-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const image = { uri: 'file:///cache/maple.jpg', width: 3000, height: 4000 };

function allowOnly(source, assets) {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: source === 'camera' });
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: source === 'gallery',
  });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
}

test.each([
  ['camera', 'gallery'],
  ['gallery', 'camera'],
])('refusing the %s leaves the %s usable', async (refused, allowed) => {
  allowOnly(allowed, [image]);

  expect(await photoPicker.pick(refused, 8)).toBe('denied');
  expect(await photoPicker.pick(allowed, 8)).toEqual([image]);
});

test('no more photos come back than there is room for, and none after a cancel', async () => {
  allowOnly('gallery', [image, image, image]);
  expect(await photoPicker.pick('gallery', 2)).toHaveLength(2);

  allowOnly('gallery', null);
  expect(await photoPicker.pick('gallery', 2)).toEqual([]);
});

test.each([
  ['a photo', { assets: [image] }, [image]],
  ['an error', { code: 'ERR_FAILED', message: 'Failed' }, []],
  ['nothing', null, []],
])(
  'recovery copes when the system has kept %s for a killed app',
  async (_name, pending, images) => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(pending);

    expect(await photoPicker.recover()).toEqual(images);
  },
);
