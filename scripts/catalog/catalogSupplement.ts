import type { AppLanguage } from '@core/languages';

/** Quoted currencies that CLDR does not list as legal tender, with their regions. */
export const EXTRA_CURRENCY_REGIONS: Record<string, string[]> = {
  CNH: [],
  GGP: ['GG'],
  IMP: ['IM'],
  JEP: ['JE'],
  SVC: [],
  XAG: [],
  XAU: [],
  XDR: [],
  XPD: [],
  XPT: [],
};

/** Flags that differ from that of the currency's most populous region. */
export const FLAG_REGION_OVERRIDES: Record<string, string> = { CNH: 'CN', EUR: 'EU', SVC: 'SV' };

/** Names that CLDR lacks. */
export const EXTRA_CURRENCY_NAMES: Record<AppLanguage, Record<string, string>> = {
  en: { GGP: 'Guernsey Pound', IMP: 'Manx Pound', JEP: 'Jersey Pound' },
  es: { GGP: 'libra de Guernesey', IMP: 'libra manesa', JEP: 'libra de Jersey' },
  fr: { GGP: 'livre de Guernesey', IMP: 'livre mannoise', JEP: 'livre de Jersey' },
  de: { GGP: 'Guernsey-Pfund', IMP: 'Isle-of-Man-Pfund', JEP: 'Jersey-Pfund' },
  ja: { GGP: 'ガーンジー・ポンド', IMP: 'マン島ポンド', JEP: 'ジャージー・ポンド' },
  zh: { GGP: '根西镑', IMP: '马恩岛镑', JEP: '泽西镑' },
};
