import { type AnyNode, type Element, isTag, isText } from 'domhandler';
import { type Box, boxOf, isUnread, PAGE_BOX } from './boxes';

/** One line of the page as it would be shown. */
export interface TextLine {
  text: string;
  /** The depth at which it parts from the line before: the smaller, the less they belong together. */
  gap: number;
  /** The element that holds its first word. */
  box: Box;
  /** Its stretches of bold, italic or linked text. */
  stressed: string[];
  href?: string;
}

/** A picture or a link without text, which stands before line `at`. */
export interface Ornament {
  at: number;
  /** The depths at which it parts from the lines before and after it. */
  gaps: [before: number, after: number];
  imageUrl?: string;
  href?: string;
}

export interface FlatPage {
  lines: TextLine[];
  ornaments: Ornament[];
}

const tidy = (text: string): string => text.replace(/[\s\u200b\ufeff]+/g, ' ').trim();

function imageOf({ name, attribs }: Element): string | undefined {
  if (name !== 'img')
    return /background[^;(]{0,30}url\(['"]?([^'")]{1,2000})/.exec(attribs.style ?? '')?.[1];
  const sources = [
    attribs['data-src'],
    attribs['data-lazy-src'],
    attribs.src,
    attribs.srcset?.split(' ')[0],
  ];
  return sources.find((source) => source && !/^data:|\.svg\b|\b(?:icon|logo|spacer)/i.test(source));
}

/** Gathers text into lines while the tree is walked. */
class LineWriter {
  readonly page: FlatPage = { lines: [], ornaments: [] };
  private line?: TextLine;
  private wasStressed = false;
  private gap = 0;
  private waiting: Ornament[] = [];

  write(text: string, box: Box): void {
    if (!/[^\s\u200b\ufeff]/.test(text)) {
      if (this.line) this.line.text += ' ';
      if (this.wasStressed) this.stress(' ');
      return;
    }
    const line = (this.line ??= this.open(box));
    const isStressed = box.isBold || box.isItalic || box.href !== undefined;
    if (isStressed && !this.wasStressed) line.stressed.push('');
    if (isStressed) this.stress(text);
    this.wasStressed = isStressed;
    line.text += text;
    line.href ??= box.href;
  }

  /** A second break in a row leaves a blank line, which parts more than a plain one. */
  breakLine(depth: number): void {
    this.part(this.line ? depth : depth - 0.5);
  }

  part(depth: number): void {
    if (this.line) {
      const { text, stressed } = this.line;
      this.page.lines.push({ ...this.line, text: tidy(text), stressed: stressed.map(tidy) });
    }
    this.line = undefined;
    this.wasStressed = false;
    this.gap = Math.min(this.gap, depth);
    for (const { gaps } of this.waiting) gaps[1] = Math.min(gaps[1], depth);
  }

  ornament(content: Pick<Ornament, 'imageUrl' | 'href'>): void {
    const at = this.page.lines.length + (this.line ? 1 : 0);
    const ornament: Ornament = { at, gaps: [this.gap, Infinity], ...content };
    this.page.ornaments.push(ornament);
    this.waiting = [...this.waiting.slice(-MOST_WAITING), ornament];
  }

  private open(box: Box): TextLine {
    const line = { text: '', gap: this.gap, box, stressed: [] };
    this.gap = Infinity;
    this.waiting = [];
    return line;
  }

  private stress(text: string): void {
    this.line?.stressed.push(`${this.line.stressed.pop() ?? ''}${text}`);
  }
}

const MOST_WAITING = 8;

function enter(element: Element, box: Box, parent: Box, writer: LineWriter): void {
  if (element.name === 'br') writer.breakLine(parent.depth);
  else if (element.name === 'hr') writer.part(parent.depth - 0.5);
  else if (box.isApart) writer.part(parent.depth);
  const imageUrl = imageOf(element);
  const isBareLink =
    element.name === 'a' && !element.children.some((child) => isText(child) && child.data.trim());
  if (imageUrl || isBareLink) writer.ornament({ imageUrl, href: box.href });
}

/** Walks with a stack of its own, since a page may nest deeper than the call stack goes. */
export function flatten(roots: AnyNode[]): FlatPage {
  const writer = new LineWriter();
  const stack: { node?: AnyNode; parent: Box }[] = roots
    .toReversed()
    .map((node) => ({ node, parent: PAGE_BOX }));
  for (let step = stack.pop(); step; step = stack.pop()) {
    const { node, parent } = step;
    if (!node) writer.part(parent.depth);
    else if (isText(node)) writer.write(node.data, parent);
    else if (isTag(node) && !isUnread(node, parent)) {
      const box = boxOf(node, parent);
      enter(node, box, parent, writer);
      if (box.isApart) stack.push({ parent });
      for (const child of node.children.toReversed()) stack.push({ node: child, parent: box });
    }
  }
  writer.part(0);
  return writer.page;
}
