import type { Field } from '../field';

export const STAGE: Field = {
  category: 'theater',
  inTitlesOf: ['theater', 'concert', 'comedy', 'talk', 'other'],
  inDescriptionsOf: ['theater'],
  context: `new, winning, hit, classic, acclaimed, premiere, beloved, stage, staged, production, act, original, comedy,
    company, performance, show, queen, queens, brunch, this, dance, dancers`,
  tags: {
    play: {
      label: 'plays',
      loose: 'play, plays',
      names: 'stage play, straight play, one act',
      cues: 'playwright, a play, chekhov, ibsen, august wilson, arthur miller, tennessee williams, beckett, moliere, stoppard, oscar wilde',
    },
    musical: {
      label: 'musicals',
      loose: 'musical',
      names:
        'musicals, musical theater, musical theatre, musical comedy, rock opera, show tune, broadway musical, jukebox musical',
      cues: `the musical, a musical, music and lyrics, lyrics by, sondheim, hammerstein, lloyd webber, phantom of the opera, les miserables,
        west side story, fiddler on the roof, guys and dolls, sweeney todd, into the woods, mamma mia, sound of music, little shop of horrors`,
    },
    broadway: { label: 'Broadway', parents: 'musical', loose: 'broadway', cues: 'of broadway' },
    shakespeare: {
      label: 'Shakespeare',
      parents: 'play',
      names: 'shakespearean, the bard',
      cues: `hamlet, macbeth, othello, king lear, twelfth night, much ado, midsummer nights dream, as you like it, the tempest,
        comedy of errors, julius caesar, merry wives, winters tale, taming of the shrew, merchant of venice, richard iii`,
    },
    'new-work': {
      label: 'new plays',
      parents: 'play',
      loose: 'new work',
      names: 'new play, new writing',
      cues: 'world premiere',
    },
    'staged-reading': { label: 'staged readings', parents: 'play', names: 'play reading' },
    'solo-show': {
      label: 'solo shows',
      names: 'one man show, one woman show, one person show, solo play',
    },
    'immersive-theater': {
      names:
        'immersive theatre, interactive theater, interactive theatre, audience participation, dinner theater, dinner theatre',
    },
    'physical-theater': { names: 'physical theatre, mime, clowning' },
    opera: {
      parents: 'classical',
      names: 'operetta, zarzuela',
      cues: 'verdi, puccini, rossini, donizetti, la boheme, la traviata, tosca, rigoletto, turandot, don giovanni, marriage of figaro, magic flute, barber of seville, gilbert and sullivan, arias',
    },
    cabaret: {},
    burlesque: {},
    drag: { loose: 'drag', names: 'drag show, drag queen, drag king, drag brunch, drag race' },
    puppetry: { names: 'puppet, marionette, puppet show', cues: 'puppeteer' },
    circus: {
      loose: 'circus',
      names: 'cirque, acrobat, acrobatics, circus arts, aerialist, juggling',
    },
    magic: { loose: 'magic', names: 'magician, magic show, illusionist, mentalist' },
    dance: {
      loose: 'dance, dancing',
      names:
        'dance performance, dance company, dance theater, dance theatre, dance concert, dance show, dance troupe, dance ensemble, dance festival, dance project, dance showcase',
      cues: 'choreographer, dancers, music and dance',
    },
    ballet: { parents: 'dance', cues: 'nutcracker, swan lake, giselle, balanchine, ballerina' },
    'modern-dance': {
      parents: 'dance',
      names: 'contemporary dance, interpretive dance',
      cues: 'alvin ailey, martha graham, paul taylor, mark morris, pilobolus',
    },
    tap: { label: 'tap dance', parents: 'dance', loose: 'tap', names: 'tap dance, tap dancing' },
    flamenco: { parents: 'dance, spanish' },
    tango: { parents: 'dance', names: 'milonga' },
    'street-dance': { parents: 'dance', names: 'hip hop dance, breakdancing, step show' },
    'folk-dance': {
      parents: 'dance',
      names:
        'irish dance, traditional dance, folklorico, bharatanatyam, kathak, kuchipudi, hula dance, powwow',
    },
    'social-dance': {
      label: 'social dancing',
      names:
        'social dancing, swing dance, swing dancing, contra dance, square dance, ballroom dance, ballroom dancing, line dancing, lindy hop, salsa dancing, waltz dance',
    },
  },
};
