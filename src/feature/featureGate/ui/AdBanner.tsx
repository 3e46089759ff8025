import type { ReactNode } from 'react';

import { useServices, type AdSlotProps } from '~/shared/services';

import { useIsUnlocked } from '../model/useIsUnlocked';

/** Shows the ad slot to free users. */
export function AdBanner({ placement }: AdSlotProps): ReactNode {
  const { AdSlot } = useServices();
  return useIsUnlocked('adFree') ? null : <AdSlot placement={placement} />;
}
