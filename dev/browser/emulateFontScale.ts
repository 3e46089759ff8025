import { Dimensions } from 'react-native';

/**
 * A browser has no system text size. After each resize, the window's `fontScale` is read from the
 * CSS variable `--font-scale`, which the screenshots set.
 */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', (dimensions) => {
    const fontScale = getComputedStyle(document.body).getPropertyValue('--font-scale');
    dimensions.window.fontScale = Number(fontScale || 1);
  });
}
