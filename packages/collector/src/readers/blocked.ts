import type { Page } from './page';

const REFUSAL =
  /^(just a moment|attention required|access (to this page has been )?denied|(error )?40[13]\b|forbidden$|unauthorized$|pardon our interruption|are you a (robot|human)\??$|(human|bot) verification|robot challenge|checking your browser|one moment, please|request (rejected|unsuccessful|blocked)|(429 )?too many requests|security check(point)?$|vercel security|sucuri website firewall|you are being redirected|error: the request could not)/i;
const CHALLENGE =
  '#challenge-form, #cf-error-details, #px-captcha, meta[content*="/sgcaptcha"], iframe[src*="captcha-delivery.com"], iframe[src*="_Incapsula_Resource"]';
const NOT_FOUND = /^(error )?404\b|^(page )?not found\s*($|[|–—-])/i;

const titleOf = ({ $ }: Page) => ($('head > title').text() || $('h1').first().text()).trim();

/** What a challenge or refusal page calls itself. A captcha script alone is no sign of one. */
export function refusalOf(page: Page): string | null {
  const title = titleOf(page);
  return REFUSAL.test(title) || page.$(CHALLENGE).length ? title || 'a challenge' : null;
}

export const isNotFound = (page: Page): boolean => NOT_FOUND.test(titleOf(page));
