import { initializeI18n } from '~/shared/i18n';
import type { AppServices, GetServices } from '~/shared/services';

/**
 * Returns a getter that runs `createServices` once for the screens, the background task and the
 * widget handlers. After a failure, the next call runs it again.
 */
export function createServicesGetter(createServices: GetServices): GetServices {
  let servicesPromise: Promise<AppServices> | undefined;

  return function getServices() {
    // i18n comes first because the screen that reports a failed start needs it.
    servicesPromise ??= initializeI18n()
      .then(createServices)
      .catch((error: unknown) => {
        servicesPromise = undefined;
        throw error;
      });
    return servicesPromise;
  };
}
