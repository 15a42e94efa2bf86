import { formatDate, formatOccurrence, formatTimes } from '@arts-events/domain/display';
import type { EventSummary } from '@arts-events/domain/records';
import { isSpan, lastDateOf, nextDateOf, remainingOccurrences } from '@arts-events/domain/schedule';
import { dateAt } from '@arts-events/domain/time';
import { useState } from 'react';
import { View } from 'react-native';
import { selectNow } from '../../store/clock';
import { useAppSelector } from '../../store/hooks';
import { radius, space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';

const DATES_AT_FIRST = 5;

/** The next showing, or the whole run of an exhibition, beside a calendar leaf. */
export function NextDate({ event }: { event: EventSummary }) {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const [first, last] = [dateAt(event.startsAt), lastDateOf(event)];
  const date = nextDateOf(event, now) ?? last;
  const times = event.occurrences.filter((time) => dateAt(time) === date);
  const [title, subtitle] = isSpan(event)
    ? [
        `Through ${formatDate(last, 'MMMM d, yyyy')}`,
        `From ${event.timePrecision === 'exact' ? formatOccurrence(event.startsAt, 'exact') : formatDate(first, 'MMMM d, yyyy')}`,
      ]
    : [formatDate(date, 'EEEE, MMM d, yyyy'), formatTimes(times, event.timePrecision)];
  const leaf = isSpan(event) ? last : date;
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.leaf}>
        <Text variant="overline" color="accent">
          {formatDate(leaf, 'MMM')}
        </Text>
        <Text variant="section">{formatDate(leaf, 'd')}</Text>
      </View>
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

export function AllDates({ event }: { event: EventSummary }) {
  const now = useAppSelector(selectNow);
  const [showsAll, setShowsAll] = useState(false);
  const dates = remainingOccurrences(event, now);
  // One day's times are all in the headline.
  if (new Set(dates.map((date) => dateAt(date))).size < 2) return null;
  return (
    <Card heading={{ icon: 'calendar-outline', title: 'All dates' }}>
      {(showsAll ? dates : dates.slice(0, DATES_AT_FIRST)).map((occurrence) => (
        <Text key={occurrence}>{formatOccurrence(occurrence, event.timePrecision)}</Text>
      ))}
      {!showsAll && dates.length > DATES_AT_FIRST && (
        <Button
          variant="outlined"
          label={`Show all ${dates.length} dates`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  leaf: {
    minWidth: 48,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.input,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1 },
}));
