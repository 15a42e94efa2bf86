import { entryTimeOf } from '@arts-events/domain/plans';
import type { EventSummary, Instant } from '@arts-events/domain/records';
import { randomUUID } from 'expo-crypto';
import { deviceCalendar } from '../services/calendar';
import type { CalendarEntry } from '../services/calendar-entry';
import { lightTap } from '../services/haptics';
import { installationId } from '../services/installation';
import { selectCalendarLinks } from './account';
import { selectEventUrl } from './catalog';
import { enqueue } from './queue';
import type { AppThunk, RootState } from './store';
import { toastShown } from './toast';
import type { OwnCalendarLink } from './writes';

const MESSAGES = deviceCalendar.isEditable
  ? { added: 'Added to your calendar', removed: 'Removed from your calendar' }
  : {
      added: 'Open the downloaded file to finish',
      removed: 'Now delete it in your calendar app too',
    };

function entryOf(state: RootState, event: EventSummary, occurrenceAt: Instant): CalendarEntry {
  const venue = state.catalog.venues[event.venueId];
  return {
    title: event.title,
    location: venue ? `${venue.name}, ${venue.addressText}` : '',
    url: selectEventUrl(state, event.id),
    time: entryTimeOf(event, occurrenceAt),
  };
}

/** The event's entries on this device. Links whose entry the person has deleted are dropped. */
export const checkEntries =
  (eventId: string): AppThunk<Promise<OwnCalendarLink[]>> =>
  async (dispatch, getState) => {
    const links = selectCalendarLinks(getState()).filter((link) => link.eventId === eventId);
    const present: OwnCalendarLink[] = [];
    for (const link of links) {
      if (link.installationId !== (await installationId())) continue;
      if (!(await deviceCalendar.isMissing(link.deviceEventId))) present.push(link);
      else dispatch(enqueue({ type: 'deleteCalendarLink', id: link.id }));
    }
    return present;
  };

/** Needs calendar access. It adds nothing if that showing is already there. */
export const addToCalendar =
  (event: EventSummary, occurrenceAt: Instant): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    try {
      const entries = await dispatch(checkEntries(event.id));
      if (entries.some((entry) => entry.occurrenceAt === occurrenceAt)) return;
      const link = {
        id: randomUUID(),
        eventId: event.id,
        installationId: await installationId(),
        deviceEventId: await deviceCalendar.add(entryOf(getState(), event, occurrenceAt)),
        occurrenceAt,
        event,
      };
      dispatch(enqueue({ type: 'saveCalendarLink', link }));
      lightTap();
      dispatch(toastShown({ message: MESSAGES.added }));
    } catch {
      const message = 'Not added. Check that your calendar app has a calendar you can edit.';
      dispatch(toastShown({ message, isError: true }));
    }
  };

/** Needs calendar access. */
export const removeFromCalendar =
  ({ id, deviceEventId }: OwnCalendarLink): AppThunk<Promise<void>> =>
  async (dispatch) => {
    try {
      await deviceCalendar.remove(deviceEventId);
      dispatch(enqueue({ type: 'deleteCalendarLink', id }));
      dispatch(toastShown({ message: MESSAGES.removed }));
    } catch {
      dispatch(
        toastShown({ message: 'Not removed. Delete it in your calendar app.', isError: true }),
      );
    }
  };
