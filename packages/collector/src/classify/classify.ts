import type { Category, VenueKind } from '@arts-events/domain/records';
import { foldText } from '@arts-events/domain/text';
import { TAGS } from '@arts-events/domain/vocabulary/tags';
import type { Listing } from '../listing';
import { chooseCategory, statedCategory } from './category';
import { filmYearOf, tagsOfFilmYear } from './film-year';
import { isFree } from './free';
import { knownTagsOf } from './known-performers';
import { lineUpOf, speakersOf } from './line-up';
import type { ListingText } from './listing-text';
import { mentionsIn } from './mentions';
import { isNoEvent, isOtherBusiness } from './not-arts';
import { chooseTags } from './tags';

export type Classifiable = Pick<Listing, 'title'> &
  Partial<
    Pick<
      Listing,
      | 'description'
      | 'priceText'
      | 'isFree'
      | 'genres'
      | 'performers'
      | 'startsAt'
      | 'endsAt'
      | 'occurrences'
      | 'timePrecision'
    >
  >;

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

function performersOf(
  listing: Classifiable,
  category: Category,
  lineUp: string[],
  title: string,
): string[] {
  const fromTitle =
    category === 'concert' || category === 'comedy'
      ? lineUp
      : category === 'talk'
        ? speakersOf(title)
        : [];
  const names = [...fromTitle, ...(listing.performers ?? [])].map(
    (name) => [foldText(name), name.trim()] as const,
  );
  return [...new Map(names.filter(([key]) => key)).values()].slice(0, MAX_PERFORMERS);
}

/** Expects a cleaned listing. With `isMixed`, only what is recognizably arts is kept. */
export function classify(
  listing: Classifiable,
  venue: ClassifyingVenue | null,
  { isMixed = false }: { isMixed?: boolean } = {},
): Classification {
  const text = textOf(listing);
  const title = foldText(text.title);
  const notArts: Classification = {
    category: 'not-arts',
    tags: [],
    performers: [],
    isFree: isFree(text),
  };
  if (isNoEvent(title)) return notArts;

  const mentions = {
    title: mentionsIn(text.title, venue?.name),
    description: mentionsIn(text.description, venue?.name),
    genres: mentionsIn(text.genres),
  };
  const lineUp = lineUpOf(text.title);
  const knownTags = knownTagsOf([
    ...lineUp,
    ...(listing.performers?.slice(0, MAX_PERFORMERS) ?? []),
  ]);
  const filmYear = filmYearOf(text.title);
  const inferred = knownTags.slice(0, 1).flatMap((tag) => TAGS.get(tag)?.field.category ?? []);
  const { category, support } = chooseCategory({
    title,
    description: foldText(text.description),
    genres: text.genres.split(',').map(foldText),
    titleMentions: mentions.title,
    genreMentions: mentions.genres,
    inferred: filmYear ? ['film'] : inferred,
    venueKind: venue?.kind ?? null,
  });
  const isNamedWork =
    ['film', 'theater', 'exhibition'].includes(category) &&
    (support >= MIN_SUPPORT_WHEN_MIXED || venue?.kind === 'cinema');
  if (!isNamedWork && isOtherBusiness(title, foldText(text.genres), statedCategory(title)))
    return notArts;

  const inferredTags =
    category === 'film'
      ? tagsOfFilmYear(filmYear, listing.startsAt?.getUTCFullYear())
      : category === 'concert' || category === 'comedy'
        ? knownTags
        : [];
  const tags = chooseTags(
    { ...mentions, inferred: inferredTags, venueTags: venue?.tags ?? [] },
    category,
  );
  if (isMixed && support < MIN_SUPPORT_WHEN_MIXED) return notArts;
  return {
    category,
    tags,
    performers: performersOf(listing, category, lineUp, text.title),
    isFree: notArts.isFree,
  };
}
