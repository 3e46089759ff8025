import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';
import { NoRatesMessage } from '~/feature/rateRefresh';
import { ListRow, ListSection } from '~/shared/ui';
import { PreviewCard } from '~/widget/previewGallery';

import { QuickConvertPreview } from './QuickConvertPreview';
import { RatePreview } from './RatePreview';
import { TrendPreview } from './TrendPreview';

export function WatchCards({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const { t } = useTranslation();
  const [pair] = snapshot.pairs;
  if (!pair) return <NoRatesMessage />;

  return (
    <>
      <PreviewCard
        title={t('widgets.names.quickConvert')}
        description={t('watch.descriptions.quickConvert')}>
        <QuickConvertPreview pair={pair} />
      </PreviewCard>
      <PreviewCard
        title={t('widgets.names.rate')}
        description={t('watch.descriptions.rate')}
        isFree>
        <RatePreview pair={pair} />
      </PreviewCard>
      <PreviewCard title={t('watch.names.trend')} description={t('watch.descriptions.trend')}>
        <TrendPreview pair={pair} />
      </PreviewCard>
      <ListSection>
        <ListRow
          icon="list"
          title={t('watch.pairs')}
          subtitle={t('watch.pairsHint')}
          onPress={() => router.navigate('/widgets?tab=pairs')}
        />
      </ListSection>
    </>
  );
}
