import { html } from './html';
import { APP_NAME, notice, openAppButtons, type Page } from './layout';

const SUMMARY =
  'Exhibitions, concerts, plays, comedy, film and talks across DC, Northern Virginia and suburban Maryland, ranked by your taste. Free, with no ads.';

export function invitePage(token: string, isOpen: boolean): Page {
  return {
    title: `You’re invited to ${APP_NAME}`,
    preview: { description: SUMMARY },
    body: [
      html`<p>${SUMMARY}</p>`,
      !isOpen && notice('This invite has expired, but you can still create an account.'),
      openAppButtons(`invite/${encodeURIComponent(token)}`),
    ],
  };
}
