const SCHEME_INDEPENDENT_COLORS = {
  highlight: '#FFD43B',
  'on-highlight': '#1F1A00',
  brand: '#0B3B2C',
  'on-brand': '#FFFFFF',
  'on-brand-secondary': '#BFDDD0',
};

const LIGHT_COLORS = {
  background: '#F4F6F4',
  surface: '#FFFFFF',
  'surface-subtle': '#E9EDEA',
  border: '#DFE5E1',
  foreground: '#0E1B16',
  'foreground-secondary': '#5A6861',
  primary: '#0A7350',
  'on-primary': '#FFFFFF',
  'primary-subtle': '#E0F3EA',
  warning: '#8A5200',
  'warning-subtle': '#FFF1D6',
  danger: '#C4302B',
  'danger-subtle': '#FDECEA',
  ...SCHEME_INDEPENDENT_COLORS,
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: ThemeColors = {
  background: '#0B100E',
  surface: '#161D1A',
  'surface-subtle': '#222B27',
  border: '#2A3430',
  foreground: '#F1F5F2',
  'foreground-secondary': '#9AA8A1',
  primary: '#4FD6A0',
  'on-primary': '#05231A',
  'primary-subtle': '#12332A',
  warning: '#FFC861',
  'warning-subtle': '#362A10',
  danger: '#FF7B72',
  'danger-subtle': '#3A1A18',
  ...SCHEME_INDEPENDENT_COLORS,
};

export const PALETTE: Record<ColorScheme, ThemeColors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Returns the CSS variables behind the Tailwind colour classes. */
export function getColorVariables(scheme: ColorScheme): Record<string, string> {
  const entries = Object.entries(PALETTE[scheme]).map(([name, hex]) => [`--color-${name}`, hex]);
  return Object.fromEntries(entries);
}
