export type ColorScheme = 'dark' | 'light';

const DARK_COLORS = {
  background: '#0D0C1A',
  surface: '#1A1830',
  surfaceRaised: '#292646',
  /** The chosen option on a `surfaceRaised` track. */
  surfaceSelected: '#494378',
  border: '#2E2B4D',
  /** Tracks of sliders and switches, and inactive chart bars. */
  track: '#443F6B',
  textPrimary: '#F5F3FF',
  textSecondary: '#A6A2C6',
  accent: '#FFC53D',
  onAccent: '#1B1400',
  accentText: '#FFC53D',
  /** The filled part of a `track`. */
  accentFill: '#FFC53D',
  accentSurface: '#3B3030',
  iconTile: '#292646',
  success: '#4ADE9B',
  error: '#FF8585',
  errorSurface: '#3A2136',
  destructive: '#C92F3D',
  onDestructive: '#FFFFFF',
  /** Swipe actions, with `onDestructive` on them. */
  neutralAction: '#56527A',
  infoAction: '#2F66C8',
  favorite: '#FF5D5D',
  thumb: '#FFFFFF',
} as const;

export type ColorName = keyof typeof DARK_COLORS;

export type Colors = Readonly<Record<ColorName, `#${string}`>>;

const LIGHT_COLORS: Colors = {
  ...DARK_COLORS,
  background: '#F5F3FA',
  surface: '#FFFFFF',
  surfaceRaised: '#EAE7F4',
  surfaceSelected: '#FFFFFF',
  border: '#E2DEEF',
  track: '#CBC6E0',
  textPrimary: '#17152B',
  textSecondary: '#625E80',
  accentText: '#855A00',
  accentFill: '#C77F00',
  accentSurface: '#FFF1CC',
  iconTile: '#FFF1CC',
  success: '#0B7548',
  error: '#C22836',
  errorSurface: '#FDECEE',
  favorite: '#E5383B',
};

export const COLORS: Readonly<Record<ColorScheme, Colors>> = {
  dark: DARK_COLORS,
  light: LIGHT_COLORS,
};

/** Colours of the 3D scene's surroundings, which are dark in both schemes. */
export const STAGE_COLORS = {
  center: '#2F2862',
  edge: '#16132F',
  /** Background of a control that is drawn over the scene. */
  control: '#34304FCC',
  scrim: '#05040D',
} as const;
