import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SeedData } from './applySeedData';
import type { FakeScenario } from './backend/fakeScenarios';
import type { FakeBillingState } from './createFakeBilling';

export const DEV_SETTINGS_STORAGE_KEY = 'pennyglass.devSettings';

export interface DevSettings extends FakeBillingState {
  scenario: FakeScenario;
  isMenuHidden: boolean;
  /** Overrides the backend's port. */
  apiPort?: number;
  /** Written to the database at the next start. */
  seedData?: SeedData;
}

const DEFAULT_DEV_SETTINGS: DevSettings = {
  subscription: 'none',
  purchaseOutcome: 'purchased',
  hasPlans: true,
  storeLatencyMs: 400,
  scenario: 'valid',
  isMenuHidden: false,
};

/** In a browser the values persist in localStorage, where end-to-end tests also seed them. */
export const useDevSettings = create(
  persist(() => DEFAULT_DEV_SETTINGS, {
    name: DEV_SETTINGS_STORAGE_KEY,
    // On a phone this getter throws, which tells zustand to keep the values in memory only.
    storage: createJSONStorage(() => localStorage),
  })
);
