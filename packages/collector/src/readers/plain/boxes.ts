import type { CalendarDate } from '@arts-events/domain/records';
import { isCalendarDate } from '@arts-events/domain/time';
import { type AnyNode, type Element, isTag, isText } from 'domhandler';

/** An element as the general reader sees it: what it is, and what it inherits from those around it. */
export interface Box {
  /** Counts only elements that set their text apart from their neighbours'. */
  depth: number;
  /** The nearest block tags, innermost first. Not all of them, since an unclosed tag nests each entry deeper. */
  path: string;
  /** The nearest two class names, which tell a card's title from its venue. */
  look: string;
  /** The words in the class names of this element and its nearest wrappers, nearest first. */
  hints: string[];
  /** 1 to 6 inside a heading, else 0. */
  heading: number;
  isBold: boolean;
  isItalic: boolean;
  isApart: boolean;
  /** Its children are a row of labels, as a card made of spans is, not a sentence. */
  isRow: boolean;
  href?: string;
  /** A date that the markup holds in an attribute, and the depth of the element that has it. */
  stamp?: { date: CalendarDate; depth: number };
}

const names = (list: string) => new Set(list.split(' '));

const UNREAD = names(
  'head script style noscript template svg iframe select textarea nav del s strike video audio',
);
const INLINE = names(
  'a abbr b bdi big cite code em font i label mark q small span strong sub sup time u wbr img br',
);
const TEXT_BLOCKS = names('p h1 h2 h3 h4 h5 h6 b strong em i font');
const UNREAD_NAME =
  /(?:^|\s)(?:comments?(?:-list|-area)?|commentlist|breadcrumbs?|site-footer|w-condition-invisible|material-(?:icons|symbols)\S*)(?:\s|$)/;
const HINTED_WRAPPERS = 3;
const PATH_TAGS = 4;
const DEEPEST = 200;
/** Deeper than this, a footer is a card's rather than the page's. */
const PAGE_FOOTER_DEPTH = 4;

export const PAGE_BOX: Box = {
  depth: 0,
  path: '',
  look: '',
  hints: [],
  heading: 0,
  isBold: false,
  isItalic: false,
  isApart: true,
  isRow: false,
};

export function isUnread({ name, attribs }: Element, parent: Box): boolean {
  const isPageFooter =
    name === 'footer' && parent.depth <= PAGE_FOOTER_DEPTH && !/^(?:article|li) /.test(parent.path);
  const isLandmark = attribs.role === 'navigation' || attribs.role === 'contentinfo';
  const isNamed = name !== 'body' && UNREAD_NAME.test(`${attribs.id ?? ''} ${attribs.class ?? ''}`);
  return UNREAD.has(name) || isPageFooter || isLandmark || isNamed;
}

const hasOwnWords = (node: AnyNode): boolean => isText(node) && /[\p{L}\p{N}]/u.test(node.data);

/** An instant in UTC may fall on another day than the local one, so it is passed over. */
function stampOf({ attribs }: Element, depth: number): Box['stamp'] {
  const value = attribs.datetime ?? attribs['data-date'] ?? attribs['data-day'] ?? attribs.id ?? '';
  const date = /(?<![a-z\d])(20\d\d)-?(\d\d)-?(\d\d)(?!\d|[^Z]*Z)/
    .exec(value.slice(0, 40))
    ?.slice(1)
    .join('-');
  return date && isCalendarDate(date) ? { date, depth } : undefined;
}

const wordsOfNames = (text: string): string =>
  text
    .slice(0, 300)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z]+/g, ' ');

export function boxOf(element: Element, parent: Box): Box {
  const { name, attribs, children } = element;
  const className = attribs.class?.trim() ?? '';
  const isLabel = className !== '' || name === 'a' || name === 'time';
  const isInline = INLINE.has(name);
  const isApart = !isInline || (parent.isRow && isLabel);
  const heading = /^h[1-6]$/.test(name) ? Number(name[1]) : parent.heading;
  const firstClass = /^[^\s\d]*/.exec(className)?.[0];
  const mayBeRow = !TEXT_BLOCKS.has(name) && (!isInline || parent.isRow);
  const isClassedRow =
    new Set(children.flatMap((child) => (isTag(child) && child.attribs.class) || [])).size > 1;
  const depth = Math.min(DEEPEST, parent.depth + (isApart ? 1 : 0));
  return {
    depth,
    path: isInline ? parent.path : [name, ...parent.path.split(' ', PATH_TAGS - 1)].join(' '),
    look: firstClass ? `${firstClass} ${parent.look.split(' ')[0]}` : parent.look,
    hints: [
      wordsOfNames(`${className} ${attribs.itemprop ?? ''}`),
      ...parent.hints.slice(0, HINTED_WRAPPERS - 1),
    ],
    heading,
    isBold:
      parent.isBold ||
      name === 'b' ||
      name === 'strong' ||
      /font-weight:\s?(?:bold|[6-9]00)/.test(attribs.style ?? ''),
    isItalic: parent.isItalic || name === 'em' || name === 'i' || name === 'cite',
    isApart,
    isRow: (mayBeRow || (isClassedRow && !heading)) && !children.some(hasOwnWords),
    href: name === 'a' ? attribs.href : parent.href,
    stamp: stampOf(element, depth) ?? parent.stamp,
  };
}
