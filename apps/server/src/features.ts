import type { Routes } from './http/routes';
import type { Job } from './jobs/scheduler';

export const ROUTES: Routes[] = [];

export const JOBS: Job[] = [];
