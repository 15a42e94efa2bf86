import { CATEGORIES, type Category, type VenueKind } from '@arts-events/domain/records';
import type { Mention } from './mentions';
import { OVERRIDING_SIGNS, SIGNS } from './signs';
import type { Attendance } from './sitting';

export interface CategoryEvidence {
  /** Folded, as are the description and each genre. */
  title: string;
  description: string;
  genres: string[];
  titleMentions: Mention[];
  genreMentions: Mention[];
  /** The category that something other than wording points to, such as a known performer. */
  inferred: Category | null;
  venueKind: VenueKind | null;
  attendance: Attendance;
  /** It has a subtitle, asks a question or names a speaker. */
  isTitledLikeTalk: boolean;
}

type Scores = Partial<Record<Category, number>>;

/** What a venue puts on when a listing says nothing more. At a club, "Garden Tour" is a band’s tour. */
const USUAL: Record<VenueKind, Scores> = {
  museum: { exhibition: 3, talk: 1, other: 1.25 },
  gallery: { exhibition: 3, other: 1 },
  music: { concert: 4, other: -2.5, exhibition: -5 },
  theater: { theater: 4, concert: 1.5 },
  comedy: { comedy: 6 },
  cinema: { film: 7 },
  talks: { talk: 3, other: 1 },
  'arts-center': { concert: 1.5, theater: 1 },
};

const WEIGHT = {
  overriding: 10,
  run: 3,
  telling: 6,
  genre: 5,
  inferred: 5,
  lead: 3,
  titleLeaning: 1.5,
  titleTag: 2,
  leaning: 1,
  hint: 0.5,
};
const MAX_LEANING_WORDS = 5;
/** Sources often open a description with the kind of event: "Lecture", "Sunday Concert". */
const LEAD_LENGTH = 70;

const ORDER = Object.keys(SIGNS).flatMap((key) =>
  CATEGORIES.filter((category) => category === key),
);
const LEANING_WORDS = new Map(
  ORDER.map((category) => [category, new RegExp(SIGNS[category].leaning, 'g')]),
);

function leaningWords(text: string, category: Category): number {
  const pattern = LEANING_WORDS.get(category);
  return Math.min(MAX_LEANING_WORDS, new Set(pattern && text.match(pattern)).size);
}

/** The kind that the title itself states, if any. */
export const statedCategory = (title: string): Category | undefined =>
  ORDER.find((category) => SIGNS[category].telling.test(title));

function scoreOf(category: Category, evidence: CategoryEvidence): number {
  const { title, description, genres } = evidence;
  const { telling, leaning } = SIGNS[category];
  const isOfKind = ({ tag }: Mention) => tag.field.category === category;
  const tests: [boolean, number][] = [
    [OVERRIDING_SIGNS[category]?.test(title) ?? false, WEIGHT.overriding],
    [telling.test(title), WEIGHT.telling],
    [category === 'talk' && evidence.isTitledLikeTalk, WEIGHT.hint],
    [category === 'exhibition' && evidence.attendance === 'run', WEIGHT.run],
    [leaning.test(title), WEIGHT.titleLeaning],
    [
      category !== 'exhibition' &&
        evidence.titleMentions.some((mention) => mention.isSure && isOfKind(mention)),
      WEIGHT.titleTag,
    ],
    [
      genres.some((genre) => telling.test(genre)) ||
        (category !== 'exhibition' && evidence.genreMentions.some(isOfKind)),
      WEIGHT.genre,
    ],
    [evidence.inferred === category, WEIGHT.inferred],
    [telling.test(description.slice(0, LEAD_LENGTH)), WEIGHT.lead],
  ];
  return tests.reduce(
    (sum, [passes, weight]) => sum + (passes ? weight : 0),
    WEIGHT.leaning * leaningWords(description, category),
  );
}

/** A museum's talks and tours speak of its exhibitions throughout, and are not exhibitions. */
const isProgram = ({ attendance, title, venueKind }: CategoryEvidence) =>
  !SIGNS.exhibition.telling.test(title) &&
  (attendance === 'sitting'
    ? venueKind !== 'gallery'
    : attendance === 'unknown' && statedCategory(title) !== undefined);

/** The likeliest category, and how much of its score the listing earned without its venue. */
export function chooseCategory(evidence: CategoryEvidence): {
  category: Category;
  support: number;
} {
  const usual = evidence.venueKind ? USUAL[evidence.venueKind] : {};
  let best: { category: Category; support: number; total: number } = {
    category: 'other',
    support: 0,
    total: 0,
  };
  for (const category of ORDER) {
    if (category === 'exhibition' && isProgram(evidence)) continue;
    const support = scoreOf(category, evidence);
    const total = support + (usual[category] ?? 0);
    if (total > best.total) best = { category, support, total };
  }
  return best;
}
