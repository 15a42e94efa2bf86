import { type Field, itemsOf, type TagEntry } from './field';
import { ART } from './fields/art';
import { COMEDY } from './fields/comedy';
import { CONCERT_MUSIC } from './fields/concert-music';
import { CULTURES } from './fields/cultures';
import { FILM } from './fields/film';
import { FORMATS } from './fields/formats';
import { POPULAR_MUSIC } from './fields/popular-music';
import { PROGRAMS } from './fields/programs';
import { STAGE } from './fields/stage';
import { STORIES } from './fields/stories';
import { SUBJECTS } from './fields/subjects';

export interface Tag {
  id: string;
  entry: TagEntry;
  field: Field;
}

export const FIELDS = [
  POPULAR_MUSIC,
  CONCERT_MUSIC,
  STAGE,
  COMEDY,
  FILM,
  STORIES,
  ART,
  PROGRAMS,
  SUBJECTS,
  CULTURES,
  FORMATS,
];

export const TAGS: ReadonlyMap<string, Tag> = new Map(
  FIELDS.flatMap((field) =>
    Object.entries(field.tags).map(([id, entry]) => [id, { id, entry, field }] as const),
  ),
);

export const parentsOf = (tag: string): string[] => itemsOf(TAGS.get(tag)?.entry.parents);

const climb = (tag: string): string[] =>
  parentsOf(tag).flatMap((parent) => [parent, ...climb(parent)]);

const ANCESTORS = new Map([...TAGS.keys()].map((tag) => [tag, climb(tag)]));

/** The tags themselves and every broader tag above them, each once. Unknown tags pass through. */
export function withAncestors(tags: readonly string[]): string[] {
  const all = new Set(tags);
  for (const tag of tags) ANCESTORS.get(tag)?.forEach((ancestor) => all.add(ancestor));
  return [...all];
}

/** Is `tag` a narrower kind of `broader`? */
export const isKindOf = (tag: string, broader: string): boolean =>
  ANCESTORS.get(tag)?.includes(broader) ?? false;

/** A tag as it reads inside a sentence: "jazz", "R&B", "Shakespeare". */
export function tagLabel(tag: string): string {
  return TAGS.get(tag)?.entry.label ?? tag.replaceAll('-', ' ');
}
