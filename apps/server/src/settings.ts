import { resolve } from 'node:path';
import { type Clock, isCalendarDate } from '@arts-events/domain/time';
import { boolean, number, object, string, ValidationError } from 'yup';
import { OperatorError } from './errors';
import { DEFAULT_PATHS } from './paths';

/** What a command line can say. A flag wins over the environment. */
export interface Flags {
  port?: string | number;
  dataDir?: string;
  lan?: boolean;
  now?: string;
  collect?: boolean;
}

const address = (...schemes: string[]) =>
  string().test(
    'address',
    `\${path} must be an address that starts with ${schemes.map((one) => `${one}://`).join(' or ')}`,
    (text) => !text || (URL.canParse(text) && schemes.includes(text.split('://')[0] ?? '')),
  );

const wholeNumber = () =>
  number().typeError('${path} must be a number').integer('${path} must be a whole number').min(0);

const BAD_NOW = '--now must be a time with its offset, such as 2026-06-15T12:00:00-04:00';

const schema = object({
  ARTS_CATALOG: string().default(DEFAULT_PATHS.catalogDir),
  ARTS_DATA_DIR: string().default(DEFAULT_PATHS.dataDir),
  ARTS_WEB_DIR: string().default(DEFAULT_PATHS.webDir),
  DATABASE_URL: address('postgres', 'postgresql'),
  ARTS_HOST: string().default('127.0.0.1'),
  PORT: wholeNumber().max(65_535).default(3000).label('The port'),
  ARTS_PUBLIC_URL: address('http', 'https').test(
    'origin',
    '${path} must have no path, as in https://events.example.org',
    (text) => !text || !URL.canParse(text) || new URL(text).pathname === '/',
  ),
  ARTS_TLS_CERT: string(),
  ARTS_TLS_KEY: string(),
  ARTS_TRUSTED_PROXY: string(),
  ARTS_SMTP_URL: address('smtp', 'smtps'),
  ARTS_MAIL_FROM: string(),
  ARTS_TILE_URL: address('http', 'https'),
  ARTS_TILE_CREDIT: string(),
  ARTS_RATE_LIMIT: wholeNumber().default(1200),
  ARTS_LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  now: string()
    .datetime({ allowOffset: true, message: BAD_NOW })
    .test(
      'real',
      BAD_NOW,
      (text) => !text || (isCalendarDate(text.slice(0, 10)) && Number.isFinite(Date.parse(text))),
    ),
  lan: boolean().default(false),
  collect: boolean().default(true),
}).test(
  'certificate',
  'ARTS_TLS_CERT and ARTS_TLS_KEY must be set together',
  (given) => !given.ARTS_TLS_CERT === !given.ARTS_TLS_KEY,
);

function validate(flags: Flags, env: NodeJS.ProcessEnv) {
  const { port, dataDir, now, lan, collect } = flags;
  const given = [...Object.entries(env), ['PORT', port], ['ARTS_DATA_DIR', dataDir]];
  const filled = given.filter(([, value]) => value !== undefined && value !== '');
  try {
    return schema.validateSync(
      { ...Object.fromEntries(filled), now, lan, collect },
      { stripUnknown: true },
    );
  } catch (error) {
    throw error instanceof ValidationError ? new OperatorError(error.message) : error;
  }
}

export function readSettings(flags: Flags = {}, env = process.env) {
  const given = validate(flags, env);
  const { ARTS_TLS_CERT: certFile, ARTS_TLS_KEY: keyFile } = given;
  return {
    catalogDir: resolve(given.ARTS_CATALOG),
    dataDir: resolve(given.ARTS_DATA_DIR),
    webDir: resolve(given.ARTS_WEB_DIR),
    databaseUrl: given.DATABASE_URL ?? null,
    host: given.lan ? '0.0.0.0' : given.ARTS_HOST,
    port: given.PORT,
    isLan: given.lan,
    /** As the operator gave it. Links are made from `context.addresses`. */
    publicUrl: given.ARTS_PUBLIC_URL ? new URL(given.ARTS_PUBLIC_URL).origin : null,
    certificate: certFile && keyFile ? { certFile, keyFile } : null,
    trustedProxies: given.ARTS_TRUSTED_PROXY?.split(',').map((one) => one.trim()) ?? [],
    smtpUrl: given.ARTS_SMTP_URL ?? null,
    mailFrom: given.ARTS_MAIL_FROM ?? null,
    tileUrl: given.ARTS_TILE_URL ?? null,
    tileCredit: given.ARTS_TILE_CREDIT ?? null,
    /** For each address. With 0, no route has a limit. */
    requestsPerMinute: given.ARTS_RATE_LIMIT,
    logLevel: given.ARTS_LOG_LEVEL,
    /** How far `--now` puts the clock from the real one. */
    clockOffsetMs: given.now ? Date.parse(given.now) - Date.now() : 0,
    shouldCollect: given.collect,
    /** Are the events made up? Only the demo says so. */
    isSample: false,
  };
}

export type Settings = ReturnType<typeof readSettings>;

export const clockOf =
  ({ clockOffsetMs }: Settings): Clock =>
  () =>
    new Date(Date.now() + clockOffsetMs);
