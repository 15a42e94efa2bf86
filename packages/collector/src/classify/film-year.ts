const LAST_CLASSIC_YEAR = 1979;
const LAST_SILENT_YEAR = 1927;
/** Cinemas show a film as new into the second year after its festival premiere. */
const NEW_RELEASE_YEARS = 2;

/** The year that cinemas put after a film's title: "The Sting (1973)". */
export function filmYearOf(title: string): number | undefined {
  const year = /\((19\d\d|20\d\d)\)/.exec(title)?.[1];
  return year ? Number(year) : undefined;
}

export function tagsOfFilmYear(year: number | undefined, shownIn: number | undefined): string[] {
  if (year === undefined) return [];
  if (year <= LAST_SILENT_YEAR) return ['silent-film', 'repertory'];
  if (year <= LAST_CLASSIC_YEAR) return ['classic-film', 'repertory'];
  if (shownIn === undefined) return [];
  return shownIn - year <= NEW_RELEASE_YEARS ? ['new-release'] : ['repertory'];
}
