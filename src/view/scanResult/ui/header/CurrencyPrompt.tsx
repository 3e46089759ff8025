import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '~/shared/lib/useAnnouncement';
import { Icon, Text } from '~/shared/ui';

import { CurrencyShortcuts } from './CurrencyShortcuts';
import { useOpenScan } from '../../model/ScanContext';

/** Asks for a source currency that the photo does not show. */
export function CurrencyPrompt(): ReactNode {
  const { t } = useTranslation();
  const { from } = useOpenScan().scan.pair;
  useAnnouncement(t('result.unknownCurrencyTitle'));

  return (
    <View className="gap-2.5 overflow-hidden rounded-card bg-warning-subtle py-3.5">
      <View className="flex-row gap-2 px-3.5">
        <Icon name="help-circle" size={22} color="warning" />
        <View className="flex-1">
          <Text variant="body-strong" color="warning">
            {t('result.unknownCurrencyTitle')}
          </Text>
          <Text variant="caption" color="warning">
            {t('result.unknownCurrencyMessage', { code: from })}
          </Text>
        </View>
      </View>
      <CurrencyShortcuts />
    </View>
  );
}
