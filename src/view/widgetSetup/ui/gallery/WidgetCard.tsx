import { useReducer, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { applyWidgetKey, INITIAL_WIDGET_STATE } from '@core/widget/applyWidgetKey';
import { layOutWidget } from '@core/widget/layout/layOutWidget';
import { WIDGET_RADIUS } from '@core/widget/layout/widgetLayout';
import { WIDGET_SIZES, WIDGETS, type WidgetKind } from '@core/widget/widgetCatalog';
import type { WidgetSnapshot } from '@core/widget/widgetSnapshot';
import { useNow } from '~/shared/lib/useNow';
import { SCREEN_MARGIN } from '~/shared/theme';
import { PreviewCard } from '~/widget/previewGallery';

import { PreviewNode } from './PreviewNode';

const MIN_BACKDROP_MARGIN = 8;
const PREVIEW_STATE = { ...INITIAL_WIDGET_STATE, input: '25' };

interface WidgetCardProps {
  kind: WidgetKind;
  snapshot: WidgetSnapshot;
}

/** A working preview of one widget. It is unlocked for free users too, to show what Pro adds. */
export function WidgetCard({ kind, snapshot }: WidgetCardProps): ReactNode {
  const { t } = useTranslation();
  const [state, pressKey] = useReducer(applyWidgetKey, PREVIEW_STATE);
  const maxWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + MIN_BACKDROP_MARGIN);

  const { isFree, sizes } = WIDGETS[kind];
  const [size] = sizes;
  const frame = {
    width: Math.min(WIDGET_SIZES[size].width, maxWidth),
    height: WIDGET_SIZES[size].height,
  };
  const widget = { ...state, ...frame, kind, size, pairIndex: 0 };
  const { root } = layOutWidget({ ...snapshot, isPro: true }, widget, useNow());

  return (
    <PreviewCard
      title={t(`widgets.names.${kind}`)}
      description={t(`widgets.descriptions.${kind}`)}
      isFree={isFree}>
      <View className="bg-surface" style={{ ...frame, borderRadius: WIDGET_RADIUS }}>
        <PreviewNode node={root} onKeyPress={pressKey} />
      </View>
    </PreviewCard>
  );
}
