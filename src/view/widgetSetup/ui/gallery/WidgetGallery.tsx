import type { ReactNode } from 'react';

import { WIDGET_KINDS } from '@core/widget/widgetCatalog';
import { PreviewGallery } from '~/widget/previewGallery';

import { WidgetCard } from './WidgetCard';

export function WidgetGallery(): ReactNode {
  return (
    <PreviewGallery
      feature="widgets"
      renderCards={(snapshot) =>
        WIDGET_KINDS.map((kind) => <WidgetCard key={kind} kind={kind} snapshot={snapshot} />)
      }
    />
  );
}
