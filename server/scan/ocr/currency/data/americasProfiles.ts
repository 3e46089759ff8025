import type { CountryProfile } from '../CurrencyEvidence';

export const AMERICAS_PROFILES: Record<string, CountryProfile> = {
  USD: {
    phonePrefixes: '1',
    domains: 'us',
    terms: 'sales tax, state tax, ebt, crv',
    locations: 'usa, new york, los angeles, san francisco, las vegas, chicago, miami, honolulu',
  },
  CAD: {
    phonePrefixes: '1',
    domains: 'ca',
    terms: 'hst, pst, qst, tvq, tps',
    locations: 'canada, toronto, vancouver, montréal, québec, ottawa, calgary',
  },
  MXN: {
    phonePrefixes: '52',
    domains: 'mx',
    terms: 'rfc, s.a. de c.v, sa de cv, cfdi',
    locations: 'méxico, cdmx, cancún, guadalajara, monterrey, oaxaca',
  },
  BRL: {
    phonePrefixes: '55',
    domains: 'br',
    terms: 'cnpj, cpf, icms, cupom fiscal, nfc-e',
    locations: 'brasil, são paulo, rio de janeiro, brasília',
  },
  ARS: {
    phonePrefixes: '54',
    domains: 'ar',
    terms: 'cuit, afip, ingresos brutos',
    locations: 'argentina, buenos aires, mendoza',
  },
  CLP: {
    phonePrefixes: '56',
    domains: 'cl',
    terms: 'boleta electrónica, sii',
    locations: 'santiago, valparaíso',
  },
  COP: {
    phonePrefixes: '57',
    domains: 'com.co',
    terms: 'dian, impoconsumo',
    locations: 'colombia, bogotá, medellín, cartagena',
  },
  PEN: {
    phonePrefixes: '51',
    domains: 'pe',
    terms: 'igv, sunat',
    locations: 'perú, lima, cusco, arequipa',
  },
  UYU: { phonePrefixes: '598', domains: 'uy', locations: 'uruguay, montevideo, punta del este' },
  BOB: { phonePrefixes: '591', domains: 'bo', locations: 'bolivia, la paz, cochabamba' },
  PYG: { phonePrefixes: '595', domains: 'py', terms: 'timbrado', locations: 'paraguay, asunción' },
  CRC: {
    phonePrefixes: '506',
    domains: 'cr',
    terms: 'tiquete electrónico',
    locations: 'costa rica, alajuela',
  },
  GTQ: { phonePrefixes: '502', domains: 'gt', terms: 'quetzales', locations: 'guatemala' },
  DOP: {
    phonePrefixes: '1 809, 1 829, 1 849',
    domains: 'com.do',
    terms: 'itbis, rnc',
    locations: 'dominicana, santo domingo, punta cana',
  },
  JMD: { phonePrefixes: '1 876', domains: 'jm', terms: 'gct', locations: 'jamaica, montego bay' },
  CUP: { phonePrefixes: '53', domains: 'cu', locations: 'cuba, la habana, varadero' },
};
