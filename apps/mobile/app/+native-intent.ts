import { SIGNED_IN_ROUTE } from '@arts-events/domain/api';

/** Android hands the sign-in's return to the router too, which would leave the screen that asked. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  return !initial && path.includes(`/${SIGNED_IN_ROUTE}?`) ? null : path;
}
