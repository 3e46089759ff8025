import type { View } from 'react-native';

import type { TipId } from './tips';

export interface TipTargetOptions {
  cornerRadius: number;
  scrollIntoView?(): void;
}

/** The mounted control of each tip. */
export const tipTargets = new Map<TipId, TipTargetOptions & { view: View }>();
