import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import { createStore } from 'zustand';

import { syncEntitlement } from '~/entity/entitlement';
import { initializeApp } from '~/initializeApp';
import { createApiClient } from '~/shared/services';

import { createFakePhotoStore } from './createFakePhotoStore';
import { API_URL, createRatesResponse } from './mockServer';
import { applySeedData, type SeedData } from '../../dev/applySeedData';
import { createFakeBilling, type FakeBillingState } from '../../dev/createFakeBilling';
import { PlaceholderAd } from '../../dev/PlaceholderAd';
import { createFakeOcrEngine } from '../createFakeOcrEngine';

export interface TestServicesOptions extends SeedData {
  billing?: Partial<FakeBillingState>;
}

const DEFAULT_BILLING_STATE = {
  subscription: 'none',
  purchaseOutcome: 'purchased',
  hasPlans: true,
  storeLatencyMs: 0,
};

/** Runs `initializeApp` without React Query's garbage collection timers, which keep Jest running. */
export async function initializeTestApp(entryServices) {
  const services = await initializeApp(entryServices);
  services.queryClient.clear();
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return services;
}

/** Builds the services of an installation that has fresh TEST_RATES and has dismissed the tips. */
export async function createTestServices({ billing, ...seedData }: TestServicesOptions = {}) {
  const { Database } = await initSqlJs();
  const services = await initializeTestApp({
    database: drizzle(new Database()),
    apiClient: createApiClient(API_URL),
    billing: createFakeBilling(createStore(() => ({ ...DEFAULT_BILLING_STATE, ...billing }))),
    AdSlot: PlaceholderAd,
    ocrEngine: createFakeOcrEngine(),
    photoStore: createFakePhotoStore(),
    shareCsvFile: jest.fn(async () => {}),
    openSystemSettings: jest.fn(async () => {}),
    publishWidgetSnapshot: jest.fn(async () => {}),
  });
  applySeedData(services, {
    rates: createRatesResponse(),
    ...seedData,
    settings: { tipsSeen: true, ...seedData.settings },
  });
  await syncEntitlement(services);
  return services;
}
