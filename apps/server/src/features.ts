import { eventRoutes } from './events/routes';
import { feedRoutes } from './feed/routes';
import type { Routes } from './http/routes';
import type { Job } from './jobs/scheduler';
import { mapRoutes } from './map/routes';
import { placeRoutes } from './places/routes';
import { preferenceRoutes } from './preferences/routes';
import { crowdJob } from './ranking/stats';
import { reactionRoutes } from './reactions/routes';
import { searchRoutes } from './search/routes';
import { statusRoutes } from './status/routes';
import { tasteRoutes } from './taste/routes';
import { tasteJob } from './taste/taste';
import { webRoutes } from './web/routes';

export const ROUTES: Routes[] = [
  statusRoutes,
  feedRoutes,
  eventRoutes,
  placeRoutes,
  mapRoutes,
  searchRoutes,
  reactionRoutes,
  preferenceRoutes,
  tasteRoutes,
  webRoutes,
];

export const JOBS: Job[] = [tasteJob, crowdJob];
