import type { Preferences } from '@arts-events/domain/records';
import { indexPerformers, parseTaste } from '@arts-events/domain/taste/parse';
import type { Term } from '@arts-events/domain/terms';
import { derivedOnce } from '../catalog/derived';
import type { CatalogSnapshot } from '../catalog/snapshot';
import type { Context } from '../context';
import { withLease } from '../jobs/lease';
import type { Job } from '../jobs/scheduler';
import { changePreferences, readPendingUserIds, readPreferences } from '../preferences/queries';

export const CHIP_LISTS = ['boosts', 'blocks'] as const;
const FIELD_OF_LIST = { boosts: 'parsedBoosts', blocks: 'parsedBlocks' } as const;

/** Past events count too: someone who played last month may be back. */
const performersIn = derivedOnce((snapshot: CatalogSnapshot) =>
  indexPerformers(new Set(snapshot.eventsFrom('').flatMap(({ performers }) => performers))),
);

/** Marks the text as pending and starts on it at once. The old tags apply until it is read. */
export async function saveTasteText(
  context: Context,
  userId: string,
  text: string,
): Promise<Preferences> {
  const preferences = await changePreferences(context, userId, ({ tasteText, removedTerms }) => ({
    tasteText: text,
    parseStatus: 'pending',
    removedTerms: text.trim() === tasteText.trim() ? removedTerms : [],
  }));
  void context.tasks.start('taste', () => parsePendingText(context, userId));
  return preferences;
}

export function removeChip(
  context: Context,
  userId: string,
  list: (typeof CHIP_LISTS)[number],
  term: Term,
): Promise<Preferences> {
  const field = FIELD_OF_LIST[list];
  return changePreferences(context, userId, (stored) =>
    stored[field].includes(term)
      ? {
          [field]: stored[field].filter((one) => one !== term),
          removedTerms: [...stored.removedTerms, term],
        }
      : null,
  );
}

async function parseText(context: Context, { userId, tasteText }: Preferences) {
  const { status, boosts, blocks } = parseTaste(
    tasteText,
    performersIn(await context.catalog.current()),
  );
  return changePreferences(context, userId, (stored) => {
    if (stored.tasteText !== tasteText) return null;
    if (status === 'failed') return { parseStatus: status };
    const kept = (terms: Term[]) => terms.filter((term) => !stored.removedTerms.includes(term));
    return { parseStatus: status, parsedBoosts: kept(boosts), parsedBlocks: kept(blocks) };
  });
}

async function parsePendingText(context: Context, userId: string): Promise<void> {
  const parseIfPending = async () => {
    const preferences = await readPreferences(context.db, userId);
    if (preferences.parseStatus !== 'pending') return false;
    await parseText(context, preferences);
    return true;
  };
  // A text saved meanwhile found the lease taken, so whoever held it looks again.
  while (await withLease(context, `taste:${userId}`, parseIfPending));
}

/** Picks up the texts that a stopped process left pending. */
export const tasteJob: Job = {
  name: 'taste',
  schedule: '*/10 * * * * *',
  async run(context) {
    for (const userId of await readPendingUserIds(context.db)) {
      await context.tasks.start('taste', () => parsePendingText(context, userId));
    }
  },
};
