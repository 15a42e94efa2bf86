import { router } from 'expo-router';
import { View } from 'react-native';
import { radius, space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { Card } from '../Card';
import { Admission, CategoryTag } from '../events/EventFacts';
import { ReactionButtons } from '../events/ReactionButtons';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { NextDate } from './EventDates';
import type { ShownEvent } from './useEvent';

/** What, when and where, in the card that overlaps the picture. */
export function EventHeadline({ event, venue }: Omit<ShownEvent, 'details'>) {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.facts}>
        <CategoryTag event={event} />
        <Admission event={event} isInFull />
      </View>
      <Text role="heading" variant={event.title.length > 60 ? 'section' : 'title'} selectable>
        {event.title}
      </Text>
      <NextDate event={event} />
      {venue && (
        <Touchable
          role="link"
          onPress={() => router.push(`/venues/${venue.id}`)}
          style={styles.venue}
        >
          <View style={styles.pin}>
            <Icon name="location" color="accent" />
          </View>
          <View style={styles.text}>
            <Text variant="strong">{venue.name}</Text>
            <Text variant="caption" color="muted">
              {venue.addressText}
            </Text>
          </View>
          <Icon name="chevron-forward" size={18} color="outline" />
        </Touchable>
      )}
      <View style={styles.reactions}>
        <Text variant="caption" color="muted" style={styles.text}>
          Your kind of thing?
        </Text>
        <ReactionButtons event={event} />
      </View>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  venue: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  pin: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
  reactions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
