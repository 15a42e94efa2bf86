import type { Category } from '@arts-events/domain/records';

export type Scheme = 'light' | 'dark';

const light = {
  page: '#F7F0E2',
  card: '#FFFFFF',
  text: '#311C0C',
  muted: '#666666',
  placeholder: '#776C5D',
  accent: '#A55726',
  onAccent: '#FFFFFF',
  accentTint: '#F8EBE3',
  /** Too light for small text: for icons and shapes only. */
  decoration: '#C86A2E',
  divider: '#E0D7C7',
  outline: '#958978',
  success: '#367C39',
  danger: '#D22B1A',
  dangerTint: '#FFF4F2',
  link: '#006ADD',
  inverse: '#311C0C',
  onInverse: '#F7F0E2',
  accentOnInverse: '#FFB07A',
  backdrop: 'rgba(20, 12, 4, 0.55)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#1C1C1C',
  card: '#2C2C2C',
  text: '#F7F0E2',
  muted: '#CCCCCC',
  placeholder: '#A8A092',
  accent: '#FF8C42',
  onAccent: '#1C1C1C',
  accentTint: '#43301F',
  decoration: '#FF8C42',
  divider: '#474747',
  outline: '#8A8378',
  success: '#7CCB80',
  danger: '#FF8F82',
  dangerTint: '#432522',
  link: '#7DB8FF',
  inverse: '#F7F0E2',
  onInverse: '#311C0C',
  accentOnInverse: '#A55726',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };

/** `ink` is readable as text on its `tint` and on a card. */
export type CategoryColors = Record<Category, { tint: string; ink: string }>;

export const CATEGORY_COLORS: Record<Scheme, CategoryColors> = {
  light: {
    exhibition: { tint: '#DDEBE4', ink: '#25604B' },
    concert: { tint: '#FAE3D0', ink: '#92481A' },
    theater: { tint: '#F6DDE0', ink: '#962D42' },
    comedy: { tint: '#F9ECC3', ink: '#755700' },
    film: { tint: '#DFE5F3', ink: '#344C86' },
    talk: { tint: '#EADFF0', ink: '#68407F' },
    other: { tint: '#ECE6DA', ink: '#5F5343' },
  },
  dark: {
    exhibition: { tint: '#233D34', ink: '#93D6BB' },
    concert: { tint: '#4A2F1C', ink: '#FFB583' },
    theater: { tint: '#4A272E', ink: '#F7A9B7' },
    comedy: { tint: '#433917', ink: '#EFD073' },
    film: { tint: '#28324C', ink: '#ADC2F5' },
    talk: { tint: '#3B2C46', ink: '#D6B4EA' },
    other: { tint: '#3C3831', ink: '#D6CBB8' },
  },
};
