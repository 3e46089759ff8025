import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Feature } from '@core/featureLimits';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';
import { useRequestAccess } from '~/feature/featureGate';
import { NoRatesMessage, useRateRefresh } from '~/feature/rateRefresh';
import { useWidgetSnapshot } from '~/feature/widgetSnapshot';
import { Button, Skeleton, SkeletonBlock } from '~/shared/ui';

interface PreviewGalleryProps {
  /** What the Paywall highlights. */
  feature: Feature;
  renderCards(snapshot: WidgetSnapshot): ReactNode;
}

/** Previews of the user's own snapshot, followed by the Pro offer for a free user. */
export function PreviewGallery({ feature, renderCards }: PreviewGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { status } = useRateRefresh();
  const { data: snapshot } = useWidgetSnapshot();
  const requestAccess = useRequestAccess();

  if (status === 'unavailable') return <NoRatesMessage />;
  if (!snapshot?.update) {
    return (
      <Skeleton>
        <SkeletonBlock className="mb-3 h-64" />
        <SkeletonBlock className="mb-3 h-64" />
        <SkeletonBlock className="h-64" />
      </Skeleton>
    );
  }

  return (
    <View className="gap-3">
      {renderCards(snapshot)}
      {!snapshot.isPro && (
        <Button
          tone="highlight"
          label={t('widgets.unlock')}
          onPress={() => requestAccess(feature)}
        />
      )}
    </View>
  );
}
