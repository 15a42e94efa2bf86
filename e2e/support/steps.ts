/** What a person does in the app, as steps that tests share. */
import { expect } from 'vitest';

export const EMAIL = 'ada@example.org';
export const PASSWORD = 'a long enough password';

/** Screens under the top one stay in the page, so only what is visible counts. */
export const text = (scope, words) =>
  scope.getByText(words, { exact: typeof words === 'string' }).filter({ visible: true });

export const button = (scope, name) =>
  scope.getByRole('button', { name, exact: typeof name === 'string' });

/** The cards with this title, or all of them. */
export const cards = (page, title) =>
  page.getByRole('article').filter({ hasText: title, visible: true });

/** `verb` is Like, Dislike or Hide. */
export const reaction = (page, verb, title) =>
  page.getByRole('checkbox', { name: `${verb} ${title}`, exact: true }).first();

export const eventually = (read) => expect.poll(read, { timeout: 30_000 });

/** The feed's headings and card titles, from the top. */
export function feedOutline(page) {
  return page
    .getByTestId('feed')
    .evaluate((feed) =>
      [...feed.querySelectorAll('[role=heading], [aria-expanded], [aria-label^="Like "]')]
        .filter((node) => !node.closest('[role=region]'))
        .map(
          (node) =>
            node.ariaLabel?.slice('Like '.length) ??
            node.textContent.match(/Running now \(\d+\)/)?.[0] ??
            node.textContent,
        ),
    );
}

export async function browseAsGuest(page) {
  await button(page, 'Browse as guest').click();
  await text(page, 'What’s on').waitFor();
}

/** Creates an account on the sign-in page that tapping `opener` brings up. */
export async function signUp(page, { email = EMAIL, opener = button(page, 'Continue') } = {}) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), opener.click()]);
  await popup.getByLabel('Email').waitFor();
  const link = popup.getByRole('link', { name: 'Create an account' });
  if (await link.isVisible()) await link.click();
  await button(popup, 'Create account').waitFor();
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(PASSWORD);
  await Promise.all([
    popup.waitForEvent('close'),
    button(popup, 'Create account').click({ noWaitAfter: true }),
  ]);
}

export async function skipOnboarding(page) {
  for (const step of [1, 2, 3]) {
    await text(page, `Step ${step} of 3`).waitFor();
    await button(page, 'Skip').click();
  }
  await text(page, 'What’s on').waitFor();
}

/** From Welcome to the Feed as a new user. Answers a way to call the API as that user. */
export async function joinAndSkip(page, server, email = EMAIL) {
  await signUp(page, { email });
  await skipOnboarding(page);
  const { token } = await server.signIn(email);
  const api = async (method, path, body) =>
    (await server.request(method, path, { token, body })).body;
  await eventually(async () => (await api('GET', '/me')).hasPreferences).toBe(true);
  return api;
}
