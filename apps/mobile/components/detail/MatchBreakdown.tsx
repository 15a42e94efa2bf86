import { matchBreakdown } from '@arts-events/domain/ranking/reasons';
import { type Band, bandOf } from '@arts-events/domain/ranking/score';
import type { EventSummary } from '@arts-events/domain/records';
import { View } from 'react-native';
import { useRanking } from '../../hooks/useRanking';
import { selectVenueNameOf } from '../../store/catalog';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { Card } from '../Card';
import { Text } from '../Text';

const VERDICTS: Record<Band, string> = {
  top: 'A Top pick for you',
  good: 'A fair match',
  others: 'A weak match',
};

const EXCLUSIONS = {
  hidden: 'You hid this, so it stays out of your feed.',
  blocked: 'Your taste rules this out, so it stays out of your feed.',
  avoided: 'You avoid this venue, so this stays out of your feed.',
};

export function MatchBreakdown({ event }: { event: EventSummary }) {
  const styles = useStyles();
  const ranking = useRanking();
  const venueNameOf = useAppSelector(selectVenueNameOf);
  if (!ranking) return null;
  const { score, exclusion } = ranking.match(event);
  const total = Math.round(score * 100);
  return (
    <Card heading={{ icon: 'sparkles', title: `${VERDICTS[bandOf(score)]}: ${total} of 100` }}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${total}%` }]} />
      </View>
      {matchBreakdown(ranking, event, venueNameOf).map(({ label, points }, index) => (
        <View key={label} style={styles.line}>
          <Text style={styles.label}>{label}</Text>
          <Text variant="label" color={index === 0 ? 'muted' : points < 0 ? 'danger' : 'success'}>
            {points < 0 ? `−${-points}` : `${index === 0 ? '' : '+'}${points}`}
          </Text>
        </View>
      ))}
      {exclusion && (
        <Text variant="caption" color="muted">
          {EXCLUSIONS[exclusion]}
        </Text>
      )}
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: 3, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: 3, backgroundColor: colors.decoration },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
  label: { flex: 1 },
}));
