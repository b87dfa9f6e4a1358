export const TONES = ['primary', 'neutral', 'fresh', 'expiring', 'expired'] as const;
export type Tone = (typeof TONES)[number];

/** `text` is legible on `fill` and on surfaces; `indicator` is for stripes, dots and bars only. */
type ToneColors = { text: string; fill: string; indicator: string };

export type Tint = 'rose' | 'sky' | 'mint' | 'honey' | 'lilac';

const lightColors = {
  gradientTop: '#9ADBFF',
  background: '#F3F8FD',
  surface: '#FFFFFF',
  surfaceTranslucent: '#FFFFFFBF',
  surfacePressed: '#EDF3FA',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  primary: '#0A66C2',
  onPrimary: '#FFFFFF',
  primarySoft: '#E3F1FE',
  accent: '#E8541E',
  accentStrong: '#C2410C',
  onAccent: '#FFFFFF',
  inverseSurface: '#0F172A',
  inverseText: '#F1F5F9',
  inversePrimary: '#6CB8FF',
  switchTrack: '#8494A9',
  switchThumb: '#FFFFFF',
  backdrop: '#020617',
  transparent: '#00000000',
};

export type Theme = {
  isDark: boolean;
  colors: typeof lightColors;
  tones: Record<Tone, ToneColors>;
  tints: Record<Tint, string>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; raised: string; accent: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    primary: { text: '#0A66C2', fill: '#E3F1FE', indicator: '#0A66C2' },
    neutral: { text: '#475569', fill: '#E8EEF5', indicator: '#8494A9' },
    fresh: { text: '#046C4E', fill: '#D1FAE5', indicator: '#10B981' },
    expiring: { text: '#92400E', fill: '#FEF3C7', indicator: '#F59E0B' },
    expired: { text: '#B91C1C', fill: '#FEE2E2', indicator: '#EF4444' },
  },
  tints: { rose: '#FFE8E2', sky: '#DDF1FF', mint: '#E1F6E3', honey: '#FFF1D6', lilac: '#EEE8FF' },
  shadows: {
    card: '0 3px 10px #0F172A0D',
    raised: '0 8px 22px #0F172A29',
    accent: '0 6px 16px #E8541E66',
  },
};

const DARK_TINT = '#FFFFFF14';

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    gradientTop: '#123B66',
    background: '#0B1424',
    surface: '#16233A',
    surfaceTranslucent: '#24446C',
    surfacePressed: '#1F304C',
    border: '#263752',
    borderStrong: '#3B4F70',
    text: '#F1F5F9',
    textSecondary: '#A3B3C8',
    primary: '#6CB8FF',
    onPrimary: '#06213B',
    primarySoft: '#1D3557',
    inverseSurface: '#F1F5F9',
    inverseText: '#0F172A',
    inversePrimary: '#0A66C2',
    switchTrack: '#64748B',
  },
  tones: {
    primary: { text: '#6CB8FF', fill: '#1D3557', indicator: '#6CB8FF' },
    neutral: { text: '#A3B3C8', fill: '#263752', indicator: '#64748B' },
    fresh: { text: '#6EE7B7', fill: '#0B3B2E', indicator: '#10B981' },
    expiring: { text: '#FCD34D', fill: '#46320A', indicator: '#F59E0B' },
    expired: { text: '#FCA5A5', fill: '#4C1A1F', indicator: '#EF4444' },
  },
  tints: { rose: DARK_TINT, sky: DARK_TINT, mint: DARK_TINT, honey: DARK_TINT, lilac: DARK_TINT },
  shadows: {
    card: '0 3px 10px #00000026',
    raised: '0 8px 22px #00000066',
    accent: '0 6px 16px #00000066',
  },
};

export const SPACING = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;

export const RADII = { field: 14, button: 16, card: 20, sheet: 28, full: 999 } as const;

export const SIZES = { touchTarget: 44, control: 52, row: 62, gradientHeight: 290 } as const;

export const MOTION_DURATION_MS = 180;

export const TITLE_FONT_FAMILY = 'Baloo2_700Bold';

// iOS clips the ascenders of Baloo 2 below a line height of 1.4 em. The negative margin gives the
// excess back to the layout.
function createTitleStyle(fontSize: number) {
  return {
    fontFamily: TITLE_FONT_FAMILY,
    fontSize,
    lineHeight: Math.ceil(fontSize * 1.4),
    marginVertical: -Math.round(fontSize * 0.1),
  };
}

export const TYPOGRAPHY = {
  display: createTitleStyle(40),
  largeTitle: createTitleStyle(32),
  title: createTitleStyle(22),
  heading: createTitleStyle(19),
  body: { fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  label: { fontSize: 14, lineHeight: 19 },
  labelStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 17 },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  small: { fontSize: 12, lineHeight: 16 },
  smallStrong: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
} as const;

/** Caps for `maxFontSizeMultiplier`. Titles start large, and the others share a fixed row. */
export const MAX_FONT_SCALES = {
  text: 2,
  title: 1.5,
  segment: 1.5,
  header: 1.2,
  tab: 1.2,
} as const;
