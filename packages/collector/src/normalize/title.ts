import { decodeHTML } from 'entities';
import { tidyLine } from './plain-text';

export interface CleanTitle {
  title: string;
  isCancelled: boolean;
  isSoldOut: boolean;
}

const MAX_TITLE_LENGTH = 200;

const SOLD_OUT = String.raw`sold[ -]?out|wait ?list only|at capacity`;
/** A postponed show does not happen on its listed date, so it counts as cancelled. */
const OFF = String.raw`(?:(?:show|event|performance|concert) )?(?:cancell?ed|postponed)(?: (?:due to|until|to) [^|:()[\]*–—]{1,40}?)?`;
const NEWS = [
  String.raw`(?:almost|nearly) sold[ -]?out|low tickets?(?: alert| warning)?|(?:few|limited) tickets(?: left| remain(?:ing)?)?|selling fast`,
  String.raw`(?:show )?moved (?:to|from) [^|,()[\]*–—]{1,40}?|(?:rescheduled|re-scheduled)(?: (?:from|to|for) [^|:()[\]*–—]{1,30}?)?`,
  String.raw`new (?:date|time|venue)|(?:date|time|venue) change|(?:2nd|second|3rd|third) (?:show|night|date) added|just (?:added|announced)|on sale now`,
].join('|');
const NOTICE = `(?:${NEWS}|${SOLD_OUT}|${OFF})`;
const MARK = String.raw`(?:(?<!\d):|:(?!\d)|[|!*~–—]|\/\/|\s-|-\s)`;

/** A notice is set off by brackets or punctuation; "Cancelled Plans" is a name. */
const SET_OFF_NOTICES = [
  String.raw`[([*]+ ?${NOTICE}[ !]*[)\]*]+[ :–—-]*`,
  String.raw`^${NOTICE} ?${MARK}[\s:|!*~/–—-]*`,
  String.raw` ?(?:${MARK}|,)[ *]*${NOTICE}[ !*.]*(?=$|,| [-–—|] )`,
].map((source) => new RegExp(source, 'gi'));
/** Capitals set one off too, in a title that is not all capitals. */
const SHOUTED_NOTICE =
  /^(?:SOLD[ -]OUT|CANCELL?ED|POSTPONED) (?=\S*\p{Ll})|(?<=\p{Ll}\S{0,3}) (?:SOLD[ -]OUT|CANCELL?ED|POSTPONED)!*$/gu;
const SAYS_SOLD_OUT = new RegExp(`(?<!almost |nearly )(?:${SOLD_OUT})`, 'i');

const SMALL_WORDS = /^(a|an|and|at|by|de|for|from|in|of|on|or|the|to|vs|with)$/;
const INITIALS =
  /^(DC|DJS?|DMV|EDM|EP|LP|UK|USA|NYC|NSO|BSO|TV|MC|VIP|LGBTQ|ASL|IMAX|AFI|II|III|IV|VI|VII|VIII|IX)$/;

function readableWord(word: string, at: number, title: string): string {
  const lower = word.toLowerCase();
  const isInitials =
    INITIALS.test(word) ||
    (/^[B-DF-HJ-NP-TV-XZ]+$/.test(word) && !/^(MRS?|DR|ST|JR|VS|FT)$/.test(word));
  if (isInitials || /\d/.test(word) || word !== word.toUpperCase())
    return word.replace(/^(\d+)(ST|ND|RD|TH|S|MM)$/, (all) => all.toLowerCase());
  if (word === 'US' && title.startsWith(' TOUR', at + 2)) return word;
  if (SMALL_WORDS.test(lower) && /[\p{L}\d,] $/u.test(title.slice(Math.max(0, at - 2), at)))
    return lower;
  return lower.replace(
    /^(mc(?=...)|o['’])?(.)/u,
    (_, prefix: string = '', first: string) =>
      prefix.charAt(0).toUpperCase() + prefix.slice(1) + first.toUpperCase(),
  );
}

/** One word in capitals may be how an act spells its name, so it takes a few to count as shouting. */
function withoutShouting(title: string): string {
  const name = title.replace(/ in \d\dmm\b.*/, '');
  const words = name.match(/\p{Lu}{2,}/gu) ?? [];
  const isShouting =
    !/\p{Ll}/u.test(name) && (words.length > 1 || name !== title || /\(\d{4}\)/.test(name));
  return isShouting ? title.replace(/[\p{L}\d]+(?:['’]\p{L}+)?/gu, readableWord) : title;
}

/** Entities and tags turn up in titles that are meant to be text, sometimes escaped twice. */
export const plainTitle = (title: string): string =>
  tidyLine(
    decodeHTML(decodeHTML(title.slice(0, 5 * MAX_TITLE_LENGTH))).replace(
      /<\/?(?:b|i|em|strong|span|br|p)\b[^<>]{0,100}>/gi,
      ' ',
    ),
    2 * MAX_TITLE_LENGTH,
  );

export function cleanTitle(published: string): CleanTitle {
  const plain = plainTitle(published);
  const notices: string[] = [];
  const bare = [...SET_OFF_NOTICES, SHOUTED_NOTICE].reduce(
    (title, notice) =>
      title
        .replace(notice, (found) => (notices.push(found), found.endsWith(' ') ? ' ' : ''))
        .trim(),
    plain,
  );
  const title = tidyLine(bare.replace(/^[\s:|,–—-]+|[\s:|,–—-]+$/g, ''), MAX_TITLE_LENGTH);
  return {
    title: withoutShouting(title || tidyLine(plain, MAX_TITLE_LENGTH)),
    isCancelled: notices.some((notice) => /cancel|postponed/i.test(notice)),
    isSoldOut: notices.some((notice) => SAYS_SOLD_OUT.test(notice)),
  };
}
