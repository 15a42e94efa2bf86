import { type CheerioAPI, loadBuffer } from 'cheerio';
import { parseJson } from './json-path';
import type { ReadContext, Reading, SourceResponse } from './reader';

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
    this.isHtml = this.json === undefined && /<[a-z!]/i.test(this.text);
  }

  get $(): CheerioAPI {
    const encoding = { defaultEncoding: 'utf-8', transportLayerEncodingLabel: this.charset };
    return (this.document ??= loadBuffer(this.body, { encoding }));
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
