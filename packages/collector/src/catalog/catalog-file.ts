import { readFile } from 'node:fs/promises';
import { isMap, isSeq, LineCounter, parseDocument } from 'yaml';
import { ValidationError } from 'yup';

/** The message names the file, the line and the entry. */
export class CatalogError extends Error {}

export interface Entry<Fields> {
  fields: Fields;
  /** Refuses the catalog on account of this entry. */
  fail(problem: string): never;
}

interface EntrySchema<Fields> {
  validateSync(value: unknown, options: { abortEarly: boolean }): Fields;
}

/** Reads one YAML list of entries, each with an id of its own. */
export async function readEntries<Fields extends { id: string }>(
  path: string,
  schema: EntrySchema<Fields>,
): Promise<Entry<Fields>[]> {
  const bytes = await readFile(path).catch((error: Error) => {
    throw new CatalogError(`${path} cannot be read: ${error.message}`);
  });
  const lineCounter = new LineCounter();
  const document = parseDocument(new TextDecoder().decode(bytes), { lineCounter });
  const [syntaxError] = document.errors;
  if (syntaxError) throw new CatalogError(`${path}: ${syntaxError.message}`);
  if (document.contents === null || document.toJS() === null) return [];
  if (!isSeq(document.contents))
    throw new CatalogError(`${path} must be a list: start each entry with "- id:"`);

  const ids = new Set<string>();
  return document.contents.items.map((node, index) => {
    const id: unknown = isMap(node) ? node.get('id') : undefined;
    const name = typeof id === 'string' ? `"${id}"` : `entry ${index + 1}`;
    const fail = (problem: string): never => {
      throw new CatalogError(
        `${path}, line ${lineCounter.linePos(node.range[0]).line}, ${name}: ${problem}`,
      );
    };
    try {
      const fields = schema.validateSync(node.toJS(document), { abortEarly: false });
      if (ids.has(fields.id)) fail('an earlier entry has the same id');
      ids.add(fields.id);
      return { fields, fail };
    } catch (error) {
      if (error instanceof ValidationError) return fail(error.errors.join('; '));
      throw error;
    }
  });
}
