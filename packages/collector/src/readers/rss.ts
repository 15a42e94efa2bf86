import { type Cheerio, loadBuffer } from 'cheerio';
import type { AnyNode } from 'domhandler';
import { readDateText, type Timing } from '../dates/date-text';
import { type Entry, findingsOf } from './entry';
import { htmlToText } from './html-text';
import { readTiming } from './machine-time';
import type { Reader } from './page';
import { type ReadContext, UnreadableError } from './reader';

type Item = Cheerio<AnyNode>;

const child = (item: Item, name: string) => item.children(name.replace(':', '\\:')).first();
const field = (item: Item, ...names: string[]) =>
  names.map((name) => child(item, name).text().trim()).find(Boolean);

/** The posting date is never the event's: it only settles a year that the text leaves out. */
function timingOf(item: Item, context: ReadContext): Timing | null {
  const when = child(item, 'gd:when');
  const day = field(item, 'mec:startDate', 'calendarEvent:EventDates');
  const hours = field(item, 'mec:startHour', 'calendarEvent:EventTimes') ?? '';
  const start =
    when.attr('startTime') ??
    field(item, 'ev:startdate', 'xCal:dtstart', 'event_listing:start_date');
  const marked = readTiming(
    start,
    when.attr('endTime') ?? field(item, 'ev:enddate', 'xCal:dtend', 'event_listing:end_date'),
    context.timeZone,
  );
  if (marked) return marked;
  if (day) return readDateText(`${day} ${hours}`, context);
  const posted = Date.parse(field(item, 'pubDate', 'published') ?? '');
  const then = posted < +context.now ? { ...context, now: new Date(posted) } : context;
  const opening = htmlToText(field(item, 'description', 'summary') ?? '').slice(0, 200);
  return readDateText(field(item, 'title') ?? '', then) ?? readDateText(opening, then);
}

const entryOf = (item: Item, context: ReadContext): Entry => ({
  title: field(item, 'title'),
  timing: timingOf(item, context),
  uid: field(item, 'guid', 'id'),
  url: field(item, 'link') ?? child(item, 'link').attr('href'),
  image: child(item, 'enclosure').attr('url') ?? child(item, 'media:content').attr('url'),
  description: field(item, 'xCal:description', 'description', 'summary', 'content'),
  price: field(item, 'mec:cost', 'gc:cost', 'event_listing:ticket_price'),
  place: field(
    item,
    'mec:location',
    'gc:venue',
    'ev:location',
    'xCal:location',
    'calendarEvent:Location',
  ),
});

export const rss: Reader = {
  id: 'rss',
  read(page, context) {
    if (!/<(rss|feed|rdf:RDF)[\s>]/.test(page.text.slice(0, 2000))) return null;
    if (!/<\/(rss|feed|rdf:RDF)\s*>/.test(page.text))
      throw new UnreadableError('The feed is cut off before its end.');
    const $ = loadBuffer(page.body, { xml: true });
    return findingsOf(
      $('item, entry')
        .toArray()
        .map((item) => entryOf($(item), context)),
      page.url,
    );
  },
};
