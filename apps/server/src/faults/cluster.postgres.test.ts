import { startSite } from '@arts-events/collector/fetch/testing/site';
import { DEFAULT_ALERT_SETTINGS } from '@arts-events/domain/alerts';
import { expect, it, onTestFinished } from 'vitest';
import { calendar, day, FEED, show } from '../collection/testing/town';
import { titlesIn } from '../testing/harness';
import { describeOnPostgres } from '../testing/postgres-suite';
import { PATIENTLY, runCommand, startCommand } from '../testing/processes';
import { deploy } from './testing/deployment';

const CLUBS = ['alder', 'birch', 'cedar', 'dogwood'];
/** Each person's daily cap. The last has room for more than there is to announce. */
const CAPS = [1, 2, 2, 3, 5];
const noonOn = (number) => `${day(number)}T12:00:00-05:00`;
const oldShow = (club) => show(`The ${club} Singers`, 4);
const newShow = (club, index) => show(`${club} Jazz Quartet`, 6 + index);

async function startClubs() {
  const sites = await Promise.all(
    CLUBS.map((club) => startSite({ [FEED]: calendar([oldShow(club)]) })),
  );
  for (const site of sites) onTestFinished(site.close);
  const sources = CLUBS.map((id, index) => ({ id, venue: id, url: sites[index].origin + FEED }));
  return { sites, catalog: { venues: CLUBS.map((id) => ({ id })), sources } };
}

/** Each club adds a show, but answers only when told, so that the workers meet over it. */
function announceShows(sites) {
  let answer;
  const told = new Promise((resolve) => (answer = resolve));
  for (const [index, site] of sites.entries()) {
    const { headers, body } = calendar([oldShow(CLUBS[index]), newShow(CLUBS[index], index)]);
    site.requests.length = 0;
    site.pages[FEED] = (_request, response) =>
      told.then(() => response.writeHead(200, headers).end(body));
  }
  return answer;
}

async function becomeJazzFan([one, two], token, dailyCap) {
  const settings = { ...DEFAULT_ALERT_SETTINGS, dailyCap };
  await one.request('PUT', '/push-token', { token, body: { token: 'phone', platform: 'ios' } });
  await two.request('PUT', '/notification-prefs', { token, body: settings });
  await one.choose(token, { categories: ['concert'], followedVenueIds: CLUBS });
  await two.request('POST', '/taste', { token, body: { text: 'jazz' } });
  await expect
    .poll(async () => (await one.request('GET', '/preferences', { token })).body, PATIENTLY)
    .toMatchObject({ followedVenueIds: CLUBS, parsedBoosts: ['jazz'] });
}

describeOnPostgres('two API processes and two workers over one database', () => {
  it('see each other’s writes, fetch each source once, alert once and hold the cap', async () => {
    const { sites, catalog } = await startClubs();
    const { env, tokens, query, serve } = await deploy({ catalog, peopleCount: CAPS.length });
    expect(await runCommand(['collect', '--now', noonOn(0)], env)).toMatchObject({ code: 0 });
    const apis = await Promise.all([1, 2].map(() => serve({}, { now: noonOn(2) })));
    for (const [index, cap] of CAPS.entries()) await becomeJazzFan(apis, tokens[index], cap);

    const answer = announceShows(sites);
    const workers = [1, 2].map(() => startCommand(['worker', '--now', noonOn(2)], env));
    for (const worker of workers) await worker.printed(/Collecting from 4 sources/);
    answer();
    for (const worker of workers) await worker.printed(/Read \d sources?; 0 failed/);
    expect(sites.map((site) => site.requestsFor(FEED).length)).toEqual([1, 1, 1, 1]);
    for (const api of apis) {
      const titles = async () => titlesIn((await api.request('GET', '/feed')).body);
      await expect.poll(titles, PATIENTLY).toHaveLength(2 * CLUBS.length);
    }

    // All four processes try the alerts at the top of the minute.
    const rowsOf = (table) => query((db) => db.selectFrom(table).selectAll().execute());
    await expect
      .poll(() => rowsOf('scored_announcements'), { ...PATIENTLY, interval: 1000 })
      .toHaveLength(CLUBS.length);
    expect(await rowsOf('match_scores')).toHaveLength(CAPS.length * CLUBS.length);
    const dueCounts = CAPS.map((cap) => Math.min(cap, CLUBS.length));
    expect(await rowsOf('sent_notifications')).toHaveLength(dueCounts.reduce((a, b) => a + b));
    for (const [index, token] of tokens.entries()) {
      const collect = (api) =>
        api.request('POST', '/alerts/collect', { token, body: { token: 'phone' } });
      const alerts = (await Promise.all(apis.map(collect))).flatMap(({ body }) => body);
      expect(alerts).toHaveLength(dueCounts[index]);
      expect(new Set(alerts.map(({ eventId }) => eventId)).size).toBe(alerts.length);
    }

    for (const one of [...apis, ...workers]) expect((await one.stop('SIGTERM')).code).toBe(0);
  }, 360_000);
});
