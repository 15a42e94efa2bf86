import { describe, expect, it } from 'vitest';
import { assertEncrypted } from './http/safety';
import { readSettings } from './settings';

describe('settings', () => {
  it('default to loopback and an embedded database', () => {
    expect(readSettings({}, { DATABASE_URL: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      databaseUrl: null,
    });
  });

  it('take a flag over the environment', () => {
    const settings = readSettings(
      { port: '0', dataDir: '/a' },
      { PORT: '80', ARTS_DATA_DIR: '/b' },
    );
    expect(settings).toMatchObject({ port: 0, dataDir: '/a' });
  });

  it('take no flag from a variable of the same name', () => {
    expect(readSettings({}, { lan: 'true' }).isLan).toBe(false);
  });

  it.each([
    [{ port: 'eighty' }, {}, /port must be a number/],
    [{ now: 'June' }, {}, /--now must be a time/],
    [{ now: '2026-13-45T12:00:00Z' }, {}, /--now must be a time/],
    [
      {},
      { DATABASE_URL: 'mysql://db' },
      /DATABASE_URL must be an address that starts with postgres/,
    ],
    [{}, { ARTS_PUBLIC_URL: 'https://a.example/events' }, /must have no path/],
    [{}, { ARTS_TLS_CERT: 'cert.pem' }, /must be set together/],
  ])('refuse %j %j', (flags, env, message) => {
    expect(() => readSettings(flags, env)).toThrow(message);
  });
});

describe('serving beyond loopback', () => {
  const open = { ARTS_HOST: '0.0.0.0' };
  const https = { ARTS_PUBLIC_URL: 'https://events.example' };
  const proxy = { ARTS_TRUSTED_PROXY: '127.0.0.1' };

  it.each([
    [{}, {}],
    [{ lan: true }, {}],
    [{}, { ...open, ...https, ...proxy }],
    [{}, { ...open, ...https, ARTS_TLS_CERT: 'cert.pem', ARTS_TLS_KEY: 'key.pem' }],
  ])('is allowed with %j %j', (flags, env) => {
    expect(() => assertEncrypted(readSettings(flags, env))).not.toThrow();
  });

  it.each([
    open,
    proxy,
    { ...open, ...https },
    { ...open, ...proxy, ARTS_PUBLIC_URL: 'http://events.example' },
  ])('is refused with %j', (env) =>
    expect(() => assertEncrypted(readSettings({}, env))).toThrow(/needs an https/),
  );
});
