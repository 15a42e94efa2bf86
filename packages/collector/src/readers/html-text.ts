import { decodeHTML } from 'entities';

const UNSEEN = /<(script|style)\b[^<>]*>[^]*?(?:<\/\1>|$)|<!--[^]*?(?:-->|$)/gi;
const PARAGRAPH = /<\/?(?:p|div|h[1-6]|ul|ol|blockquote|section|article|table)\b[^<>]*>/gi;
const LINE = /<(?:br|li|tr)\b[^<>]*>\n?/gi;
const TAG = /<\/?[a-z][a-z0-9:-]*(?:\s[^<>]*)?\/?>/gi;

/** The text of an HTML fragment, with its line and paragraph breaks. */
export function htmlToText(html: string): string {
  const bare = html.replace(UNSEEN, '').replace(PARAGRAPH, '\n\n').replace(LINE, '\n');
  return decodeHTML(bare.replace(TAG, ''))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export const inlineText = (html: string): string => htmlToText(html).replace(/\s+/g, ' ');
