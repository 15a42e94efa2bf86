export type Cue = 'doors' | 'show' | 'until' | 'opens' | 'every' | 'daily' | 'all-day' | 'other';

export type Meaning =
  | { kind: 'month'; month: number }
  | { kind: 'weekday'; weekday: number; isPlural: boolean }
  | { kind: 'number'; value: number; isOrdinal: boolean }
  /** "First" or "last" (-1), written out. */
  | { kind: 'nth'; value: number }
  | { kind: 'year'; year: number }
  /** "10/30" or "2026-10-30". "10.30" has `isDotted`, since it may as well be a time. */
  | { kind: 'figures'; first: number; second: number; year?: number; isIso?: true; isDotted?: true }
  | { kind: 'time'; hour: number; minute: number; half?: 'am' | 'pm'; isPadded: boolean }
  | { kind: 'cue'; cue: Cue }
  | { kind: 'dash' | 'and' | 'comma' | 'filler' | 'price' | 'digits' | 'word' };

export type Token = Meaning & { start: number; end: number };

const MONTHS =
  'january february march april may june july august september october november december';
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday';

const WORDS = new Map<string, Meaning>();
function define(words: string, meaning: Meaning): void {
  for (const word of words.split(' ')) WORDS.set(word, meaning);
}

MONTHS.split(' ').forEach((name, at) => {
  define(`${name} ${name.slice(0, 3)}`, { kind: 'month', month: at + 1 });
});
define('sept', { kind: 'month', month: 9 });
WEEKDAYS.split(' ').forEach((name, weekday) => {
  const short = ['', '', ' tues', ' weds', ' thur thurs'][weekday] ?? '';
  define(`${name} ${name.slice(0, 3)}${short}`, { kind: 'weekday', weekday, isPlural: false });
  define(`${name}s`, { kind: 'weekday', weekday, isPlural: true });
});
['first', 'second', 'third', 'fourth', 'fifth'].forEach((word, at) => {
  define(word, { kind: 'nth', value: at + 1 });
});
define('last', { kind: 'nth', value: -1 });
define('noon midday', { kind: 'time', hour: 12, minute: 0, half: 'pm', isPadded: false });
define('midnight', { kind: 'time', hour: 12, minute: 0, half: 'am', isPadded: false });
define('door doors gates', { kind: 'cue', cue: 'doors' });
define('show shows showtime showtimes curtain music concert performance start starts', {
  kind: 'cue',
  cue: 'show',
});
define('through thru until till til ends end closes closing', { kind: 'cue', cue: 'until' });
define('opens opening from starting beginning begin begins since', { kind: 'cue', cue: 'opens' });
define('every each weekly', { kind: 'cue', cue: 'every' });
define('daily nightly', { kind: 'cue', cue: 'daily' });
define('other alternate alternating select most except', { kind: 'cue', cue: 'other' });
define('to', { kind: 'dash' });
define('and or', { kind: 'and' });
define('at on of the open time times date dates when now view month', { kind: 'filler' });
define('et est edt ct cst cdt mt mst mdt pt pst pdt gmt bst', { kind: 'filler' });

const HALF = String.raw`\s?(?:[ap]\.?\s?m\b\.?|(?<=\d)p\b|(?<=:\d\d)a\b|(?<=\d)a(?=\s?[-–]))`;
const AMOUNT = String.raw`\d{1,6}(?:[.,]\d{2,3})?`;

// Every repetition is bounded or takes a whole run, so the scan is linear on any text.
const PATTERN = new RegExp(
  [
    String.raw`(?<price>[$£€]\s?${AMOUNT}(?:\s?[-–/]\s?${AMOUNT}(?![\d:/]|${HALF}))?)`,
    String.raw`(?<iso>(?:19|20)\d\d[-/.]\d\d?[-/.]\d\d?)(?:T(?=\d)|(?!\d))`,
    String.raw`(?<time>\d\d?(?:[:.]\d\d(?::\d\d)?)?${HALF}|\d\d?:\d\d(?::\d\d)?(?!\d))`,
    String.raw`(?<figures>\d\d?(?<mark>[/.-])\d\d?\k<mark>(?:\d{4}|(?<!-)\d\d)|\d\d?[/.]\d\d?)(?![\d%]|:\d|[ -](?:price|off|hour|mile))`,
    String.raw`(?<year>(?:19|20)\d\d|['’][2-3]\d)(?![\p{L}\d])`,
    String.raw`(?<number>\d\d?(?:st|nd|rd|th)?)(?![\p{L}\d+%]|\/$)`,
    String.raw`(?<until>(?:now|view|runs?|playing|booking|extended) to\b|now\s?[-–—])`,
    String.raw`(?<allDay>all[ -]day\b)`,
    String.raw`(?<word>\p{L}+(?:['’]\p{L}+)?|\d[\p{L}\d]*)`,
    String.raw`(?<dash>[-‐‑‒–—―−~→]+)`,
    String.raw`(?<and>[&+])`,
    String.raw`(?<comma>[,;])`,
  ].join('|'),
  'giu',
);

const numbersIn = (text: string): number[] => (text.match(/\d+/g) ?? []).map(Number);
const fullYear = (year: number): number => (year < 100 ? 2000 + year : year);

function timeOf(text: string): Meaning {
  const [hour = 0, minute = 0] = numbersIn(text);
  if (hour > 23 || minute > 59) return { kind: 'word' };
  const letter = /[ap]/i.exec(text)?.[0].toLowerCase();
  const half = letter === undefined ? undefined : letter === 'a' ? 'am' : 'pm';
  return { kind: 'time', hour, minute, half, isPadded: text.startsWith('0') };
}

function figuresOf(text: string): Meaning {
  const [first = 0, second = 0, year] = numbersIn(text);
  if (year !== undefined) return { kind: 'figures', first, second, year: fullYear(year) };
  return { kind: 'figures', first, second, ...(text.includes('.') && { isDotted: true }) };
}

function meaningOf(text: string, groups: Record<string, string | undefined>): Meaning {
  if (groups.word && /^\d+$/.test(text)) return { kind: 'digits' };
  if (groups.word) return WORDS.get(text.toLowerCase()) ?? { kind: 'word' };
  if (groups.number) return { kind: 'number', value: parseInt(text), isOrdinal: /\D/.test(text) };
  if (groups.time) return timeOf(text);
  if (groups.figures) return figuresOf(text);
  if (groups.year) return { kind: 'year', year: fullYear(numbersIn(text)[0] ?? 0) };
  if (groups.iso) {
    const [year, first = 0, second = 0] = numbersIn(text);
    return { kind: 'figures', first, second, year, isIso: true };
  }
  if (groups.until) return { kind: 'cue', cue: 'until' };
  if (groups.allDay) return { kind: 'cue', cue: 'all-day' };
  if (groups.price) return { kind: 'price' };
  return { kind: groups.dash ? 'dash' : groups.and ? 'and' : 'comma' };
}

export function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(PATTERN), ({ 0: written, index, groups = {} }) => ({
    ...meaningOf(written, groups),
    start: index,
    end: index + written.length,
  }));
}
