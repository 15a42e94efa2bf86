import { clockTimeAt, dateAt } from '@arts-events/domain/time';
import type { Listing } from '../../listing';
import { readResponse } from '../read';

export const context = { now: new Date('2027-03-01T15:00:00Z'), timeZone: 'America/New_York' };

export const responseOf = (body: unknown, url = 'https://venue.example/events') => ({
  body: Buffer.isBuffer(body)
    ? body
    : Buffer.from(typeof body === 'string' ? body : JSON.stringify(body)),
  url,
  contentType: '',
});

export const read = (body: unknown, url?: string) => readResponse(responseOf(body, url), context);

export const startsOf = ({ occurrences, startsAt }: Listing) =>
  (occurrences ?? [startsAt]).map((at) => `${dateAt(at)} ${clockTimeAt(at)}`);

export const showingsIn = (body: unknown) => read(body).listings.flatMap(startsOf);

export const vevent = (...lines: string[]) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

export const vcalendar = (...parts: string[]) =>
  ['BEGIN:VCALENDAR', ...parts, 'END:VCALENDAR'].join('\r\n');

export const jsonLd = (data: unknown) =>
  `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
