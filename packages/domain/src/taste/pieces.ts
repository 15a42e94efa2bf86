import { CATEGORIES } from '../records';
import { categoryTerm, type Term } from '../terms';
import { CATEGORY_NAMES } from '../vocabulary/categories';
import { DECOYS } from '../vocabulary/decoys';
import { itemsOf } from '../vocabulary/field';
import { allPhrases, spellingsOf } from '../vocabulary/lexicon';
import { PhraseIndex, tokenize } from '../vocabulary/phrases';
import { COMMON_WORDS, EVERYDAY_PHRASES, FILLERS, GRAMMAR, type Role } from './grammar';
import type { NamedPerformer, PerformerIndex } from './performers';
import { correctSpelling } from './spelling';

export interface Topic {
  role: 'topic';
  term: Term;
  /** It only hints at its term, as "Mozart" does at classical music. */
  isHint: boolean;
}

/** A run of words with one part to play in the text. */
export type Piece = Topic | { role: Role | 'filler' | 'word' | 'pause' | 'stop'; text: string };

const PHRASES = new PhraseIndex<Piece>();
const KNOWN_WORDS = new Set(itemsOf(COMMON_WORDS));
/** What a misspelt word may be corrected to. */
const SPELLINGS = ['dislike', 'favorite', 'except', 'boring'];

function learn(phrase: string, piece: Piece): void {
  const tokens = tokenize(phrase);
  PHRASES.add(tokens, piece);
  for (const token of tokens) KNOWN_WORDS.add(token);
  if (piece.role === 'topic' && !piece.isHint && tokens.length === 1) SPELLINGS.push(phrase);
}

function learnRole(role: Exclude<Piece['role'], 'topic'>, list: string): void {
  for (const text of itemsOf(list)) learn(text, { role, text });
}

for (const [role, list] of Object.entries(GRAMMAR)) learnRole(role as Role, list);
for (const category of CATEGORIES) {
  const topic: Topic = { role: 'topic', term: categoryTerm(category), isHint: false };
  for (const name of itemsOf(CATEGORY_NAMES[category]).flatMap(spellingsOf)) learn(name, topic);
}
for (const [phrase, { tag, strength }] of allPhrases()) {
  learn(phrase, {
    role: 'topic',
    term: tag.id,
    isHint: strength === 'cue' && !phrase.includes(tag.id),
  });
}
learnRole('word', `${DECOYS}, ${EVERYDAY_PHRASES}`);
learnRole('filler', FILLERS);

/** "+jazz -opera" uses signs; a list whose lines all start with "- " uses bullets. */
function spellSigns(text: string): string {
  const hasPlus = /(^|[\n,;])\s*\+/.test(text);
  return text
    .replace(/(^|[\n,;] ?)\+|\s\+(?=\p{L})/gu, ' ; plussign ')
    .replace(
      hasPlus ? /(^|\s|,)[-−]/g : /(?<!^-.*\n|\n)(\s|,)[-−](?=\p{L})|^[-−](?=\p{L}[^\n]*$)/gu,
      ' ; minussign ',
    )
    .replace(/\s-+\s/g, ' – ')
    .replace(/<3/g, ' ❤ ')
    .replace(
      /\b(my|our) (?:(?:\d|1[0-2])[ -]?(?:year|yr)[ -]olds?|grand(?:kids|children))\b/gi,
      '$1 kids',
    )
    .replace(/\bw\/o\b/gi, 'without')
    .replace(/\bas (?!well|long|far|soon)\p{L}+ as\b/giu, 'as much as')
    .replace(/\s>+\s/g, ' over ');
}

/** "Modern and contemporary art" is modern art and contemporary art, but "pop and punk rock" is not pop rock. */
function shareHeads(tokens: readonly string[]): string[] {
  return tokens.flatMap((token, at) => {
    const head = tokens[at + 3];
    if (!head || !['and', 'or', '/'].includes(tokens[at + 1] ?? '')) return [token];
    if (PHRASES.longestAt([token], 0)?.value.role === 'topic') return [token];
    const shared = PHRASES.longestAt([token, head], 0);
    return shared?.end === 2 && shared.value.role === 'topic' ? [token, head] : [token];
  });
}

function plainPiece(text: string): Piece {
  if (/^[.!?;\n•|]$/.test(text)) return { role: 'stop', text };
  return { role: /^[,:()–—]$/.test(text) ? 'pause' : 'word', text };
}

/** A one-word name counts when it has its capital, or is long and is a whole item of a list. */
function isMeant(performer: NamedPerformer, text: string, following: string | undefined): boolean {
  if (!performer.isOneWord) return true;
  const endsItem =
    following === undefined ||
    plainPiece(following).role !== 'word' ||
    PHRASES.longestAt([following], 0) !== undefined;
  return endsItem && (performer.name.length >= 7 || text.includes(performer.name));
}

export function splitIntoPieces(text: string, performers?: PerformerIndex): Piece[] {
  const typed = shareHeads(tokenize(spellSigns(text)));
  const tokens = typed.map((token) =>
    KNOWN_WORDS.has(token) ? token : correctSpelling(token, SPELLINGS),
  );
  const pieces: Piece[] = [];
  for (let at = 0; at < tokens.length;) {
    const phrase = PHRASES.longestAt(tokens, at);
    const named = performers?.longestAt(typed, at);
    const phraseEnd = phrase && tokens[at] === typed[at] ? phrase.end : at;
    if (named && named.end > phraseEnd && isMeant(named.value, text, tokens[named.end])) {
      pieces.push({ role: 'topic', term: named.value.term, isHint: false });
      at = named.end;
    } else {
      pieces.push(phrase ? { ...phrase.value } : plainPiece(tokens[at] ?? ''));
      at = phrase?.end ?? at + 1;
    }
  }
  return pieces;
}
