import { delay } from 'es-toolkit';

import type { Feature } from '@core/featureLimits';
import { useServices } from '~/shared/services';

import { hasAccess } from './hasAccess';
import { paywall } from './paywall';

/** iOS cannot present the camera or the photo library until the Paywall's dismissal has ended. */
const MODAL_DISMISSAL_MS = 500;

/** Returns the only feature gate. It opens the Paywall when needed and resolves once that closes. */
export function useRequestAccess(): (feature: Feature) => Promise<boolean> {
  const { database } = useServices();

  return async function requestAccess(feature) {
    if (hasAccess(database, feature)) return true;

    await paywall.openModal(feature);
    if (!hasAccess(database, feature)) return false;

    await delay(MODAL_DISMISSAL_MS);
    return true;
  };
}
