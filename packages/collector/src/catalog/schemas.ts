import { CATEGORIES, REGIONS, VENUE_KINDS } from '@arts-events/domain/records';
import { idSchema } from '@arts-events/domain/schemas';
import { TAGS } from '@arts-events/domain/vocabulary/tags';
import { array, boolean, number, object, type ObjectShape, string } from 'yup';
import { EVIDENCE_LEVELS } from './catalog';

const entry = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape)
    .exact('has no field named ${properties}')
    .typeError('must be a set of fields')
    .required();

const text = string().trim().required();
const texts = array(text).default([]);
const tags = array(
  text.test('tag', '"${value}" is not a tag of the vocabulary', (tag) => TAGS.has(tag)),
);
const optionalText = string().trim().nullable().default(null);
const flag = (byDefault: boolean) => boolean().default(byDefault);

const webAddress = text
  .transform((url: unknown) => (typeof url === 'string' ? url.replace(/^webcal:/i, 'https:') : url))
  .test(
    'http',
    '${path} must start with http:// or https://',
    (url) => /^https?:\/\//i.test(url) && URL.canParse(url),
  );

const instant = string()
  .matches(
    /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/,
    '${path} must be a time with its offset, such as 2027-03-05T20:00-05:00',
  )
  .test('real', '${path} is not a real time', (time) => !time || !Number.isNaN(Date.parse(time)));

function isPattern(pattern: string | null): boolean {
  try {
    return pattern === null || new RegExp(pattern) instanceof RegExp;
  } catch {
    return false;
  }
}

export const neighborhoodSchema = entry({
  id: idSchema,
  name: text,
  region: text.oneOf(REGIONS),
  aliases: texts,
});

export const venueSchema = entry({
  id: idSchema,
  name: text,
  kind: text.oneOf(VENUE_KINDS),
  neighborhood: idSchema,
  address: text,
  lat: number().required().min(-90).max(90),
  lon: number().required().min(-180).max(180),
  website: webAddress,
  aliases: texts,
  externalIds: texts,
  tags: tags.default([]),
});

export const sourceSchema = entry({
  id: idSchema,
  url: webAddress,
  reader: optionalText,
  venue: optionalText,
  venues: texts,
  role: text.oneOf(['venue', 'tickets', 'calendar'] as const).optional(),
  evidence: text.oneOf(EVIDENCE_LEVELS).default('discovered'),
  basis: optionalText,
  enabled: flag(true),
  note: optionalText,
  apiKey: entry({ variable: text, parameter: text }).nullable().default(null),
  mayBeEmpty: flag(false),
  mixed: flag(false),
  genres: array(text).optional(),
  skipTitles: optionalText.test('pattern', '${path} is not a valid regular expression', isPattern),
}).test(
  'venue',
  'needs a venue, or a list of venues',
  (source) => source.venue !== null || source.venues.length > 0,
);

export const correctionSchema = entry({
  id: idSchema,
  remove: flag(false),
  note: optionalText,
  set: entry({
    title: text.optional(),
    description: string(),
    category: string().oneOf(CATEGORIES),
    tags,
    venueId: string(),
    priceText: string().nullable(),
    isFree: boolean(),
    startsAt: instant,
    endsAt: instant.nullable(),
    status: string().oneOf(['active', 'cancelled'] as const),
  }).default({}),
});
