import { isObject, textAt, valuesAt } from '../json-path';
import type { JsonRecipe } from '../json-recipe';

const indexBy = (data: unknown, path: string, key: string) =>
  new Map(valuesAt(data, path).map((item) => [textAt(item, key), item]));

function joinSessions(data: unknown) {
  const films = indexBy(data, 'data.presentations', 'slug');
  const cinemas = indexBy(data, 'data.market.cinemas', 'id');
  return valuesAt(data, 'data.sessions')
    .filter(isObject)
    .map((session) => ({
      ...session,
      film: films.get(textAt(session, 'presentationSlug')),
      cinema: cinemas.get(textAt(session, 'cinemaId')),
    }));
}

/** One schedule holds every Alamo Drafthouse cinema of a market. */
export const alamo: JsonRecipe = {
  id: 'alamo',
  reshape: joinSessions,
  items: '',
  marker: 'showTimeClt',
  title: 'film.show.title',
  start: ['showTimeClt'],
  link: (item, data) =>
    `/${textAt(data, 'data.market.slug') ?? 'dc-metro-area'}/show/${textAt(item, 'presentationSlug')}`,
  image: 'film.show.posterImages.uri',
  description: 'film.show.headline',
  status: 'status',
  place: 'cinema.name',
};
