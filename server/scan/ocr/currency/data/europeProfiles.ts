import type { CountryProfile } from '../CurrencyEvidence';

export const EUROPE_PROFILES: Record<string, CountryProfile> = {
  EUR: {
    phonePrefixes:
      '49, 33, 39, 34, 31, 32, 30, 351, 43, 353, 358, 421, 385, 386, 370, 371, 372, 352, 356, 357, 359, 382',
    domains: 'de, fr, it, es, nl, be, gr, pt, at, ie, fi, sk, hr, si, lt, lv, ee, lu, mt, cy, bg',
    terms:
      'ust-id, ust.id, steuernummer, steuer-nr, siret, siren, partita iva, p.iva, documento commerciale, scontrino, coperto, factura simplificada, cif, fatura simplificada, contribuinte, btw, kvk, alv, y-tunnus, oib, pvm, pvn, käibemaks, ddv, φπα, αφμ',
    locations:
      'deutschland, berlin, münchen, köln, frankfurt, stuttgart, düsseldorf, dresden, österreich, wien, salzburg, innsbruck, france, paris, lyon, marseille, toulouse, italia, roma, milano, firenze, venezia, torino, españa, madrid, barcelona, sevilla, valencia, málaga, portugal, lisboa, amsterdam, rotterdam, bruxelles, antwerpen, ireland, dublin, galway, helsinki, athens, bratislava, ljubljana, zagreb, dubrovnik, tallinn, riga, vilnius, valletta',
  },
  GBP: {
    phonePrefixes: '44',
    domains: 'uk',
    terms: 'plc',
    locations:
      'united kingdom, england, scotland, london, edinburgh, glasgow, manchester, liverpool, cardiff, belfast',
  },
  CHF: {
    phonePrefixes: '41, 423',
    domains: 'ch, li',
    terms: 'twint, postfinance',
    locations:
      'schweiz, suisse, svizzera, switzerland, zürich, genève, bern, basel, luzern, lausanne, lugano, interlaken, zermatt',
  },
  SEK: {
    phonePrefixes: '46',
    domains: 'se',
    terms: 'swish, jämförpris, jfr-pris, jmf',
    locations: 'sverige, stockholm, göteborg, malmö, uppsala',
  },
  NOK: {
    phonePrefixes: '47',
    domains: 'no',
    terms: 'mva, foretaksregisteret, bankaxept, vipps, enhetspris',
    locations: 'norge, oslo, bergen, trondheim, stavanger, tromsø',
  },
  DKK: {
    phonePrefixes: '45, 298, 299',
    domains: 'dk, fo',
    terms: 'cvr, dankort, heraf moms',
    locations: 'danmark, københavn, copenhagen, aarhus, odense',
  },
  ISK: {
    phonePrefixes: '354',
    domains: 'is',
    terms: 'vsk, kennitala',
    locations: 'reykjavík, iceland, akureyri',
  },
  PLN: {
    phonePrefixes: '48',
    domains: 'pl',
    terms: 'paragon fiskalny, ptu, sp. z o.o',
    locations: 'polska, warszawa, kraków, gdańsk, wrocław, poznań',
  },
  CZK: {
    phonePrefixes: '420',
    domains: 'cz',
    terms: 'účtenka, provozovna',
    locations: 'česká republika, praha, prague, brno, ostrava',
  },
  HUF: {
    phonePrefixes: '36',
    domains: 'hu',
    terms: 'áfa, adószám, nyugta, kft',
    locations: 'magyarország, budapest, debrecen',
  },
  RON: {
    phonePrefixes: '40',
    domains: 'ro',
    terms: 'bon fiscal',
    locations: 'românia, bucurești, cluj, brașov',
  },
  RSD: {
    phonePrefixes: '381',
    domains: 'rs',
    terms: 'fiskalni račun, фискални рачун, пиб',
    locations: 'srbija, beograd, београд, novi sad',
  },
  BAM: { phonePrefixes: '387', domains: 'ba', terms: 'ibfm', locations: 'bosna, sarajevo, mostar' },
  MKD: {
    phonePrefixes: '389',
    domains: 'mk',
    terms: 'фискална сметка, ддв',
    locations: 'skopje, скопје, охрид',
  },
  ALL: {
    phonePrefixes: '355',
    domains: 'al',
    terms: 'tvsh, nipt',
    locations: 'shqipëri, tiranë, durrës',
  },
  MDL: { phonePrefixes: '373', domains: 'md', terms: 'idno', locations: 'moldova, chișinău' },
  TRY: {
    phonePrefixes: '90',
    domains: 'tr',
    terms: 'kdv, topkdv, mersis',
    locations: 'türkiye, istanbul, ankara, izmir, antalya',
  },
  UAH: {
    phonePrefixes: '380',
    domains: 'ua',
    terms: 'пдв, фіскальний',
    locations: 'україна, київ, львів, одеса, kyiv',
  },
  RUB: {
    phonePrefixes: '7',
    domains: 'ru',
    terms: 'инн, кассовый чек',
    locations: 'россия, москва, петербург',
  },
  BYN: { phonePrefixes: '375', domains: 'by', terms: 'унп', locations: 'беларусь, минск' },
  GEL: { phonePrefixes: '995', domains: 'ge', locations: 'tbilisi, batumi, kutaisi' },
  AMD: { phonePrefixes: '374', domains: 'am', locations: 'armenia, yerevan' },
  AZN: {
    phonePrefixes: '994',
    domains: 'az',
    terms: 'ədv, vöen',
    locations: 'azərbaycan, baku, bakı',
  },
};
