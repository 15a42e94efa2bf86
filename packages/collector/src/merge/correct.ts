import type { ArtsEvent } from '@arts-events/domain/records';
import { isLongRunning, type Scheduled } from '@arts-events/domain/schedule';
import { clockTimeAt, instantOf } from '@arts-events/domain/time';
import type { Correction } from '../catalog/catalog';

function reschedule(
  event: ArtsEvent,
  { startsAt: start, endsAt: end }: Correction['set'],
): ArtsEvent {
  if (start === undefined && end === undefined) return event;
  const startsAt = instantOf(start ?? event.startsAt);
  const endsAt = end === undefined ? event.endsAt : end && instantOf(end);
  const later = event.occurrences
    .slice(1)
    .filter((one) => one > startsAt && (!endsAt || one < endsAt));
  const gainsTime = start !== undefined && later.length === 0 && clockTimeAt(start) !== '00:00';
  const schedule: Scheduled = {
    startsAt,
    endsAt: endsAt && endsAt > startsAt ? endsAt : null,
    occurrences: [startsAt, ...later],
    timePrecision: gainsTime ? 'exact' : event.timePrecision,
  };
  return { ...event, ...schedule, isLongRunning: isLongRunning(schedule) };
}

/** A takedown also withdraws the text and the picture, since a removed event's page still opens. */
export function correct(event: ArtsEvent, { remove, set }: Correction): ArtsEvent {
  const { startsAt, endsAt, ...fields } = set;
  const corrected = { ...reschedule(event, { startsAt, endsAt }), ...fields };
  return remove ? { ...corrected, status: 'removed', description: '', imageUrl: null } : corrected;
}
