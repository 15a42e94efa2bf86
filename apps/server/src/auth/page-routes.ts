import { idSchema } from '@arts-events/domain/schemas';
import formbody from '@fastify/formbody';
import { object } from 'yup';
import type { Context } from '../context';
import type { App, Routes } from '../http/routes';
import { sendFailurePage, sendPage } from '../pages/layout';
import { STRICT_RATE_LIMIT } from './attempts';
import { submitForm } from './form';
import { issueCode, redirectUrisOf } from './oauth';
import * as pages from './pages';
import { isResetLinkOpen, mailResetLink, resetPassword } from './reset';
import {
  authorizationSchema,
  forgotSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from './schemas';
import { signIn, signUp } from './sign-in';

const tags = ['Sign-in'];

/** A request with any other redirect gets an error page, and is never sent anywhere. */
function stepOptions(context: Context, summary: string) {
  const querystring = authorizationSchema.test('redirect', 'Unknown redirect_uri', (query) =>
    redirectUrisOf(context).includes(query.redirect_uri),
  );
  return { schema: { tags, summary, querystring }, config: STRICT_RATE_LIMIT };
}

function addSignIn(app: App, context: Context): void {
  const step = (summary: string) => stepOptions(context, summary);

  app.get('/auth/authorize', step('Start signing in, with S256 PKCE'), ({ query }, reply) =>
    sendPage(reply, query.invite ? pages.signUpPage(query) : pages.signInPage(query)),
  );

  const ways = [
    { path: '/auth/sign-in', schema: signInSchema, page: pages.signInPage, enter: signIn },
    { path: '/auth/sign-up', schema: signUpSchema, page: pages.signUpPage, enter: signUp },
  ];
  for (const { path, schema, page, enter } of ways) {
    app.get(path, step('The form'), ({ query }, reply) => sendPage(reply, page(query)));
    app.post(
      path,
      step('Submit the form, and return to the app with a code'),
      ({ query, ip }, reply) =>
        submitForm(reply, {
          schema,
          page: (state) => page(query, state),
          async submit(credentials) {
            const signedIn = await enter(context, { ...credentials, address: ip }, query.invite);
            return reply.redirect(await issueCode(context, query, signedIn), 303);
          },
        }),
    );
  }
}

function addForgot(app: App, context: Context): void {
  const { smtpUrl } = context.settings;
  app.get('/auth/forgot', stepOptions(context, 'The form'), ({ query }, reply) =>
    sendPage(reply, smtpUrl ? pages.forgotPage(query) : pages.noMailPage(query)),
  );
  if (!smtpUrl) return;
  app.post('/auth/forgot', stepOptions(context, 'Email a reset link'), ({ query }, reply) =>
    submitForm(reply, {
      schema: forgotSchema,
      page: (state) => pages.forgotPage(query, state),
      async submit({ email }) {
        // Not awaited, so that the answer's timing does not show who has an account.
        void context.tasks.start('reset-mail', () => mailResetLink(context, smtpUrl, email));
        return sendPage(reply, pages.linkSentPage(query, email));
      },
    }),
  );
}

function addReset(app: App, context: Context): void {
  const options = {
    schema: { tags, summary: 'Choose a new password', params: object({ token: idSchema }) },
    config: STRICT_RATE_LIMIT,
  };
  app.get('/auth/reset/:token', options, async ({ params: { token } }, reply) =>
    (await isResetLinkOpen(context, token))
      ? sendPage(reply, pages.resetPage(token))
      : sendPage(reply, pages.RESET_EXPIRED_PAGE, 410),
  );
  app.post('/auth/reset/:token', options, ({ params: { token } }, reply) =>
    submitForm(reply, {
      schema: resetSchema,
      page: (state) => pages.resetPage(token, state),
      submit: async ({ password }) =>
        (await resetPassword(context, token, password))
          ? sendPage(reply, pages.RESET_DONE_PAGE)
          : sendPage(reply, pages.RESET_EXPIRED_PAGE, 410),
    }),
  );
}

export const signInPageRoutes: Routes = async (app, context) => {
  await app.register(formbody);
  app.setErrorHandler(sendFailurePage);
  addSignIn(app, context);
  addForgot(app, context);
  addReset(app, context);
};
