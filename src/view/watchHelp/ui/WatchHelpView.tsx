import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Screen, ScreenScrollView, StackHeader, StateMessage } from '~/shared/ui';

import { WatchGuide } from './WatchGuide';

export function WatchHelpView(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.watch')} />
      {Platform.OS === 'android' ? (
        <ScreenScrollView>
          <StateMessage
            icon="watch-outline"
            title={t('watch.unsupportedTitle')}
            message={t('watch.unsupportedMessage')}
            action={{ label: t('watch.openWidgets'), onPress: () => router.navigate('/widgets') }}
          />
        </ScreenScrollView>
      ) : (
        <WatchGuide />
      )}
    </Screen>
  );
}
