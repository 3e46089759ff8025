import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '~/shared/theme';
import { GroupedRow, Screen, StackHeader, StateMessage } from '~/shared/ui';

import { SearchField } from './SearchField';
import { useCurrencyListItems } from '../model/useCurrencyListItems';

interface CurrencyListScreenProps {
  title: string;
  renderOption(code: string): ReactNode;
}

export function CurrencyListScreen({ title, renderOption }: CurrencyListScreenProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const items = useCurrencyListItems(query);

  return (
    <Screen>
      <StackHeader title={title} exitType="close" />
      <SearchField query={query} onChange={setQuery} />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={items}
        renderItem={({ item }) => <GroupedRow {...item}>{renderOption(item.value)}</GroupedRow>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: SCREEN_MARGIN,
          paddingBottom: insets.bottom + SCREEN_MARGIN,
        }}
        ListEmptyComponent={
          <StateMessage
            icon="search-outline"
            title={t('currency.noMatchTitle')}
            message={t('currency.noMatchMessage')}
            action={{ label: t('currency.showAll'), tone: 'subtle', onPress: () => setQuery('') }}
          />
        }
      />
    </Screen>
  );
}
