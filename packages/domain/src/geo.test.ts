import { describe, expect, it } from 'vitest';
import {
  circleAround,
  degreesAcross,
  distanceMeters,
  DOWNTOWN_DC,
  formatDistance,
  isInRegion,
  isWithinRadius,
  walkingMinutes,
} from './geo';

const CAPITOL = { lat: 38.8899, lon: -77.0091 };
const LINCOLN_MEMORIAL = { lat: 38.8893, lon: -77.0502 };

describe('distances', () => {
  it('measures the length of the Mall', () => {
    expect(distanceMeters(CAPITOL, LINCOLN_MEMORIAL)).toBeCloseTo(3560, -1);
  });

  it('turns meters into degrees and back', () => {
    const { lat, lon } = degreesAcross(800, CAPITOL);
    expect(distanceMeters(CAPITOL, { ...CAPITOL, lat: CAPITOL.lat + lat })).toBeCloseTo(800);
    expect(distanceMeters(CAPITOL, { ...CAPITOL, lon: CAPITOL.lon + lon })).toBeCloseTo(800);
  });

  it('draws a circle around places', () => {
    const { center, radiusMeters } = circleAround([CAPITOL, LINCOLN_MEMORIAL]);
    expect(center.lon).toBeCloseTo(-77.02965, 5);
    expect(radiusMeters).toBeCloseTo(1780, -1);
  });

  it('walks 80 meters a minute, and never in no time', () => {
    expect([0, 80, 800, 801].map(walkingMinutes)).toEqual([1, 1, 10, 11]);
  });

  it('gives kilometers for what is too far to walk', () => {
    expect([4800, 12_400].map(formatDistance)).toEqual(['60 min walk', '12 km away']);
  });

  it('applies a radius only around a known position', () => {
    expect(isWithinRadius(CAPITOL, LINCOLN_MEMORIAL, 3000)).toBe(false);
    expect(isWithinRadius(CAPITOL, LINCOLN_MEMORIAL, 10_000)).toBe(true);
    expect(isWithinRadius(CAPITOL, LINCOLN_MEMORIAL, null)).toBe(true);
    expect(isWithinRadius(CAPITOL, null, 800)).toBe(true);
  });

  it('counts Frederick as in the region, and Richmond as outside', () => {
    const places = [DOWNTOWN_DC, { lat: 39.414, lon: -77.411 }, { lat: 37.541, lon: -77.436 }];
    expect(places.map(isInRegion)).toEqual([true, true, false]);
  });
});
