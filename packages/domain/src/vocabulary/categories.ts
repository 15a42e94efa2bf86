import type { Category } from '../records';

/** How people and sources name a whole category. */
export const CATEGORY_NAMES: Partial<Record<Category, string>> = {
  exhibition:
    'exhibition, exhibit, museum, gallery, art, visual art, fine art, art show, art museum, art gallery',
  concert: 'concert, music, live music, gig, live band, bands',
  theater: 'theater, theatre, stage show, live theater, live theatre, performing arts',
  comedy: 'comedy, comedy show, comedy club, comedians, funny, laugh, laughing, humor',
  film: 'film, movie, cinema, screening, flick',
  talk: 'talk, discussion, speakers',
};
