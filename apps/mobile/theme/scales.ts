import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { input: 10, card: 12, button: 14, group: 16, pill: 20, sheet: 24 } as const;

export const shadow = {
  resting: '0 2px 6px rgba(0, 0, 0, 0.06)',
  raised: '0 4px 8px rgba(0, 0, 0, 0.1)',
  floating: '0 2px 4px rgba(0, 0, 0, 0.25)',
  dialog: '0 10px 20px rgba(0, 0, 0, 0.3)',
} as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '800', letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 56;
export const MAX_FONT_SCALE = 2;
/** Tablets and desktop browsers get one centered column. */
export const MAX_CONTENT_WIDTH = 640;
