import { categoryTerm, type Term } from '../terms';
import { isKindOf, TAGS } from '../vocabulary/tags';
import { splitIntoClauses } from './clauses';
import { readOpinions } from './opinions';
import type { PerformerIndex } from './performers';
import { splitIntoPieces } from './pieces';

export { indexPerformers, type PerformerIndex } from './performers';

export interface ParsedTaste {
  status: 'ready' | 'failed' | 'none';
  boosts: Term[];
  blocks: Term[];
}

/** Would blocking `block` hide the events that `term` stands for? */
function covers(block: Term, term: Term): boolean {
  const category = TAGS.get(term)?.field.category;
  return (
    block === term ||
    isKindOf(term, block) ||
    (category != null && block === categoryTerm(category))
  );
}

/** Turns a description of someone's taste into the terms to favor and the terms to leave out. */
export function parseTaste(text: string, performers?: PerformerIndex): ParsedTaste {
  if (!text.trim()) return { status: 'none', boosts: [], blocks: [] };
  const opinions = readOpinions(splitIntoClauses(splitIntoPieces(text, performers)));
  const liked = opinions.filter(({ stance }) => stance === 'for');
  const disliked = opinions.filter(({ stance, isPartial }) => stance === 'against' && !isPartial);
  const isOverruled = (term: Term) => disliked.some((opinion) => opinion.term === term);
  const boosts = liked
    .filter(({ term, isOpen, isPartial }) => !((isOpen || isPartial) && isOverruled(term)))
    .map(({ term }) => term);
  const tolerated = opinions
    .filter(({ stance, isOpen }) => stance === 'neutral' && !isOpen)
    .map(({ term }) => term);
  const blocks = disliked
    .map(({ term }) => term)
    .filter((block) => ![...boosts, ...tolerated].some((term) => covers(block, term)));
  return {
    status: boosts.length + blocks.length > 0 ? 'ready' : 'failed',
    boosts: [...new Set(boosts)],
    blocks: [...new Set(blocks)],
  };
}
