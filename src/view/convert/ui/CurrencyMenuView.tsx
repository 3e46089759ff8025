import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getCurrencyName } from '@core/currency/currencyNames';
import { RateNote, useQuoteLookup } from '~/feature/quote';
import { Icon, ListRow, ListSection, ReturnToConvert, Sheet } from '~/shared/ui';

import { currencyMenu, MENU_ITEMS } from '../model/currencyMenu';

export function CurrencyMenuView(): ReactNode {
  const { t, i18n } = useTranslation();
  const getQuote = useQuoteLookup();
  const { input, closeModal } = currencyMenu.useSession();
  if (!input) return <ReturnToConvert />;

  const quote = getQuote(input.pair);
  return (
    <Sheet title={getCurrencyName(input.code, i18n.language)}>
      <ListSection>
        {MENU_ITEMS.map(({ action, labelKey, icon, tone }) => (
          <ListRow
            key={action}
            title={t(labelKey)}
            icon={icon}
            iconTone={tone}
            accessory={
              action === 'setBase' && input.isBase && <Icon name="checkmark" color="primary" />
            }
            onPress={() => closeModal(action)}
          />
        ))}
      </ListSection>
      {quote && <RateNote quote={quote} />}
    </Sheet>
  );
}
