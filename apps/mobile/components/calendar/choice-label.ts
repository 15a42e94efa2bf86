import { formatDate, formatOccurrence } from '@arts-events/domain/display';
import type { EventSummary, Instant } from '@arts-events/domain/records';
import { isSpan } from '@arts-events/domain/schedule';
import { dateAt } from '@arts-events/domain/time';

/** A showing has a time, and a visit to an exhibition only a day. */
export const choiceLabel = (event: EventSummary, occurrenceAt: Instant): string =>
  isSpan(event)
    ? formatDate(dateAt(occurrenceAt))
    : formatOccurrence(occurrenceAt, event.timePrecision);
