import type { Position } from '@stockbed/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';
import { colors } from '../../constants';
import type { PinMapProps } from '../../types/device';

const WORLD: Region = { latitude: 35, longitude: -45, latitudeDelta: 90, longitudeDelta: 160 };

/** About a kilometre across: enough to tell one field from the next. */
const around = ({ lat, lng }: Position): Region => ({
  latitude: lat,
  longitude: lng,
  latitudeDelta: 0.01,
  longitudeDelta: 0.01,
});

/** To within the rounding that a form gives to coordinates. */
const isSameSpot = (a: Position, b: Position) => Math.hypot(a.lat - b.lat, a.lng - b.lng) < 1e-4;

export function PinMap({ position, onMove, accessibilityLabel }: PinMapProps) {
  const map = useRef<MapView>(null);
  const placedByHand = useRef<Position>(null);
  const [ready, setReady] = useState(false);
  const { lat, lng } = position ?? {};

  // The map follows the GPS and the geocoder, but holds still under a finger that moves the pin.
  useEffect(() => {
    if (!ready || lat === undefined || lng === undefined) return;
    if (placedByHand.current && isSameSpot(placedByHand.current, { lat, lng })) return;
    placedByHand.current = null;
    map.current?.animateToRegion(around({ lat, lng }));
  }, [ready, lat, lng]);

  function place({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    placedByHand.current = { lat: coordinate.latitude, lng: coordinate.longitude };
    onMove(placedByHand.current);
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={accessibilityLabel}
      mapType="hybrid"
      initialRegion={position ? around(position) : WORLD}
      // On Android the toolbar offers directions.
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setReady(true)}
      onPress={place}
      onPoiClick={place}
    >
      {position && (
        <Marker
          draggable
          pinColor={colors.accent}
          coordinate={{ latitude: position.lat, longitude: position.lng }}
          onDragEnd={place}
        />
      )}
    </MapView>
  );
}
