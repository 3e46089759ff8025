import { Redirect } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorSchemeScope } from '~/shared/theme';
import { IconButton, Screen, StackHeader } from '~/shared/ui';

import { ZoomablePhoto } from './ZoomablePhoto';
import { useOpenScan } from '../../model/ScanContext';

export function PhotoViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, kind, title, photo } = useOpenScan().scan;
  const [showsChips, setShowsChips] = useState(true);
  if (!photo) return <Redirect href={{ pathname: '/scan-result', params: { id } }} />;

  const chipToggle = (
    <IconButton
      role="switch"
      aria-checked={showsChips}
      icon={showsChips ? 'pricetag' : 'pricetag-outline'}
      tone={showsChips ? 'highlight' : 'surface'}
      label={t('result.photo.showPrices')}
      onPress={() => setShowsChips(!showsChips)}
    />
  );
  return (
    <ColorSchemeScope scheme="dark" className="flex-1">
      <StatusBar style="light" />
      <Screen>
        <StackHeader
          title={title ?? t(`common.scanKinds.${kind}`)}
          exitType="close"
          accessory={chipToggle}
        />
        <ZoomablePhoto photo={photo} showsChips={showsChips} />
      </Screen>
    </ColorSchemeScope>
  );
}
