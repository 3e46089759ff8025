import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TipId } from '../model/tips';
import { tipTargets, type TipTargetOptions } from '../model/tipTargets';

interface TipTargetProps extends TipTargetOptions {
  /** Without it no tip points at `children`, as for all items of a list but one. */
  tipId?: TipId;
  className?: string;
  children: ReactNode;
}

/** Marks `children` as the control that a first-run tip points at. */
export function TipTarget({ tipId, className, children, ...options }: TipTargetProps): ReactNode {
  function registerView(view: View | null): void {
    if (!tipId) return;
    if (view) tipTargets.set(tipId, { view, ...options });
    else tipTargets.delete(tipId);
  }

  return (
    <View ref={registerView} collapsable={false} className={className}>
      {children}
    </View>
  );
}
