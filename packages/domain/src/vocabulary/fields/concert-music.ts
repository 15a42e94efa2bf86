import type { Field } from '../field';

export const CONCERT_MUSIC: Field = {
  category: 'concert',
  inTitlesOf: ['concert', 'talk', 'other'],
  inDescriptionsOf: ['concert'],
  context:
    'music, band, orchestra, ensemble, concert, recital, era, repertoire, solo, works, composer, night, dance',
  tags: {
    jazz: {
      names: 'jazzfest, jazz standards, straight ahead',
      cues: 'free jazz concert, free jazz night, free jazz jam, coltrane, miles davis, ellington, thelonious monk, mingus, brubeck, louis armstrong, charlie parker, saxophonist, trumpeter',
    },
    bebop: { parents: 'jazz', names: 'hard bop, post bop' },
    'big-band': { parents: 'jazz', names: 'jazz orchestra', cues: 'count basie, glenn miller' },
    swing: {
      parents: 'jazz',
      loose: 'swing',
      names: 'gypsy jazz, hot jazz, trad jazz, dixieland, ragtime music',
    },
    'vocal-jazz': {
      parents: 'jazz',
      names: 'jazz vocal, jazz vocalist, jazz singer, great american songbook',
      cues: 'ella fitzgerald, billie holiday, sinatra, nina simone, sarah vaughan',
    },
    'smooth-jazz': { parents: 'jazz' },
    'free-jazz': {
      parents: 'jazz, experimental',
      names:
        'avant garde jazz, avant jazz, experimental jazz, free improvisation, improvised music',
    },
    'jazz-fusion': { parents: 'jazz', names: 'jazz funk, jazz rock, acid jazz' },
    'latin-jazz': { label: 'Latin jazz', parents: 'jazz, latin', names: 'afro cuban jazz' },
    'brass-band': {
      label: 'brass bands',
      names: 'marching band, second line, brass quintet, brass ensemble',
    },
    classical: {
      label: 'classical music',
      names: 'classical music, classical concert',
      cues: `beethoven, mozart, brahms, schubert, schumann, chopin, haydn, mendelssohn, tchaikovsky, dvorak, mahler, debussy,
        ravel, rachmaninoff, rachmaninov, shostakovich, prokofiev, stravinsky, sibelius, liszt, bartok, copland, elgar, grieg,
        bruckner, berlioz, saint saens, faure, sonata, concerto, cellist, violist, mezzo soprano`,
    },
    orchestral: {
      label: 'orchestral music',
      parents: 'classical',
      names:
        'symphony, symphonic, philharmonic, philharmonia, sinfonietta, chamber orchestra, university orchestra, youth orchestra, string orchestra, community orchestra, nso, bso',
      loose: 'orchestra, orchestras',
    },
    'chamber-music': {
      parents: 'classical',
      names:
        'string quartet, piano trio, string trio, piano quartet, piano quintet, wind quintet, chamber ensemble, chamber players, chamber concert',
      loose: 'chamber',
    },
    'early-music': {
      parents: 'classical',
      names: 'renaissance music, medieval music, gregorian chant, madrigal, period instruments',
      cues: 'consort, lute, viol',
    },
    baroque: {
      label: 'baroque music',
      parents: 'early-music',
      cues: 'bach, handel, handels, vivaldi, telemann, purcell, monteverdi, harpsichord',
    },
    'new-music': {
      label: 'contemporary classical music',
      parents: 'classical',
      loose: 'new music',
      names: 'contemporary classical, modern classical, new music ensemble, living composers',
      cues: 'composers, philip glass, steve reich, john cage',
    },
    recital: { label: 'recitals', parents: 'classical', names: 'art song, lieder' },
    'concert-band': {
      label: 'concert bands',
      names:
        'wind ensemble, wind orchestra, wind symphony, symphonic band, military band, marine band, navy band, army band, air force band, community band',
    },
    choral: {
      label: 'choral music',
      names:
        'choir, chorale, chorus, oratorio, chamber singers, vocal ensemble, glee club, evensong',
      cues: 'cantata, messiah',
    },
    'a-cappella': { parents: 'choral', names: 'a capella, barbershop' },
    piano: { cues: 'pianist' },
    organ: {
      label: 'organ music',
      loose: 'organ',
      names: 'pipe organ, carillon',
      cues: 'organist',
    },
    strings: { loose: 'strings', names: 'violin, cello', cues: 'violinist, harpist' },
    guitar: { loose: 'guitar', names: 'classical guitar, fingerstyle' },
    percussion: { loose: 'percussion', names: 'percussion ensemble, drumming, drum circle' },
    'film-music': {
      names: 'film score, movie music, video game music, live to picture',
      cues: 'john williams, hans zimmer',
    },
  },
};
