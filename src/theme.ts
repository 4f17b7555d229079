import type { TextStyle } from 'react-native';

export const colors = {
  background: '#1a1a1a',
  sheet: '#1f1f1f',
  surface: '#2a2a2a',
  surfaceRaised: '#333333',
  border: '#444444',
  textPrimary: '#ffffff',
  textMuted: '#a8a8a8',
  textDisabled: '#858585',
  textOnFill: '#121212',
  accent: '#81b0ff',
  positive: '#5cc861',
  outgoing: '#ffa726',
  warning: '#ffa726',
  danger: '#ff6b6b',
  premium: '#ffd54f',
  violet: '#b69cff',
  teal: '#4dd0c4',
  pink: '#ff9ecb',
  lime: '#c5e063',
  sky: '#7fdcff',
  sand: '#d9b99b',
  black: '#000000',
  white: '#ffffff',
  scrim: '#000000a6',
  pressedOverlay: '#ffffff12',
  transparent: '#00000000',
} as const;

export type ColorName = keyof typeof colors;

/** Returns an opaque theme colour at `opacity` (0 to 1). The default is the badge tint. */
export function getTint(color: ColorName, opacity = 0.15): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colors[color] + alpha.padStart(2, '0');
}

/** Gradient stops, text colour and watermark opacity of each payment card design. */
export const cardPalettes = {
  virtual: {
    stops: ['#b0ccff', '#76a3f7', '#7078ee'],
    text: '#0b1533',
    markOpacity: 0.22,
  },
  physical: {
    stops: ['#585b63', '#34363c', '#212226'],
    text: '#ffffff',
    markOpacity: 0.1,
  },
  frozen: {
    stops: ['#eef7ff', '#c3dcee', '#9dbcd6'],
    text: '#14304a',
    markOpacity: 0.45,
  },
  inactive: {
    stops: ['#3a3a3a', '#2e2e2e', '#262626'],
    text: '#b8b8b8',
    markOpacity: 0.05,
  },
} as const;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = {
  panel: 20,
  control: 12,
  segment: 8,
  round: 999,
} as const;

export const sizes = { touchTarget: 44, control: 54, header: 52 } as const;

/** Below these window sizes, screens use smaller artwork and tighter layouts. */
export const COMPACT_WINDOW_HEIGHT = 680;
export const COMPACT_WINDOW_WIDTH = 360;

export const durationsMs = { short: 150, medium: 240, long: 600 } as const;

export const typography = {
  entry: {
    fontSize: 60,
    lineHeight: 72,
    fontWeight: '700',
    letterSpacing: -1.5,
    fontVariant: ['tabular-nums'],
  },
  balance: {
    fontSize: 48,
    lineHeight: 58,
    fontWeight: '700',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  amount: {
    fontSize: 44,
    lineHeight: 52,
    fontWeight: '700',
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  display: {
    fontSize: 32,
    lineHeight: 38,
    fontWeight: '700',
    letterSpacing: -0.6,
  },
  title: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '700',
    letterSpacing: -0.4,
  },
  subtitle: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
