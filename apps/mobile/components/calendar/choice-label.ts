import { formatDate, formatOccurrence } from '@arts-events/domain/display';
import { entryTimeOf } from '@arts-events/domain/plans';
import type { EventSummary, Instant } from '@arts-events/domain/records';

import { dateAt } from '@arts-events/domain/time';

/** A day alone for what goes in the calendar as a whole day. */
export const choiceLabel = (event: EventSummary, occurrenceAt: Instant): string =>
  entryTimeOf(event, occurrenceAt).isAllDay
    ? formatDate(dateAt(occurrenceAt))
    : formatOccurrence(occurrenceAt, event.timePrecision);
