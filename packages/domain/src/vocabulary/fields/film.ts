import type { Field } from '../field';

export const FILM: Field = {
  category: 'film',
  inTitlesOf: ['film'],
  inDescriptionsOf: ['film'],
  context: `film, films, movie, movies, cinema, feature, screening, series, classic, epic, comedy, drama, thriller, genre,
    program, festival, masterpiece, this, animated, nominated`,
  tags: {
    documentary: {
      label: 'documentaries',
      names: 'docs, doc, docuseries, nonfiction film, documentary film',
    },
    animation: { names: 'animated, cartoon, stop motion', cues: 'pixar' },
    anime: { parents: 'animation, japanese', cues: 'ghibli, miyazaki' },
    'short-film': { label: 'short films', names: 'shorts' },
    'classic-film': {
      label: 'classic films',
      names:
        'classic movie, classic cinema, old movie, old film, old hollywood, classic hollywood, black and white film, black and white movie, film classic',
      cues: 'hitchcock, kurosawa, bergman, fellini',
    },
    repertory: {
      label: 'repertory films',
      names: 'rep cinema, revival screening, restored film',
      cues: 'restoration, anniversary screening',
    },
    'new-release': {
      label: 'new releases',
      names: 'new movie, first run, sneak preview, advance screening',
    },
    'silent-film': {
      label: 'silent films',
      parents: 'classic-film',
      names: 'silent movie, silent cinema, silents',
      cues: 'buster keaton, chaplin, harold lloyd',
    },
    'foreign-film': {
      label: 'international films',
      parents: 'international',
      names:
        'foreign movie, foreign cinema, international film, international movie, international cinema, world cinema, foreign language film, subtitles, subtitled',
    },
    'indie-film': {
      label: 'independent films',
      names:
        'independent film, independent movie, independent cinema, indie movie, indie cinema, arthouse, art house, art film',
      cues: 'sundance',
    },
    'cult-film': {
      label: 'cult films',
      names: 'cult movie, cult classic, midnight movie, b movie, grindhouse',
      cues: 'rocky horror',
    },
    'film-festival': { label: 'film festivals', parents: 'festival', names: 'film fest, filmfest' },
    celluloid: { label: 'film prints', names: '16mm' },
    '35mm': { parents: 'celluloid', names: '35 mm' },
    '70mm': { parents: 'celluloid', names: '70 mm' },
    imax: { label: 'IMAX' },
    action: {
      label: 'action films',
      loose: 'action',
      names: 'kung fu, martial arts, superhero, blockbuster',
    },
    western: { label: 'westerns', loose: 'western', names: 'westerns' },
    noir: { label: 'film noir', parents: 'crime', names: 'film noir, neo noir' },
    'comedy-film': {
      label: 'film comedies',
      names: 'comedy movie, film comedy, funny movie, screwball, slapstick',
      cues: 'comedy',
    },
    'war-film': { label: 'war films', names: 'war movie' },
    biopic: { label: 'biopics' },
    bollywood: { label: 'Bollywood', parents: 'south-asian' },
  },
};
