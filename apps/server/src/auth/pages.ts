import { stringify } from 'node:querystring';
import { type Content, html } from '../pages/html';
import { icon } from '../pages/icons';
import type { Page } from '../pages/layout';
import type { FormState } from './form';
import { type Authorization, MIN_PASSWORD_LENGTH } from './schemas';

type Step = 'sign-in' | 'sign-up' | 'forgot';

const FIELDS = {
  email: { name: 'email', label: 'Email', icon: 'mail', hint: null },
  'current-password': { name: 'password', label: 'Password', icon: 'lock', hint: null },
  'new-password': {
    name: 'password',
    label: 'Password',
    icon: 'lock',
    hint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  },
} as const;

function field(autocomplete: keyof typeof FIELDS, state: FormState): Content {
  const { name, label, hint, icon: iconName } = FIELDS[autocomplete];
  const error = state.errors?.[name];
  const note = error ?? hint;
  return html`
    <label for="${name}">${label}</label>
    <div class="field">
      ${icon(iconName)}
      <input
        id="${name}"
        name="${name}"
        type="${name}"
        value="${name === 'email' && state.email}"
        autocomplete="${autocomplete}"
        autocapitalize="none"
        required
        ${note && html`aria-describedby="${name}-note"`}
        ${error && html`aria-invalid="true" autofocus`}
      />
    </div>
    ${note && html`<p id="${name}-note" class="hint ${error && 'error'}">${note}</p>`}
  `;
}

const form = (action: string, button: string, ...fields: Content[]) =>
  html`<form method="post" action="${action}">
    ${fields}<button class="button">${button}</button>
  </form>`;

/** The app's request travels from step to step in the address, so that no cookie is needed. */
const pathOf = (step: Step, authorization: Authorization) =>
  `/auth/${step}?${stringify(authorization)}`;

const linkTo = (step: Step, authorization: Authorization, text: string) =>
  html`<a class="link" href="${pathOf(step, authorization)}">${text}</a>`;

export const signInPage = (authorization: Authorization, state: FormState = {}): Page => ({
  title: 'Sign in',
  body: [
    form(
      pathOf('sign-in', authorization),
      'Sign in',
      field('email', state),
      field('current-password', state),
    ),
    html`<a class="button outlined" href="${pathOf('sign-up', authorization)}"
      >Create an account</a
    >`,
    linkTo('forgot', authorization, 'Forgot your password?'),
  ],
});

export const signUpPage = (authorization: Authorization, state: FormState = {}): Page => ({
  title: 'Create your account',
  body: [
    html`<p class="muted">It keeps your likes, filters and alerts on every device.</p>`,
    form(
      pathOf('sign-up', authorization),
      'Create account',
      field('email', state),
      field('new-password', state),
    ),
    linkTo('sign-in', authorization, 'I already have an account'),
  ],
});

const recoveryPage = (title: string, authorization: Authorization, body: Content): Page => ({
  title,
  body: [body, linkTo('sign-in', authorization, 'Back to sign-in')],
});

export const forgotPage = (authorization: Authorization, state: FormState = {}): Page =>
  recoveryPage('Reset your password', authorization, [
    html`<p class="muted">We’ll email you a link to choose a new one.</p>`,
    form(pathOf('forgot', authorization), 'Send the link', field('email', state)),
  ]);

export const noMailPage = (authorization: Authorization): Page =>
  recoveryPage(
    'Reset your password',
    authorization,
    html`<p>This server doesn’t send email. Ask whoever runs it for a reset link.</p>`,
  );

export const linkSentPage = (authorization: Authorization, email: string): Page =>
  recoveryPage(
    'Check your email',
    authorization,
    html`<p>
      If <strong>${email}</strong> has an account, a link is on its way. It works once, for an hour.
    </p>`,
  );

export const resetPage = (token: string, state: FormState = {}): Page => ({
  title: 'Choose a new password',
  body: [
    html`<p class="muted">Saving it signs you out on every device.</p>`,
    form(`/auth/reset/${token}`, 'Save password', field('new-password', state)),
  ],
});

export const RESET_DONE_PAGE: Page = {
  title: 'Password changed',
  body: html`<p>Go back to the app and sign in with your new password.</p>`,
};

export const RESET_EXPIRED_PAGE: Page = {
  title: 'This link has expired',
  body: html`<p>A reset link works once, for an hour. Ask for a new one where you sign in.</p>`,
};
