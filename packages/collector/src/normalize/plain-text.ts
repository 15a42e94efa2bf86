/** Control characters, and invisible ones that reorder or pad text. Joiners stay, for emoji and Persian. */
const UNPRINTABLE = /(?![\t\n\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}\ufffd]/gu;

/** Cuts at a word where one is near, and says so with an ellipsis. */
export function shorten(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const cut = text.slice(0, maxLength - 1).replace(/\s\S{0,30}$|\p{Cs}$/u, '');
  return `${cut.trimEnd()}…`;
}

export const printable = (text: string): string => text.replace(UNPRINTABLE, '');

export const tidyLine = (text: string, maxLength: number): string =>
  shorten(printable(text.replace(/\s+/g, ' ')).replace(/ {2,}/g, ' ').trim(), maxLength);
