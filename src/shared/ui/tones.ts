import type { ColorName } from '../theme';

/** Each background of the design system, with the colour of the text and icons on it. */
export const TONES = {
  primary: { background: 'bg-primary', color: 'on-primary' },
  subtle: { background: 'bg-primary-subtle', color: 'primary' },
  neutral: { background: 'bg-surface-subtle', color: 'foreground' },
  surface: { background: 'bg-surface', color: 'foreground' },
  warning: { background: 'bg-warning-subtle', color: 'warning' },
  danger: { background: 'bg-danger-subtle', color: 'danger' },
  highlight: { background: 'bg-highlight', color: 'on-highlight' },
  transparent: { background: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { background: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
