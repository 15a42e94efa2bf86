import { isInRegion, isWithinRadius } from '@arts-events/domain/geo';
import { addDays } from '@arts-events/domain/time';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Loadable } from '../components/Loadable';
import { MapChips } from '../components/map/MapChips';
import { MapPill } from '../components/map/MapPill';
import { useMapView } from '../components/map/useMapView';
import { usePosition } from '../components/map/usePosition';
import { useVenueDays } from '../components/map/useVenueDays';
import { VenueMap } from '../components/map/VenueMap';
import { VenueSheet } from '../components/map/VenueSheet';
import { Screen } from '../components/Screen';
import { countOf } from '../components/wording';
import { space } from '../theme/scales';
import { makeStyles } from '../theme/theme';

export function MapScreen() {
  const styles = useStyles();
  const position = usePosition();
  const view = useMapView(position);
  const { date, radiusMeters, focused } = view;
  const { venueDays, error, retry } = useVenueDays(date, focused);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const pins = useMemo(
    () => (venueDays ?? []).filter(({ venue }) => isWithinRadius(venue, position, radiusMeters)),
    [venueDays, position, radiusMeters],
  );
  const pinsOf = (venueIds: string[]) => pins.filter(({ venue }) => venueIds.includes(venue.id));
  const focusedPin = pins.find(({ venue }) => venue.id === focused?.venueId);

  function selectOnMap(venueIds: string[]) {
    const didZoom = venueIds.length > 1 && view.zoomTo(pinsOf(venueIds).map(({ venue }) => venue));
    if (!didZoom) setSelectedIds(venueIds);
  }

  function summary() {
    if (focusedPin) {
      return (
        <MapPill
          icon="location"
          label={focusedPin.venue.name}
          onPress={() => setSelectedIds([focusedPin.venue.id])}
        />
      );
    }
    if (pins.length > 0) {
      const events = countOf(
        pins.reduce((sum, pin) => sum + pin.eventCount, 0),
        'event',
      );
      const listAll = () => setSelectedIds(pins.map(({ venue }) => venue.id));
      return (
        <MapPill
          icon="list"
          label={`${events} at ${countOf(pins.length, 'venue')}`}
          onPress={listAll}
        />
      );
    }
    return radiusMeters === null ? (
      <MapPill
        icon="calendar-outline"
        label="Nothing on. Try the next day"
        onPress={() => view.pickDate(addDays(date, 1))}
      />
    ) : (
      <MapPill
        icon="expand-outline"
        label="Nothing this close. Show all"
        onPress={() => view.pickRadius(null)}
      />
    );
  }

  function backToDc() {
    view.pickRadius(null);
    view.showCity();
  }

  return (
    <Screen title="Map" isTab scrolls={false}>
      <MapChips
        date={date}
        onDateChange={view.pickDate}
        hasRadius={position !== null}
        radiusMeters={radiusMeters}
        onRadiusChange={view.pickRadius}
      />
      <Loadable isInset data={venueDays} error={error} onRetry={retry}>
        {() => (
          <View style={styles.map}>
            <VenueMap
              pins={pins}
              camera={view.camera}
              position={position}
              radiusMeters={radiusMeters}
              focusedVenueId={focusedPin?.venue.id ?? null}
              onSelect={selectOnMap}
            />
            <View style={styles.corner}>
              {position && !isInRegion(position) && (
                <MapPill icon="business" label="Back to DC" onPress={backToDc} />
              )}
              <IconButton
                isFloating
                icon="locate"
                color="accent"
                label={position ? 'Center on me' : 'Center on DC'}
                onPress={() => (position ? view.showPosition() : view.showCity())}
              />
            </View>
            <View style={styles.summary}>
              {summary()}
              {focusedPin && (
                <IconButton
                  isFloating
                  icon="close"
                  label="Show all venues"
                  onPress={view.clearFocus}
                />
              )}
            </View>
          </View>
        )}
      </Loadable>
      <VenueSheet venueDays={pinsOf(selectedIds)} position={position} onSelect={setSelectedIds} />
    </Screen>
  );
}

const floating = {
  position: 'absolute',
  right: space.lg,
  flexDirection: 'row',
  gap: space.sm,
  pointerEvents: 'box-none',
} as const;

const useStyles = makeStyles((colors) => ({
  map: { flex: 1, marginTop: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  corner: { ...floating, top: space.md },
  // High enough to leave the map's credit readable.
  summary: { ...floating, left: space.lg, bottom: 36, justifyContent: 'center' },
}));
