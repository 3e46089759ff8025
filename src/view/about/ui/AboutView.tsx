import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRateSnapshot } from '~/entity/rate';
import { useLocale } from '~/shared/i18n';
import { formatTimestamp } from '~/shared/lib/formatDate';
import { useNow } from '~/shared/lib/useNow';
import { RADII } from '~/shared/theme';
import { ListRow, ListSection, Screen, ScreenScrollView, StackHeader, Text } from '~/shared/ui';

const APP_ICON = require('../../../../assets/icon.png');

const TOPIC_ICONS = {
  nature: 'analytics',
  photos: 'camera',
  requests: 'swap-vertical',
  records: 'phone-portrait',
  data: 'globe',
  artwork: 'color-palette',
  recognition: 'scan',
  translations: 'language',
} as const;

export function AboutView(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const now = useNow();
  const snapshot = useRateSnapshot();
  const ratesAge = snapshot
    ? t('rates.cached', { time: formatTimestamp(snapshot.fetchedAt, now, locale) })
    : t('rates.unavailableTitle');

  function renderTopic(topic: keyof typeof TOPIC_ICONS): ReactNode {
    return (
      <ListRow
        icon={TOPIC_ICONS[topic]}
        title={t(`about.${topic}.title`)}
        subtitle={t(`about.${topic}.text`)}
      />
    );
  }

  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScreenScrollView>
        <View className="items-center pt-2">
          <Image
            alt=""
            source={APP_ICON}
            style={{ width: 84, height: 84, borderRadius: RADII.card }}
          />
          <Text variant="heading" className="pt-3">
            {Constants.expoConfig?.name}
          </Text>
          <Text variant="caption" color="foreground-secondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <ListSection title={t('about.rates')}>
          <ListRow icon="time" title={ratesAge} />
          {renderTopic('nature')}
        </ListSection>
        <ListSection title={t('about.privacy')}>
          {renderTopic('photos')}
          {renderTopic('requests')}
          {renderTopic('records')}
        </ListSection>
        <ListSection title={t('about.credits')}>
          {renderTopic('data')}
          {renderTopic('artwork')}
          {renderTopic('recognition')}
          {renderTopic('translations')}
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}
