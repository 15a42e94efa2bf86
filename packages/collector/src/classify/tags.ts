import type { Category } from '@arts-events/domain/records';
import { isKindOf, TAGS } from '@arts-events/domain/vocabulary/tags';
import type { Mention } from './mentions';

export interface TagEvidence {
  title: Mention[];
  description: Mention[];
  genres: Mention[];
  /** Tags that follow from something other than the vocabulary's words, such as a film's year. */
  inferred: string[];
  /** What the venue mostly programs. */
  venueTags: readonly string[];
}

const MAX_TAGS = 8;
/** A biography names many styles in passing, and the first few are the ones that it is about. */
const MAX_TAGS_FROM_DESCRIPTION = 5;
/** After these, a subject or a nationality that is named once is only background. */
const MAX_OPENING_TAGS = 2;
/** Here a title describes the event. Elsewhere it is a name, in which "Blues" or "Women" proves nothing. */
const PLAINLY_TITLED: readonly Category[] = ['talk', 'other', 'exhibition'];

const idsOf = (mentions: Mention[]) => mentions.map(({ tag }) => tag.id);

function fromTitle(mentions: Mention[], category: Category): string[] {
  const isBelieved = ({ tag: { field }, isSure, strength }: Mention) =>
    field.inTitlesOf.includes(category) &&
    !(category === 'film' && strength === 'cue') &&
    (isSure ||
      (PLAINLY_TITLED.includes(category) &&
        field.category !== 'concert' &&
        field.category !== 'theater'));
  return idsOf(mentions.filter(isBelieved));
}

function fromDescription(mentions: Mention[], category: Category): string[] {
  const ids = idsOf(
    mentions.filter(({ tag, isSure }) => isSure && tag.field.inDescriptionsOf.includes(category)),
  );
  const count = (id: string) => ids.filter((other) => other === id).length;
  const isInPassing = (id: string, at: number) =>
    at >= MAX_OPENING_TAGS && count(id) === 1 && TAGS.get(id)?.field.category !== category;
  return [...new Set(ids)]
    .filter((id, at) => !isInPassing(id, at))
    .sort((a, b) => count(b) - count(a))
    .slice(0, MAX_TAGS_FROM_DESCRIPTION);
}

function fromGenres(mentions: Mention[], category: Category): string[] {
  return idsOf(
    mentions.filter(
      ({ tag: { field } }) =>
        field.inTitlesOf.includes(category) || field.inDescriptionsOf.includes(category),
    ),
  );
}

/** A venue's genre stands in only where the listing names none of its own. */
function fromVenue(venueTags: readonly string[], found: string[], category: Category): string[] {
  const categoryOf = (tag: string) => TAGS.get(tag)?.field.category;
  const hasOwnGenre = found.some((tag) => categoryOf(tag) === category && !FORMS.has(tag));
  return venueTags.filter((tag) => {
    const field = TAGS.get(tag)?.field;
    return (
      field?.inDescriptionsOf.includes(category) && !(hasOwnGenre && field.category === category)
    );
  });
}

/** These say how music is played or presented, and leave its genre open. */
const FORMS = new Set([
  'dj',
  'dance-party',
  'tribute',
  'acoustic',
  'piano',
  'guitar',
  'strings',
  'organ',
  'percussion',
  'throwback',
  'celluloid',
  '35mm',
  '70mm',
]);

/** The narrowest tags, best evidence first. Broader ones follow from the vocabulary. */
export function chooseTags(evidence: TagEvidence, category: Category): string[] {
  const found = [
    ...fromTitle(evidence.title, category),
    ...fromGenres(evidence.genres, category),
    ...evidence.inferred,
    ...fromDescription(evidence.description, category),
  ];
  const tags = [...new Set([...found, ...fromVenue(evidence.venueTags, found, category)])];
  return tags.filter((tag) => !tags.some((other) => isKindOf(other, tag))).slice(0, MAX_TAGS);
}
