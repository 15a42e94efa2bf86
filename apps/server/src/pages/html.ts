import { escapeUTF8 } from 'entities';

/** Only `html` makes one, so anything else that reaches a page is escaped. */
class Markup {
  constructor(readonly text: string) {}
}

export type { Markup };
export type Content = Markup | string | number | false | null | undefined | Content[];

function render(content: Content): string {
  if (content instanceof Markup) return content.text;
  if (Array.isArray(content)) return content.map(render).join('');
  return content === false || content == null ? '' : escapeUTF8(String(content));
}

/** A template whose values are text, unless they are themselves made by `html`. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, at) => part + render(values[at])).join(''));
}
