import { STATUS_CODES } from 'node:http';
import { DAY_MS } from '@arts-events/domain/time';
import type { Answer } from './exchange';
import { FetchError } from './network';

const LONGEST_RETRY_AFTER_MS = 7 * DAY_MS;

function retryTime(header: string | undefined, now: Date): Date | null {
  if (!header) return null;
  const ms = /^\d+$/.test(header) ? +now + Number(header) * 1000 : Date.parse(header);
  return Number.isNaN(ms) ? null : new Date(Math.min(ms, +now + LONGEST_RETRY_AFTER_MS));
}

/** What an answer's status says went wrong, if anything did. */
export function errorOf({ status, headers }: Answer, url: URL, now: Date): FetchError | null {
  if (status < 400) return null;
  const message =
    `${url.host}${url.pathname} answered ${status} ${STATUS_CODES[status] ?? ''}`.trim();
  const retryAt = retryTime(headers['retry-after'], now);
  if (status === 429 || (status === 503 && retryAt))
    return new FetchError('busy', message, retryAt);
  if ([401, 403, 406, 451].includes(status) || headers['cf-mitigated']) {
    return new FetchError('blocked', message, retryAt);
  }
  return new FetchError(status < 500 && status !== 408 ? 'gone' : 'unreachable', message);
}
