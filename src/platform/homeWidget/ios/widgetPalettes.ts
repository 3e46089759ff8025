import { pick } from 'es-toolkit';

import { WIDGET_COLORS } from '@core/widget/layout/widgetNode';
import { PALETTE } from '~/shared/theme/palette';

import type { IosWidgetContent } from './iosWidgetProps';

const OPAQUE = '#FFFFFF';
const DIMMED = '#FFFFFFB3';
const TRANSLUCENT = '#FFFFFF26';

export const WIDGET_PALETTES: IosWidgetContent['palettes'] = {
  light: pick(PALETTE.light, WIDGET_COLORS),
  dark: pick(PALETTE.dark, WIDGET_COLORS),
  // A tinted home screen and the lock screen discard hue, so an opaque fill would hide its text.
  tinted: {
    background: TRANSLUCENT,
    surface: '#00000000',
    'surface-subtle': TRANSLUCENT,
    foreground: OPAQUE,
    'foreground-secondary': DIMMED,
    primary: OPAQUE,
    'primary-subtle': TRANSLUCENT,
    warning: OPAQUE,
    danger: OPAQUE,
    'danger-subtle': TRANSLUCENT,
  },
};
