import { useLocales } from 'expo-localization';
import { changeLanguage } from 'i18next';
import { createContext, use, useEffect, type ReactNode } from 'react';

import { getFormatLocale } from './getFormatLocale';
import { selectAppLanguage } from './initializeI18n';

const LocaleContext = createContext('en-US');

/** Follows the device's language and region, which Android changes without restarting the app. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const locales = useLocales();
  const language = selectAppLanguage(locales);

  useEffect(() => {
    void changeLanguage(language);
  }, [language]);

  return <LocaleContext value={getFormatLocale(locales[0])}>{children}</LocaleContext>;
}

/** Returns the locale of numbers and dates. */
export function useLocale(): string {
  return use(LocaleContext);
}
