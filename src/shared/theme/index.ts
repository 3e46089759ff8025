export { ColorSchemeScope, useThemeColors } from './ColorSchemeScope';
export { TRANSITION } from './motion';
export { PALETTE, type ColorName, type ColorScheme } from './palette';
export { RADII, SCREEN_MARGIN } from './spacing';
export { TYPOGRAPHY, type TextVariant } from './typography';
