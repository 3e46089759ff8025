import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WIDGET_KINDS } from '@core/widget/widgetCatalog';
import { useRequestAccess } from '~/feature/featureGate';
import { NoRatesMessage, useRateRefresh } from '~/feature/rateRefresh';
import { useWidgetSnapshot } from '~/feature/widgetSnapshot';
import { Button, Skeleton, SkeletonBlock } from '~/shared/ui';

import { WidgetCard } from './WidgetCard';

export function WidgetGallery(): ReactNode {
  const { t } = useTranslation();
  const { status } = useRateRefresh();
  const { data: snapshot } = useWidgetSnapshot();
  const requestAccess = useRequestAccess();

  if (status === 'unavailable') return <NoRatesMessage />;
  if (!snapshot?.update) {
    return (
      <Skeleton>
        {WIDGET_KINDS.map((kind) => (
          <SkeletonBlock key={kind} className="mb-3 h-64" />
        ))}
      </Skeleton>
    );
  }

  return (
    <View className="gap-3">
      {WIDGET_KINDS.map((kind) => (
        <WidgetCard key={kind} kind={kind} snapshot={snapshot} />
      ))}
      {!snapshot.isPro && (
        <Button
          tone="highlight"
          label={t('widgets.unlock')}
          onPress={() => requestAccess('widgets')}
        />
      )}
    </View>
  );
}
