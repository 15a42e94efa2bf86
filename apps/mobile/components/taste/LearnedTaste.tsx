import { type LearnedChip, learnedTaste } from '@arts-events/domain/ranking/reasons';
import { useRanking } from '../../hooks/useRanking';
import { selectVenueNameOf } from '../../store/catalog';
import { useAppSelector } from '../../store/hooks';
import { useTheme } from '../../theme/theme';
import { Card } from '../Card';
import { Tag, TagWrap } from '../Tag';
import { Text } from '../Text';

function Learned({
  title,
  chips,
  isMuted,
}: {
  title: string;
  chips: LearnedChip[];
  isMuted?: boolean;
}) {
  const { categoryColors } = useTheme();
  if (chips.length === 0) return null;
  return (
    <>
      <Text role="heading" variant="overline" color="muted">
        {title}
      </Text>
      <TagWrap>
        {chips.map(({ term, label, count }) => (
          <Tag
            key={term}
            label={`${label} · ${count}`}
            tone={isMuted ? categoryColors.other : undefined}
          />
        ))}
      </TagWrap>
    </>
  );
}

export function LearnedTaste() {
  const ranking = useRanking();
  const venueNameOf = useAppSelector(selectVenueNameOf);
  if (!ranking) return null;
  const { more, less } = learnedTaste(ranking, venueNameOf);
  return (
    <Card heading={{ icon: 'sparkles', title: 'Learned from your reactions' }}>
      {more.length + less.length === 0 && (
        <Text color="muted">
          Like or dislike a few events, and what they have in common shows up here.
        </Text>
      )}
      <Learned title="Moving up" chips={more} />
      <Learned title="Moving down" chips={less} isMuted />
    </Card>
  );
}
