import { clamp, without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MIN_FAVORITE_COUNT, useFavorites, useUpdateFavorites } from '~/entity/currency';
import { moveToIndex } from '~/shared/lib/moveToIndex';
import { showToast } from '~/shared/ui';

interface FavoriteActions {
  moveFavorite(code: string, offset: number): void;
  removeFavorite(code: string): void;
}

export function useFavoriteActions(): FavoriteActions {
  const { t } = useTranslation();
  const favorites = useFavorites();
  const updateFavorites = useUpdateFavorites();

  function moveFavorite(code: string, offset: number): void {
    const index = clamp(favorites.indexOf(code) + offset, 0, favorites.length - 1);
    updateFavorites((codes) => moveToIndex(codes, code, index));
    AccessibilityInfo.announceForAccessibility(
      t('convert.moved', { code, position: index + 1, total: favorites.length })
    );
  }

  function removeFavorite(code: string): void {
    if (favorites.length <= MIN_FAVORITE_COUNT) {
      showToast({ message: t('currency.keepTwo'), isError: true });
      return;
    }
    const index = favorites.indexOf(code);
    updateFavorites((codes) => without(codes, code));
    showToast({
      message: t('convert.removed', { code }),
      action: {
        label: t('common.undo'),
        onPress: () => updateFavorites((codes) => moveToIndex(codes, code, index)),
      },
    });
  }

  return { moveFavorite, removeFavorite };
}
