import type { JsonRecipe } from '../json-recipe';

export const agile: JsonRecipe = {
  id: 'agile',
  request: {
    address: /\/websales\/feed\.ashx/i,
    query: () => ({ showslist: 'true', format: 'json' }),
  },
  items: 'ArrayOfShows',
  showings: 'CurrentShowings.DateTBD!=true',
  marker: 'showing.StartDate',
  title: 'Name',
  start: ['showing.StartDate'],
  end: 'showing.EndDate',
  uid: 'showing.ID',
  url: 'InfoLink',
  image: 'EventImage',
  description: 'ShortDescription',
  status: 'showing.SalesMessage',
  place: 'showing.Venue.Name',
  address: ['showing.Venue.Address1', 'showing.Venue.City', 'showing.Venue.State'],
};
