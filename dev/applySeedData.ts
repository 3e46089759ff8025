import Big from 'big.js';
import { sql } from 'drizzle-orm';

import type { RatesResponse } from '@core/api/rates';
import { saveConvertInput } from '~/entity/convertInput';
import { updateFavorites } from '~/entity/currency';
import { saveCustomRule } from '~/entity/customRule';
import { updateUsage } from '~/entity/entitlement';
import { saveRateSnapshot } from '~/entity/rate';
import { updateSettings } from '~/entity/settings';
import type { StorageServices } from '~/shared/services';

interface SeedRule {
  from: string;
  to: string;
  name?: string;
  fixedRate?: string;
  isFixedRateInverted?: boolean;
  feePct?: string;
  flatFee?: string;
  isActive?: boolean;
}

/** The stored state that a test or a screenshot starts from, as JSON. */
export interface SeedData {
  settings?: Parameters<typeof updateSettings>[1];
  usage?: Parameters<typeof updateUsage>[1];
  favorites?: string[];
  /** Stored as if it had been downloaded at its `fetchedAt`. */
  rates?: RatesResponse;
  convertInput?: { currencyCode: string; amount: string };
  rules?: SeedRule[];
  sqlStatements?: string[];
}

function saveSeedRule(
  services: StorageServices,
  { fixedRate, feePct = '0', flatFee = '0', ...rule }: SeedRule
): void {
  saveCustomRule(services, {
    name: null,
    isFixedRateInverted: false,
    isActive: true,
    ...rule,
    fixedRate: fixedRate ? new Big(fixedRate) : null,
    feePct: new Big(feePct),
    flatFee: new Big(flatFee),
  });
}

export function applySeedData(services: StorageServices, seedData: SeedData): void {
  const {
    settings,
    usage,
    favorites,
    rates,
    convertInput,
    rules = [],
    sqlStatements = [],
  } = seedData;
  if (settings) updateSettings(services, settings);
  if (usage) updateUsage(services, usage);
  if (favorites) updateFavorites(services, () => favorites);
  if (rates) saveRateSnapshot(services, { ...rates, receivedAt: new Date(rates.fetchedAt) });
  if (convertInput)
    saveConvertInput(services, { ...convertInput, amount: new Big(convertInput.amount) });
  for (const rule of rules) saveSeedRule(services, rule);
  for (const statement of sqlStatements) services.database.run(sql.raw(statement));
}
