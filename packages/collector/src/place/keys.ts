import { foldText } from '@arts-events/domain/text';

/** Equal for the ways in which one name is written: "The Howard Theatre" and "Howard Theater". */
export function nameKey(name: string): string {
  return foldText(name)
    .replace(/^(the )?(smithsonians? (?=\w+ \w))?/, '')
    .replace(/ (washington )?d ?c$/, '')
    .replaceAll('theatre', 'theater')
    .replaceAll('centre', 'center')
    .replaceAll(' ', '');
}

/** A place's name, then its parts: "Ring Auditorium, Hirshhorn Museum (lower level)". */
export function nameKeys(name: string): string[] {
  const parts = name.split(/[,;|()\n@]|\s[-–—/]\s|:\s|\s(?:at|in)\s/i);
  const leading = name.split(',').map((_, at, all) => all.slice(0, all.length - at).join(','));
  return [...new Set([...leading, ...parts].map(nameKey))].filter(Boolean);
}

const STREET =
  /(?:^| )(\d{1,5})[a-z]? ((?:[a-z\d]+ ){1,5}?)(?:st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|pl|place|ln|lane|way|pike|hwy|highway|pkwy|parkway|ct|court|cir|circle|sq|square|ter|terrace)(?: |$)/;

/** The house number and the street's first word, or null where the text holds no street address. */
export function streetKey(address: string): string | null {
  const [, number, street] = STREET.exec(foldText(address)) ?? [];
  if (!number || !street) return null;
  const words = street.trim().split(' ');
  const isDirection = words.length > 1 && /^(?:[nsew]|north|south|east|west)$/.test(words[0] ?? '');
  const word = words[isDirection ? 1 : 0];
  return `${number} ${word === 'eye' ? 'i' : word === 'mt' ? 'mount' : word}`;
}

/** The state that an address ends in, as its two capitals. */
export function stateOf(address: string): string | null {
  if (/\b(?:New York|NYC?)\b(?!\s+Ave)/i.test(address)) return 'NY';
  const states = [
    ...address.matchAll(/,\s*([A-Z]{2})(?=,?\s+\d{5}\b|\s*$|,\s*(?:US|United States))/g),
  ];
  const state = states
    .map(([, code]) => code)
    .find((code) => !/^(?:NW|NE|SW|SE|US)$/.test(code ?? ''));
  return state ?? null;
}
