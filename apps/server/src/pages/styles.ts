import { html } from './html';

export const STYLES = html`<style>
  :root {
    color-scheme: light dark;
    --page: #f7f0e2;
    --card: #fff;
    --text: #311c0c;
    --muted: #666;
    --accent: #a55726;
    --on-accent: #fff;
    --tint: #f8ebe3;
    --outline: #958978;
    --danger: #d22b1a;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #1c1c1c;
      --card: #2c2c2c;
      --text: #f7f0e2;
      --muted: #ccc;
      --accent: #ff8c42;
      --on-accent: #1c1c1c;
      --tint: #3d2f25;
      --danger: #ff8a80;
    }
  }
  * {
    box-sizing: border-box;
  }
  body {
    margin: 0 auto;
    padding: 24px 16px;
    max-width: 28rem;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.45 system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  header {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 12px;
    margin-bottom: 20px;
    font-size: 1.5rem;
    font-weight: 800;
  }
  header svg {
    flex: none;
    width: 44px;
    height: 44px;
    border-radius: 12px;
  }
  main {
    padding: 24px 20px;
    border-radius: 20px;
    background: var(--card);
    box-shadow: 0 4px 8px rgb(0 0 0 / 10%);
  }
  main > :last-child {
    margin-bottom: 0;
  }
  footer {
    margin-top: 8px;
    color: var(--muted);
    font-size: 0.875rem;
    text-align: center;
  }
  h1 {
    margin: 0 0 8px;
    font-size: 1.5rem;
    line-height: 1.2;
  }
  h2 {
    margin: 24px 0 8px;
    font-size: 1.125rem;
  }
  p,
  ul {
    margin: 0 0 12px;
  }
  ul {
    padding-left: 20px;
  }
  li + li {
    margin-top: 8px;
  }
  a {
    color: var(--accent);
    font-weight: 600;
  }
  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
  label {
    display: block;
    margin: 16px 0 4px;
    font-weight: 600;
  }
  input {
    width: 100%;
    min-height: 48px;
    padding: 0 12px 0 44px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--page);
    color: inherit;
    font: inherit;
  }
  input[aria-invalid='true'] {
    border-color: var(--danger);
  }
  .icon {
    flex: none;
    width: 22px;
    height: 22px;
    fill: none;
    stroke: var(--accent);
    stroke-width: 1.7;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .field {
    position: relative;
  }
  .field .icon {
    position: absolute;
    top: calc(50% - 11px);
    left: 12px;
    pointer-events: none;
  }
  .hint {
    margin: 4px 0 0;
    color: var(--muted);
    font-size: 0.875rem;
  }
  .error {
    color: var(--danger);
    font-weight: 600;
  }
  .muted {
    color: var(--muted);
  }
  .notice {
    padding: 12px;
    border-radius: 12px;
    background: var(--tint);
  }
  .button {
    display: block;
    width: 100%;
    margin: 20px 0 12px;
    padding: 12px;
    border: 2px solid var(--accent);
    border-radius: 14px;
    background: var(--accent);
    color: var(--on-accent);
    font: inherit;
    font-weight: 800;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }
  .button.outlined {
    margin-top: 0;
    background: none;
    color: var(--accent);
  }
  .button:active,
  .link:active {
    opacity: 0.7;
  }
  .link {
    display: block;
    padding: 12px 0;
    text-align: center;
  }
  .picture {
    display: block;
    width: calc(100% + 40px);
    height: 220px;
    margin: -24px -20px 20px;
    border-radius: 20px 20px 0 0;
    object-fit: cover;
  }
  .tag {
    display: inline-block;
    margin: 0 8px 12px 0;
    padding: 4px 12px;
    border-radius: 10px;
    background: var(--tint);
    color: var(--accent);
    font-size: 0.875rem;
    font-weight: 600;
  }
  .fact {
    display: flex;
    gap: 12px;
  }
  .description {
    margin-top: 20px;
    white-space: pre-line;
  }
</style>`;
