import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { currencyPicker } from '~/entity/currency';
import { getLanguageName, useSettings } from '~/entity/settings';
import { useApplicableRules } from '~/feature/quote';
import { useStorageMutation } from '~/shared/services';
import { ListRow, ListSection } from '~/shared/ui';

import { OfflineModeRow } from './OfflineModeRow';
import { changeHomeCurrency } from '../model/changeHomeCurrency';

export function ConversionSection(): ReactNode {
  const { t } = useTranslation();
  const { homeCurrency, language } = useSettings();
  const ruleCount = useApplicableRules().length;
  const homeCurrencyChange = useStorageMutation(changeHomeCurrency);

  async function pickHomeCurrency(): Promise<void> {
    const code = await currencyPicker.openModal({
      title: t('settings.homeCurrency'),
      selectedCode: homeCurrency,
    });
    if (code) homeCurrencyChange.mutate(code);
  }

  return (
    <ListSection title={t('settings.conversion')}>
      <ListRow
        icon="home"
        title={t('settings.homeCurrency')}
        value={homeCurrency}
        onPress={pickHomeCurrency}
      />
      <ListRow
        icon="language"
        title={t('settings.language')}
        value={getLanguageName(language)}
        onPress={() => router.navigate('/language')}
      />
      <ListRow
        icon="card"
        title={t('settings.rules')}
        value={ruleCount > 0 ? t('settings.activeRules', { count: ruleCount }) : undefined}
        onPress={() => router.navigate('/rules')}
      />
      <OfflineModeRow />
    </ListSection>
  );
}
