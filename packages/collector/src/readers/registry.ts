import { htmlReader } from './html-recipe';
import { ical } from './ical/ical';
import { jsonReader } from './json-recipe';
import type { Reader } from './page';
import { afiSilver } from './recipes/afi-silver';
import { agile } from './recipes/agile';
import { AREA_HTML_RECIPES, AREA_JSON_RECIPES } from './recipes/area-sites';
import { blackCat } from './recipes/black-cat';
import { capitalBop } from './recipes/capitalbop';
import { carbonhouse } from './recipes/carbonhouse';
import { communico } from './recipes/communico';
import { dice } from './recipes/dice';
import { elfsight } from './recipes/elfsight';
import { eventbrite, eventbriteOrganizer } from './recipes/eventbrite';
import { eventsCalendar } from './recipes/events-calendar';
import { filmbot, filmbotJson } from './recipes/filmbot';
import { imp } from './recipes/imp';
import { localist } from './recipes/localist';
import { ovationTix } from './recipes/ovationtix';
import { plot } from './recipes/plot';
import { rockhouse } from './recipes/rockhouse';
import { seatEngine } from './recipes/seatengine';
import { seeTickets } from './recipes/see-tickets';
import { squarespace, squarespaceJson } from './recipes/squarespace';
import { ticketmaster } from './recipes/ticketmaster';
import { ticketWeb } from './recipes/ticketweb';
import { trumba } from './recipes/trumba';
import { unionStage } from './recipes/union-stage';
import { wix } from './recipes/wix';
import { rss } from './rss';
import { schemaOrg } from './schema-org/schema-org';

const JSON_RECIPES = [
  ...AREA_JSON_RECIPES,
  eventsCalendar,
  trumba,
  ticketmaster,
  capitalBop,
  plot,
  communico,
  localist,
  ovationTix,
  eventbrite,
  eventbriteOrganizer,
  filmbotJson,
  dice,
  agile,
  elfsight,
  wix,
  squarespaceJson,
];
const HTML_RECIPES = [
  ...unionStage,
  ...imp,
  ...AREA_HTML_RECIPES,
  blackCat,
  afiSilver,
  filmbot,
  ...ticketWeb,
  carbonhouse,
  rockhouse,
  seatEngine,
  seeTickets,
  squarespace,
];

/** In the order in which they are tried. */
export const READERS: Reader[] = [
  ical,
  rss,
  ...JSON_RECIPES.map(jsonReader),
  ...HTML_RECIPES.map(htmlReader),
  schemaOrg,
];
