/** One finding in a photo's text. It adds `weight` to the score of each of its currencies. */
export interface CurrencyEvidence {
  currencyCodes: readonly string[];
  weight: number;
}

/** What shops print in the countries of one currency. Each string is a comma-separated list. */
export interface CountryProfile {
  phonePrefixes: string;
  domains: string;
  /** Tax terms, company forms and payment systems that exist only there. */
  terms?: string;
  /** Names of the country and its cities. They are weak evidence, since dishes carry them too. */
  locations: string;
}
