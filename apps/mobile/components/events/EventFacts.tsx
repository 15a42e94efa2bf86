import { CATEGORY_LABELS } from '@arts-events/domain/display';
import type { EventSummary } from '@arts-events/domain/records';
import { useTheme } from '../../theme/theme';
import { Tag } from '../Tag';
import { Text } from '../Text';

export function CategoryTag({ event: { category } }: { event: EventSummary }) {
  return <Tag label={CATEGORY_LABELS[category]} tone={useTheme().categoryColors[category]} />;
}

function admissionOf(event: EventSummary) {
  if (event.status === 'cancelled') return { label: 'Cancelled', color: 'danger' } as const;
  if (event.status === 'removed') return { label: 'Unlisted', color: 'danger' } as const;
  if (event.isSoldOut) return { label: 'Sold out', color: 'danger' } as const;
  if (event.isFree) return { label: 'Free', color: 'success' } as const;
  return event.priceText ? ({ label: event.priceText, color: 'text' } as const) : null;
}

/** The price, or why nobody can get in. Nothing if the price is not known. */
export function Admission({ event, isInFull }: { event: EventSummary; isInFull?: boolean }) {
  const admission = admissionOf(event);
  return (
    admission && (
      <Text
        variant="tag"
        color={admission.color}
        numberOfLines={isInFull ? undefined : 1}
        style={shrinks}
      >
        {admission.label}
      </Text>
    )
  );
}

const shrinks = { flexShrink: 1 };
