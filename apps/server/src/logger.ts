import { type DestinationStream, type Logger, pino } from 'pino';
import { codeOf } from './errors';

const withoutEmails = (text: string) => text.replace(/[^\s@<>()"'/]+@[^\s@<>()"'/]+/g, '[email]');

/** Drivers attach the offending row or recipient to their errors, so only these parts are kept. */
function describeError(error: unknown) {
  const { name, message, stack } = error instanceof Error ? error : new Error(String(error));
  return {
    type: name,
    code: codeOf(error) || undefined,
    message: withoutEmails(message),
    stack: stack && withoutEmails(stack),
  };
}

/** Addresses hold tokens and searches, so a request is named by its route's pattern. */
function describeRequest(request: { method?: string; routeOptions?: { url?: string } }) {
  return { method: request.method, route: request.routeOptions?.url };
}

export function createLogger(level: string, stream: DestinationStream = process.stderr): Logger {
  return pino(
    {
      level,
      base: null,
      serializers: {
        err: describeError,
        req: describeRequest,
        msg: (text) => withoutEmails(String(text)),
      },
    },
    stream,
  );
}
