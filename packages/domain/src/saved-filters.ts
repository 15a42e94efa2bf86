import type { SavedFilter } from './records';
import { MAX_SAVED_FILTERS } from './schemas';

type Named = Pick<SavedFilter, 'id' | 'name'>;

/** Names are the same ignoring case and outer spaces. */
export const filterNameKey = (name: string): string => name.normalize('NFC').trim().toLowerCase();

/** Why a new or edited filter cannot be saved beside the others, or null if it can. */
export function savedFilterRefusal(filter: Named, saved: Named[]): string | null {
  const others = saved.filter(({ id }) => id !== filter.id);
  if (others.length >= MAX_SAVED_FILTERS) {
    return `The limit is ${MAX_SAVED_FILTERS} saved filters. Delete one to make room.`;
  }
  const twin = others.find(({ name }) => filterNameKey(name) === filterNameKey(filter.name));
  return twin ? `You already have a filter named “${twin.name}”.` : null;
}
