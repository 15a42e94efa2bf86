import { formatWhen } from '@arts-events/domain/display';
import type { Ranking } from '@arts-events/domain/ranking/ranker';
import { reasonFor } from '@arts-events/domain/ranking/reasons';
import { BAND_LABELS } from '@arts-events/domain/ranking/score';
import type { CalendarDate, EventSummary } from '@arts-events/domain/records';
import { memo } from 'react';
import { View } from 'react-native';
import { selectReactionsByEvent } from '../../store/account';
import { selectVenueNameOf } from '../../store/catalog';
import { useAppSelector } from '../../store/hooks';
import { space, typography } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { DayHeading } from '../DayHeading';
import { cardHeight, EventCard } from '../events/EventCard';
import { Text } from '../Text';
import type { EventRow, FeedRow } from './rows';
import { RunningNowRow } from './RunningNowRow';
import { StarterRow } from './StarterRow';

const ROW_GAP = space.md;

/** Known beforehand, so that the list never shows a gap while it measures, and can jump to a day. */
export function rowHeight(row: FeedRow, fontScale: number): number {
  const { section, overline, strong, caption } = typography;
  const twoLines = (strong.lineHeight + caption.lineHeight) * fontScale;
  switch (row.kind) {
    case 'day':
      return Math.ceil(section.lineHeight * fontScale) + 2 * space.md;
    case 'band':
      return Math.ceil(overline.lineHeight * fontScale) + space.md;
    case 'running':
      return Math.ceil(twoLines) + 2 * space.md + ROW_GAP;
    case 'starters':
      return Math.ceil(twoLines) + cardHeight({}, fontScale) + 2 * space.xl + ROW_GAP;
    case 'event': {
      const { isLarge, topRanking, isClosingSoon, entry } = row;
      const shape = {
        isLarge,
        hasStrip: topRanking !== null || isClosingSoon,
        hasPicture: entry.event.imageUrl !== null,
      };
      return cardHeight(shape, fontScale) + ROW_GAP;
    }
  }
}

/** A day that is held still keeps its Top picks, but must not go on crediting a reaction that is gone. */
function useReason(ranking: Ranking | null, event: EventSummary): string | null {
  const venueNameOf = useAppSelector(selectVenueNameOf);
  const kind = useAppSelector(
    (state) => ranking && selectReactionsByEvent(state).get(event.id)?.kind,
  );
  if (!ranking) return null;
  if (kind === 'dislike') return 'You disliked this';
  if (!kind && ranking.reactionTo(event)) return 'Like removed';
  return reasonFor(ranking, event, venueNameOf) ?? 'Matches your taste';
}

function FeedCard({ row, height }: { row: EventRow; height: number }) {
  const {
    entry: { event, times },
    topRanking,
    isLarge,
    isClosingSoon,
  } = row;
  const reason = useReason(topRanking, event);
  return (
    <EventCard
      event={event}
      when={formatWhen(event, times)}
      reason={reason}
      isLarge={isLarge}
      isClosingSoon={isClosingSoon}
      height={height}
    />
  );
}

interface Props {
  row: FeedRow;
  fontScale: number;
  onToggleRunning: (date: CalendarDate) => void;
}

export const FeedRowView = memo(function FeedRowView({ row, fontScale, onToggleRunning }: Props) {
  const styles = useStyles();
  const height = rowHeight(row, fontScale);
  return (
    <View style={[styles.row, styles[row.kind], { height }]}>
      {row.kind === 'day' && <DayHeading date={row.date} />}
      {row.kind === 'band' && (
        <Text
          role="heading"
          variant="overline"
          color={row.band === 'top' ? 'accent' : 'muted'}
          numberOfLines={1}
        >
          {row.band ? BAND_LABELS[row.band] : 'Also on this day'}
        </Text>
      )}
      {row.kind === 'running' && (
        <RunningNowRow
          entries={row.entries}
          isExpanded={row.isExpanded}
          date={row.date}
          onToggle={() => onToggleRunning(row.date)}
        />
      )}
      {row.kind === 'starters' && (
        <StarterRow events={row.events} cardHeight={cardHeight({}, fontScale)} />
      )}
      {row.kind === 'event' && <FeedCard row={row} height={height - ROW_GAP} />}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  row: { paddingHorizontal: space.lg },
  day: { justifyContent: 'center', backgroundColor: colors.page },
  band: { paddingTop: space.xs },
  running: { paddingBottom: ROW_GAP },
  starters: { paddingBottom: space.xs },
  event: {},
}));
