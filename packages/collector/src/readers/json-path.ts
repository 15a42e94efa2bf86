export type JsonObject = Record<string, unknown>;

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function step(value: unknown, part: string): unknown[] {
  if (!isObject(value)) return [];
  if (part === '*') return Object.values(value).flat();
  const [key = '', sign, wanted] = part.split(/(!?=)/);
  if (sign) return (String(value[key]) === wanted) === (sign === '=') ? [value] : [];
  return [value[key]].flat();
}

/**
 * The values at a dotted path, through any arrays on the way. `*` takes every member, `key=value`
 * keeps the objects that match and `key!=value` the rest, and of `a|b` the first path that has a value is used.
 */
export function valuesAt(root: unknown, paths: string | undefined): unknown[] {
  for (const path of paths?.split('|') ?? []) {
    const values = (path ? path.split('.') : [])
      .reduce((found, part) => found.flatMap((value) => step(value, part)), [root].flat())
      .filter((value) => value != null && value !== '' && value !== false);
    if (values.length) return values;
  }
  return [];
}

export const textsAt = (root: unknown, paths: string | undefined): string[] =>
  valuesAt(root, paths)
    .filter((value) => typeof value !== 'object')
    .map(String);

export const textAt = (root: unknown, paths: string | undefined): string | undefined =>
  textsAt(root, paths)[0];
