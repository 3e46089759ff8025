import { updateFavorites } from '~/entity/currency';
import { updateSettings } from '~/entity/settings';
import type { StorageServices } from '~/shared/services';

/** Sets the home currency and adds it to the favourites, so that Convert shows it. */
export function changeHomeCurrency(services: StorageServices, homeCurrency: string): void {
  updateSettings(services, { homeCurrency, livePair: null });
  updateFavorites(services, (codes) =>
    codes.includes(homeCurrency) ? codes : [homeCurrency, ...codes]
  );
}
