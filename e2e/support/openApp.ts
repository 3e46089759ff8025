import type { Page } from '@playwright/test';

import { BACKEND_PORTS } from './ports';
import type { SeedData } from '../../dev/applySeedData';
import { DEV_SETTINGS_STORAGE_KEY, type DevSettings } from '../../dev/devSettings';

interface AppOptions extends SeedData {
  backend?: keyof typeof BACKEND_PORTS;
  devSettings?: Partial<DevSettings>;
}

/** Opens `path` as a new installation with the tips dismissed. A reload keeps the stored data. */
export async function openApp(
  page: Page,
  path: string,
  { backend = 'fake', devSettings, ...seedData }: AppOptions = {}
) {
  const state = {
    isMenuHidden: true,
    apiPort: BACKEND_PORTS[backend],
    seedData: { ...seedData, settings: { tipsSeen: true, ...seedData.settings } },
    ...devSettings,
  };
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [DEV_SETTINGS_STORAGE_KEY, JSON.stringify({ state, version: 0 })]
  );
  // Against a running dev server, an edited file must not reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto(path);
}
