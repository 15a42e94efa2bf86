import { CATEGORY_LABELS, formatShowing } from '@arts-events/domain/display';
import type { ArtsEvent, Venue } from '@arts-events/domain/records';
import { remainingOccurrences } from '@arts-events/domain/schedule';
import { html } from './html';
import { fact, notice, openAppButtons, type Page } from './layout';

const MAX_SHOWINGS = 5;

function warningFor({ status, isSoldOut }: ArtsEvent, isOver: boolean): string | null {
  if (status === 'cancelled') return 'This event has been cancelled.';
  if (isOver) return 'This event is over.';
  if (status === 'removed') return 'The venue no longer lists this event.';
  return isSoldOut ? 'This event is sold out.' : null;
}

export function eventPage(
  event: ArtsEvent,
  venue: Venue | undefined,
  { publicUrl, now }: { publicUrl: string; now: Date },
): Page {
  const remaining = remainingOccurrences(event, now);
  const warning = warningFor(event, remaining.length === 0);
  const starts =
    remaining.length > 0 ? remaining.slice(0, MAX_SHOWINGS) : event.occurrences.slice(-1);
  const showings = starts.map((start) => formatShowing(event, start));
  if (remaining.length > MAX_SHOWINGS) showings.push(`and ${remaining.length - MAX_SHOWINGS} more`);
  const price = event.isFree ? 'Free' : event.priceText;
  // Escaping keeps a link inside its attribute, but would not stop a `javascript:` one.
  const hasWebSource = /^https?:\/\//i.test(event.sourceUrl);
  return {
    title: event.title,
    preview: {
      description: [warning, showings[0], venue?.name, price].filter(Boolean).join(' · '),
      url: `${publicUrl}/e/${event.id}`,
      image: event.imageUrl && publicUrl + event.imageUrl,
    },
    lead: event.imageUrl && html`<img class="picture" src="${event.imageUrl}" alt="" />`,
    body: [
      [CATEGORY_LABELS[event.category], price].map(
        (label) => label && html`<span class="tag">${label}</span>`,
      ),
      warning && notice(warning),
      fact(
        'date',
        showings.map((showing) => html`${showing}<br />`),
      ),
      venue &&
        fact('place', html`${venue.name}<br /><span class="muted">${venue.addressText}</span>`),
      openAppButtons(`events/${event.id}`),
      event.description && html`<p class="description">${event.description}</p>`,
      hasWebSource && html`<a class="link" href="${event.sourceUrl}">See the original listing</a>`,
    ],
  };
}
