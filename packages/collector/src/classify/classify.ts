import type { Category, VenueKind } from '@arts-events/domain/records';
import { foldText } from '@arts-events/domain/text';
import type { Listing } from '../listing';
import { chooseCategory, statedCategory } from './category';
import { filmYearOf, tagsOfFilmYear } from './film-year';
import { isFree } from './free';
import { knownCategoryOf, knownTagsOf } from './known-performers';
import { honoreesOf, lineUpOf, speakersOf } from './line-up';
import type { ListingText } from './listing-text';
import { mentionsIn, withoutCredits } from './mentions';
import { isNoEvent, isOtherBusiness } from './not-arts';
import { attendanceOf, type Timing } from './sitting';
import { chooseTags } from './tags';

export type Classifiable = Timing &
  Pick<Listing, 'title' | 'description' | 'priceText' | 'isFree' | 'genres' | 'performers'>;

export interface ClassifyingVenue {
  name: string;
  kind: VenueKind;
  /** The genres that it mostly programs. */
  tags?: readonly string[];
}

export interface Classification {
  category: Category | 'not-arts';
  tags: string[];
  performers: string[];
  isFree: boolean;
}

const MAX_TITLE_LENGTH = 300;
const MAX_DESCRIPTION_LENGTH = 1200;
const MAX_GENRES = 12;
const MAX_PERFORMERS = 8;
/** With this many names, a stray word such as "wellness" does not make it something else. */
const MIN_ACTS_ON_A_BILL = 3;
/** On a general calendar, a listing needs a telling word or several leaning ones to be kept. */
const MIN_SUPPORT_WHEN_MIXED = 3;

function textOf(listing: Classifiable): ListingText {
  return {
    title: listing.title.slice(0, MAX_TITLE_LENGTH),
    description: listing.description?.slice(0, MAX_DESCRIPTION_LENGTH) ?? '',
    priceText: listing.priceText?.slice(0, MAX_TITLE_LENGTH) ?? '',
    isFree: listing.isFree,
    genres: listing.genres?.slice(0, MAX_GENRES).join(', ').slice(0, MAX_TITLE_LENGTH) ?? '',
  };
}

const isBilledByName = (category: Category) => category === 'concert' || category === 'comedy';

/** Everything that is read from a listing once, for both its category and its tags. */
function gatherClues(listing: Classifiable, text: ListingText, venue: ClassifyingVenue | null) {
  const lineUp = lineUpOf(text.title);
  const billed = listing.performers?.slice(0, MAX_PERFORMERS) ?? [];
  return {
    lineUp,
    billed,
    honorees: honoreesOf(text.title),
    filmYear: filmYearOf(text.title),
    attendance: attendanceOf(listing, text.title, text.description),
    mentions: {
      title: mentionsIn(text.title, venue?.name),
      description: mentionsIn(withoutCredits(text.description), venue?.name),
      genres: mentionsIn(text.genres),
    },
  };
}

type Clues = ReturnType<typeof gatherClues>;

function categoryOf(
  text: ListingText,
  clues: Clues,
  venue: ClassifyingVenue | null,
  isMixed: boolean,
): Category | 'not-arts' {
  const title = foldText(text.title);
  if (isNoEvent(title)) return 'not-arts';
  const venueKind = venue?.kind ?? null;
  const headliner = clues.lineUp[0] ?? clues.billed[0] ?? '';
  const { category, support } = chooseCategory({
    title,
    description: foldText(text.description),
    genres: text.genres.split(',').map(foldText),
    titleMentions: clues.mentions.title,
    genreMentions: clues.mentions.genres,
    inferred: clues.filmYear ? 'film' : knownCategoryOf(headliner, venueKind),
    venueKind,
    attendance: clues.attendance,
    isTitledLikeTalk:
      clues.attendance === 'sitting' &&
      (/[:?]/.test(text.title) || speakersOf(text.title).length > 0),
  });
  const isRecognized = support >= MIN_SUPPORT_WHEN_MIXED;
  if (isMixed && !isRecognized) return 'not-arts';
  const isNamedWork =
    ['film', 'theater', 'exhibition'].includes(category) &&
    (isRecognized || venueKind === 'cinema' || venueKind === 'theater');
  const isBill = category === 'concert' && text.title.split(',').length >= MIN_ACTS_ON_A_BILL;
  return !isNamedWork &&
    !isBill &&
    isOtherBusiness(title, foldText(text.genres), statedCategory(title))
    ? 'not-arts'
    : category;
}

function inferredTags(category: Category, clues: Clues, startsAt: Date | undefined): string[] {
  if (category === 'film') return tagsOfFilmYear(clues.filmYear, startsAt?.getUTCFullYear());
  return knownTagsOf([...clues.lineUp, ...clues.billed, ...clues.honorees], category);
}

function performersOf(category: Category, { lineUp, billed }: Clues, title: string): string[] {
  const speakers = category === 'talk' ? speakersOf(title) : [];
  const names = [...(isBilledByName(category) ? lineUp : speakers), ...billed];
  const byFoldedName = new Map(names.map((name) => [foldText(name), name.trim()]));
  byFoldedName.delete('');
  return [...byFoldedName.values()].slice(0, MAX_PERFORMERS);
}

/** Expects a cleaned listing. With `isMixed`, only what is recognizably arts is kept. */
export function classify(
  listing: Classifiable,
  venue: ClassifyingVenue | null,
  { isMixed = false }: { isMixed?: boolean } = {},
): Classification {
  const text = textOf(listing);
  const clues = gatherClues(listing, text, venue);
  const category = categoryOf(text, clues, venue, isMixed);
  if (category === 'not-arts') return { category, tags: [], performers: [], isFree: isFree(text) };
  const inferred = inferredTags(category, clues, listing.startsAt);
  return {
    category,
    tags: chooseTags({ ...clues.mentions, inferred, venueTags: venue?.tags ?? [] }, category),
    performers: performersOf(category, clues, text.title),
    isFree: isFree(text),
  };
}
