import { renderHook, waitFor } from '@testing-library/react-native';
import '../../i18n';
import { useCropJob } from '../../stores/cropJob';
import { usePhotoPicking } from './usePhotoPicking';

const shot = { uri: 'file:///cache/shot.jpg', width: 3000, height: 4000 };
const mockNavigate = jest.fn();
const mockRecover = jest.fn(async () => [shot]);

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('../useAppNavigation', () => ({ useAppNavigation: () => ({ navigate: mockNavigate }) }));
jest.mock('../../context', () => ({
  useDevice: () => ({ photoPicker: { recover: mockRecover } }),
}));

test('a photo taken while the app was killed goes to the form that opened the camera, and no other', async () => {
  const onCropped = jest.fn();
  renderHook(() => usePhotoPicking(false, jest.fn()));
  expect(mockRecover).not.toHaveBeenCalled();

  const { result } = renderHook(() => usePhotoPicking(true, onCropped));
  await waitFor(() => expect(result.current.picking).toBe(false));

  expect(mockNavigate).toHaveBeenCalledWith('CropPhoto');
  expect(useCropJob.getState()).toEqual({ images: [shot], onCropped });
});
