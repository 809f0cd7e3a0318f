import { fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { CodeScanner } from './CodeScanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

test('the camera is asked for, and waiting for the answer is no refusal', () => {
  useCameraPermissions.mockReturnValue([null]);
  const onDenied = jest.fn();

  render(<CodeScanner onCode={jest.fn()} onDenied={onDenied} />);

  expect(useCameraPermissions).toHaveBeenCalledWith({ request: true });
  expect(screen.toJSON()).toBeNull();
  expect(onDenied).not.toHaveBeenCalled();
});

test('a refusal is reported once, however often the screen draws', () => {
  useCameraPermissions.mockReturnValue([{ granted: false }]);
  const onDenied = jest.fn();

  render(<CodeScanner onCode={jest.fn()} onDenied={() => onDenied()} />);
  screen.rerender(<CodeScanner onCode={jest.fn()} onDenied={() => onDenied()} />);

  expect(onDenied).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

test('labels and retail barcodes are reported as they are encoded, alike on both systems', () => {
  useCameraPermissions.mockReturnValue([{ granted: true }]);
  const onCode = jest.fn();
  render(<CodeScanner onCode={onCode} onDenied={jest.fn()} />);

  fireEvent(screen.root, 'barcodeScanned', { data: '5012345678900' });
  fireEvent(screen.root, 'barcodeScanned', { data: '00417', raw: 'tel:00417' });
  fireEvent(screen.root, 'barcodeScanned', { data: '10B7\x1d3024' });
  fireEvent(screen.root, 'barcodeScanned', { data: '10B73024', raw: ']C110B7\x1d3024' });

  expect(onCode.mock.calls.flat()).toEqual(['5012345678900', 'tel:00417', '10B73024', '10B73024']);
  expect(screen.root.props.barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['qr', 'ean13', 'upc_a', 'code128']),
  );
});
