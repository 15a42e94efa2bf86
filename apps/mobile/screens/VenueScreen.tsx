import type { VenueResponse } from '@arts-events/domain/api';
import { formatOccurrence } from '@arts-events/domain/display';
import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { EventList } from '../components/events/EventList';
import { Loadable } from '../components/Loadable';
import { VenueStanceButtons } from '../components/places/VenueStanceButtons';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/Settings';
import { Text } from '../components/Text';
import { useRequireSignIn } from '../hooks/useRequireSignIn';
import { openPage } from '../services/browser';
import { selectPreferences } from '../store/account';
import { saveChoices, stanceOn, type VenueStance, withStance } from '../store/choices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUpcomingEvents } from '../store/ranking';
import { remoteApi } from '../store/remote';
import { space } from '../theme/scales';

const { useVenueQuery } = remoteApi.injectEndpoints({
  endpoints: (build) => ({
    venue: build.query<VenueResponse, string>({
      query: (id) => ({ path: `/venues/${encodeURIComponent(id)}` }),
    }),
  }),
});

export function VenueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { currentData, error, refetch } = useVenueQuery(id);
  const venue = useAppSelector((state) => state.catalog.venues[id]);
  const upcoming = useAppSelector(selectUpcomingEvents);
  const cached = error &&
    venue && {
      venue,
      events: upcoming.filter(({ venueId }) => venueId === id),
      lastCheckedAt: null,
    };
  return (
    <Screen title={(currentData?.venue ?? venue)?.name ?? 'Venue'} scrolls={false}>
      <Loadable isInset data={currentData ?? cached} error={error} onRetry={refetch}>
        {(page) => (
          <EventList
            events={page.events}
            header={<About {...page} isFromCache={!currentData} />}
            empty={
              <EmptyState
                icon="calendar-outline"
                title="No coming events listed"
                hint="The venue’s own website may have more."
              />
            }
          />
        )}
      </Loadable>
    </Screen>
  );
}

function About({ venue, lastCheckedAt, isFromCache }: VenueResponse & { isFromCache: boolean }) {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const stance = stanceOn(useAppSelector(selectPreferences), venue.id);
  const takeStance = (next: VenueStance) =>
    requireSignIn(() => dispatch(saveChoices((choices) => withStance(choices, venue.id, next))));
  const neighborhood = useAppSelector((state) =>
    state.catalog.neighborhoods.find(({ id }) => id === venue.neighborhoodId),
  );
  const checked = lastCheckedAt
    ? `Listings last checked ${formatOccurrence(lastCheckedAt, 'exact')}`
    : 'We haven’t read this venue’s listings yet';
  return (
    <View style={styles.about}>
      <SettingsGroup>
        <SettingsRow
          icon="location-outline"
          label={neighborhood?.name ?? 'Address'}
          subtitle={venue.addressText}
        />
        <SettingsRow
          icon="globe-outline"
          label="Website"
          onPress={() => void openPage(venue.sourceUrl)}
        />
      </SettingsGroup>
      <VenueStanceButtons venue={venue} stance={stance} onChange={takeStance} />
      <View>
        <Text role="heading" variant="section">
          Coming up
        </Text>
        <Text variant="caption" color="muted">
          {isFromCache ? 'The next 14 days, as saved on this device' : checked}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ about: { gap: space.lg } });
