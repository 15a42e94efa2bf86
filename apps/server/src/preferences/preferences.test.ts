import { NO_CHOICES } from '@arts-events/domain/filters';
import { describe, expect, it } from 'vitest';
import { serverForEachTest } from '../testing/harness';
import { changePreferences, hasPreferences } from './queries';

const server = serverForEachTest();

describe('preferences', () => {
  it('are defaults until saved, and skipping onboarding saves them', async () => {
    const { token, user } = await server.signIn();
    const { body } = await server.request('GET', '/preferences', { token });
    expect(body).toMatchObject({ ...NO_CHOICES, parseStatus: 'none' });
    expect(await hasPreferences(server.db, user.id)).toBe(false);
    await server.choose(token, {});
    expect(await hasPreferences(server.db, user.id)).toBe(true);
  });

  it('never overwrite the taste text or its tags', async () => {
    const { token } = await server.signIn();
    await server.describeTaste(token, 'jazz');
    const { body } = await server.choose(token, {
      categories: ['film', 'film'],
      tasteText: '',
      parsedBoosts: [],
    });
    expect(body).toMatchObject({ categories: ['film'], tasteText: 'jazz', parsedBoosts: ['jazz'] });
  });

  it.each([
    [{ followedVenueIds: ['nowhere'] }, 'There is no venue “nowhere”.'],
    [{ neighborhoodIds: ['atlantis'] }, 'There is no neighborhood “atlantis”.'],
    [
      { followedVenueIds: ['maple-hall'], avoidedVenueIds: ['maple-hall'] },
      'You can follow Maple Hall or avoid it, not both.',
    ],
  ])('refuse %j and change nothing', async (choices, message) => {
    const { token, user } = await server.signIn();
    expect(await server.choose(token, choices)).toMatchObject({ status: 400, body: { message } });
    expect(await hasPreferences(server.db, user.id)).toBe(false);
  });

  it('can still be saved after a followed venue leaves the catalog', async () => {
    const { token, user } = await server.signIn();
    await changePreferences(server.context, user.id, () => ({ followedVenueIds: ['closed-down'] }));
    const { body } = await server.choose(token, {
      followedVenueIds: ['closed-down', 'maple-hall'],
    });
    expect(body.followedVenueIds).toEqual(['maple-hall']);
  });
});
