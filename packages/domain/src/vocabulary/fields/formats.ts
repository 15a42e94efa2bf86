import { CATEGORIES } from '../../records';
import type { Field } from '../field';

/** Forms and audiences that cross categories. */
export const FORMATS: Field = {
  category: null,
  inTitlesOf: CATEGORIES,
  inDescriptionsOf: CATEGORIES,
  context: `day, program, programs, concert, concerts, show, series, workshop, studio, activities, fun, matinee, event,
    party, celebration, music, annual, screening, night, tour, competition, theater, theatre, film, live, art, artists`,
  tags: {
    family: {
      label: 'family events',
      loose: 'family, families, kids, kid, children, child',
      names:
        'family friendly, kid friendly, child friendly, for kids, for children, for families, childrens, toddler, preschool, preschooler, young audiences, family movie, family film, little ones, whole family',
      cues: 'families are invited, caregivers, young learners, young children, sesame street, disney junior',
    },
    teen: {
      label: 'teen events',
      loose: 'teen, youth',
      names: 'teens, teenager, tween, young adult',
    },
    lgbtq: {
      label: 'LGBTQ+ events',
      names: 'queer, lgbt, lgbtqia, lesbian, transgender, sapphic, gay men',
      loose: 'gay, pride',
    },
    accessible: {
      label: 'accessible events',
      loose: 'accessible',
      names: 'asl, sign language, sensory friendly, audio described, open caption, open captioned',
    },
    festival: {
      label: 'festivals',
      loose: 'festival, fest',
      names: 'festivals, block party, community day',
    },
    outdoor: {
      label: 'outdoor events',
      names: 'outdoors, open air, under the stars, on the lawn, al fresco',
    },
    holiday: {
      label: 'holiday events',
      loose: 'holiday',
      names: 'christmas, xmas, yuletide, carols, kwanzaa',
    },
    halloween: { label: 'Halloween events' },
    experimental: { label: 'experimental work', names: 'avant garde' },
    poetry: { parents: 'books', names: 'poem, poet, poetry reading' },
    'spoken-word': { parents: 'poetry', names: 'poetry slam, slam poetry' },
    storytelling: {
      loose: 'storytelling',
      names: 'story slam, storytellers, true stories',
      cues: 'the moth, story district',
    },
    podcast: { label: 'live podcasts', names: 'live podcast, live taping' },
    'open-mic': { label: 'open mics', names: 'open mike, jam session, open jam' },
    karaoke: { names: 'sing along, sing a long' },
    'q-and-a': {
      label: 'Q&As',
      names: 'talkback, post show discussion, director in person, filmmaker in person',
    },
    'album-release': {
      label: 'album releases',
      names:
        'record release, recording release, ep release, single release, cd release, release show, release party, listening party',
    },
    'local-artists': {
      names: 'local artist, local band, local music, local musician, local act, local talent',
    },
    benefit: {
      label: 'benefits',
      loose: 'benefit, gala, galas',
      names: 'fundraiser, benefit concert',
    },
  },
};
