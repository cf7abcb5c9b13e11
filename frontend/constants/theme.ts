import type { TextStyle } from 'react-native';

export const palette = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  recessed: '#F1F5F9',
  hairline: '#E2E8F0',
  fieldBorder: '#64748B',
  backdrop: 'rgba(15,23,42,0.55)',
  ink: '#1E293B',
  supporting: '#475569',
  onDark: '#FFFFFF',
  onDarkSoft: 'rgba(255,255,255,0.85)',
  onDarkFaint: 'rgba(255,255,255,0.08)',
  deepTeal: '#0B5C56',
  brandWash: 'rgba(15,118,110,0.1)',
  // These two fail contrast, so they only decorate.
  brightTeal: '#14B8A6',
  grip: '#94A3B8',
} as const;

/** `dark` is for text, icons and fills under white text, and `tint` goes behind it. */
export const tones = {
  brand: { dark: '#0F766E', tint: '#CCFBF1' },
  current: { dark: '#C2410C', tint: '#FFF7ED' },
  done: { dark: '#047857', tint: '#DCFCE7' },
  caution: { dark: '#92400E', tint: '#FEF3C7' },
  failed: { dark: '#B91C1C', tint: '#FEE2E2' },
  notice: { dark: '#1D4ED8', tint: '#DBEAFE' },
  quiet: { dark: '#475569', tint: '#E2E8F0' },
} as const;
export type Tone = keyof typeof tones;

export const mapColors = {
  land: '#EEF2F6',
  water: '#A9CFF2',
  major: '#FDE9B8',
  minor: '#FFFFFF',
  service: '#FAFCFD',
  casing: '#D3DBE5',
  territoryFill: 'rgba(15,118,110,0.15)',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { sm: 6, md: 10, lg: 16, xl: 24, round: 999 } as const;
export const TOUCH_TARGET = 44;

export const depth = {
  resting: '0 4px 8px rgba(0,0,0,0.08)',
  lifted: '0 6px 12px rgba(0,0,0,0.12)',
  sheet: '0 -4px 12px rgba(0,0,0,0.1)',
  pin: '0 2px 6px rgba(0,0,0,0.2)',
} as const;

/** The system font, for the browser's own elements. */
export const BROWSER_FONT =
  '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Arial, sans-serif';

export const typeScale = {
  hero: { fontSize: 32, fontWeight: '800' },
  title: { fontSize: 24, fontWeight: '800' },
  heading: { fontSize: 20, fontWeight: '800' },
  subheading: { fontSize: 17, fontWeight: '800' },
  name: { fontSize: 15, fontWeight: '800' },
  button: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '400' },
  label: { fontSize: 13, fontWeight: '600' },
  note: { fontSize: 13, fontWeight: '400', color: palette.supporting },
  tag: { fontSize: 12, fontWeight: '700' },
  caption: { fontSize: 12, fontWeight: '400', color: palette.supporting },
} as const satisfies Record<string, TextStyle>;
