import { toIcs } from './ics';

const entry = { title: 'Night Trio', location: 'Corner Club', url: 'https://arts.example/e/trio' };
const evening = {
  isAllDay: false,
  startsAt: '2027-01-09T01:00:00.000Z',
  endsAt: '2027-01-09T03:00:00.000Z',
};
const linesOf = (changes) =>
  toIcs('id', { ...entry, ...changes })
    .replaceAll('\r\n ', '')
    .split(/\r\n|\r|\n/);

it('keeps a hostile title and address as text', () => {
  const hostile = 'A; b\r\nEND:VEVENT\nBEGIN:VALARM\rATTACH:x';
  const lines = linesOf({ title: hostile, location: hostile, time: evening });
  expect(lines).toContain('SUMMARY:A\\; b\\nEND:VEVENT\\nBEGIN:VALARM\\nATTACH:x');
  expect(lines.filter((line) => /^(BEGIN|ATTACH)/.test(line))).toEqual([
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
  ]);
});

it('writes a whole day as dates', () => {
  const lines = linesOf({
    time: { isAllDay: true, startDate: '2027-03-14', endDate: '2027-03-15' },
  });
  expect(lines).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20270314', 'DTEND;VALUE=DATE:20270315']),
  );
});
