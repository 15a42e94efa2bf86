import type { EventSummary } from '@arts-events/domain/records';
import { tagLabel } from '@arts-events/domain/vocabulary/tags';
import { router } from 'expo-router';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { radius, shadow, space, TOUCH_TARGET, typography } from '../../theme/scales';
import { makeStyles } from '../../theme/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Admission, CategoryTag } from './EventFacts';
import { EventPicture } from './EventPicture';
import { ReactionButtons } from './ReactionButtons';

interface Props {
  event: EventSummary;
  /** From `formatWhen` under a day's heading, or `formatOccurrence` elsewhere. */
  when: string;
  isLarge?: boolean;
  /** A strip across the top: why it is a Top pick, say. */
  reason?: string | null;
  isClosingSoon?: boolean;
  /** Set by a list that must know its rows' heights beforehand: see `cardHeight`. */
  height?: number;
  /** Runs before Event Detail opens, so that a sheet can close. */
  onOpen?: () => void;
}

const THUMBNAIL = 84;
const STRIP_PADDING = 7;
const LINE_GAP = 2;

interface CardShape {
  isLarge?: boolean;
  hasStrip?: boolean;
  hasPicture?: boolean;
}

/** Room for a two-line title. On a large card, the picture takes what a short title leaves. */
export function cardHeight(
  { isLarge, hasStrip, hasPicture }: CardShape,
  fontScale: number,
): number {
  const { section, strong, caption, label, tag } = typography;
  const titleLine = (isLarge ? section : strong).lineHeight;
  const text = (2 * titleLine + caption.lineHeight + label.lineHeight) * fontScale + 2 * LINE_GAP;
  const strip = hasStrip ? tag.lineHeight * fontScale + 2 * STRIP_PADDING : 0;
  const body = isLarge ? text + (hasPicture ? 180 : 96) : Math.max(text, THUMBNAIL);
  return Math.ceil(strip + space.md + body + TOUCH_TARGET);
}

export const openEvent = (id: string) => router.push(`/events/${id}`);

export const EventCard = memo(function EventCard({
  event,
  when,
  isLarge,
  reason,
  isClosingSoon,
  height,
  onOpen,
}: Props) {
  const styles = useStyles();
  const venueName = useAppSelector((state) => state.catalog.venues[event.venueId]?.name);
  const strip = [isClosingSoon && 'Closing soon', reason].filter(Boolean).join(' · ');
  const stripInk = isLarge ? 'onAccent' : 'accent';
  const [genre] = event.tags;

  function open() {
    onOpen?.();
    openEvent(event.id);
  }

  return (
    <View role="article" style={[styles.card, strip !== '' && styles.edged, { height }]}>
      {strip !== '' && (
        <View style={[styles.strip, isLarge && styles.filledStrip]}>
          <Icon name={isClosingSoon ? 'hourglass' : 'sparkles'} size={13} color={stripInk} />
          <Text variant="tag" color={stripInk} numberOfLines={1} style={styles.fill}>
            {strip}
          </Text>
        </View>
      )}
      <Touchable role="link" onPress={open} style={isLarge ? styles.largeBody : styles.body}>
        <EventPicture
          event={event}
          iconSize={isLarge ? 52 : 32}
          style={isLarge ? styles.poster : styles.thumbnail}
        />
        <View style={[styles.text, isLarge ? styles.largeText : styles.fill]}>
          <Text variant={isLarge ? 'section' : 'strong'} numberOfLines={2}>
            {event.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {[venueName, genre && tagLabel(genre)].filter(Boolean).join(' · ')}
          </Text>
          <Text variant="label" color="accent" numberOfLines={height ? 1 : 2}>
            {when}
          </Text>
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View style={styles.facts}>
          <CategoryTag event={event} />
          <Admission event={event} />
        </View>
        <ReactionButtons event={event} />
      </View>
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.card,
    boxShadow: shadow.resting,
  },
  // The strip's tint is close to the page's, and would blur the card's top edge.
  edged: { boxShadow: `0 0 0 1px ${colors.divider}, ${shadow.resting}` },
  filledStrip: { backgroundColor: colors.accent },
  fill: { flex: 1 },
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: STRIP_PADDING,
    backgroundColor: colors.accentTint,
  },
  body: { flexGrow: 1, flexDirection: 'row', gap: space.md, padding: space.md, paddingBottom: 0 },
  largeBody: { flexGrow: 1 },
  thumbnail: { width: THUMBNAIL, height: THUMBNAIL, borderRadius: radius.input },
  poster: { flexGrow: 1, minHeight: 96 },
  text: { gap: LINE_GAP },
  largeText: { padding: space.md, paddingBottom: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: 2 },
  facts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));
