import type { CalendarDate } from '@arts-events/domain/records';
import { isClosingSoon } from '@arts-events/domain/schedule';
import { View } from 'react-native';
import { radius, space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import type { RunningRow } from './rows';

interface Props extends Pick<RunningRow, 'entries' | 'isExpanded'> {
  date: CalendarDate;
  onToggle: () => void;
}

export function RunningNowRow({ entries, isExpanded, date, onToggle }: Props) {
  const styles = useStyles();
  const best = entries[0]?.event;
  const preview = best && `${isClosingSoon(best, date) ? 'Closing soon: ' : ''}${best.title}`;
  return (
    <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.row}>
      <Icon name="infinite" color="accent" />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={1}>
          Running now ({entries.length})
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {isExpanded ? 'Exhibitions and long runs' : preview}
        </Text>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
}));
