import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoSource, PickedImage } from '../../types/device';

const SOURCES = {
  camera: {
    ask: () => ImagePicker.requestCameraPermissionsAsync(),
    launch: () => ImagePicker.launchCameraAsync(),
  },
  gallery: {
    ask: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launch: (limit: number) =>
      ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }),
  },
} satisfies Record<PhotoSource, unknown>;

const imagesOf = ({ assets }: ImagePicker.ImagePickerResult): PickedImage[] =>
  (assets ?? []).map(({ uri, width, height }) => ({ uri, width, height }));

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    const { ask, launch } = SOURCES[source];
    if (!(await ask()).granted) return 'denied';
    // Not every picker honours the limit.
    return imagesOf(await launch(limit)).slice(0, limit);
  },

  async recover() {
    const pending = await ImagePicker.getPendingResultAsync();
    return pending && 'assets' in pending ? imagesOf(pending) : [];
  },
};
