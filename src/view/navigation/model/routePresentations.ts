import type { NativeStackNavigationOptions } from 'expo-router';

import { RADII } from '~/shared/theme';

const FULL_SCREEN_MODAL: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

function createSheetOptions(heightFraction: number): NativeStackNavigationOptions {
  return {
    presentation: 'formSheet',
    sheetAllowedDetents: [heightFraction],
    sheetCornerRadius: RADII.sheet,
    sheetGrabberVisible: true,
  };
}

/** The routes that are presented over the current screen. All others are pushed. */
export const ROUTE_PRESENTATIONS: Record<string, NativeStackNavigationOptions> = {
  'add-currency': FULL_SCREEN_MODAL,
  'currency-picker': FULL_SCREEN_MODAL,
  order: FULL_SCREEN_MODAL,
  paywall: FULL_SCREEN_MODAL,
  'photo-viewer': FULL_SCREEN_MODAL,
  'cost-breakdown': createSheetOptions(0.68),
  'currency-menu': createSheetOptions(0.52),
  'line-editor': createSheetOptions(0.62),
  'rule-editor': createSheetOptions(0.88),
};
