import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectReactions } from '../../store/account';
import { selectVenueNameOf } from '../../store/catalog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { unreact } from '../../store/reactions';
import { space } from '../../theme/scales';
import { Button } from '../Button';
import { openEvent } from '../events/EventCard';
import { REACTION_LOOKS } from '../events/reaction-looks';
import { Icon } from '../Icon';
import { SettingsGroup } from '../Settings';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ROWS_AT_A_TIME = 20;

export function RecentReactions() {
  const dispatch = useAppDispatch();
  const reactions = useAppSelector(selectReactions);
  const venueNameOf = useAppSelector(selectVenueNameOf);
  const [count, setCount] = useState(ROWS_AT_A_TIME);
  if (reactions.length === 0) return null;
  return (
    <>
      <SettingsGroup title="Recent reactions">
        {reactions
          .slice(-count)
          .reverse()
          .map(({ eventId, kind, event }) => {
            const { verb, done, chosenIcon } = REACTION_LOOKS[kind];
            return (
              <View key={eventId} style={styles.row}>
                <Touchable role="link" onPress={() => openEvent(eventId)} style={styles.event}>
                  <Icon name={chosenIcon} size={20} color={kind === 'like' ? 'accent' : 'muted'} />
                  <View style={styles.text}>
                    <Text variant="label" numberOfLines={2}>
                      {event.title}
                    </Text>
                    <Text variant="caption" color="muted" numberOfLines={1}>
                      {[done, venueNameOf(event.venueId)].filter(Boolean).join(' · ')}
                    </Text>
                  </View>
                </Touchable>
                <Touchable
                  aria-label={`Undo ${verb.toLowerCase()} of ${event.title}`}
                  onPress={() => dispatch(unreact(eventId))}
                  style={styles.undo}
                >
                  <Text variant="label" color="accent">
                    Undo
                  </Text>
                </Touchable>
              </View>
            );
          })}
      </SettingsGroup>
      {reactions.length > count && (
        <Button
          variant="outlined"
          label="Show earlier reactions"
          onPress={() => setCount(count + ROWS_AT_A_TIME)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.lg },
  event: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  undo: { justifyContent: 'center', paddingHorizontal: space.lg },
});
