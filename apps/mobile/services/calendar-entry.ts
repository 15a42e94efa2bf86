import type { EntryTime } from '@arts-events/domain/plans';

export interface CalendarEntry {
  title: string;
  location: string;
  /** The event's page on our server. */
  url: string;
  time: EntryTime;
}

export interface DeviceCalendar {
  /** False where an entry leaves as a file, and so cannot be checked or removed afterwards. */
  isEditable: boolean;
  requestAccess(): Promise<boolean>;
  /** Answers the id that this device knows the entry by. */
  add(entry: CalendarEntry): Promise<string>;
  /** True only if the calendar can be read and the entry is not in it. */
  isMissing(deviceEventId: string): Promise<boolean>;
  remove(deviceEventId: string): Promise<void>;
}
