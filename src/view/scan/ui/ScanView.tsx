import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '~/shared/ui';
import { LiveScanner } from '~/widget/liveScanner';
import { PhotoScanner } from '~/widget/photoScanner';

const SCAN_MODES = ['photo', 'live'] as const;

function selectMode(mode: (typeof SCAN_MODES)[number]): void {
  router.setParams({ mode });
}

export function ScanView(): ReactNode {
  const { t } = useTranslation();
  const mode = useLocalSearchParams().mode === 'live' ? 'live' : 'photo';
  const options = SCAN_MODES.map((value) => ({ value, label: t(`scan.modes.${value}`) }));
  const modeSelector = <SegmentedControl options={options} value={mode} onChange={selectMode} />;

  if (mode === 'live') return <LiveScanner modeSelector={modeSelector} />;
  return <PhotoScanner modeSelector={modeSelector} onUseLive={() => selectMode('live')} />;
}
