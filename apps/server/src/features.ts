import { erasureJob } from './account/erase';
import { accountRoutes } from './account/routes';
import { alertJob } from './alerts/job';
import { alertRoutes } from './alerts/routes';
import { signInPageRoutes } from './auth/page-routes';
import { sessionRoutes } from './auth/session-routes';
import { calendarLinkRoutes } from './calendar-links/routes';
import { eventRoutes } from './events/routes';
import { feedRoutes } from './feed/routes';
import { filterRoutes } from './filters/routes';
import type { Routes } from './http/routes';
import { inviteRoutes } from './invites/routes';
import type { Job } from './jobs/scheduler';
import { mapRoutes } from './map/routes';
import { pageRoutes } from './pages/routes';
import { placeRoutes } from './places/routes';
import { preferenceRoutes } from './preferences/routes';
import { crowdJob } from './ranking/stats';
import { reactionRoutes } from './reactions/routes';
import { retentionJob } from './retention/job';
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
  signInPageRoutes,
  sessionRoutes,
  accountRoutes,
  filterRoutes,
  calendarLinkRoutes,
  inviteRoutes,
  alertRoutes,
  pageRoutes,
  webRoutes,
];

export const JOBS: Job[] = [tasteJob, crowdJob, alertJob, erasureJob, retentionJob];
