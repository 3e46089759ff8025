/** The currencies that travellers meet most, most common first. */
export const POPULAR_CURRENCY_CODES = [
  'USD',
  'EUR',
  'GBP',
  'JPY',
  'CHF',
  'CAD',
  'AUD',
  'CNY',
  'MXN',
  'THB',
];
