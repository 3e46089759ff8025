import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { WidgetConfigurationScreenProps } from 'react-native-android-widget';

import { formatPairCode, type CurrencyPair } from '@core/currency/currencyPair';
import { INITIAL_WIDGET_STATE } from '@core/widget/applyWidgetKey';
import { useRateRefresh } from '~/feature/rateRefresh';
import {
  createWidgetSnapshot,
  useWidgetPairs,
  useWidgetSnapshotSync,
} from '~/feature/widgetSnapshot';
import { useStorageMutation, type AppServices } from '~/shared/services';
import { ListSection, Screen, ScreenScrollView, StackHeader, Text } from '~/shared/ui';

import { findPairIndex } from './findPairIndex';
import { PairOption } from './PairOption';
import { getPlacedWidget, savePlacedWidget } from './placedWidgets';
import { renderPlacedWidget } from './renderPlacedWidget';

/** Asks for the pair of one widget. The launcher opens it in an activity of its own, without the router. */
export function WidgetConfigurationScreen({
  widgetInfo,
  renderWidget,
  setResult,
}: WidgetConfigurationScreenProps): ReactNode {
  const { t } = useTranslation();
  // A widget can be placed before the app's first launch.
  useRateRefresh();
  useWidgetSnapshotSync();

  const pairs = useWidgetPairs();
  const { pairCode } = getPlacedWidget(widgetInfo.widgetId);
  const selectedIndex = pairCode ? findPairIndex(pairs, pairCode) : undefined;

  const { mutate: selectPair } = useStorageMutation(
    ({ database }: AppServices, pair: CurrencyPair) => {
      savePlacedWidget(widgetInfo.widgetId, {
        ...INITIAL_WIDGET_STATE,
        pairCode: formatPairCode(pair),
      });
      renderWidget(renderPlacedWidget(widgetInfo, createWidgetSnapshot(database)));
      setResult('ok');
    }
  );

  return (
    <Screen>
      <StackHeader
        title={t('widgets.choosePair')}
        exitType="close"
        onExit={() => setResult('cancel')}
      />
      <ScreenScrollView className="gap-3">
        <ListSection>
          {pairs.map((pair, index) => (
            <PairOption
              key={formatPairCode(pair)}
              pair={pair}
              isSelected={index === selectedIndex}
              onPress={() => selectPair(pair)}
            />
          ))}
        </ListSection>
        <Text variant="caption" color="foreground-secondary" className="px-1">
          {t('widgets.editPairsHint')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
