import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateMessage } from './StateMessage';
import { logError } from '../lib/logError';

/** Replaces a screen that threw while rendering, or the app when it could not start. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => logError('Unrecoverable error', error), [error]);
  return (
    <View className="flex-1 bg-background px-4">
      <StateMessage
        icon="construct-outline"
        tone="warning"
        title={t('common.errorTitle')}
        message={t('common.errorMessage')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </View>
  );
}
