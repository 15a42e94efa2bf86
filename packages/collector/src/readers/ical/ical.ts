import { type Entry, findingsOf } from '../entry';
import { inlineText } from '../html-text';
import type { Reader } from '../page';
import { UnreadableError } from '../reader';
import { type CalendarTime, createClock } from './clock';
import { allOf, type Component, parseCalendar, textOf, unescapeText } from './components';
import { seriesTiming } from './series';

function placeOf(event: Component): Partial<Entry> {
  const location = inlineText(textOf(event, 'LOCATION') ?? '').replace(/^- /, '');
  const title = allOf(event, 'X-APPLE-STRUCTURED-LOCATION')[0]?.parameters['X-TITLE'];
  const [lat, lon] = textOf(event, 'GEO')?.split(/[;,]/) ?? [];
  const [, name = location, address] = /^(.+?)(?:,| -) (\d.*)$/.exec(location) ?? [];
  if (/^\d+ /.test(location))
    return { place: title && unescapeText(title), address: location, lat, lon };
  return { place: name, address, lat, lon };
}

function customField(event: Component, label: string): string | undefined {
  const field = allOf(event, 'X-TRUMBA-CUSTOMFIELD').find(
    ({ parameters }) => parameters.NAME === label,
  );
  return field && unescapeText(field.value);
}

function factsOf(event: Component): Omit<Entry, 'timing'> {
  const description = textOf(event, 'DESCRIPTION');
  const url = textOf(event, 'URL') ?? textOf(event, 'X-TRUMBA-LINK');
  const picture = allOf(event, 'ATTACH').find(({ parameters }) =>
    parameters.FMTTYPE?.startsWith('image'),
  );
  const place = placeOf(event);
  return {
    title: textOf(event, 'SUMMARY'),
    uid: textOf(event, 'UID'),
    // CivicPlus gives the feed's own path as the URL, and the event's link in the description.
    url: url?.startsWith('/') ? /https?:\/\/[^\s"<]+/.exec(description ?? '')?.[0] : url,
    image: picture?.value ?? textOf(event, 'IMAGE') ?? textOf(event, 'X-TKF-FEATURED-IMAGE'),
    description,
    price: textOf(event, 'X-COST') ?? customField(event, 'Cost'),
    status: textOf(event, 'STATUS'),
    genres: allOf(event, 'CATEGORIES').flatMap(({ value }) =>
      value.split(/(?<!\\),/).map(unescapeText),
    ),
    ...place,
    place: customField(event, 'Venue') ?? place.place,
  };
}

const isOverride = (event: Component) => event.properties.has('RECURRENCE-ID');

/** A feed may keep an event's earlier revisions beside its latest. */
function latestRevisions(events: Component[]): Component[] {
  const keyOf = (event: Component) => `${textOf(event, 'UID')} ${textOf(event, 'RECURRENCE-ID')}`;
  const revisionOf = (event: Component) => Number(textOf(event, 'SEQUENCE')) || 0;
  const ascending = events.toSorted((a, b) => revisionOf(a) - revisionOf(b));
  const latest = new Map(ascending.map((event) => [keyOf(event), revisionOf(event)]));
  return events.filter(
    (event) => !textOf(event, 'UID') || revisionOf(event) === latest.get(keyOf(event)),
  );
}

export const ical: Reader = {
  id: 'ical',
  read(page, context) {
    if (!/^\s*BEGIN:VCALENDAR/im.test(page.text.slice(0, 2000))) return null;
    if (!/END:VCALENDAR/i.test(page.text))
      throw new UnreadableError('The calendar is cut off before its end.');
    const calendar = parseCalendar(page.body);
    const clock = createClock(calendar, context);
    const events = latestRevisions(calendar.children.filter(({ name }) => name === 'VEVENT'));
    const problems: string[] = [];
    const moved = new Map<string | undefined, CalendarTime[]>();
    const entries: Entry[] = [];
    for (const event of events.toSorted((a, b) => Number(isOverride(b)) - Number(isOverride(a)))) {
      const facts = factsOf(event);
      try {
        const others = moved.get(facts.uid) ?? [];
        if (isOverride(event)) {
          moved.set(facts.uid, [...others, ...clock.timesOf(event, 'RECURRENCE-ID')]);
          // Some producers copy the series' rule into its overrides.
          event.properties.delete('RRULE');
        }
        const timing = seriesTiming(event, isOverride(event) ? [] : others, clock);
        if (timing !== undefined) entries.push({ ...facts, timing });
      } catch (error) {
        problems.push(
          `"${facts.title}" was left out: ${error instanceof Error ? error.message : String(error)}.`,
        );
      }
    }
    const findings = findingsOf(entries, page.url);
    return { ...findings, problems: [...problems, ...findings.problems] };
  },
};
