import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;

/** Colours that are the same in both schemes. */
export const BRAND_COLORS = { white: '#ffffff', seal: '#f6cf7a', ink: '#3d1fa3', live: '#4ade9f' };

export type ColorName = keyof typeof palettes.light | keyof typeof BRAND_COLORS;
export type Colors = Record<ColorName, string>;

export const SCHEME_COLORS: Record<ColorScheme, Colors> = {
  light: { ...palettes.light, ...BRAND_COLORS },
  dark: { ...palettes.dark, ...BRAND_COLORS },
};

export type Gradient = readonly [string, string, ...string[]];

export const BRAND_GRADIENT: Gradient = ['#150d3b', '#3d1fa3', '#6a45dd'];

/** One gradient per profile, selected by `Profile.colorIndex`. */
export const CARD_GRADIENTS: readonly Gradient[] = [
  BRAND_GRADIENT,
  ['#06252b', '#0b5560', '#12807f'],
  ['#2a0f26', '#6b1f4f', '#a83a6c'],
];

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'muted';

export const TONE_BACKGROUND_CLASSES: Record<Tone, string> = {
  primary: 'bg-primary-soft',
  success: 'bg-success-soft',
  warning: 'bg-warning-soft',
  danger: 'bg-danger-soft',
  muted: 'bg-fill',
};

/** Result bands, dark enough for white text. */
export const TONE_GRADIENTS: Record<Tone, Gradient> = {
  primary: ['#3d1fa3', '#5b34d6'],
  success: ['#065f46', '#047857'],
  warning: ['#713f08', '#92500a'],
  danger: ['#8f1620', '#c21f2b'],
  muted: ['#2c3549', '#4a556b'],
};
