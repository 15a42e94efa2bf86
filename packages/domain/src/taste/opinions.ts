import { splitTerm, type Term } from '../terms';
import { TAGS } from '../vocabulary/tags';
import { type Clause, has, isStanceWord, isTopic, type Stance, stanceOf } from './clauses';
import type { Piece, Topic } from './pieces';

export interface Opinion {
  term: Term;
  stance: Stance;
  /** The text speaks of only a part of the term ("sad movies", "Mozart"), so it cannot block it. */
  isPartial: boolean;
  /** A later remark may still settle it: it was only named, or was a past or another's view. */
  isOpen: boolean;
}

const isCategory = (topic: Topic) => splitTerm(topic.term).kind === 'category';
/** Audiences, cultures and subjects describe another topic as often as they stand alone. */
const isModifier = (topic: Topic) => TAGS.get(topic.term)?.field.category === null;
const NARROWING_WORDS = /^(about|with|that|where|which|after|before|on|in|at|from|by|during|for)$/;

function isPartial(topic: Topic, before?: Piece, after?: Piece, afterNext?: Piece): boolean {
  if (topic.isHint) return true;
  if (!isCategory(topic))
    return before?.role === 'topic' && isModifier(before) && !isModifier(topic);
  if (before?.role === 'word' || before?.role === 'scorn') return true;
  if (after?.role === 'topic') return !isCategory(after);
  const isNarrowed = after !== undefined && NARROWING_WORDS.test(after.text);
  return (
    isNarrowed &&
    afterNext !== undefined &&
    (afterNext.role !== 'filler' || /^(the|a)$/.test(afterNext.text))
  );
}

function opinionsIn({ pieces }: Clause, stance: Stance, isOpen: boolean): Opinion[] {
  return pieces.flatMap((piece, at) => {
    if (!isTopic(piece)) return [];
    const before = pieces[at - 1];
    const isOnlyNoun = isCategory(piece) && before?.role === 'topic' && !isCategory(before);
    if (isOnlyNoun) return [];
    return [
      {
        term: piece.term,
        stance,
        isOpen,
        isPartial: isPartial(piece, before, pieces[at + 1], pieces[at + 2]),
      },
    ];
  });
}

const OPPOSITES: Record<Stance, Stance> = { for: 'against', against: 'for', neutral: 'against' };

/** The stance of a clause that states none: the rest of a list, an exception, or a bare wish. */
function impliedStance(
  { opener, pieces }: Clause,
  running: Stance | undefined,
): Stance | undefined {
  if (opener === 'except') return OPPOSITES[running ?? 'for'];
  if (opener === 'but') return undefined;
  const isFreshWish = has(pieces, 'is') || (has(pieces, 'please') && !has(pieces, 'and'));
  return isFreshWish ? undefined : running;
}

/** ", especially opera" goes on with the list that it is in. */
function statedStance({ pieces }: Clause): Stance | undefined {
  return stanceOf(pieces.filter((piece) => piece.role !== 'like' || piece.text !== 'especially'));
}

/** "No thanks" and "it bores me" speak of what was just named; "no crowds" does not. */
function isRemark({ pieces }: Clause): boolean {
  return !has(pieces, 'topic') && !has(pieces.slice(pieces.findLastIndex(isStanceWord)), 'word');
}

/** "I hate opera. Ballet too." */
const isAfterthought = ({ pieces }: Clause) =>
  pieces.some((piece) => !isTopic(piece) && /^(too|either|also|same|ditto)$/.test(piece.text));

/** Reads clauses in order, carrying a stance along a list and applying remarks to what came before. */
class Reader {
  readonly opinions: Opinion[] = [];
  /** The opinions of the list being read, or of the last one. */
  private list: Opinion[] = [];
  private running: Stance | undefined;
  private isListClosed = false;
  private isPast = false;
  /** After "Dislikes:", a stance holds for the lines below. */
  private isHeading = false;

  read(clause: Clause): void {
    const { opener, pieces } = clause;
    if (opener === 'stop' && !this.isHeading && !isAfterthought(clause)) this.running = undefined;
    if (opener === 'stop' || opener === 'but') {
      this.isListClosed = true;
      this.isPast = false;
    }
    this.isPast ||= has(pieces, 'past');
    const stated = statedStance(clause);
    if (stated && isRemark(clause)) this.remark(stated, clause);
    else if (stated) this.state(stated, clause);
    else this.continueList(clause);
  }

  private remark(stance: Stance, clause: Clause): void {
    const open = this.list.filter(({ isOpen }) => isOpen);
    this.settle(open, stance);
    this.isHeading = clause.isLabel === true && open.length === 0;
    if (open.length === 0) this.running = stance;
  }

  private state(stance: Stance, clause: Clause): void {
    const { opener, pieces } = clause;
    const isSubjectFirst =
      pieces.findIndex(isTopic) < pieces.findIndex(isStanceWord) && has(pieces, 'topic');
    const endsSubjectList =
      isSubjectFirst &&
      opener === 'pause' &&
      has(pieces, 'and') &&
      !this.isListClosed &&
      !this.running;
    if (endsSubjectList) this.settle(this.list, stance);
    this.list = [];
    this.add(
      opinionsIn(clause, this.isPast ? 'neutral' : stance, this.isPast || has(pieces, 'others')),
    );
    this.running = isSubjectFirst ? undefined : stance;
    this.isListClosed = isSubjectFirst;
    this.isHeading = clause.isLabel === true;
  }

  private continueList(clause: Clause): void {
    const stance = impliedStance(
      clause,
      this.running ?? (clause.opener === 'except' ? this.list.at(-1)?.stance : undefined),
    );
    if (!has(clause.pieces, 'topic')) return;
    if (this.isListClosed) this.list = [];
    this.isListClosed = false;
    this.running = stance;
    this.add(
      opinionsIn(clause, this.isPast ? 'neutral' : (stance ?? 'for'), this.isPast || !stance),
    );
  }

  private add(opinions: Opinion[]): void {
    this.list.push(...opinions);
    this.opinions.push(...opinions);
  }

  private settle(opinions: Opinion[], stance: Stance): void {
    for (const opinion of opinions) Object.assign(opinion, { stance, isOpen: false });
  }
}

export function readOpinions(clauses: readonly Clause[]): Opinion[] {
  const reader = new Reader();
  for (const clause of clauses) reader.read(clause);
  return reader.opinions;
}
