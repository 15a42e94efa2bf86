import { MAX_SEARCH_LENGTH } from '@arts-events/domain/search';
import { isCalendarDate } from '@arts-events/domain/time';
import { array, type ISchema, object, string } from 'yup';

export const dateSchema = string().test(
  'date',
  '${path} must be a date such as 2027-01-31',
  // Adding a page of days to a date near the year 9999 would leave the calendar.
  (text) => text === undefined || (isCalendarDate(text) && text >= '2000' && text < '3000'),
);

/** Given as `a,b`, or by repeating the parameter. */
export const listSchema = <Item>(item: ISchema<Item>) =>
  array(item).transform((value: unknown) =>
    typeof value === 'string' ? value.split(',').filter(Boolean) : value,
  );

export const searchQuery = object({
  q: string()
    .trim()
    .max(MAX_SEARCH_LENGTH, `Keep the search to ${MAX_SEARCH_LENGTH} characters`)
    .default(''),
});
