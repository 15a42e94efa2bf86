import type { Circle, Point } from '@arts-events/domain/geo';
import type { Category, Venue } from '@arts-events/domain/records';
import { countOf } from '../wording';

export interface MapPin {
  venue: Venue;
  category: Category;
  eventCount: number;
}

export interface VenueMapProps {
  pins: MapPin[];
  /** What to bring into view. The map moves whenever it is given a new object. */
  camera: Circle;
  position: Point | null;
  /** Drawn as a ring around the position. */
  radiusMeters: number | null;
  /** The pin to mark and keep out of clusters. */
  focusedVenueId: string | null;
  /** One id for a pin, several for a cluster. */
  onSelect: (venueIds: string[]) => void;
}

export const MAP_LABEL = 'Map of venues';

export const pinLabel = ({ venue, eventCount }: MapPin): string =>
  `${venue.name}, ${countOf(eventCount, 'event')}`;

export const clusterLabel = (venueCount: number): string => `Group of ${venueCount} venues`;
