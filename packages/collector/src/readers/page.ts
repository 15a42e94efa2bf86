import { type CheerioAPI, loadBuffer } from 'cheerio';
import { parseJson } from './json-path';
import { type ReadContext, type Reading, type SourceResponse, UnreadableError } from './reader';

/** Cut-off JSON, or XML that is not XHTML: read as a page, either would yield nonsense. */
const OTHER_FORMAT = /^\s*(?:\[\s*)?\{\s*"|^<\?xml(?![^]{0,2000}<html)/i;
const MAX_NESTING = 3000;
const NESTING_TAG =
  /<(\/?)(?:div|section|article|main|aside|nav|ul|ol|table|blockquote|span|font|strong|em|a|b|i)[\s>]/gi;

/** Parsing takes time in the square of the depth, so the depth is estimated first. */
function throwIfTooDeep(html: string): void {
  let depth = 0;
  for (const [, slash] of html.matchAll(NESTING_TAG)) {
    depth = Math.max(0, depth + (slash ? -1 : 1));
    if (depth > MAX_NESTING)
      throw new UnreadableError(`The page is nested over ${MAX_NESTING} levels deep.`);
  }
}

/** A response, parsed at most once in each form that a reader asks for. */
export class Page {
  readonly url: string;
  readonly body: Buffer;
  readonly text: string;
  readonly json: unknown;
  readonly isHtml: boolean;
  private readonly charset?: string;
  private document?: CheerioAPI;

  constructor({ url, body, contentType }: SourceResponse) {
    this.url = url;

    this.charset = /charset="?([\w-]+)/i.exec(contentType)?.[1];
    this.text = new TextDecoder().decode(body);
    // "Load more" requests answer with HTML inside a JSON string.
    const fragment = this.text.startsWith('"') && parseJson(this.text);
    this.body = typeof fragment === 'string' ? Buffer.from(fragment) : body;
    this.json = /^\s*[[{]/.test(this.text) ? parseJson(this.text) : undefined;
    this.isHtml =
      this.json === undefined && /<[a-z!]/i.test(this.text) && !OTHER_FORMAT.test(this.text);
  }

  get $(): CheerioAPI {
    if (this.document) return this.document;
    throwIfTooDeep(this.text);
    const encoding = { defaultEncoding: 'utf-8', transportLayerEncodingLabel: this.charset };
    return (this.document = loadBuffer(this.body, { encoding }));
  }
}

export type Findings = Omit<Reading, 'reader'>;

export interface Reader {
  id: string;
  /** Null where the page is not of this reader's kind. */
  read(page: Page, context: ReadContext): Findings | null;
  /** The platform's addresses, and the query parameters that a first request should have. */
  request?: {
    address: RegExp;
    query?(today: string): Record<string, string>;
    /** What to append to the path, where each month has its own page. */
    month?(today: string): string;
    headers?(url: URL): Record<string, string>;
  };
}
