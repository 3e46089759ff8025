/** The request header that selects the fake server's scenario. Without it, `valid` applies. */
export const FAKE_SCENARIO_HEADER = 'x-fake-scenario';

export const FAKE_SCENARIOS = [
  'valid',
  'malformed',
  'malformedOnce',
  'dailyLimit',
  'noPrices',
  'serverError',
  'slow',
  'unknownCurrency',
  'totalsMismatch',
] as const;

export type FakeScenario = (typeof FAKE_SCENARIOS)[number];
