import type { Choices } from '@arts-events/domain/records';
import { selectPreferences } from './account';
import { enqueue } from './queue';
import type { AppThunk } from './store';

export type VenueStance = 'follow' | 'avoid' | null;

/** The list with these items in it, or without them. */
export function withItems<Item>(list: Item[], items: Item[], isIn: boolean): Item[] {
  const rest = list.filter((item) => !items.includes(item));
  return isIn ? [...rest, ...items] : rest;
}

export function stanceOn(choices: Choices, venueId: string): VenueStance {
  if (choices.followedVenueIds.includes(venueId)) return 'follow';
  return choices.avoidedVenueIds.includes(venueId) ? 'avoid' : null;
}

/** Following and avoiding exclude each other. */
export const withStance = (choices: Choices, venueId: string, stance: VenueStance): Choices => ({
  ...choices,
  followedVenueIds: withItems(choices.followedVenueIds, [venueId], stance === 'follow'),
  avoidedVenueIds: withItems(choices.avoidedVenueIds, [venueId], stance === 'avoid'),
});

export const saveChoices =
  (change: (choices: Choices) => Choices): AppThunk =>
  (dispatch, getState) => {
    const { categories, neighborhoodIds, followedVenueIds, avoidedVenueIds } = change(
      selectPreferences(getState()),
    );
    const choices = { categories, neighborhoodIds, followedVenueIds, avoidedVenueIds };
    dispatch(enqueue({ type: 'saveChoices', choices }));
  };
