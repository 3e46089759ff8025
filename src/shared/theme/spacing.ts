/** The `px-4` class as a number, for style props such as FlashList's `contentContainerStyle`. */
export const SCREEN_MARGIN = 16;

export const RADII = { button: 16, card: 20, sheet: 28 };
