import { restateComparison } from './comparisons';
import type { Piece, Topic } from './pieces';

export type Stance = 'for' | 'against' | 'neutral';

/** A stretch of text with at most one stance, and the topics inside it. */
export interface Clause {
  /** What parts it from the clause before. */
  opener: 'stop' | 'pause' | 'and' | 'but' | 'except' | 'none';
  pieces: Piece[];
  /** It ends in a colon. */
  isLabel?: boolean;
}

const STANCE_ROLES = new Set(['like', 'dislike', 'praise', 'scorn', 'shrug', 'lesser', 'not']);
const OPENERS: Partial<Record<Piece['role'], Clause['opener']>> = {
  stop: 'stop',
  because: 'stop',
  pause: 'pause',
  but: 'but',
  except: 'except',
};

export const isTopic = (piece: Piece): piece is Topic => piece.role === 'topic';
export const isStanceWord = (piece: Piece): boolean => STANCE_ROLES.has(piece.role);
export const has = (pieces: readonly Piece[], ...roles: Piece['role'][]): boolean =>
  pieces.some(({ role }) => roles.includes(role));

/** What the stance words among some pieces add up to, if there are any. */
export function stanceOf(pieces: readonly Piece[]): Stance | undefined {
  const words = pieces.filter(isStanceWord);
  if (words.length === 0) return undefined;
  const negativeAt = words.findIndex(({ role }) => role === 'dislike' || role === 'scorn');
  if (negativeAt >= 0) return isDenied(words, negativeAt) ? 'neutral' : 'against';
  if (has(words, 'not'))
    return has(words, 'shrug') && !has(words.slice(0, 1), 'not') ? 'neutral' : 'against';
  return has(words, 'shrug') || words.at(-1)?.role === 'lesser' ? 'neutral' : 'for';
}

/** "Don't hate" denies a dislike; "no, nope" and "no boring" only add to one. */
function isDenied(words: readonly Piece[], at: number): boolean {
  return words.slice(0, at).some((word) => word.role === 'not' && word.text !== 'no');
}

/** Stance words on both sides of a topic: "love jazz hate opera", "jazz yes opera no". */
function splitRunOn(clause: Clause): Clause[] {
  const { opener, pieces } = clause;
  const firstTopic = pieces.findIndex(isTopic);
  const firstWord = pieces.findIndex(isStanceWord);
  if (firstTopic < 0 || firstWord < 0) return [clause];
  const cut =
    firstWord < firstTopic
      ? cutAfterObjects(pieces, firstTopic)
      : cutAfterSubjects(pieces, firstWord);
  if (cut <= 0) return [clause];
  const isJoined = pieces[cut]?.role === 'and';
  return [
    { opener, pieces: pieces.slice(0, cut) },
    ...splitRunOn({ opener: isJoined ? 'and' : 'none', pieces: pieces.slice(cut) }),
  ];
}

const indexFrom = (pieces: readonly Piece[], from: number, test: (piece: Piece) => boolean) =>
  pieces.findIndex((piece, at) => at >= from && test(piece));

/** Does the stance word at this place speak of what came before it? */
function looksBack(pieces: readonly Piece[], at: number): boolean {
  const lead = pieces.slice(pieces.slice(0, at).findLastIndex(isTopic) + 1, at + 1);
  if (has(lead, 'and')) return false;
  const word = pieces[at];
  const isPredicate =
    has(lead, 'is', 'scorn', 'praise') ||
    (word?.role === 'not' && /^(is|are|does)nt$/.test(word.text));
  return isPredicate || pieces.findLastIndex(isStanceWord) > pieces.findLastIndex(isTopic);
}

/** Where "love jazz" ends and the next thought starts, or -1. */
function cutAfterObjects(pieces: readonly Piece[], firstTopic: number): number {
  const nextWord = indexFrom(
    pieces,
    firstTopic,
    (piece) => isStanceWord(piece) && !continuesList(pieces, piece),
  );
  if (nextWord < 0) return -1;
  const lastTopic = pieces.slice(0, nextWord).findLastIndex(isTopic);
  if (!looksBack(pieces, nextWord)) return lastTopic + 1;
  const joint = pieces.slice(0, lastTopic).findLastIndex(({ role }) => role === 'and');
  if (joint > firstTopic && has(pieces.slice(lastTopic), 'is', 'scorn', 'not')) return joint;
  return has(pieces.slice(nextWord), 'topic') ? lastTopic + 1 : -1;
}

/** The "like" of "no loud music like metal" brings examples, not a new stance. */
function continuesList(pieces: readonly Piece[], piece: Piece): boolean {
  if (piece.role !== 'like' || !/^(like|especially)$/.test(piece.text)) return false;
  const before = pieces[pieces.indexOf(piece) - 1];
  return piece.text === 'especially' || before?.role === 'topic' || before?.role === 'word';
}

/** Where "opera is dull" ends, or where a bare topic gives way to "no opera"; or -1. */
function cutAfterSubjects(pieces: readonly Piece[], firstWord: number): number {
  const nextTopic = indexFrom(pieces, firstWord, isTopic);
  if (nextTopic < 0) return -1;
  if (!looksBack(pieces, firstWord)) return pieces.slice(0, firstWord).findLastIndex(isTopic) + 1;
  const joint = indexFrom(pieces.slice(0, nextTopic), firstWord, ({ role }) => role === 'and');
  return joint > 0 ? joint : nextTopic;
}

/** The "so" of "I have no car so nearby jazz", unlike that of "opera is so dull". */
const drawsConclusion = (piece: Piece, before: Piece | undefined) =>
  piece.role === 'filler' && piece.text === 'so' && before?.role === 'word';

export function splitIntoClauses(pieces: readonly Piece[]): Clause[] {
  let current: Clause = { opener: 'stop', pieces: [] };
  const clauses = [current];
  for (const [at, piece] of pieces.entries()) {
    const opener = drawsConclusion(piece, pieces[at - 1]) ? 'stop' : OPENERS[piece.role];
    if (!opener) {
      current.pieces.push(piece);
    } else if (current.pieces.length > 0) {
      current.isLabel = piece.role === 'pause' && piece.text === ':';
      current = { opener, pieces: [] };
      clauses.push(current);
    } else if (opener !== 'pause' && current.opener !== 'except') {
      current.opener = opener;
    }
  }
  return clauses
    .flatMap((clause) =>
      restateComparison(clause.pieces).map((part) => ({ ...clause, pieces: part })),
    )
    .flatMap(splitRunOn);
}
