import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { APP_LANGUAGES, findAppLanguage } from '@core/languages';
import {
  getLanguageName,
  TRANSLATION_LANGUAGE_NAMES,
  useSettings,
  useUpdateSettings,
} from '~/entity/settings';
import { navigateBack } from '~/shared/lib/navigateBack';
import {
  Banner,
  Icon,
  ListRow,
  ListSection,
  Screen,
  ScreenScrollView,
  SectionTitle,
  StackHeader,
} from '~/shared/ui';

const OTHER_LANGUAGES = Object.keys(TRANSLATION_LANGUAGE_NAMES).filter(
  (language) => !findAppLanguage(language)
);

export function LanguageView(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function selectLanguage(language: string): void {
    updateSettings({ language });
    navigateBack();
  }

  function renderLanguage(language: string): ReactNode {
    const isSelected = language === settings.language;
    return (
      <ListRow
        key={language}
        role="radio"
        aria-checked={isSelected}
        title={getLanguageName(language)}
        accessory={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        onPress={() => selectLanguage(language)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('settings.language')} />
      <ScreenScrollView>
        <ListSection>{APP_LANGUAGES.map(renderLanguage)}</ListSection>
        <SectionTitle>{t('settings.moreLanguages')}</SectionTitle>
        <View className="gap-2">
          <Banner
            icon="information-circle-outline"
            tone="subtle"
            message={t('settings.moreLanguagesNote')}
          />
          <ListSection>{OTHER_LANGUAGES.map(renderLanguage)}</ListSection>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
