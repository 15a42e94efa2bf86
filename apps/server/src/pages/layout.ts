import { APP_SCHEME, WEB_APP_PATH } from '@arts-events/domain/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ValidationError } from 'yup';
import { type Content, html } from './html';
import { icon, type IconName, LOGO } from './icons';
import { STYLES } from './styles';

export const APP_NAME = 'Arts Events';

export interface Page {
  title: string;
  body: Content;
  /** Shown above the title. */
  lead?: Content;
  /** Open Graph properties, for the preview of a shared link. */
  preview?: { description: string; url?: string; image?: string | null };
}

function previewTags({ title, preview }: Page): Content {
  if (!preview) return null;
  const properties = { type: 'website', site_name: APP_NAME, title, ...preview };
  return Object.entries(properties).map(
    ([name, value]) => value && html`<meta property="og:${name}" content="${value}" />`,
  );
}

/** Never cached, since most of these pages have a secret in their address. */
export function sendPage(reply: FastifyReply, page: Page, status = 200): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · ${APP_NAME}</title>
        <link rel="icon" href="data:," />
        ${previewTags(page)} ${STYLES}
      </head>
      <body>
        <header>${LOGO} ${APP_NAME}</header>
        <main>
          ${page.lead}
          <h1>${page.title}</h1>
          ${page.body}
        </main>
        <footer><a class="link" href="/privacy">Privacy</a></footer>
      </body>
    </html>`;
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(document.text);
}

/** An error handler for routes that people open in a browser. */
export function sendFailurePage(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const fail = (status: number, title: string, text: string) =>
    sendPage(reply, { title, body: html`<p>${text}</p>` }, status);
  if (ValidationError.isError(error)) {
    return fail(400, 'This link isn’t valid', 'Go back to the app and try again.');
  }
  if (error.statusCode && error.statusCode < 500) {
    return fail(error.statusCode, 'That didn’t work', error.message);
  }
  request.log.error({ err: error, req: request }, 'A page failed');
  return fail(500, 'Something went wrong', 'The fault is on our side. Try again in a moment.');
}

export const notice = (text: string) => html`<p class="notice" role="status">${text}</p>`;

export const fact = (name: IconName, content: Content) =>
  html`<p class="fact">${icon(name)}<span>${content}</span></p>`;

/** Leads to one of the app's routes, on the phone or in its web build. */
export const openAppButtons = (route: string) => html`
  <a class="button" href="${APP_SCHEME}://${route}">Open the app</a>
  <a class="button outlined" href="${WEB_APP_PATH}/${route}">Continue in the browser</a>
  <p class="hint">No app yet? Install ${APP_NAME}, then open this link again.</p>
`;
