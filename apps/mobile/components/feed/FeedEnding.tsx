import { formatDate } from '@arts-events/domain/display';
import { isEmptyFilter, NO_FILTER } from '@arts-events/domain/filters';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { selectPreferences } from '../../store/account';
import { filterChosen } from '../../store/feed';
import { selectActiveFilter } from '../../store/filters';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadNextPage, refreshFeed } from '../../store/load-feed';
import { space } from '../../theme/scales';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { selectNextFrom } from './usePaging';

function EmptyFeed() {
  const dispatch = useAppDispatch();
  const reason = useAppSelector((state) => state.catalog.config?.emptyReason);
  const isFiltered = useAppSelector((state) => !isEmptyFilter(selectActiveFilter(state)));
  const { neighborhoodIds, avoidedVenueIds, parsedBlocks } = useAppSelector(selectPreferences);
  const retry = { label: 'Check again', onPress: () => void dispatch(refreshFeed()) };

  if (reason === 'collecting') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="Gathering events"
        hint="The server is reading the venues’ calendars for the first time. Events will appear here by themselves."
      />
    );
  }
  if (reason === 'unreachable') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No venue could be reached"
        hint="Check the server’s connection. To look around with made-up events instead, start it with “npm run demo”."
        action={retry}
      />
    );
  }
  if (isFiltered) {
    const clear = {
      label: 'Clear filters',
      onPress: () => dispatch(filterChosen({ filter: NO_FILTER, savedId: null })),
    };
    return (
      <EmptyState
        icon="funnel-outline"
        title="Nothing fits these filters"
        hint="Try fewer of them, or other dates."
        action={clear}
      />
    );
  }
  if (neighborhoodIds.length + avoidedVenueIds.length + parsedBlocks.length > 0) {
    return (
      <EmptyState
        icon="location-outline"
        title="Nothing on for you right now"
        hint="Your places or your taste leave out every listed event."
        action={{ label: 'Open Places', onPress: () => router.push('/places') }}
      >
        {parsedBlocks.length > 0 && (
          <Button variant="text" label="Open Taste" onPress={() => router.push('/taste')} />
        )}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title="No upcoming events"
      hint="New listings appear as venues announce them."
      action={retry}
    />
  );
}

/** What follows the last row: more on its way, a failure, the catalog's end, or why it is empty. */
export function FeedEnding({ isEmpty }: { isEmpty: boolean }) {
  const dispatch = useAppDispatch();
  const nextFrom = useAppSelector(selectNextFrom);
  const failure = useAppSelector((state) => state.feed.failure);
  const last = useAppSelector((state) => state.feed.pages.at(-1));

  if (isEmpty && (!nextFrom || failure)) return <EmptyFeed />;
  const ends = last?.nextFrom === null && last.catalogEnds;
  return (
    <View style={styles.ending}>
      {nextFrom && failure && (
        <Banner
          icon="alert-circle-outline"
          message={`Later days aren’t loaded. ${failure.message}`}
          action={{ label: 'Load more', onPress: () => void dispatch(loadNextPage()) }}
        />
      )}
      {nextFrom && !failure && <Skeleton count={isEmpty ? 4 : 1} />}
      {!nextFrom && (
        <Text variant="caption" color="muted" isCentered>
          {ends
            ? `That’s everything. Venues have listed events through ${formatDate(ends, 'MMMM d, yyyy')}.`
            : 'That’s everything for these dates.'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ending: { padding: space.lg, paddingTop: space.sm, paddingBottom: 72 },
});
