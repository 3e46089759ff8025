import type { CountryProfile } from '../CurrencyEvidence';

export const AFRICA_MIDDLE_EAST_PROFILES: Record<string, CountryProfile> = {
  AED: { phonePrefixes: '971', domains: 'ae', locations: 'uae, dubai, abu dhabi, sharjah, دبي' },
  SAR: {
    phonePrefixes: '966',
    domains: 'com.sa',
    terms: 'zatca',
    locations: 'saudi, riyadh, jeddah, الرياض',
  },
  QAR: { phonePrefixes: '974', domains: 'qa', locations: 'qatar, doha, الدوحة' },
  KWD: { phonePrefixes: '965', domains: 'kw', terms: 'knet', locations: 'kuwait, الكويت' },
  BHD: { phonePrefixes: '973', domains: 'bh', locations: 'bahrain, manama, البحرين' },
  OMR: { phonePrefixes: '968', domains: 'om', locations: 'oman, muscat, مسقط' },
  JOD: { phonePrefixes: '962', domains: 'jo', locations: 'amman, aqaba, الأردن' },
  ILS: {
    phonePrefixes: '972',
    domains: 'il',
    terms: 'מע"מ',
    locations: 'israel, tel aviv, jerusalem',
  },
  EGP: { phonePrefixes: '20', domains: 'eg', locations: 'egypt, cairo, hurghada, القاهرة' },
  MAD: {
    phonePrefixes: '212',
    domains: 'ma',
    locations: 'maroc, marrakech, casablanca, rabat, agadir',
  },
  TND: { phonePrefixes: '216', domains: 'tn', locations: 'tunis, tunisie, sousse, djerba' },
  ZAR: {
    phonePrefixes: '27',
    domains: 'za',
    locations: 'south africa, cape town, johannesburg, durban',
  },
  KES: {
    phonePrefixes: '254',
    domains: 'ke',
    terms: 'kra, m-pesa',
    locations: 'kenya, nairobi, mombasa',
  },
  TZS: {
    phonePrefixes: '255',
    domains: 'tz',
    locations: 'tanzania, dar es salaam, zanzibar, arusha',
  },
  UGX: { phonePrefixes: '256', domains: 'ug', locations: 'uganda, kampala' },
  NGN: { phonePrefixes: '234', domains: 'ng', locations: 'nigeria, lagos, abuja' },
  GHS: { phonePrefixes: '233', domains: 'gh', terms: 'nhil', locations: 'ghana, accra' },
  ETB: { phonePrefixes: '251', domains: 'et', locations: 'ethiopia, addis ababa' },
  MUR: { phonePrefixes: '230', domains: 'mu', locations: 'mauritius, port louis' },
  NAD: { phonePrefixes: '264', domains: 'com.na', locations: 'namibia, windhoek' },
  BWP: { phonePrefixes: '267', domains: 'bw', locations: 'botswana, gaborone' },
};
