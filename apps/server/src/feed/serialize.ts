import type { FeedResponseEntry } from '@arts-events/domain/api';
import type { FeedEntry } from '@arts-events/domain/feed/arrange';
import { feedEventOf } from '@arts-events/domain/feed/response';
import { bandOf } from '@arts-events/domain/ranking/score';
import type { EventSummary } from '@arts-events/domain/records';
import { derivedOnce } from '../catalog/derived';
import type { FeedPage } from './page';

type ReasonOf = (event: EventSummary) => string | null;

/** A character for each UTF-8 byte, so that a page is joined and encoded by plain copying. */
const jsonBytes = (value: unknown) => Buffer.from(JSON.stringify(value)).toString('latin1');

const eventJson = derivedOnce((event: EventSummary) => jsonBytes(feedEventOf(event)));
const timesJson = derivedOnce<FeedResponseEntry['times'], string>(jsonBytes);

function entryFields({ event, times, match }: FeedEntry, reasonOf: ReasonOf): string {
  const fields = `"times":${timesJson(times)}`;
  if (!match) return fields;
  const band = bandOf(match.score);
  const reason = band === 'top' ? reasonOf(event) : null;
  const ranked = `${fields},"score":${match.score},"band":"${band}"`;
  return reason ? `${ranked},"reason":${jsonBytes(reason)}` : ranked;
}

/**
 * Writes a `FeedResponse`. Events are most of its bulk and the same for everyone, so each is
 * serialized once and only the order and the scores are written for each person.
 */
export function serializePage(
  { days, ...paging }: FeedPage,
  reasonOf: ReasonOf = () => null,
): Buffer {
  const runs = new Set<EventSummary>();
  const oneOff = (entry: FeedEntry) =>
    `{"event":${eventJson(entry.event)},${entryFields(entry, reasonOf)}}`;
  const running = (entry: FeedEntry) => {
    runs.add(entry.event);
    return `{"eventId":${JSON.stringify(entry.event.id)},${entryFields(entry, reasonOf)}}`;
  };
  const daysJson = days.map(
    ({ date, events, runningNow }) =>
      `{"date":"${date}","events":[${events.map(oneOff).join()}],"runningNow":[${runningNow.map(running).join()}]}`,
  );
  const runsJson = [...runs].map((event) => eventJson(event));
  const opening = JSON.stringify(paging).slice(0, -1);
  return Buffer.from(
    `${opening},"days":[${daysJson.join()}],"runs":[${runsJson.join()}]}`,
    'latin1',
  );
}
