/** Reanimated's `withTiming` skips the animation when the system's Reduce Motion is on. */
export const TRANSITION = { duration: 180 };
