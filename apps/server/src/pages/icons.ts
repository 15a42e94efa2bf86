import { html } from './html';

const OUTLINES = {
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM6 9l6 4 6-4',
  lock: 'M7 10h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H7a2 2 0 0 1-2-2v-7a2 2 0 0 1 2-2zM8 10V7a4 4 0 0 1 8 0v3',
  date: 'M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 10h16M8 3v2M16 3v2',
  place: 'M12 21s-7-7-7-11a7 7 0 0 1 14 0c0 4-7 11-7 11zM10 10a2 2 0 1 0 4 0a2 2 0 1 0-4 0',
};

export type IconName = keyof typeof OUTLINES;

export const icon = (name: IconName) =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${OUTLINES[name]}" />
  </svg>`;

/** The ticket of the app's icon. */
export const LOGO = html`<svg viewBox="0 0 1024 1024" aria-hidden="true">
  <rect width="1024" height="1024" fill="#c86a2e" />
  <path
    transform="rotate(-18 512 512)"
    fill="#f7f0e2"
    fill-rule="evenodd"
    d="M248 328H776a48 48 0 0 1 48 48V452a60 60 0 0 0 0 120V648a48 48 0 0 1-48 48H248a48 48 0 0 1-48-48V572a60 60 0 0 0 0-120V376a48 48 0 0 1 48-48ZM452 388q22 102 124 124-102 22-124 124-22-102-124-124 102-22 124-124Z"
  />
</svg>`;
