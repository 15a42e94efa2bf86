import type { EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner, StatusBanners } from '../components/Banner';
import { Button } from '../components/Button';
import { AddToCalendar } from '../components/calendar/AddToCalendar';
import { CalendarChangeBanner } from '../components/calendar/CalendarChangeBanner';
import { EventAbout } from '../components/detail/EventAbout';
import { EventBar } from '../components/detail/EventBar';
import { AllDates } from '../components/detail/EventDates';
import { EventHeadline } from '../components/detail/EventHeadline';
import { MatchBreakdown } from '../components/detail/MatchBreakdown';
import { type ShownEvent, useEvent } from '../components/detail/useEvent';
import { EventPicture } from '../components/events/EventPicture';
import { Loadable } from '../components/Loadable';
import { Screen } from '../components/Screen';
import { USE_NATIVE_DRIVER } from '../hooks/useMotion';
import { useShare } from '../hooks/useShare';
import { selectEventUrl } from '../store/catalog';
import { selectNow } from '../store/clock';
import { useAppSelector } from '../store/hooks';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, space } from '../theme/scales';
import { makeStyles } from '../theme/theme';

/** How far the title card reaches up over the picture. */
const OVERLAP = space.xxl;

function whyNotOn(event: EventSummary, now: number): string | null {
  if (event.status === 'cancelled') return 'This event has been cancelled.';
  if (event.status === 'removed') return 'The venue no longer lists this event.';
  return nextDateOf(event, now) === null ? 'This event has ended.' : null;
}

function EventPage({ event, details, venue, hasFailed }: ShownEvent & { hasFailed: boolean }) {
  const styles = useStyles();
  const share = useShare();
  const [scrollY] = useState(() => new Animated.Value(0));
  const { top, bottom } = useSafeAreaInsets();
  const pictureHeight = useWindowDimensions().height * (event.imageUrl ? 0.35 : 0.24);
  const warning = whyNotOn(event, useAppSelector(selectNow));
  const message = venue ? `${event.title} at ${venue.name}` : event.title;
  const url = useAppSelector((state) => selectEventUrl(state, event.id));

  // The page starts under the status bar, which a venue's picture could make unreadable.
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <Animated.ScrollView
        onScroll={Animated.event([{ nativeEvent: { contentOffset: { y: scrollY } } }], {
          useNativeDriver: USE_NATIVE_DRIVER,
        })}
        scrollEventThrottle={16}
        contentContainerStyle={{ paddingBottom: bottom + space.xxl }}
      >
        <EventPicture event={event} iconSize={64} style={{ height: pictureHeight }} />
        <View style={styles.cards}>
          <EventHeadline event={event} venue={venue} />
          <StatusBanners isInset={false} />
          {warning && <Banner tone="danger" icon="alert-circle-outline" message={warning} />}
          <CalendarChangeBanner event={event} />
          {!warning && (
            <>
              <AddToCalendar event={event} />
              <Button
                variant="outlined"
                icon="map-outline"
                label="Show on map"
                onPress={() => router.dismissTo(`/map?event=${event.id}`)}
              />
            </>
          )}
          <EventAbout event={event} details={details} hasFailed={hasFailed} />
          <AllDates event={event} />
          <MatchBreakdown event={event} />
        </View>
      </Animated.ScrollView>
      <EventBar
        title={event.title}
        top={top}
        scrollY={scrollY}
        solidAt={pictureHeight - OVERLAP - HEADER_HEIGHT}
        onShare={() => void share({ message, url })}
      />
    </View>
  );
}

export function EventScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { shown, error, retry } = useEvent(id);
  if (shown) return <EventPage {...shown} hasFailed={error !== undefined} />;
  return (
    <Screen title="Event">
      <Loadable data={null} error={error} onRetry={retry}>
        {() => null}
      </Loadable>
    </Screen>
  );
}

const useStyles = makeStyles(() => ({
  page: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  cards: { gap: space.md, marginTop: -OVERLAP, paddingHorizontal: space.lg },
}));
