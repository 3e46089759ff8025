import { createKeywordPattern } from '@core/text/createKeywordPattern';

import type { CountryProfile, CurrencyEvidence } from './CurrencyEvidence';
import { AFRICA_MIDDLE_EAST_PROFILES } from './data/africaMiddleEastProfiles';
import { AMERICAS_PROFILES } from './data/americasProfiles';
import { ASIA_PACIFIC_PROFILES } from './data/asiaPacificProfiles';
import { EUROPE_PROFILES } from './data/europeProfiles';
import { LANGUAGE_WORDS } from './data/languageWords';
import { TEXT_PATTERNS } from './data/textPatterns';
import { STRONG_WEIGHT, WEAK_WEIGHT } from './evidenceWeights';

export interface ContextRule extends CurrencyEvidence {
  pattern: RegExp;
}

const COUNTRY_PROFILES = {
  ...EUROPE_PROFILES,
  ...AMERICAS_PROFILES,
  ...ASIA_PACIFIC_PROFILES,
  ...AFRICA_MIDDLE_EAST_PROFILES,
};

/** Abbreviations such as "Tel.no" look like domains, so one needs `www`, `@` or `.com` before it. */
const HOST_NAME = '(?:(?:www\\.|@|//)[a-z\\d.-]{2,40}|[a-z]\\.com?)';
const SUBSCRIBER_NUMBER = '(?:[ ().-]{0,3}\\d){7}';

function createListPattern(list: string): RegExp {
  return new RegExp(createKeywordPattern(list.split(', ').filter(Boolean)), 'g');
}

function joinAlternatives(list: string): string {
  return `(?:${list.replaceAll(', ', '|').replaceAll('.', '\\.').replaceAll(' ', '\\W{0,2}')})`;
}

function createProfileRules([code, profile]: [string, CountryProfile]): ContextRule[] {
  const phoneNumber = `\\+ ?${joinAlternatives(profile.phonePrefixes)}${SUBSCRIBER_NUMBER}`;
  const domain = `${HOST_NAME}\\.${joinAlternatives(profile.domains)}(?!\\.?[a-z])`;
  return [
    { weight: STRONG_WEIGHT, pattern: new RegExp(phoneNumber) },
    { weight: STRONG_WEIGHT, pattern: new RegExp(domain) },
    { weight: STRONG_WEIGHT, pattern: createListPattern(profile.terms ?? '') },
    { weight: WEAK_WEIGHT, pattern: createListPattern(profile.locations) },
  ].map((rule) => ({ ...rule, currencyCodes: [code] }));
}

/** These match the output of `foldText`. */
export const FOLDED_TEXT_RULES: ContextRule[] = [
  ...Object.entries(COUNTRY_PROFILES).flatMap(createProfileRules),
  ...Object.entries(LANGUAGE_WORDS).map(([codes, lists]) => ({
    currencyCodes: codes.split(' '),
    weight: WEAK_WEIGHT,
    pattern: createListPattern(lists.join(', ')),
  })),
];

export const CASE_SENSITIVE_RULES: ContextRule[] = TEXT_PATTERNS.flatMap(({ weight, tables }) =>
  tables
    .flatMap((table) => Object.entries(table))
    .map(([codes, pattern]) => ({ currencyCodes: codes.split(' '), weight, pattern }))
);
