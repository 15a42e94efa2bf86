import type { Field } from '../field';

export const SUBJECTS: Field = {
  category: null,
  inTitlesOf: ['exhibition', 'talk', 'other'],
  inDescriptionsOf: ['exhibition', 'talk', 'other', 'film'],
  context:
    'museum, talk, lecture, documentary, exploration, science, history, policy, culture, world, program',
  tags: {
    history: { names: 'historian, historical', cues: 'world history' },
    'american-history': {
      label: 'American history',
      parents: 'history',
      names:
        'us history, american revolution, revolutionary war, founding fathers, declaration of independence',
      cues: 'george washington, thomas jefferson, abraham lincoln, presidents, first ladies',
    },
    'local-history': {
      parents: 'history',
      names: 'dc history, washington history, neighborhood history',
    },
    'art-history': { names: 'art historian' },
    'black-history': {
      label: 'Black history',
      parents: 'history, black-culture',
      names: 'african american history, slavery, emancipation, juneteenth, harlem renaissance',
      cues: 'enslaved, frederick douglass, harriet tubman',
    },
    'civil-rights': {
      parents: 'history',
      names: 'segregation, voting rights, suffrage',
      cues: 'martin luther king',
    },
    'military-history': {
      parents: 'history',
      names: 'world war, wwii, ww2, wwi, vietnam war, cold war, korean war',
      loose: 'military',
    },
    'civil-war': { label: 'the Civil War', parents: 'military-history, american-history' },
    holocaust: { label: 'the Holocaust', parents: 'history', cues: 'nazi, auschwitz' },
    archaeology: {
      parents: 'history',
      names: 'archaeologist, archaeological, archeology, anthropology',
    },
    espionage: { names: 'spy, spycraft', cues: 'cia, kgb' },
    politics: {
      names: 'election, democracy, public policy, current events, current affairs, foreign policy',
      loose: 'political',
      cues: 'senator',
    },
    law: { loose: 'law', names: 'supreme court, constitutional' },
    journalism: { names: 'journalist' },
    economics: { names: 'economist, economy' },
    'social-justice': { names: 'activism, activist, human rights, racial justice, social change' },
    immigration: { names: 'immigrant, refugee' },
    women: {
      label: 'women’s stories',
      loose: 'women',
      names: 'feminism, feminist, women artists, female artists, womens history',
      cues: 'of women, by women',
    },
    science: {
      names:
        'scientist, scientific, physics, biology, chemistry, neuroscience, geology, mathematics',
    },
    space: {
      parents: 'science',
      loose: 'space',
      names:
        'astronomy, astronaut, astronomer, nasa, planetarium, stargazing, spaceflight, spacecraft, outer space, solar system',
      cues: 'telescope, planets, observatory',
    },
    aviation: { names: 'aircraft, airplane, aviator' },
    technology: {
      names: 'artificial intelligence, robot, robotics, engineering, inventor',
      loose: 'tech, ai',
    },
    'natural-history': {
      parents: 'science',
      names: 'dinosaur, fossil, paleontology, human evolution, human origins',
    },
    nature: { loose: 'nature', names: 'wildlife, animals, birds, ocean, natural world' },
    gardens: {
      parents: 'nature',
      names: 'gardening, botanical, horticulture, orchid, bonsai, cherry blossom',
    },
    environment: {
      label: 'the environment',
      loose: 'environment',
      names: 'environmental, climate, climate change, sustainability, ecology, biodiversity',
    },
    health: { loose: 'health', names: 'medicine, mental health, public health, psychology' },
    philosophy: { names: 'philosopher, ethics' },
    religion: { names: 'religious, spirituality, theology, buddhism, christianity, bible' },
    language: { loose: 'language, languages', names: 'linguistics, linguist, wordplay' },
    food: {
      loose: 'food, wine, beer',
      names: 'cooking, culinary, cuisine, chef, cookbook, wine tasting, food history',
    },
    tea: { parents: 'food', loose: 'tea', names: 'tea ceremony, chanoyu, tea bowl, tea tasting' },
    sports: { names: 'baseball, football, basketball, soccer, olympics, athlete' },
    games: { loose: 'games', names: 'video game, board game, gaming, dungeons and dragons' },
  },
};
