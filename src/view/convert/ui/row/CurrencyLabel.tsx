import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';

import { getCurrencyName } from '@core/currency/currencyNames';
import { Text } from '~/shared/ui';

import { MENU_ITEMS, type MenuAction } from '../../model/currencyMenu';

interface CurrencyLabelProps {
  code: string;
  isSelected: boolean;
  isHome: boolean;
  onActivate(): void;
  onMenuAction(action: MenuAction): void;
}

/**
 * The code and the name. For a screen reader it is the row's button and has the menu's actions: an
 * accessible row would hide its field and its badge.
 */
export function CurrencyLabel({
  code,
  isSelected,
  isHome,
  onActivate,
  onMenuAction,
}: CurrencyLabelProps): ReactNode {
  const { t, i18n } = useTranslation();
  const name = getCurrencyName(code, i18n.language);
  const menuActions = MENU_ITEMS.map((item) => ({ name: item.action, label: t(item.labelKey) }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const menuItem = MENU_ITEMS.find(({ action }) => action === nativeEvent.actionName);
    if (menuItem) onMenuAction(menuItem.action);
    else onActivate();
  }

  return (
    <View
      accessible
      role="button"
      aria-selected={isSelected}
      accessibilityActions={[{ name: 'activate', label: t('convert.editAmount') }, ...menuActions]}
      onAccessibilityAction={handleAccessibilityAction}
      className="grow">
      <Text variant="body-strong">{code}</Text>
      {/* The name overlays a blank line, so that only the code takes width from a long amount. */}
      <Text variant="caption"> </Text>
      <Text
        variant="caption"
        color="foreground-secondary"
        numberOfLines={1}
        className="absolute inset-x-0 bottom-0">
        {isHome ? `${name} · ${t('convert.home')}` : name}
      </Text>
    </View>
  );
}
