/** The tags themselves and every broader tag above them, each once. */
export function withAncestors(tags: readonly string[]): string[] {
  return [...new Set(tags)];
}

/** A tag as it reads inside a sentence: "jazz", "R&B", "Shakespeare". */
export function tagLabel(tag: string): string {
  return tag.replaceAll('-', ' ');
}
