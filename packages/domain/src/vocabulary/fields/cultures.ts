import type { Field } from '../field';

export const CULTURES: Field = {
  category: null,
  inTitlesOf: ['exhibition', 'talk', 'other'],
  inDescriptionsOf: ['exhibition', 'talk', 'other', 'film', 'theater', 'concert'],
  context: 'film, films, cinema, art, artists, music, culture, festival, series, dance',
  tags: {
    international: { label: 'international culture', loose: 'international, foreign' },
    'black-culture': {
      label: 'Black culture',
      names:
        'african american, black artist, black art, black film, black cinema, black theater, black theatre, afrofuturism',
    },
    indigenous: {
      label: 'Indigenous culture',
      names:
        'native american, american indian, first nations, native artist, native art, native hawaiian, native nations',
    },
    latino: {
      label: 'Latino culture',
      names: 'latina, latinx, latine, hispanic, latin american, latin america, chicano',
    },
    mexican: {
      label: 'Mexican culture',
      parents: 'latino',
      names: 'day of the dead, dia de los muertos',
    },
    cuban: { label: 'Cuban culture', parents: 'latino', names: 'cuba', cues: 'havana' },
    brazilian: { label: 'Brazilian culture', names: 'brazil' },
    caribbean: { label: 'Caribbean culture', names: 'jamaican, haitian, puerto rican' },
    african: {
      label: 'African culture',
      names: 'africa, ethiopian, nigerian, ghanaian, senegalese',
    },
    asian: {
      label: 'Asian culture',
      names: 'asian american, aapi, vietnamese, filipino, thai, lunar new year',
    },
    japanese: { label: 'Japanese culture', parents: 'asian', names: 'japan' },
    chinese: { label: 'Chinese culture', parents: 'asian', names: 'china, taiwanese, hong kong' },
    korean: { label: 'Korean culture', parents: 'asian', names: 'korea' },
    'south-asian': {
      label: 'South Asian culture',
      parents: 'asian',
      names: 'india, pakistani, desi, diwali, bhangra',
      loose: 'indian',
    },
    'middle-eastern': {
      label: 'Middle Eastern culture',
      names:
        'middle east, arab, arabic, persian, iranian, iran, turkish, palestinian, lebanese, nowruz',
    },
    jewish: { label: 'Jewish culture', names: 'yiddish, judaism, hanukkah' },
    french: { label: 'French culture', names: 'francophone, french new wave' },
    italian: { label: 'Italian culture' },
    german: { label: 'German culture' },
    spanish: { label: 'Spanish culture' },
    irish: { label: 'Irish culture' },
    nordic: {
      label: 'Nordic culture',
      names: 'scandinavian, swedish, norwegian, danish, finnish, icelandic',
    },
    'eastern-european': {
      label: 'Eastern European culture',
      names: 'ukrainian, czech, hungarian, balkan',
    },
  },
};
