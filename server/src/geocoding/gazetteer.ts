import type { Address, Geocoded, Position } from '@stockbed/domain';
import { regionKey, townKey } from './placeKey';
import { readCountry, type Country } from './readCountry';

/** Entries of one name within about 5 km are a town and its old centre, or its municipality. */
const SAME_PLACE_DEGREES = 0.05;
/** "Ore." and "Tenn." are abbreviations, and so is any other beginning this long. */
const SHORTEST_ABBREVIATION = 3;

const countries = new Map<string, Promise<Country>>();

function loadCountry(code: string): Promise<Country> {
  const country = countries.get(code) ?? readCountry(code);
  countries.set(code, country);
  country.catch(() => countries.delete(code));
  return country;
}

/** A key holds only letters and digits, so it is safe in a pattern. */
const townsWithKey = ({ towns }: Country, key: string) =>
  [...towns.matchAll(new RegExp(`\n${key}\t(.*)\t(.*)\t(.*)`, 'g'))].map(([, code, lat, lng]) => ({
    code,
    lat: Number(lat),
    lng: Number(lng),
  }));

/** A state comes before a county of its name: many states have a Washington County. */
function areasNamed({ regions, counties }: Country, name: string) {
  const wanted = regionKey(name);
  const readings = [
    regions.filter(({ key }) => key === wanted),
    counties.filter(({ key }) => key === wanted),
    regions.filter(({ key }) => wanted.length >= SHORTEST_ABBREVIATION && key.startsWith(wanted)),
  ];
  return readings.find((areas) => areas.length > 0);
}

const isNear = (a: Position, b: Position) =>
  Math.hypot(a.lat - b.lat, a.lng - b.lng) < SAME_PLACE_DEGREES;

/**
 * Gives a town's centre only when the address can mean no other. A region that the gazetteer does
 * not know rules nothing out, since it has most regions under their English names alone.
 */
export async function findTown(
  address: Pick<Address, 'city' | 'region' | 'country'>,
): Promise<Geocoded | undefined> {
  const name = townKey(address.city);
  if (!name) return undefined;
  const country = await loadCountry(address.country);
  const areas = areasNamed(country, address.region);
  const candidates = (key: string) =>
    townsWithKey(country, key).filter(
      (town) => !areas || areas.some(({ code }) => `${town.code}.`.startsWith(`${code}.`)),
    );

  const named = candidates(name);
  // The gazetteer has New York as "New York City".
  const [town, ...others] = named.length === 0 && areas ? candidates(`${name}city`) : named;
  if (!town || !others.every((other) => isNear(town, other))) return undefined;
  return { lat: town.lat, lng: town.lng, precision: 'town' };
}
