import { geocodedSchema, type Address, type Geocoded } from '@stockbed/domain';
import { z } from 'zod';

const PATIENCE_MS = 5_000;
/** Nominatim ranks places from 0 to 30: cities from 13, streets from 26 and buildings at 30. */
const RANKS = { town: 13, street: 26 };

const placesSchema = z.array(
  z.object({ lat: z.coerce.number(), lon: z.coerce.number(), place_rank: z.coerce.number() }),
);

/** A structured search. It throws if the server does not give a proper answer in time. */
export async function searchNominatim(
  baseUrl: string,
  address: Address,
): Promise<Geocoded | undefined> {
  const { addressLine1: street, city, region: state, postcode: postalcode } = address;
  const lines = Object.entries({ street, city, state, postalcode }).filter(([, line]) => line);
  if (lines.length === 0) return undefined;
  const query = new URLSearchParams({
    ...Object.fromEntries(lines),
    countrycodes: address.country.toLowerCase(),
    format: 'jsonv2',
    limit: '1',
  });

  const reply = await fetch(`${baseUrl}/search?${query}`, {
    headers: { 'User-Agent': 'Stockbed' },
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  if (!reply.ok) throw new Error(`Nominatim answered ${reply.status}.`);
  const [place] = placesSchema.parse(await reply.json());
  if (!place || place.place_rank < RANKS.town) return undefined;
  const precision = place.place_rank < RANKS.street ? 'town' : 'street';
  return geocodedSchema.parse({ lat: place.lat, lng: place.lon, precision });
}
