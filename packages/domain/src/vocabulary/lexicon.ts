import { DECOYS } from './decoys';
import { itemsOf } from './field';
import { PhraseIndex, tokenize } from './phrases';
import { type Tag, TAGS } from './tags';

export interface Sense {
  tag: Tag;
  strength: 'name' | 'loose' | 'cue';
}

function pluralOf(phrase: string): string {
  if (/[^aeiou]y$/.test(phrase)) return `${phrase.slice(0, -1)}ies`;
  return /(s|x|ch|sh)$/.test(phrase) ? `${phrase}es` : `${phrase}s`;
}

/** A name, its plural, and both with two words closed up: "rom com", "romcoms". */
export function spellingsOf(name: string): string[] {
  const forms = name.split(' ').length === 2 ? [name, name.replace(' ', '')] : [name];
  return [...forms, ...forms.map(pluralOf)];
}

/** Every phrase that the vocabulary spells out for a tag. */
export function phrasesOf(tag: Tag): [phrase: string, sense: Sense][] {
  const loose = itemsOf(tag.entry.loose);
  const names = [tag.id.replaceAll('-', ' '), ...itemsOf(tag.entry.names)].filter(
    (name) => !loose.includes(name),
  );
  const as =
    (strength: Sense['strength']) =>
    (phrase: string): [string, Sense] => [phrase, { tag, strength }];
  return [
    ...loose.map(as('loose')),
    ...names.map(as('name')),
    ...itemsOf(tag.entry.cues).map(as('cue')),
  ];
}

/** Phrases as written come first, so that no implied form takes one over. */
export function allPhrases(): [phrase: string, sense: Sense][] {
  const written = [...TAGS.values()].flatMap(phrasesOf);
  const implied = written
    .filter(([, { strength }]) => strength !== 'loose')
    .flatMap(([phrase, sense]) =>
      spellingsOf(phrase).map((form): [string, Sense] => [form, sense]),
    );
  return [...written, ...implied];
}

/** The vocabulary, ready to be matched. A decoy's sense is null. */
export function createLexicon(): PhraseIndex<Sense | null> {
  const lexicon = new PhraseIndex<Sense | null>();
  for (const [phrase, sense] of allPhrases()) lexicon.add(tokenize(phrase), sense);
  for (const decoy of itemsOf(DECOYS)) lexicon.add(tokenize(decoy), null);
  return lexicon;
}
