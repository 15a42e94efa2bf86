/** These lists never say where they end, or end years ahead. */
const MOST_PAGES = 20;

/** The page after a full one, for lists that count pages from 1. */
export function pageAfterFull(url: URL, itemCount: number, sizeParameter: string) {
  const page = Number(url.searchParams.get('page') ?? 1);
  const size = Number(url.searchParams.get(sizeParameter) ?? Infinity);
  url.searchParams.set('page', String(page + 1));
  return itemCount >= size && page < MOST_PAGES ? url.href : undefined;
}

/** The next month's page, for addresses that end in a year and a month. */
export function monthAfter({ pathname }: URL): string | undefined {
  const [, stem, year, separator, month] = /^(.*\/)(\d{4})(\/?)(\d\d)$/.exec(pathname) ?? [];
  if (!month) return undefined;
  const next = new Date(Date.UTC(Number(year), Number(month))).toISOString();
  return `${stem}${next.slice(0, 4)}${separator}${next.slice(5, 7)}`;
}
