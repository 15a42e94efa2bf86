import { formatDate } from '@arts-events/domain/display';
import type { EventSummary } from '@arts-events/domain/records';
import { nextDateOf } from '@arts-events/domain/schedule';
import { ScrollView, View } from 'react-native';
import { selectReactionsByEvent } from '../../store/account';
import { selectNow } from '../../store/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { startersDismissed } from '../../store/session';
import { radius, space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { EventCard } from '../events/EventCard';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

const CARD_WIDTH = 256;

export function StarterRow({ events, cardHeight }: { events: EventSummary[]; cardHeight: number }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const reactions = useAppSelector(selectReactionsByEvent);
  return (
    <View role="region" aria-label="Teach your feed" style={styles.panel}>
      <View style={styles.header}>
        <View style={styles.words}>
          <Text role="heading" variant="strong" numberOfLines={1}>
            Teach your feed
          </Text>
          <Text variant="caption" numberOfLines={1}>
            Like a few to get Top picks
          </Text>
        </View>
        <IconButton
          icon="close"
          label="Dismiss these suggestions"
          onPress={() => dispatch(startersDismissed())}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={CARD_WIDTH + space.sm}
        decelerationRate="fast"
        contentContainerStyle={styles.cards}
      >
        {events
          .filter(({ id }) => reactions.get(id)?.kind !== 'hide')
          .map((event) => {
            const date = nextDateOf(event, now);
            return (
              <View key={event.id} style={styles.card}>
                <EventCard
                  event={event}
                  when={date ? formatDate(date, 'EEE, MMM d') : ''}
                  height={cardHeight}
                />
              </View>
            );
          })}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    flex: 1,
    overflow: 'hidden',
    marginTop: space.sm,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.accentTint,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
  cards: { gap: space.sm, paddingHorizontal: space.sm },
  card: { width: CARD_WIDTH },
}));
