import type { Field } from '../field';

/** Kinds of story, whether filmed, staged or written. */
export const STORIES: Field = {
  category: null,
  inTitlesOf: ['talk', 'other'],
  inDescriptionsOf: ['film', 'theater'],
  context:
    'film, films, movie, movies, play, novel, novels, series, classic, epic, comedy, genre, author, book, this, dark',
  tags: {
    drama: { label: 'dramas', names: 'melodrama', loose: 'tragedy, tragedies' },
    horror: {
      loose: 'horror',
      names: 'slasher, scary movie, scary film, horror film, horror movie, giallo, gore',
    },
    thriller: { label: 'thrillers', loose: 'suspense' },
    mystery: {
      label: 'mysteries',
      loose: 'mystery, mysteries',
      names: 'murder mystery, whodunit, whodunnit',
      cues: 'agatha christie, sherlock holmes',
    },
    crime: { label: 'crime stories', loose: 'crime', names: 'true crime, gangster, heist' },
    'sci-fi': { label: 'science fiction', names: 'science fiction, space opera, dystopian' },
    fantasy: { loose: 'fantasy', names: 'fairy tale' },
    romance: { loose: 'romance, romances', names: 'rom com, romantic comedy, love story' },
  },
};
