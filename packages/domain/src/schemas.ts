import { array, boolean, type InferType, number, object, string } from 'yup';
import { CATEGORIES, DATE_RANGES, PLATFORMS, REACTION_KINDS } from './records';

export const MAX_TASTE_LENGTH = 500;
export const MAX_FILTER_NAME_LENGTH = 40;
export const MAX_SAVED_FILTERS = 10;
export const MAX_DAILY_CAP = 5;

export const idSchema = string()
  .required()
  .matches(/^[\w-]{1,100}$/, '${path} must be up to 100 letters, digits, hyphens or underscores');

const ids = array(idSchema).required().max(1000);
const categories = array(string().required().oneOf(CATEGORIES)).required().max(CATEGORIES.length);
const instant = string()
  .required()
  .datetime({ allowOffset: true })
  .test('real', '${path} must be a real time', (text) => !text || !Number.isNaN(Date.parse(text)));
const clockTime = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/, '${path} must be a time such as 22:00');

/** Counts characters as a person does, so that an emoji is one and not two. */
export const lengthOf = (text: string): number => [...text].length;

/** PostgreSQL cannot store a NUL, and nobody types one. */
const typedText = (maxLength: number, tooLong: string) =>
  string()
    .test('length', tooLong, (text = '') => lengthOf(text) <= maxLength)
    .test('printable', 'That text holds a NUL character', (text = '') => !text.includes('\0'));

export const reactionInputSchema = object({
  /** Made by the client, so that a repeated request changes nothing. */
  id: idSchema.optional(),
  kind: string().required().oneOf(REACTION_KINDS),
  /** When the person reacted, if that was earlier than the request. */
  createdAt: instant.optional(),
});

export const choicesSchema = object({
  categories,
  neighborhoodIds: ids,
  followedVenueIds: ids,
  avoidedVenueIds: ids,
});

export const tasteInputSchema = object({
  text: typedText(MAX_TASTE_LENGTH, `Keep it to ${MAX_TASTE_LENGTH} characters`).defined(),
});

export const filterNameSchema = typedText(
  MAX_FILTER_NAME_LENGTH,
  `Keep the name to ${MAX_FILTER_NAME_LENGTH} characters`,
)
  .trim()
  .required('Give the filter a name');

export const savedFilterInputSchema = object({
  id: idSchema.optional(),
  name: filterNameSchema,
  categories: categories.default([]),
  neighborhoodIds: ids.default([]),
  freeOnly: boolean().default(false),
  dateRange: string().oneOf(DATE_RANGES).nullable().default(null),
  isDefault: boolean().default(false),
});

export const calendarLinkInputSchema = object({
  eventId: idSchema,
  installationId: idSchema,
  deviceEventId: typedText(500, '${path} is too long').required(),
  occurrenceAt: instant,
});

export const notificationPrefsInputSchema = object({
  enabled: boolean().required(),
  dailyCap: number().required().integer().min(1).max(MAX_DAILY_CAP),
  quietStart: clockTime,
  quietEnd: clockTime,
});

export const pushTokenInputSchema = object({
  token: typedText(1000, '${path} is too long').required(),
  platform: string().required().oneOf(PLATFORMS),
});

export type ReactionInput = InferType<typeof reactionInputSchema>;
export type SavedFilterInput = InferType<typeof savedFilterInputSchema>;
export type CalendarLinkInput = InferType<typeof calendarLinkInputSchema>;
export type NotificationPrefsInput = InferType<typeof notificationPrefsInputSchema>;
export type PushTokenInput = InferType<typeof pushTokenInputSchema>;
