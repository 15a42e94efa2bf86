import { type Field, itemsOf } from '@arts-events/domain/vocabulary/field';
import { createLexicon, type Sense } from '@arts-events/domain/vocabulary/lexicon';
import { type PhraseMatch, tokenize } from '@arts-events/domain/vocabulary/phrases';
import { FIELDS } from '@arts-events/domain/vocabulary/tags';

const LEXICON = createLexicon();
const CONTEXTS = new Map(FIELDS.map((field) => [field, new Set(itemsOf(field.context))]));
/** How far apart two genres may be and still read as a list: "folk, soul and blues". */
const MAX_LIST_GAP = 2;
const LIST_JOINTS = new Set([',', '/', 'and', 'or', 'to', '+', '|']);

/** Who made the picture beside the text, and who paid, say nothing of the event. */
const CREDIT =
  /(?:\b(?:photo(?:graph)?(?:y|s)?|images?)(?: (?:credits?|courtesy)\b|:)|\bphoto(?:graphy|s)? by\b|©|\b(?:sponsored|funded|made possible)(?: in part)? (?:by|through|with)\b|\bsupport (?:for .{1,60} )?(?:is |was )?provided by\b)[^.\n]*/gi;

export const withoutCredits = (description: string): string => description.replace(CREDIT, '');

type Match = PhraseMatch<Sense>;

const kinOf = (field: Field) => field.category ?? field;

/** "Soul Country" is as likely a name as two genres. */
const isRunOfLooseWords = (first: Match, second: Match) =>
  first.end === second.start &&
  first.value.strength === 'loose' &&
  second.value.strength === 'loose';

function areListed(
  tokens: readonly string[],
  first: Match | undefined,
  second: Match | undefined,
): boolean {
  if (!first || !second || kinOf(first.value.tag.field) !== kinOf(second.value.tag.field))
    return false;
  return (
    !isRunOfLooseWords(first, second) &&
    second.start - first.end <= MAX_LIST_GAP &&
    tokens.slice(first.end, second.start).every((token) => LIST_JOINTS.has(token))
  );
}

/** A music word must come next, as in "house night". In other fields, either side will do. */
function hasContext(tokens: readonly string[], { value, start, end }: Match): boolean {
  const context = CONTEXTS.get(value.tag.field);
  const isMusic = value.tag.field.category === 'concert';
  const neighbors = isMusic ? [tokens[end]] : [tokens[start - 1], tokens[end]];
  return neighbors.some((token) => token !== undefined && context?.has(token));
}

export interface Mention extends Sense {
  /** False for a word with other senses that nothing around it settles. */
  isSure: boolean;
}

/** The vocabulary's words in a text. The venue's name is skipped: it says nothing of this event. */
export function mentionsIn(text: string, venueName = ''): Mention[] {
  if (!text) return [];
  const tokens = tokenize(venueName.includes(' ') ? text.replaceAll(venueName, '.') : text);
  const matches = LEXICON.findAll(tokens).filter((match): match is Match => match.value !== null);
  return matches.map((match, at) => ({
    ...match.value,
    isSure:
      match.value.strength !== 'loose' ||
      hasContext(tokens, match) ||
      areListed(tokens, matches[at - 1], match) ||
      areListed(tokens, match, matches[at + 1]),
  }));
}
