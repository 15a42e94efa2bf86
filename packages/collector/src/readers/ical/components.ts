export interface Property {
  value: string;
  parameters: Record<string, string>;
}

export interface Component {
  name: string;
  properties: Map<string, Property[]>;
  children: Component[];
}

const CONTENT_LINE = /^([\w-]+)((?:;(?:"[^"]*"|[^":;])*)*):(.*)$/s;
const PARAMETER = /;([\w-]+)=(?:"([^"]*)"|([^;]*))/g;
const TOP_LEVEL = ['VEVENT', 'VTIMEZONE'];

/** Unfolds bytes, not text, since some producers fold inside a character. */
function linesOf(body: Buffer): string[] {
  const bytes = body.toString('latin1');
  const broken = bytes.includes('VCALENDAR\\r\\n') ? bytes.replaceAll('\\r\\n', '\n') : bytes;
  const unfolded = Buffer.from(broken.replace(/\r\n?/g, '\n').replace(/\n[ \t]/g, ''), 'latin1');
  return new TextDecoder().decode(unfolded).split('\n');
}

/** A quote that is never closed is dropped. */
const contentOf = (line: string) =>
  CONTENT_LINE.exec(line) ?? CONTENT_LINE.exec(line.replace(/"|(?<=[+-]\d\d):(?=\d\d\))/g, ''));

const component = (name: string): Component => ({ name, properties: new Map(), children: [] });

/** Events and zones always open at the top, so that a missing END costs nothing further. */
export function parseCalendar(body: Buffer): Component {
  const calendar = component('VCALENDAR');
  let open: Component[] = [];
  for (const line of linesOf(body)) {
    const [, written, parameterText = '', value = ''] = contentOf(line.trim()) ?? [];
    const name = written?.toUpperCase();
    if (name === 'END') open.pop();
    else if (name === 'BEGIN' && value.toUpperCase() !== 'VCALENDAR') {
      const child = component(value.toUpperCase());
      if (TOP_LEVEL.includes(child.name)) open = [];
      (open.at(-1) ?? calendar).children.push(child);
      open.push(child);
    } else if (name) {
      const parameters: Property['parameters'] = {};
      for (const [, key = '', quoted, bare = ''] of parameterText.matchAll(PARAMETER)) {
        parameters[key.toUpperCase()] = quoted ?? bare.trim();
      }
      const { properties } = open.at(-1) ?? calendar;
      if (!properties.has(name)) properties.set(name, []);
      properties.get(name)?.push({ value, parameters });
    }
  }
  return calendar;
}

export const allOf = ({ properties }: Component, name: string): Property[] =>
  properties.get(name) ?? [];

export const unescapeText = (text: string): string =>
  text.replace(/\\([\\,;:nN])/g, (_, mark: string) => (/n/i.test(mark) ? '\n' : mark));

export const textOf = (owner: Component, name: string): string | undefined =>
  unescapeText(allOf(owner, name)[0]?.value ?? '') || undefined;
