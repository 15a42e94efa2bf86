import type { Venue } from './records';

export type Point = Pick<Venue, 'lat' | 'lon'>;

export const DOWNTOWN_DC: Point = { lat: 38.9007, lon: -77.028 };

export const RADII = [
  { meters: 800, label: '10-minute walk' },
  { meters: 1000, label: '1 km' },
  { meters: 3000, label: '3 km' },
  { meters: 10_000, label: '10 km' },
] as const;

const EARTH_RADIUS_METERS = 6_371_000;
const WALKING_METERS_PER_MINUTE = 80;
const LONGEST_WALK_MINUTES = 60;
/** From downtown, this reaches past Frederick, Leesburg and Manassas. */
const REGION_RADIUS_METERS = 75_000;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** In a straight line over the globe. */
export function distanceMeters(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Rounded up, so that nothing outside the 10-minute radius is called a 10-minute walk. */
export const walkingMinutes = (meters: number): number =>
  Math.max(1, Math.ceil(meters / WALKING_METERS_PER_MINUTE));

/** "6 min walk", or "12 km away" for more than an hour's walk. */
export function formatDistance(meters: number): string {
  const minutes = walkingMinutes(meters);
  return minutes <= LONGEST_WALK_MINUTES
    ? `${minutes} min walk`
    : `${Math.round(meters / 1000)} km away`;
}

export const isInRegion = (point: Point): boolean =>
  distanceMeters(DOWNTOWN_DC, point) <= REGION_RADIUS_METERS;

/** A radius means nothing without a position, so then everything is within it. */
export const isWithinRadius = (
  point: Point,
  position: Point | null,
  radiusMeters: number | null,
): boolean => !position || radiusMeters === null || distanceMeters(position, point) <= radiusMeters;

/** How many degrees a distance covers, north to south and east to west, at a point. */
export function degreesAcross(meters: number, { lat }: Point): Point {
  const degrees = meters / radians(EARTH_RADIUS_METERS);
  return { lat: degrees, lon: degrees / Math.cos(radians(lat)) };
}

export interface Circle {
  center: Point;
  radiusMeters: number;
}

/** A circle about the points' average that holds them all. There must be at least one. */
export function circleAround(points: Point[]): Circle {
  const average = (axis: keyof Point) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const center = { lat: average('lat'), lon: average('lon') };
  return {
    center,
    radiusMeters: Math.max(...points.map((point) => distanceMeters(center, point))),
  };
}
