import { FEED_PAGE_DAYS } from '@arts-events/domain/api';
import { NO_FILTER } from '@arts-events/domain/filters';
import { CATEGORIES, DATE_RANGES, type Filter } from '@arts-events/domain/records';
import { idSchema } from '@arts-events/domain/schemas';
import { boolean, type InferType, number, object, string } from 'yup';
import type { Context } from '../context';
import { HttpError } from '../errors';
import { findSavedFilter } from '../filters/store';
import { dateSchema, listSchema } from '../http/query';
import { assertKnown } from '../places/assert-known';

const MAX_PAGE_DAYS = 31;

/** A bare `?freeOnly` is true. */
const flag = boolean()
  .transform((value: unknown) => (value === '' ? true : value))
  .typeError('${path} must be true or false');

export const pageQuery = object({
  from: dateSchema,
  days: number()
    .typeError('${path} must be a number')
    .integer()
    .min(1)
    .max(MAX_PAGE_DAYS)
    .default(FEED_PAGE_DAYS),
});

export const filterQuery = object({
  filter: idSchema.optional(),
  categories: listSchema(string().required().oneOf(CATEGORIES)),
  neighborhoods: listSchema(idSchema),
  freeOnly: flag,
  dateRange: string().oneOf(DATE_RANGES),
});

export const feedQuery = pageQuery.concat(filterQuery).shape({ ranked: flag.default(true) });

export type FeedQuery = InferType<typeof feedQuery>;

async function savedFilterOf({ db }: Context, id: string, userId: string | undefined) {
  if (!userId) throw new HttpError(401, 'Sign in to use a saved filter.');
  const saved = await findSavedFilter(db, userId, id);
  if (!saved) throw new HttpError(404, 'You have no such saved filter.');
  return saved;
}

/** The saved filter, if one is named, with each part that the query gives in place of its own. */
export async function filterOf(
  context: Context,
  query: InferType<typeof filterQuery>,
  userId?: string,
): Promise<Filter> {
  const { categories, neighborhoods, freeOnly, dateRange } = query;
  assertKnown(context.catalog.places, 'neighborhood', neighborhoods ?? []);
  const saved = query.filter ? await savedFilterOf(context, query.filter, userId) : NO_FILTER;
  return {
    categories: categories ?? saved.categories,
    neighborhoodIds: neighborhoods ?? saved.neighborhoodIds,
    freeOnly: freeOnly ?? saved.freeOnly,
    dateRange: dateRange ?? saved.dateRange,
  };
}
