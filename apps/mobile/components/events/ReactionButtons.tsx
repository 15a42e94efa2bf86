import { type EventSummary, REACTION_KINDS } from '@arts-events/domain/records';
import { StyleSheet, View } from 'react-native';
import { useReaction } from '../../hooks/useReaction';
import { IconButton } from '../IconButton';
import { REACTION_LOOKS } from './reaction-looks';

export function ReactionButtons({ event }: { event: EventSummary }) {
  const [chosen, toggle] = useReaction(event);
  return (
    <View style={styles.row}>
      {REACTION_KINDS.map((kind) => {
        const { verb, icon, chosenIcon } = REACTION_LOOKS[kind];
        const isChosen = kind === chosen;
        return (
          <IconButton
            key={kind}
            icon={isChosen ? chosenIcon : icon}
            color={isChosen ? 'accent' : 'muted'}
            label={`${verb} ${event.title}`}
            isChecked={isChosen}
            onPress={() => toggle(kind)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
