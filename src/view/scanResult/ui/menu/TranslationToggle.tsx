import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLanguageName, useSettings } from '~/entity/settings';
import { Banner, Card, SwitchRow } from '~/shared/ui';

import { getDistinctTranslation } from '../../model/getDistinctTranslation';
import { useOpenScan } from '../../model/ScanContext';

interface TranslationToggleProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function TranslationToggle({ isOn, onChange }: TranslationToggleProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const { items, sourceLanguage, requestedLanguage, translationLanguage } = useOpenScan().scan;
  const requestedName = getLanguageName(requestedLanguage ?? settings.language);
  const usedName = translationLanguage ? getLanguageName(translationLanguage) : requestedName;

  if (!items.some((item) => getDistinctTranslation(item.label, item.translatedLabel))) {
    const isOwnLanguage = getLanguageName(sourceLanguage ?? '') === requestedName;
    if (isOwnLanguage) return null;
    return <Banner icon="language" tone="neutral" message={t('result.noTranslation')} />;
  }

  const fallbackNote = t('result.translationFallback', { language: requestedName });
  return (
    <Card>
      <SwitchRow
        icon="language"
        title={t('result.translateTo', { language: usedName })}
        subtitle={usedName === requestedName ? undefined : fallbackNote}
        isOn={isOn}
        onChange={onChange}
      />
    </Card>
  );
}
