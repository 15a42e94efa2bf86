import { NO_CHOICES } from '@arts-events/domain/filters';
import { afterEach, beforeEach } from 'vitest';
import { startTestServer } from './test-server';

/** The test server with shorthands for what a signed-in person does most. */
export function withShorthands(server) {
  return {
    ...server,
    react: (token, eventId, kind, more) =>
      server.request('PUT', `/reactions/${eventId}`, { token, body: { kind, ...more } }),
    choose: (token, choices) =>
      server.request('PUT', '/preferences', { token, body: { ...NO_CHOICES, ...choices } }),
    /** Saves the text, waits until it has been read, and answers the preferences. */
    async describeTaste(token, text) {
      await server.request('POST', '/taste', { token, body: { text } });
      await server.context.tasks.settled();
      return (await server.request('GET', '/preferences', { token })).body;
    },
  };
}

/** An object that is a fresh test server in each test of the file or `describe` that calls this. */
export function serverForEachTest(options) {
  const server = {};
  beforeEach(
    async () => void Object.assign(server, withShorthands(await startTestServer(options))),
  );
  afterEach(() => server.close());
  return server;
}

/** The titles in a feed page's bands, in order. */
export const titlesIn = ({ days }) =>
  days.flatMap((day) => day.events.map(({ event }) => event.title));
