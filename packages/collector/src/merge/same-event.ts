import type { CalendarDate, ClockTime } from '@arts-events/domain/records';
import { foldText } from '@arts-events/domain/text';
import { lineUpOf } from '../classify/line-up';
import { cleanTitle } from '../normalize/title';

export interface Showing {
  source: string;
  title: string;
  date: CalendarDate;
  time: ClockTime | null;
  venueId: string | null;
}

/** One source may give the doors and another the show. Early and late shows are further apart. */
const MAX_DOORS_GAP_MINUTES = 90;
const MIN_SIMILARITY = 0.7;
const MIN_SERIES_NAME_WEIGHT = 3;
const MIN_TELLING_NAME_LENGTH = 12;
const MAX_REMEMBERED_TITLES = 20_000;

/** What differs between showings of one production. */
const SHOWING_NOTE =
  /\b(?:(?:early|late|first|second|1st|2nd) (?:show|set)|matinee|(?:night|day) (?:one|two|three|\d)|(?:opening|closing|press) night|preview performance|open caption(?:ed|s)?|audio described|asl interpreted|sensory friendly|\d{1,2}(?: \d\d)? ?[ap]m(?: show)?)\b/g;
const FILLER = new Set(
  'the a an and of with w at in on by for to feat ft featuring presents present pres special guest guests very plus live evening dc washington b2b x'.split(
    ' ',
  ),
);
/** Words that many unrelated titles share. */
const GENERIC = new Set(
  `tour tours world north american america us usa show night party dance music concert band trio quartet quintet orchestra jazz comedy festival series tribute summer fall
  winter spring album release anniversary guided gallery talk art film story time studio workshop family day open mic free dj set friends exhibition highlights museum`.split(
    /\s+/,
  ),
);

interface TitleParts {
  words: string[];
  /** The words closed up, since sources differ on spaces: "Cave Town", "Cavetown". */
  letters: string;
  acts: string[];
  /** The two-word name before the headliner's "and". */
  leader: string | undefined;
  /** "Early", "late", "part 2": a title's own way to tell itself from a sibling. */
  marks: string;
  /** What comes before a colon and after it, as a series puts its name before each program. */
  series: string;
  program: string[];
}

const wordsOf = (folded: string) => folded.split(' ').filter((word) => word && !FILLER.has(word));

/** Equal for showings of one production. */
export function productionKey(title: string): string {
  const folded = foldText(cleanTitle(title).title);
  return folded.replace(SHOWING_NOTE, '').replace(/ +/g, ' ').trim().replace(/^the /, '') || folded;
}

const remembered = new Map<string, TitleParts>();

/** Each title is compared with many others, so it is taken apart only once. */
function partsOf(published: string): TitleParts {
  const known = remembered.get(published);
  if (known) return known;
  const { title } = cleanTitle(published);
  const words = wordsOf(productionKey(title)).filter(
    (word, at) => at === 0 || !/^20\d\d$/.test(word),
  );
  const [series = '', program = ''] = title.split(/: | [-–—|] /, 2).map(foldText);
  const lineUp = lineUpOf(title).map(foldText);
  const parts = {
    series,
    program: program.includes('tour') ? [] : wordsOf(program),
    words: [...new Set(words)],
    letters: words.join(''),
    acts: lineUp.map((name) => wordsOf(name).join('')).filter(Boolean),
    leader: /^(?!the )\S+ \S+(?= and )/.exec(lineUp[0] ?? '')?.[0],
    marks:
      foldText(title)
        .match(
          /\b(?:early|late)(?= show| set|$)|\b(?:part|pt|program|match|session|round|vol|episode|no) (?:\d+|[a-d]|i{2,3})\b/g,
        )
        ?.join() ?? '',
  };
  if (remembered.size >= MAX_REMEMBERED_TITLES) remembered.clear();
  remembered.set(published, parts);
  return parts;
}

const weightOf = (words: string[]) =>
  words.reduce((sum, word) => sum + (GENERIC.has(word) ? 0.25 : 1), 0);

/** How much of the shorter title the longer one holds, counted mostly on its telling words. */
function overlap(a: TitleParts, b: TitleParts): number {
  const shared = a.words.filter((word) => b.words.includes(word));
  const [sharedWeight, aWeight, bWeight] = [weightOf(shared), weightOf(a.words), weightOf(b.words)];
  if (shared.length === 0) return 0;
  const dice = (2 * sharedWeight) / (aWeight + bWeight);
  if (shared.every((word) => GENERIC.has(word))) return dice;
  return 0.8 * (sharedWeight / Math.min(aWeight, bWeight)) + 0.2 * dice;
}

/** Is one's headliner on the other's bill? A long name may run on into an album's or a tour's. */
function leads({ acts: [headliner] }: TitleParts, other: TitleParts): boolean {
  if (headliner === undefined) return false;
  if (headliner.length < MIN_TELLING_NAME_LENGTH) return other.acts.includes(headliner);
  return other.acts.some((act) => act.startsWith(headliner));
}

/** Two bands behind one leader: "Marla Quill & The Inks", "Marla Quill and Her Quartet". */
const shareLeader = (a: TitleParts, b: TitleParts) =>
  a.leader !== undefined && a.leader === b.leader;

function areProgramsOfOneSeries(a: TitleParts, b: TitleParts): boolean {
  if (a.series !== b.series || a.program.length === 0 || b.program.length === 0) return false;
  return !a.program.some((word) => !GENERIC.has(word) && b.program.includes(word));
}

/** From 0 for nothing in common to 1 for the same title. */
export function titleSimilarity(first: string, second: string): number {
  const [a, b] = [partsOf(first), partsOf(second)];
  if (a.marks && b.marks && a.marks !== b.marks) return 0;
  if (a.letters === b.letters) return a.letters || first === second ? 1 : 0;
  if (areProgramsOfOneSeries(a, b)) return 0;
  return Math.max(overlap(a, b), leads(a, b) || leads(b, a) || shareLeader(a, b) ? 0.8 : 0);
}

const minutesOf = (time: ClockTime) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

function timesAgree(a: Showing, b: Showing): boolean {
  if (a.time === null || b.time === null) return true;
  const gap = Math.abs(minutesOf(a.time) - minutesOf(b.time));
  return gap <= (a.source === b.source ? 0 : MAX_DOORS_GAP_MINUTES);
}

/** A series has one program at a time, which one listing may name by speaker and another by subject. */
function shareSeriesSlot(a: Showing, b: Showing): boolean {
  const { series } = partsOf(a.title);
  const isNamedSeries = weightOf(wordsOf(series)) >= MIN_SERIES_NAME_WEIGHT;
  return (
    a.time !== null && a.time === b.time && isNamedSeries && series === partsOf(b.title).series
  );
}

/** Are these two listings of one showing? */
export function sameEvent(a: Showing, b: Showing): boolean {
  return (
    a.venueId === b.venueId &&
    a.date === b.date &&
    timesAgree(a, b) &&
    (titleSimilarity(a.title, b.title) >= MIN_SIMILARITY || shareSeriesSlot(a, b))
  );
}
