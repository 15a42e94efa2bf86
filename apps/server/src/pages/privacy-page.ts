import type { Settings } from '../settings';
import { html } from './html';
import { APP_NAME, type Page } from './layout';

const list = (...items: (string | null)[]) =>
  html`<ul>
    ${items.map((item) => item && html`<li>${item}</li>`)}
  </ul>`;

/** Mentions a mail or tile server only where the operator has set one. */
export function privacyPage({ smtpUrl, tileUrl }: Pick<Settings, 'smtpUrl' | 'tileUrl'>): Page {
  return {
    title: 'Privacy',
    body: html`
      <p>${APP_NAME} is free. It has no ads, analytics or cookies, and your data is never sold.</p>
      <h2>What we store</h2>
      <p>Nothing about a guest. With an account:</p>
      ${list(
        'Your email address, a one-way hash of your password, and when you signed up, signed in and, to within a week, last used the app.',
        'Your likes, dislikes and hidden events, the categories and places you chose, your taste description and your saved filters.',
        'Which events you added to a calendar, with an id for that device and entry. Nothing else in your calendar reaches us.',
        'Your alert settings, a token for each device that gets alerts, the events that matched you strongly, and the alerts we sent.',
        'The invites you made, and which invite you joined by.',
      )}
      <p>
        Your location never reaches us. To slow password guessing, we count recent requests by
        network address, in memory, and recent tries by a hash of the email typed and of that
        address, for about an hour at most.
      </p>
      <h2>Who sees it</h2>
      ${list(
        'Whoever runs this server can read its database.',
        'Everyone’s likes and dislikes are added up by genre, performer, venue and the like. Those totals help rank events and are sent to every copy of the app, with no names.',
        'Someone who invited you sees how many friends joined, but not who.',
        'On a phone, the map comes from Apple or Google. They see your network address and the part of the map you look at, which may be where you are.',
        tileUrl && 'In a browser, the map’s pictures come from a tile server, which sees the same.',
        smtpUrl && 'If you ask to reset your password, the email passes through our mail server.',
        'A venue’s website sees your visit if you open its link.',
      )}
      <h2>Deleting your data</h2>
      <p>
        In the app, open You, then Account, then Delete my data. You are signed out everywhere at
        once, and your account and everything stored with it are erased, usually within minutes and
        always within 30 days. A backup made earlier keeps its copy until the backup is discarded.
        Entries in your own calendar stay.
      </p>
    `,
  };
}
