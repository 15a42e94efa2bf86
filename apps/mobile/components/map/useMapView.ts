import { type Circle, circleAround, DOWNTOWN_DC, type Point } from '@arts-events/domain/geo';
import type { CalendarDate, EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { useEffect, useEffectEvent, useState } from 'react';
import { selectNow, selectToday } from '../../store/clock';
import { useAppSelector } from '../../store/hooks';
import { useShownEvent } from './useShownEvent';

const CITY_METERS = 3000;
const NEARBY_METERS = 1500;
const BLOCK_METERS = 600;
/** Venues this close share a building, and no zoom would part their pins. */
const SAME_SPOT_METERS = 30;
const CLUSTER_MARGIN = 1.8;
const RADIUS_MARGIN = 1.1;

/** What the map is looking at: its day, its radius, its camera and the event asked for by name. */
export function useMapView(position: Point | null) {
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const venues = useAppSelector((state) => state.catalog.venues);
  const [pickedDate, setPickedDate] = useState<CalendarDate | null>(null);
  const [radiusMeters, setRadiusMeters] = useState<number | null>(null);
  const [focused, setFocused] = useState<EventSummary>();
  const [camera, setCamera] = useState<Circle>({ center: DOWNTOWN_DC, radiusMeters: CITY_METERS });

  const showCity = () => setCamera({ center: DOWNTOWN_DC, radiusMeters: CITY_METERS });

  function showPosition(meters = radiusMeters) {
    if (position)
      setCamera({ center: position, radiusMeters: (meters ?? NEARBY_METERS) * RADIUS_MARGIN });
  }

  // Only the first fix moves the map, and not away from an event that was asked for.
  const hasPosition = position !== null;
  const centerOnFirstFix = useEffectEvent(() => focused || showPosition());
  useEffect(() => void centerOnFirstFix(), [hasPosition]);

  useShownEvent((event) => {
    const venue = venues[event.venueId];
    setFocused(event);
    setPickedDate(nextDateOf(event, now));
    setRadiusMeters(null);
    if (venue) setCamera({ center: venue, radiusMeters: BLOCK_METERS });
  });

  return {
    date: pickedDate && pickedDate > today ? pickedDate : today,
    radiusMeters: hasPosition ? radiusMeters : null,
    focused,
    camera,
    showCity,
    showPosition,
    clearFocus: () => setFocused(undefined),
    pickDate(date: CalendarDate) {
      setFocused(undefined);
      setPickedDate(date);
    },
    pickRadius(meters: number | null) {
      setFocused(undefined);
      setRadiusMeters(meters);
      if (meters !== null) showPosition(meters);
    },
    /** False if they are too close together for that to help. */
    zoomTo(points: Point[]): boolean {
      const { center, radiusMeters: spread } = circleAround(points);
      if (spread > SAME_SPOT_METERS) setCamera({ center, radiusMeters: spread * CLUSTER_MARGIN });
      return spread > SAME_SPOT_METERS;
    },
  };
}
