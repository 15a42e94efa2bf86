import type { ConfigResponse, FeedDetailsResponse, FeedResponse } from '@arts-events/domain/api';
import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import { eventsInFeed } from '@arts-events/domain/feed/response';
import type { RankingStats } from '@arts-events/domain/ranking/stats';
import type { CalendarDate, Neighborhood, Venue } from '@arts-events/domain/records';
import { failureOf } from '../api/client';
import { callApi } from './call-api';
import {
  detailsLoaded,
  feedLoaded,
  type FeedPage,
  loadFailed,
  loadStarted,
  pageLoaded,
} from './feed';
import type { AppThunk } from './store';

const days = String(FEED_PAGE_DAYS);

const fetchPage =
  (from?: CalendarDate): AppThunk<Promise<FeedPage>> =>
  async (dispatch) => {
    const query = { days, ranked: 'false', ...(from && { from }) };
    const feed = await dispatch(callApi<FeedResponse>({ path: '/feed', query }));
    const { today, nextFrom, catalogEnds } = feed;
    return { from: from ?? today, events: eventsInFeed(feed), nextFrom, catalogEnds };
  };

/** Details only matter offline, so the cards do not wait for them and a failure keeps the last. */
const loadDetails =
  (from: CalendarDate): AppThunk<Promise<unknown>> =>
  (dispatch) =>
    dispatch(callApi<FeedDetailsResponse>({ path: '/feed/details', query: { from, days } })).then(
      (details) => dispatch(detailsLoaded(details)),
      () => undefined,
    );

/** The coming 14 days, with all that is needed to show and rank them. */
export const refreshFeed = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (getState().feed.loading === 'first') return;
  const get = <Answer>(path: string) => dispatch(callApi<Answer>({ path }));
  dispatch(loadStarted('first'));
  try {
    const [page, config, venues, neighborhoods, stats] = await Promise.all([
      dispatch(fetchPage()),
      get<ConfigResponse>('/config'),
      get<Venue[]>('/venues'),
      get<Neighborhood[]>('/neighborhoods'),
      get<RankingStats>('/ranking-stats'),
    ]);
    dispatch(feedLoaded({ page, config, venues, neighborhoods, stats, deviceMs: Date.now() }));
    void dispatch(loadDetails(page.from));
  } catch (error) {
    dispatch(loadFailed({ ...failureOf(error), page: 'first' }));
  }
};

export const loadNextPage = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { pages, loading } = getState().feed;
  const from = pages.at(-1)?.nextFrom;
  if (!from || loading) return;
  dispatch(loadStarted('next'));
  try {
    dispatch(pageLoaded(await dispatch(fetchPage(from))));
  } catch (error) {
    dispatch(loadFailed({ ...failureOf(error), page: 'next' }));
  }
};
