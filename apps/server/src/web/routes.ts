import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { WEB_APP_PATH } from '@arts-events/domain/api';
import files from '@fastify/static';
import { HttpError } from '../errors';
import { CACHE_FOREVER } from '../http/caching';
import type { App, Routes } from '../http/routes';

const HASHED_NAME = /[.-][0-9a-f]{20,}(@\dx)?\.\w+$/;
const FILE_NAME = /^[^?]*\.\w+(\?|$)/;

async function serveBuild(app: App, webDir: string): Promise<void> {
  // Any path that is not a file is one of the app's own screens.
  app.setNotFoundHandler(async ({ method, url }, reply) => {
    const page = join(webDir, 'index.html');
    if (!existsSync(page))
      throw new HttpError(404, 'The web app is not built. `npm start` builds it.');
    if (!['GET', 'HEAD'].includes(method) || FILE_NAME.test(url)) {
      throw new HttpError(404, 'There is no such file.');
    }
    return reply.type('text/html; charset=utf-8').send(await readFile(page));
  });
  await app.register(files, {
    root: webDir,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      if (HASHED_NAME.test(path)) reply.header('cache-control', CACHE_FOREVER);
    },
  });
}

export const webRoutes: Routes = async (app, { settings }) => {
  for (const path of ['/', WEB_APP_PATH]) {
    app.get(path, { schema: { hide: true } }, (_request, reply) =>
      reply.redirect(`${WEB_APP_PATH}/`),
    );
  }
  await app.register((scope) => serveBuild(scope.withTypeProvider(), settings.webDir), {
    prefix: WEB_APP_PATH,
  });
};
