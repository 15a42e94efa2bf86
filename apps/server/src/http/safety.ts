import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { APP_SCHEME } from '@arts-events/domain/api';
import { MINUTE_MS } from '@arts-events/domain/time';
import { HttpError, OperatorError } from '../errors';
import type { Settings } from '../settings';
import type { App } from './routes';

const isLoopback = (host: string) => /^(localhost|::1|127(\.\d{1,3}){3})$/.test(host);
const isHttps = ({ publicUrl }: Settings) => publicUrl?.startsWith('https:') ?? false;

/** Passwords and tokens must not cross a network in the clear, except on a developer's own. */
export function assertEncrypted(settings: Settings): void {
  const { host, isLan, certificate, trustedProxies } = settings;
  const isProxied = trustedProxies.length > 0;
  if (isLan || (isLoopback(host) && !isProxied)) return;
  if (isHttps(settings) && (certificate || isProxied)) return;
  throw new OperatorError(
    'Serving beyond this machine needs an https ARTS_PUBLIC_URL, with either ARTS_TLS_CERT and ' +
      'ARTS_TLS_KEY or ARTS_TRUSTED_PROXY. To try the app on your own network, use --lan.',
  );
}

/** A tile address such as https://{s}.tiles.example/{z}/{x}/{y}.png may name several hosts. */
const tileHosts = ({ tileUrl }: Settings) =>
  tileUrl ? [tileUrl.replace('{s}', '*').split('/', 3).join('/')] : [];

function addHeaders(app: App, settings: Settings) {
  return app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web and Leaflet write their styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tileHosts(settings)],
        fontSrc: ["'self'", 'data:'],
        // Browsers hold the redirect that follows the sign-in form to this list too.
        formAction: ["'self'", `${APP_SCHEME}:`],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The sign-in popup reports back through `window.opener`.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: isHttps(settings) && { includeSubDomains: false },
  });
}

/** Runs behind a proxy, which may also accept plain http and pass it on. */
function refuseCleartext(app: App, { publicUrl }: Settings) {
  app.addHook('onRequest', async (request) => {
    if (request.headers['x-forwarded-proto'] && request.protocol !== 'https') {
      throw new HttpError(403, `Use ${publicUrl}.`);
    }
  });
}

export async function addSafety(app: App, settings: Settings): Promise<void> {
  await addHeaders(app, settings);
  if (settings.trustedProxies.length > 0 && isHttps(settings)) refuseCleartext(app, settings);
  await app.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: MINUTE_MS,
    allowList: () => settings.requestsPerMinute === 0,
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, `Too many requests. Try again in ${after}.`),
  });
}
