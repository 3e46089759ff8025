import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { REQUESTED_SCAN_KINDS, type RequestedScanKind } from '@core/api/scan';
import { SectionTitle, SegmentedControl } from '~/shared/ui';
import { QuotaBadge } from '~/widget/photoScanner';

interface KindSelectorProps {
  kind: RequestedScanKind;
  onChange(kind: RequestedScanKind): void;
}

export function KindSelector({ kind, onChange }: KindSelectorProps): ReactNode {
  const { t } = useTranslation();
  const options = REQUESTED_SCAN_KINDS.map((value) => ({ value, label: t(`scan.kinds.${value}`) }));
  return (
    <>
      <SectionTitle>{t('scan.kindQuestion')}</SectionTitle>
      <SegmentedControl options={options} value={kind} onChange={onChange} />
      <View className="items-center pt-3">
        <QuotaBadge />
      </View>
    </>
  );
}
