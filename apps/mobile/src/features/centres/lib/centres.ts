import { Platform } from 'react-native';
import type { Schemas } from '../../../shared/api/api-types';
import type { Runtime } from '../../../shared/runtime/runtime';
import type { CentreOrigin, Coordinates } from '../../../shared/storage/records';

const EARTH_RADIUS_KM = 6371;

export type ListedCentre = Schemas['Centre'] & { distanceKm?: number };

function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const toRadians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

/** A search by PIN code keeps the server's order; one by position is sorted from the unrounded position. */
export function listCentres(origin: CentreOrigin, centres: Schemas['Centre'][]): ListedCentre[] {
  if ('pin' in origin) return centres;
  return centres
    .map((centre) => ({ ...centre, distanceKm: getDistanceKm(origin, centre) }))
    .sort((left, right) => left.distanceKm - right.distanceKm);
}

export function filterCentres(centres: ListedCentre[], name: string): ListedCentre[] {
  return centres.filter((centre) => centre.name.toLowerCase().includes(name.trim().toLowerCase()));
}

/** Coordinates leave the phone rounded to two decimals. A search without a name is cached for offline use. */
export async function searchCentres(
  { api, store }: Runtime,
  origin: CentreOrigin,
  name: string,
): Promise<ListedCentre[]> {
  const query =
    'pin' in origin ? origin : { lat: Number(origin.lat.toFixed(2)), lon: Number(origin.lon.toFixed(2)) };
  const centres = await api.searchCentres({ ...query, name: name || undefined });
  if (!name) {
    // A full disk must not hide the results.
    await store
      .update(() => ({ centreCache: { origin, centres, fetchedAt: new Date().toISOString() } }))
      .catch(() => undefined);
  }
  return listCentres(origin, centres);
}

export function getDirectionsUrl({ lat, lon, name }: Schemas['Centre']): string {
  // Parentheses delimit the label of a geo URI.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}
