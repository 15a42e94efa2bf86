import type { Field } from '../field';

export const COMEDY: Field = {
  category: 'comedy',
  inTitlesOf: ['comedy', 'theater', 'other'],
  inDescriptionsOf: ['comedy'],
  context: 'comedy, show, troupe, group, team, night, battle',
  tags: {
    'stand-up': {
      label: 'stand-up',
      names: 'stand up comedy, stand up comic',
      cues: 'comedian, comedienne, comedy tour, comedy special, comedy night, comedy showcase, crowd work',
    },
    improv: {
      names: 'improv comedy, improvised comedy, improvisational comedy',
      cues: 'improvisers, improvised',
    },
    sketch: {
      label: 'sketch comedy',
      loose: 'sketch',
      names: 'sketch comedy',
      cues: 'second city',
    },
    satire: { names: 'satirical, parody, political comedy, political humor, spoof' },
    roast: { label: 'roasts', loose: 'roast, roasts' },
  },
};
