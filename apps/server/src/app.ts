import compress from '@fastify/compress';
import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, LogController } from 'fastify';
import yupPlugin, { jsonSchemaTransformer, type YupTypeProvider } from 'fastify-type-provider-yup';
import { noteUse } from './auth/sessions';
import type { Context } from './context';
import { HttpError } from './errors';
import { ROUTES } from './features';
import { CACHE_REVALIDATE } from './http/caching';
import { readCertificate } from './http/certificate';
import { answerFailure } from './http/failures';
import type { App } from './http/routes';
import { addSafety } from './http/safety';

const MAX_BODY_BYTES = 64 * 1024;
const MAX_PARAMETER_LENGTH = 1000;
const REQUEST_TIMEOUT_MS = 30_000;

function createServer({ settings: { certificate, trustedProxies }, log }: Context): App {
  const loggerInstance: FastifyBaseLogger = log;
  return Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: answerFailure,
    ...(certificate && { https: readCertificate(certificate) }),
  }).withTypeProvider<YupTypeProvider>();
}

async function describeApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Arts Events API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransformer,
  });
  app.get('/openapi.json', { schema: { summary: 'This description' } }, () => app.swagger());
}

/** The whole HTTP server, not yet listening. */
export async function buildApp(context: Context): Promise<App> {
  const app = createServer(context);
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'There is nothing at this address.');
  });
  app.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', CACHE_REVALIDATE);
    done();
  });
  app.addHook('onResponse', (request, { statusCode, elapsedTime }, done) => {
    request.log.debug({ req: request, statusCode, ms: Math.round(elapsedTime) }, 'Answered');
    if (request.session) noteUse(context, request.session);
    done();
  });
  await addSafety(app, context.settings);
  await app.register(yupPlugin);
  await app.register(etag, { algorithm: 'sha1', weak: true });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await describeApi(app);
  for (const routes of ROUTES) {
    await app.register(async (scope) => routes(scope.withTypeProvider(), context));
  }
  return app;
}
