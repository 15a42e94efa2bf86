import { formatWhen } from '@arts-events/domain/display';
import { distanceMeters, formatDistance, type Point } from '@arts-events/domain/geo';
import { router } from 'expo-router';
import { CATEGORY_ICONS } from '../events/category-icons';
import { EventCard } from '../events/EventCard';
import { SettingsGroup, SettingsRow } from '../Settings';
import { Sheet } from '../Sheet';
import { byName, countOf } from '../wording';
import type { VenueDay } from './useVenueDays';

interface Props {
  /** One venue shows its events, several are listed to pick from, and none closes the sheet. */
  venueDays: VenueDay[];
  position: Point | null;
  onSelect: (venueIds: string[]) => void;
}

const walkTo = (venue: Point, position: Point | null) =>
  position && formatDistance(distanceMeters(position, venue));

export function VenueSheet({ venueDays, position, onSelect }: Props) {
  const only = venueDays.length === 1 ? venueDays[0] : undefined;
  const close = () => onSelect([]);
  return (
    <Sheet
      title={only?.venue.name ?? countOf(venueDays.length, 'venue')}
      isOpen={venueDays.length > 0}
      onClose={close}
    >
      {only ? (
        <VenueEvents venueDay={only} position={position} onLeave={close} />
      ) : (
        <VenueList venueDays={venueDays} position={position} onSelect={onSelect} />
      )}
    </Sheet>
  );
}

interface EventsProps {
  venueDay: VenueDay;
  position: Point | null;
  onLeave: () => void;
}

function VenueEvents({ venueDay: { venue, entries }, position, onLeave }: EventsProps) {
  const walk = walkTo(venue, position);

  function openVenue() {
    onLeave();
    router.push(`/venues/${venue.id}`);
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon={walk ? 'walk' : 'location-outline'}
          label={walk ?? 'About this venue'}
          subtitle={venue.addressText}
          onPress={openVenue}
        />
      </SettingsGroup>
      {entries.map(({ event, times }) => (
        <EventCard key={event.id} event={event} when={formatWhen(event, times)} onOpen={onLeave} />
      ))}
    </>
  );
}

function VenueList({ venueDays, position, onSelect }: Props) {
  const sorted = [...venueDays].sort(({ venue: a }, { venue: b }) =>
    position ? distanceMeters(position, a) - distanceMeters(position, b) : byName(a, b),
  );
  return (
    <SettingsGroup>
      {sorted.map(({ venue, category, eventCount }) => (
        <SettingsRow
          key={venue.id}
          icon={CATEGORY_ICONS[category]}
          label={venue.name}
          subtitle={[countOf(eventCount, 'event'), walkTo(venue, position)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => onSelect([venue.id])}
        />
      ))}
    </SettingsGroup>
  );
}
