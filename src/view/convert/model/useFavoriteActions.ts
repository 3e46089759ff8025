import { clamp, without } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { MIN_FAVORITE_COUNT, useFavorites, useUpdateFavorites } from '~/entity/currency';
import { showToast } from '~/shared/ui';

interface FavoriteActions {
  moveFavorite(code: string, offset: number): void;
  removeFavorite(code: string): void;
}

function insertCodeAt(codes: string[], code: string, index: number): string[] {
  const otherCodes = without(codes, code);
  return [...otherCodes.slice(0, index), code, ...otherCodes.slice(index)];
}

export function useFavoriteActions(): FavoriteActions {
  const { t } = useTranslation();
  const favorites = useFavorites();
  const updateFavorites = useUpdateFavorites();

  function moveFavorite(code: string, offset: number): void {
    const index = clamp(favorites.indexOf(code) + offset, 0, favorites.length - 1);
    updateFavorites((codes) => insertCodeAt(codes, code, index));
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
        onPress: () => updateFavorites((codes) => insertCodeAt(codes, code, index)),
      },
    });
  }

  return { moveFavorite, removeFavorite };
}
