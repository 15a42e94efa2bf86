import { formatDate } from '@arts-events/domain/display';
import type { CalendarDate } from '@arts-events/domain/records';
import { daysBetween } from '@arts-events/domain/time';
import { StyleSheet, View } from 'react-native';
import { selectToday } from '../store/clock';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme/scales';
import { Text } from './Text';

const NEAR_DAYS = ['Today', 'Tomorrow'];

export function DayHeading({ date }: { date: CalendarDate }) {
  const today = useAppSelector(selectToday);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant="section"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.date}
      >
        {formatDate(date)}
      </Text>
      <Text variant="label" color="accent">
        {NEAR_DAYS[daysBetween(today, date)] ?? (isThisYear ? '' : date.slice(0, 4))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  date: { flexShrink: 1 },
});
