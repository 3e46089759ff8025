/** A pegged currency repeats the daily returns of its anchor, so their pair stays flat. */
export const PEGGED_CODES_BY_ANCHOR: Record<string, string[]> = {
  USD: [
    ...['AED', 'BHD', 'IQD', 'JOD', 'OMR', 'QAR', 'SAR'],
    ...['AWG', 'BBD', 'BMD', 'BSD', 'BZD', 'CUP', 'KYD', 'PAB', 'SVC', 'XCD', 'XCG'],
    ...['AZN', 'DJF', 'ERN', 'HKD', 'KPW', 'MOP', 'MVR', 'TMT'],
  ],
  EUR: ['BAM', 'CVE', 'DKK', 'KMF', 'STN', 'XAF', 'XOF', 'XPF'],
  GBP: ['FKP', 'GGP', 'GIP', 'IMP', 'JEP', 'SHP'],
  CNY: ['CNH'],
  INR: ['BTN', 'NPR'],
  SGD: ['BND'],
  ZAR: ['LSL', 'NAD', 'SZL'],
};

/** The mean yearly change in the logarithm of a USD rate. Positive is a depreciating currency. */
export const ANNUAL_DRIFTS: Record<string, number> = {
  ARS: 0.55,
  EGP: 0.24,
  NGN: 0.24,
  TRY: 0.3,
  VES: 1,
  XAG: -0.18,
  XAU: -0.17,
};
