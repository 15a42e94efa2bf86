import type { Category } from '@arts-events/domain/records';
import type { IconName } from '../Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  exhibition: 'color-palette',
  concert: 'musical-notes',
  theater: 'ticket',
  comedy: 'happy',
  film: 'film',
  talk: 'chatbubbles',
  other: 'sparkles',
};
