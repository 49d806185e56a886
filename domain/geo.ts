import * as z from 'zod';
import { latField, lngField } from './fields';
import { FIX_LIFETIME_MS, NEARBY_METRES } from './limits';
import { refusal } from './refusals';

export interface Point {
  lat: number;
  lng: number;
}

const pointSchema = z.object({ lat: latField, lng: lngField });
export const placeSchema = pointSchema.extend({
  accuracy: z.number().min(0).default(0),
  target: pointSchema.optional().describe('Where the phone took the site or the address to be'),
});
export type Place = z.infer<typeof placeSchema>;

/** A position, and when the phone heard it. */
export interface Fix extends Place {
  at: number;
}

/** A stale fix is "no location". So is one from the future, which a clock set back would keep fresh. */
export function freshPlace(fix: Fix | undefined, now: number): Place | undefined {
  if (!fix || Math.abs(now - fix.at) >= FIX_LIFETIME_MS) return undefined;
  return { lat: fix.lat, lng: fix.lng, accuracy: fix.accuracy };
}

export const placeFlagSchema = z.enum(['no_location', 'override']);
export type PlaceFlag = z.infer<typeof placeFlagSchema>;
export const PLACE_FLAG_WORDS: Record<PlaceFlag, string> = { no_location: 'no location', override: 'override' };

const EARTH_RADIUS_METRES = 6_371_000;
const TOWN_SPEED_METRES_PER_MINUTE = 400;

export function metresBetween(from: Point, to: Point): number {
  const radians = (degrees: number): number => (degrees * Math.PI) / 180;
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function estimateMinutes(metres: number): number {
  return Math.max(1, Math.round(metres / TOWN_SPEED_METRES_PER_MINUTE));
}

export function isNearby(place: Place, target: Point): boolean {
  return metresBetween(place, target) - place.accuracy <= NEARBY_METRES;
}

/** The 300 m rule. Returns what the supervisor should see beside the confirmation. */
export function checkPlace(
  place: Place | undefined,
  target: Point,
  overrideNote: string | undefined,
): PlaceFlag | null {
  if (!place) return 'no_location';
  if (isNearby(place, target)) return null;
  if (overrideNote) return 'override';
  // The site or the address was moved while the change waited: the worker could not know, and it proves no place.
  if (place.target && isNearby(place, place.target)) return 'no_location';
  throw refusal('too_far', metresBetween(place, target));
}
