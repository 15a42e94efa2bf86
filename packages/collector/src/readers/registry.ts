import { htmlReader } from './html-recipe';
import { jsonReader } from './json-recipe';
import type { Reader } from './page';
import { eventsCalendar } from './recipes/events-calendar';
import { unionStage } from './recipes/union-stage';

/** In the order in which they are tried. */
export const READERS: Reader[] = [jsonReader(eventsCalendar), ...unionStage.map(htmlReader)];
