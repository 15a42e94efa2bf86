import { type CalendarChange, calendarChangeOf } from '@arts-events/domain/plans';
import type { CalendarDate, EventSummary } from '@arts-events/domain/records';
import { dateAt } from '@arts-events/domain/time';
import { removeFromCalendar } from '../../store/calendar';
import { selectNow } from '../../store/clock';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Banner } from '../Banner';
import { choiceLabel } from './choice-label';
import { useCalendarAccess } from './useCalendarAccess';
import { useCalendarEntries } from './useCalendarEntries';

const NEWS: Record<CalendarChange, string> = {
  cancelled: 'Cancelled.',
  removed: 'No longer listed.',
  moved: 'The date or time changed.',
};

interface Props {
  event: EventSummary;
  /** Only this day's entries, for a list that shows the event under several days. */
  date?: CalendarDate;
}

/** Says which calendar entries the event no longer agrees with. Only the person removes one. */
export function CalendarChangeBanner({ event, date }: Props) {
  const dispatch = useAppDispatch();
  const now = useAppSelector(selectNow);
  const { withAccess, deniedDialog } = useCalendarAccess();
  const entries = useCalendarEntries(event.id).filter(
    ({ occurrenceAt }) => !date || dateAt(occurrenceAt) === date,
  );
  return (
    <>
      {entries.map((entry) => {
        const change = calendarChangeOf(event, entry.occurrenceAt, now);
        const remove = () => void withAccess(() => dispatch(removeFromCalendar(entry)));
        return (
          change && (
            <Banner
              key={entry.id}
              tone="danger"
              icon="calendar-outline"
              message={`${NEWS[change]} It’s still in your calendar for ${choiceLabel(event, entry.occurrenceAt)}.`}
              action={{ label: 'Remove', onPress: remove }}
            />
          )
        );
      })}
      {deniedDialog}
    </>
  );
}
