import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrencyName } from '@core/currency/currencyNames';
import { Icon, ListRow, ListSection, Sheet } from '~/shared/ui';

import { currencyMenu, MENU_ITEMS } from '../model/currencyMenu';

export function CurrencyMenuView(): ReactNode {
  const { t, i18n } = useTranslation();
  const { input, closeModal } = currencyMenu.useSession();
  if (!input) return <Redirect href="/" />;

  const { code, isBase, pair } = input;
  const pairText = `${pair.from} → ${pair.to}`;
  const detailsByAction = {
    setBase: { accessory: isBase && <Icon name="checkmark" color="primary" /> },
    editRule: { subtitle: pairText },
    showChart: { subtitle: pairText },
    remove: { accessory: null },
  };
  return (
    <Sheet title={getCurrencyName(code, i18n.language)}>
      <ListSection>
        {MENU_ITEMS.map(({ action, labelKey, icon, tone }) => (
          <ListRow
            key={action}
            title={t(labelKey)}
            icon={icon}
            iconTone={tone}
            onPress={() => closeModal(action)}
            {...detailsByAction[action]}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
