import { isDeepStrictEqual } from 'node:util';
import type { FeedEntry } from '@arts-events/domain/feed/arrange';
import { feedEventOf } from '@arts-events/domain/feed/response';
import { bandOf } from '@arts-events/domain/ranking/score';
import type { EventSummary, Instant } from '@arts-events/domain/records';
import { derivedOnce } from '../catalog/derived';
import type { FeedPage } from './page';

type ReasonOf = (event: EventSummary) => string | null;

/** A character for each UTF-8 byte, so that a page is joined and encoded by plain copying. */
function jsonBytes(value: unknown): string {
  const json = JSON.stringify(value);
  return /[^ -~]/.test(json) ? Buffer.from(json).toString('latin1') : json;
}

/** Without the closing brace. */
const openedJson = (value: object) => jsonBytes(value).slice(0, -1);

const runJson = derivedOnce((event: EventSummary) => jsonBytes(feedEventOf(event)));

/** A list of times belongs to one showing of one event, so it can stand for both. */
const openings = new WeakMap<Instant[], string>();

function openingOf({ event, times }: FeedEntry): string {
  let opening = openings.get(times);
  if (opening === undefined) {
    const fields = event.isLongRunning
      ? { eventId: event.id, times }
      : {
          event: feedEventOf(event),
          times: isDeepStrictEqual(times, [event.startsAt]) ? undefined : times,
        };
    openings.set(times, (opening = openedJson(fields)));
  }
  return opening;
}

const scoreFields = (score: number) => openedJson({ score, band: bandOf(score) }).slice(1);
const SCORE_CLOSINGS = Array.from({ length: 101 }, (_, points) => `,${scoreFields(points / 100)}}`);

function entriesJson(entries: FeedEntry[], reasonOf: ReasonOf): string {
  const parts: string[] = [];
  for (const entry of entries) {
    const { match } = entry;
    const reason = match && bandOf(match.score) === 'top' ? reasonOf(entry.event) : null;
    if (parts.length > 0) parts.push(',');
    parts.push(openingOf(entry));
    if (reason) parts.push(',"reason":', jsonBytes(reason));
    parts.push((match && SCORE_CLOSINGS[Math.round(100 * match.score)]) ?? '}');
  }
  return parts.join('');
}

/** Joining the whole page first would make a string too large for V8's quick collections. */
function bytesOf(parts: string[], allocate: (length: number) => Buffer): Buffer {
  const bytes = allocate(parts.reduce((total, { length }) => total + length, 0));
  let at = 0;
  for (const part of parts) at += bytes.write(part, at, 'latin1');
  return bytes;
}

/**
 * Writes a `FeedResponse`. Events are most of its bulk and the same for everyone, so each is
 * serialized once and only the order and the scores are written for each person.
 */
export function serializePage(
  { days, ...paging }: FeedPage,
  reasonOf: ReasonOf = () => null,
  allocate: (length: number) => Buffer = Buffer.alloc,
): Buffer {
  const runs = new Set<EventSummary>();
  const parts = [openedJson(paging), ',"days":['];
  for (const day of days) {
    parts.push(`{"date":"${day.date}","events":[`);
    parts.push(entriesJson(day.events, reasonOf));
    parts.push('],"runningNow":[');
    parts.push(entriesJson(day.runningNow, reasonOf));
    parts.push(day === days.at(-1) ? ']}' : ']},');
    for (const { event } of day.runningNow) runs.add(event);
  }
  parts.push('],"runs":[', [...runs].map(runJson).join(), ']}');
  return bytesOf(parts, allocate);
}
