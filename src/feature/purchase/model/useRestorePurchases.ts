import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getEntitlement, saveEntitlement } from '~/entity/entitlement';
import { useServices } from '~/shared/services';
import { showToast } from '~/shared/ui';

/** Restores a subscription and reports the outcome. The mutation's result is whether Pro is active. */
export function useRestorePurchases(): UseMutationResult<boolean, Error, void> {
  const services = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async () => {
      saveEntitlement(services, await services.billing.restore());
      return getEntitlement(services.database).isPro;
    },
    onSuccess: (isPro) =>
      showToast({
        message: t(isPro ? 'paywall.restored' : 'paywall.nothingToRestore'),
        isError: !isPro,
      }),
    onError: () => showToast({ message: t('paywall.storeUnreachable'), isError: true }),
  });
}
