import { printable, shorten } from './plain-text';

const MAX_DESCRIPTION_LENGTH = 2000;

const CONTACT = /[\w.+-]@[\w-]{1,63}\.\w|(?<![\d-])(?:\(\d{3}\) ?|\d{3}[ .-])\d{3}[ .-]\d{4}(?!\d)/;
/** Some platforms fill an empty description with "Title at Venue at 2026-09-11T20:00". */
const GENERATED = /^.{1,300} at \d{4}-\d\d-\d\dT[\d:+-]+Z?$/;

/** The whole sentence goes, since "Email  to book" helps nobody. The source link has the details. */
function withoutContacts(line: string): string {
  if (!CONTACT.test(line)) return line;
  return line
    .split(/(?<=[.!?]) (?=\p{Lu})/u)
    .filter((sentence) => !CONTACT.test(sentence))
    .join(' ');
}

export function cleanDescription(published: string): string {
  const text = printable(published.slice(0, 3 * MAX_DESCRIPTION_LENGTH))
    .replace(/\\([*_#[\]])/g, '$1')
    .replace(/[*_=~]{3,}|\*\*/g, ' ')
    .split('\n')
    .map((line) => withoutContacts(line.replace(/\s+/g, ' ').trim()))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
  return GENERATED.test(text) ? '' : shorten(text, MAX_DESCRIPTION_LENGTH);
}
