/** Folded words, and the punctuation that a phrase cannot run across. Hyphens only part words. */
export function tokenize(text: string): string[] {
  const folded = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replaceAll('&', ' and ');
  return folded.match(/[\p{L}\p{N}]+|[,.;:!?|()/+\n•–—]|\p{Extended_Pictographic}/gu) ?? [];
}

export interface PhraseMatch<Value> {
  value: Value;
  start: number;
  /** Exclusive. */
  end: number;
}

interface Branch<Value> {
  value?: Value;
  next?: Map<string, Branch<Value>>;
}

/** Finds known phrases among tokens, in time that does not grow with the number of phrases. */
export class PhraseIndex<Value> {
  private readonly root: Branch<Value> = {};

  /** A phrase keeps the first value that it is given. */
  add(tokens: readonly string[], value: Value): void {
    let branch = this.root;
    for (const token of tokens) {
      branch.next ??= new Map();
      const next = branch.next.get(token) ?? {};
      branch.next.set(token, next);
      branch = next;
    }
    branch.value ??= value;
  }

  longestAt(tokens: readonly string[], start: number): PhraseMatch<Value> | undefined {
    let longest: PhraseMatch<Value> | undefined;
    let branch: Branch<Value> | undefined = this.root;
    for (let at = start; branch && at < tokens.length; at += 1) {
      branch = branch.next?.get(tokens[at] ?? '');
      if (branch?.value !== undefined) longest = { value: branch.value, start, end: at + 1 };
    }
    return longest;
  }

  /** From left to right, longest first, with no overlaps. */
  findAll(tokens: readonly string[]): PhraseMatch<Value>[] {
    const matches: PhraseMatch<Value>[] = [];
    for (let at = 0; at < tokens.length;) {
      const match = this.longestAt(tokens, at);
      if (match) matches.push(match);
      at = match?.end ?? at + 1;
    }
    return matches;
  }
}
