import type { Field } from '../field';

/** Talks, readings and things to join in. A band's "tour" and a play's "opening" are not these. */
export const PROGRAMS: Field = {
  category: null,
  inTitlesOf: ['talk', 'other'],
  inDescriptionsOf: ['talk', 'other'],
  context:
    'author, book, novel, new, gallery, exhibition, art, artist, guided, free, night, reception, join, minute, debut',
  tags: {
    lecture: { label: 'lectures', names: 'keynote, seminar, colloquium' },
    symposium: { label: 'symposiums', parents: 'lecture', names: 'symposia, conference' },
    panel: {
      label: 'panel discussions',
      loose: 'panel, panels',
      names: 'panel discussion, roundtable',
      cues: 'panelists, moderated by',
    },
    conversation: {
      label: 'conversations',
      loose: 'conversation, conversations',
      names: 'in conversation, fireside chat',
      cues: 'a conversation with',
    },
    'artist-talk': {
      label: 'artist talks',
      names: 'artists talk, meet the artist, artist conversation, artist lecture',
    },
    'gallery-talk': {
      label: 'gallery talks',
      names: 'curator talk, curators talk, spotlight talk, gallery conversation, art talk',
    },
    tour: {
      label: 'tours',
      names: 'guided tour, gallery tour, museum tour, highlights tour',
      cues: 'docent',
    },
    'walking-tour': {
      label: 'walking tours',
      parents: 'tour',
      names: 'guided walk, art walk, history walk',
    },
    books: { names: 'literature, literary', loose: 'book' },
    'author-talk': {
      label: 'author talks',
      parents: 'books',
      names:
        'book talk, author event, author reading, book reading, book launch, book event, book tour, meet the author, author visit',
      loose: 'author, authors, readings',
      cues: 'new book, latest book',
    },
    'book-signing': { label: 'book signings', parents: 'books', names: 'author signing' },
    'book-club': {
      label: 'book clubs',
      parents: 'books',
      names: 'book group, book discussion, reading group',
    },
    fiction: { parents: 'books', names: 'novelist, novels, short stories', loose: 'novel' },
    nonfiction: { parents: 'books', names: 'non fiction, memoir, biography' },
    writing: {
      loose: 'writing',
      names: 'creative writing, writing workshop, writers workshop, writers group',
    },
    workshop: {
      label: 'workshops',
      names: 'masterclass, master class, art class, open studio, art making, artmaking, hands on',
      loose: 'class, classes',
      cues: 'make your own, create your own',
    },
    storytime: {
      label: 'story times',
      parents: 'family',
      names: 'story time, story hour, read aloud',
    },
    opening: {
      label: 'openings',
      loose: 'opening',
      names:
        'openings, opening reception, gallery opening, art opening, exhibition opening, opening celebration, artist reception, artists reception, vernissage',
      cues: 'reception, first friday',
    },
    'after-hours': {
      label: 'after-hours events',
      names: 'museum night, late night at, happy hour',
    },
    market: {
      label: 'art markets',
      loose: 'market, markets',
      names:
        'art market, craft fair, art fair, makers market, holiday market, craft show, book fair, record fair',
    },
    demonstration: { label: 'demonstrations' },
  },
};
