import { performerTerm, type Term } from '../terms';
import { itemsOf } from '../vocabulary/field';
import { PhraseIndex, tokenize } from '../vocabulary/phrases';
import { COMMON_WORDS, FILLERS, GRAMMAR } from './grammar';

export interface NamedPerformer {
  term: Term;
  name: string;
  /** One telling word, which might be an ordinary one: "Sleep", "The Format". */
  isOneWord: boolean;
}

export type PerformerIndex = PhraseIndex<NamedPerformer>;

const ORDINARY = new Set([COMMON_WORDS, FILLERS, ...Object.values(GRAMMAR)].flatMap(itemsOf));

/** Names made only of everyday words are left out: "no more" is not a request for that band. */
export function indexPerformers(names: Iterable<string>): PerformerIndex {
  const index: PerformerIndex = new PhraseIndex();
  for (const name of names) {
    const tokens = tokenize(name);
    if (tokens.every((token) => token.length < 2 || ORDINARY.has(token))) continue;
    const bare = tokens[0] === 'the' ? tokens.slice(1) : tokens;
    const performer = { term: performerTerm(name), name, isOneWord: bare.length === 1 };
    index.add(tokens, performer);
    if (!performer.isOneWord) index.add(bare, performer);
  }
  return index;
}
