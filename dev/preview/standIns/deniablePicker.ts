import { photoPicker } from '../../../app/src/services/device/photoPicker';
import type { PhotoPicker } from '../../../app/src/types/device';
import { useSwitches } from '../switches';

/** The phone's own picker. A browser never refuses it, so the switches do. */
export const deniablePicker: PhotoPicker = {
  ...photoPicker,
  pick: async (source, limit) =>
    useSwitches.getState()[source] ? photoPicker.pick(source, limit) : 'denied',
};
