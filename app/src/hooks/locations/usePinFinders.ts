import type { Position } from '@stockbed/domain';
import { useMutation } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { useServices } from '../../context';
import { failureOf } from '../../services';
import { showToast } from '../../stores/overlays';
import { failureMessage } from '../../utils/messages';
import { movePin, type SiteForm } from '../../utils/sites';
import { within } from '../../utils/within';

/** A first fix with no network to help can take this long. */
const GPS_WAIT_MS = 45_000;

async function readGps(): Promise<Position | 'denied' | 'noFix'> {
  const { status } = await Location.requestForegroundPermissionsAsync();
  if (status !== 'granted') return 'denied';
  const fix = await within(
    GPS_WAIT_MS,
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
  );
  return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'noFix';
}

/** The three ways to place a site's pin. Each abandons the others, so a late answer moves nothing. */
export function usePinFinders(form: SiteForm) {
  const { api } = useServices();
  const gps = useMutation({ mutationFn: readGps });
  const geocoding = useMutation({ mutationFn: api.geocode });

  function abandonSearches() {
    gps.reset();
    geocoding.reset();
  }

  return {
    gps,
    geocoding,
    placeByHand(position: Position) {
      abandonSearches();
      movePin(form, position);
    },
    findByGps() {
      abandonSearches();
      gps.mutate(undefined, {
        onSuccess: (found) => typeof found === 'object' && movePin(form, found),
      });
    },
    findByAddress() {
      abandonSearches();
      const { addressLine1, city, region, postcode, country } = form.getValues();
      geocoding.mutate(
        { addressLine1, city, region, postcode, country: country || undefined },
        {
          onSuccess(found) {
            movePin(form, found);
            form.setFocus('lat');
          },
          onError(error) {
            if (failureOf(error)?.retry) showToast(failureMessage(error), { tone: 'info' });
          },
        },
      );
    },
  };
}

export type PinFinders = ReturnType<typeof usePinFinders>;
