import type { Field } from '../field';

export const ART: Field = {
  category: 'exhibition',
  inTitlesOf: ['exhibition', 'talk', 'other'],
  inDescriptionsOf: ['exhibition', 'talk', 'other'],
  context: `art, arts, artist, artists, artwork, artworks, work, works, exhibition, exhibit, collection, studio, workshop,
    class, objects, master, masters, masterpieces, contemporary, modern, american, original, channel, figure`,
  tags: {
    painting: {
      names: 'painter, oil on canvas, oil painting, acrylic, plein air, canvases',
      cues: 'painted, paint',
    },
    watercolor: { parents: 'painting', names: 'watercolour, gouache' },
    drawing: {
      loose: 'drawing',
      names: 'drawings, sketching, sketches, works on paper, pastels, charcoal, sketchbook',
    },
    printmaking: {
      names:
        'prints, printmaker, etching, lithograph, woodcut, woodblock, linocut, screenprint, screen printing, engraving, letterpress',
    },
    poster: { label: 'posters', parents: 'design' },
    photography: {
      names:
        'photograph, photographer, photographic, photojournalism, daguerreotype, photo exhibit, photo exhibition, photo show',
      loose: 'photo, photos',
      cues: 'ansel adams, gordon parks, dorothea lange',
    },
    sculpture: {
      names: 'sculptor, metal sculpture, sculptural, statue, bronzes, carving',
      cues: 'rodin, giacometti',
    },
    installation: {
      label: 'installation art',
      loose: 'installation',
      names: 'installations, site specific, immersive installation, immersive art',
      cues: 'kusama',
    },
    video: {
      label: 'video art',
      loose: 'video',
      names: 'video art, video installation, moving image, time based media',
    },
    'digital-art': { names: 'new media, media art, generative art, virtual reality, ai art, nft' },
    'performance-art': { names: 'performance artist' },
    'sound-art': { names: 'sound installation' },
    collage: { names: 'mixed media, assemblage' },
    craft: {
      label: 'crafts',
      loose: 'craft',
      names: 'crafts, crafting, handmade, woodworking, origami, basketry',
    },
    ceramics: { parents: 'craft', names: 'ceramic, pottery, porcelain, stoneware, clay, potter' },
    textiles: {
      parents: 'craft',
      names: 'textile, quilt, quilting, weaving, fiber art, embroidery, tapestries, needlework',
    },
    glass: {
      label: 'glass art',
      parents: 'craft',
      loose: 'glass',
      names: 'stained glass, glassblowing, blown glass',
    },
    jewelry: { parents: 'craft', names: 'metalwork, metalsmithing' },
    mosaic: { label: 'mosaics', parents: 'craft' },
    calligraphy: {},
    'book-arts': { names: 'manuscript, rare book, bookbinding, artists books, zine' },
    illustration: { names: 'illustrator' },
    comics: { parents: 'illustration', names: 'comic book, graphic novel, manga, cartoonist' },
    design: {
      loose: 'design',
      names: 'graphic design, industrial design, interior design, typography, designers',
      cues: 'on design, and design',
    },
    'decorative-arts': { parents: 'design', names: 'decorative art, furniture' },
    fashion: { parents: 'design', names: 'couture, costume design' },
    architecture: { names: 'architect, architectural, urban planning, urbanism, brutalism' },
    'street-art': { names: 'graffiti, mural, public art' },
    portraiture: { names: 'portrait, self portrait, portraitist' },
    landscape: {
      label: 'landscapes',
      loose: 'landscape',
      names: 'landscapes, seascape',
      cues: 'hudson river school',
    },
    'still-life': { label: 'still lifes' },
    'contemporary-art': {
      names:
        'contemporary artist, contemporary artwork, conceptual art, emerging artist, living artist',
      loose: 'contemporary',
    },
    'modern-art': {
      names: 'modernism, modernist, cubism, bauhaus, expressionism, 20th century art',
      cues: 'picasso, matisse, okeeffe, kandinsky, klee, mondrian, duchamp, calder',
    },
    abstract: {
      label: 'abstract art',
      names: 'abstraction, abstract art, abstract expressionism, color field, minimalism',
      cues: 'rothko, pollock, alma thomas, sam gilliam',
    },
    impressionism: {
      parents: 'painting',
      names: 'impressionist, post impressionism',
      cues: 'monet, renoir, degas, cezanne, van gogh, cassatt, manet, gauguin',
    },
    surrealism: { parents: 'modern-art', names: 'surrealist, dada', cues: 'dali, magritte, miro' },
    'pop-art': { parents: 'modern-art', cues: 'warhol, lichtenstein' },
    'old-masters': {
      label: 'Old Masters',
      names:
        'old master, baroque art, baroque painting, european painting, european art, classical art',
      cues: 'caravaggio, rubens, velazquez, goya',
    },
    renaissance: {
      label: 'Renaissance art',
      parents: 'old-masters',
      cues: 'da vinci, michelangelo, raphael, titian, botticelli',
    },
    'dutch-art': {
      label: 'Dutch art',
      parents: 'old-masters',
      names: 'dutch masters, dutch painting, flemish',
      loose: 'dutch',
      cues: 'rembrandt, vermeer',
    },
    'medieval-art': { names: 'medieval, byzantine' },
    'ancient-art': {
      names:
        'antiquities, ancient egypt, ancient greece, ancient rome, ancient egyptian, ancient greek, ancient roman, pre columbian',
    },
    'american-art': {
      label: 'American art',
      names: 'american artist, american painting, american painter',
    },
    'asian-art': { label: 'Asian art', parents: 'asian', cues: 'buddhist art, ukiyo e, hokusai' },
    'african-art': { label: 'African art', parents: 'african' },
    'islamic-art': { label: 'Islamic art', names: 'islamic world' },
    'folk-art': { names: 'outsider art, self taught artist' },
  },
};
