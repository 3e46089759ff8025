import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, IconButton, TextInput } from '~/shared/ui';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="mx-4 mb-1 flex-row items-center gap-2 rounded-button bg-surface pl-4 pr-1">
      <Icon name="search" color="foreground-secondary" />
      <TextInput
        role="searchbox"
        aria-label={t('currency.search')}
        placeholder={t('currency.search')}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
        className="min-h-12 flex-1"
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('currency.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
