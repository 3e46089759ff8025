import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SCREEN_MARGIN } from '~/shared/theme';
import { Button } from '~/shared/ui';

import { ConversionHeader } from './header/ConversionHeader';
import { ItemRow } from './ItemRow';
import { ThousandsOffer } from './menu/ThousandsOffer';
import { TranslationToggle } from './menu/TranslationToggle';
import { PhotoPreview } from './photo/PhotoPreview';
import { ReceiptSummary } from './receipt/ReceiptSummary';
import { ReceiptTotals } from './receipt/ReceiptTotals';
import { TagSummary } from './tag/TagSummary';
import { getItemRows } from '../model/getItemRows';
import { useOpenScan } from '../model/ScanContext';
import { openLineEditor } from '../model/scanRoutes';

export function ItemList(): ReactNode {
  const { t } = useTranslation();
  const { scan } = useOpenScan();
  const [isTranslated, setIsTranslated] = useState(true);
  const { kind } = scan;

  const header = (
    <View className="gap-2">
      <ConversionHeader />
      {kind !== 'receipt' && <ThousandsOffer />}
      {kind === 'receipt' ? <ReceiptSummary /> : <PhotoPreview />}
      {kind === 'tag' && <TagSummary />}
      {kind === 'menu' && <TranslationToggle isOn={isTranslated} onChange={setIsTranslated} />}
    </View>
  );
  const footer = (
    <View className="gap-2 pt-2">
      {kind === 'receipt' && <ReceiptTotals />}
      <Button
        label={t(`result.addLine.${kind}`)}
        icon="add"
        tone="transparent"
        size="compact"
        onPress={() => openLineEditor(scan.id)}
      />
    </View>
  );
  return (
    <FlashList
      data={getItemRows(scan, isTranslated, t)}
      keyExtractor={({ value }) => value.id}
      renderItem={({ item: row }) => <ItemRow {...row} isTranslated={isTranslated} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // Otherwise a notice that appears in the header scrolls the header out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
    />
  );
}
