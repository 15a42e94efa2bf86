import type { CalendarLinkWithEvent, ReactionWithEvent } from '@arts-events/domain/api';
import type {
  Choices,
  NotificationPrefs,
  Preferences,
  SavedFilter,
} from '@arts-events/domain/records';
import type { NotificationPrefsInput } from '@arts-events/domain/schemas';
import type { Term } from '@arts-events/domain/terms';
import type { ApiRequest } from '../api/client';

/** The phone holds one person's records, so they need not say whose they are. */
type Own<Record> = Omit<Record, 'userId'>;

export type OwnReaction = Own<ReactionWithEvent>;
export type OwnFilter = Own<SavedFilter>;
export type OwnCalendarLink = Own<CalendarLinkWithEvent>;
export type OwnPreferences = Omit<Own<Preferences>, 'updatedAt'>;

export interface AccountData {
  /** Oldest first. */
  reactions: OwnReaction[];
  preferences: OwnPreferences;
  filters: OwnFilter[];
  calendarLinks: OwnCalendarLink[];
  /** Null until the server has been asked. */
  notificationPrefs: Own<NotificationPrefs> | null;
}

/** A change that a person made. Sending one twice is harmless. These are stored as they are. */
export type Write =
  | { type: 'react'; reaction: OwnReaction }
  | { type: 'unreact'; eventId: string }
  | { type: 'saveChoices'; choices: Choices }
  | { type: 'saveTaste'; text: string }
  | { type: 'removeTerm'; list: 'boosts' | 'blocks'; term: Term }
  | { type: 'createFilter' | 'updateFilter'; filter: OwnFilter }
  | { type: 'deleteFilter'; id: string }
  | { type: 'saveCalendarLink'; link: OwnCalendarLink }
  | { type: 'deleteCalendarLink'; id: string }
  | { type: 'saveNotificationPrefs'; prefs: NotificationPrefsInput };

export function requestFor(write: Write): ApiRequest {
  switch (write.type) {
    case 'react': {
      const { id, eventId, kind, createdAt } = write.reaction;
      return { method: 'PUT', path: `/reactions/${eventId}`, body: { id, kind, createdAt } };
    }
    case 'unreact':
      return { method: 'DELETE', path: `/reactions/${write.eventId}` };
    case 'saveChoices':
      return { method: 'PUT', path: '/preferences', body: write.choices };
    case 'saveTaste':
      return { method: 'POST', path: '/taste', body: { text: write.text } };
    case 'removeTerm':
      return { method: 'DELETE', path: `/taste/${write.list}/${encodeURIComponent(write.term)}` };
    case 'createFilter':
      return { method: 'POST', path: '/filters', body: write.filter };
    case 'updateFilter':
      return { method: 'PUT', path: `/filters/${write.filter.id}`, body: write.filter };
    case 'deleteFilter':
      return { method: 'DELETE', path: `/filters/${write.id}` };
    case 'saveCalendarLink': {
      const { id, eventId, installationId, deviceEventId, occurrenceAt } = write.link;
      const body = { eventId, installationId, deviceEventId, occurrenceAt };
      return { method: 'PUT', path: `/calendar-links/${id}`, body };
    }
    case 'deleteCalendarLink':
      return { method: 'DELETE', path: `/calendar-links/${write.id}` };
    case 'saveNotificationPrefs':
      return { method: 'PUT', path: '/notification-prefs', body: write.prefs };
  }
}

const without = <Item extends { id: string }>(items: Item[], id: string) =>
  items.filter((item) => item.id !== id);

function withFilter(filters: OwnFilter[], saved: OwnFilter): OwnFilter[] {
  const all = filters.some(({ id }) => id === saved.id) ? filters : [...filters, saved];
  return all.map((one) =>
    one.id === saved.id ? saved : { ...one, isDefault: one.isDefault && !saved.isDefault },
  );
}

/** What the server will make of a write. Parts that it leaves alone keep their identity. */
export function applyWrite(data: AccountData, write: Write): AccountData {
  const reactionsBut = (eventId: string) => data.reactions.filter((one) => one.eventId !== eventId);
  const preferring = (change: Partial<OwnPreferences>) => ({
    ...data,
    preferences: { ...data.preferences, ...change },
  });
  switch (write.type) {
    case 'react': {
      const { reaction } = write;
      const reactions = reactionsBut(reaction.eventId);
      // An undo puts an earlier reaction back in its old place, since recent ones count most.
      const at = reactions.findLastIndex(({ createdAt }) => createdAt <= reaction.createdAt) + 1;
      reactions.splice(at, 0, reaction);
      return { ...data, reactions };
    }
    case 'unreact':
      return { ...data, reactions: reactionsBut(write.eventId) };
    case 'saveChoices':
      return preferring(write.choices);
    case 'saveTaste':
      return preferring({ tasteText: write.text, parseStatus: 'pending' });
    case 'removeTerm': {
      const key = write.list === 'boosts' ? 'parsedBoosts' : 'parsedBlocks';
      return preferring({ [key]: data.preferences[key].filter((term) => term !== write.term) });
    }
    case 'createFilter':
    case 'updateFilter':
      return { ...data, filters: withFilter(data.filters, write.filter) };
    case 'deleteFilter':
      return { ...data, filters: without(data.filters, write.id) };
    case 'saveCalendarLink':
      return {
        ...data,
        calendarLinks: [...without(data.calendarLinks, write.link.id), write.link],
      };
    case 'deleteCalendarLink':
      return { ...data, calendarLinks: without(data.calendarLinks, write.id) };
    case 'saveNotificationPrefs':
      return { ...data, notificationPrefs: write.prefs };
  }
}
