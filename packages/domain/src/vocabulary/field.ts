import type { Category } from '../records';

/** One tag. Every list is a string with commas between its items. */
export interface TagEntry {
  /** As it reads inside a sentence, where that is not the id with spaces. */
  label?: string;
  /** Broader tags. */
  parents?: string;
  /** Other names. The id is a name too, unless it is listed as loose. Plurals are implied. */
  names?: string;
  /** Names that have other senses, which running text must confirm: "house", "country". */
  loose?: string;
  /** Evidence for the tag that does not name it: disliking Mozart is not disliking all classical. */
  cues?: string;
}

/** Tags that are looked for in the same kinds of listing. */
export interface Field {
  /** The category that its events are mostly in, if there is one. */
  category: Category | null;
  /** Where a title is believed. A film or a band can be called anything. */
  inTitlesOf: readonly Category[];
  inDescriptionsOf: readonly Category[];
  /** Words that confirm a loose name beside them. */
  context: string;
  tags: Record<string, TagEntry>;
}

export const itemsOf = (list = ''): string[] =>
  list
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);
