import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TipTarget } from '~/feature/tips';
import { RADII } from '~/shared/theme';
import { Button } from '~/shared/ui';

import { useSaveConversion } from '../model/useSaveConversion';

export function ConvertButtons({ scrollIntoView }: { scrollIntoView(): void }): ReactNode {
  const { t } = useTranslation();
  const { canSave, saveToHistory } = useSaveConversion();
  return (
    <View className="flex-row flex-wrap gap-2 pt-2">
      <TipTarget
        tipId="addCurrency"
        cornerRadius={RADII.button}
        scrollIntoView={scrollIntoView}
        className="min-w-[48%] max-w-full grow">
        <Button
          label={t('currency.add')}
          icon="add"
          tone="subtle"
          onPress={() => router.navigate('/add-currency')}
        />
      </TipTarget>
      <Button
        label={t('common.save')}
        icon="bookmark-outline"
        className="min-w-[48%] grow"
        isDisabled={!canSave}
        onPress={saveToHistory}
      />
    </View>
  );
}
