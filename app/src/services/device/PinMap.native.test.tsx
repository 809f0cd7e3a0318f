import { fireEvent, render, screen } from '@testing-library/react-native';
import { PinMap } from './PinMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });

function showMap(position) {
  const [onMove, animateToRegion] = [jest.fn(), jest.fn()];
  const map = (pin) => <PinMap position={pin} onMove={onMove} accessibilityLabel="Map" />;
  render(map(position), { createNodeMock: () => ({ animateToRegion }) });
  fireEvent(screen.root, 'mapReady');
  return { onMove, animateToRegion, movePin: (pin) => screen.rerender(map(pin)) };
}

test("a tap on Google's empty map drops the pin", () => {
  const { onMove } = showMap(null);

  fireEvent(screen.root, 'press', at(45.2, -123.2));

  expect(screen.root.props.provider).toBe('google');
  expect(onMove).toHaveBeenCalledWith({ lat: 45.2, lng: -123.2 });
});

test('the map holds still for a dragged pin, and follows one that was found', () => {
  const { onMove, animateToRegion, movePin } = showMap({ lat: 45, lng: -123 });
  const marker = screen.UNSAFE_getByType('Marker');
  animateToRegion.mockClear();

  fireEvent(marker, 'dragEnd', at(45.1234567, -123.1));
  movePin({ lat: 45.12346, lng: -123.1 });
  expect(marker.props.draggable).toBe(true);
  expect(onMove).toHaveBeenCalledWith({ lat: 45.1234567, lng: -123.1 });
  expect(animateToRegion).not.toHaveBeenCalled();

  movePin({ lat: 35.7, lng: -85.8 });
  expect(animateToRegion).toHaveBeenCalledWith(
    expect.objectContaining({ latitude: 35.7, longitude: -85.8 }),
  );
});
