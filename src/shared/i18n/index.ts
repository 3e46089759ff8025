export { getFormatLocale } from './getFormatLocale';
export { initializeI18n } from './initializeI18n';
export { LocaleProvider, useLocale } from './LocaleProvider';
