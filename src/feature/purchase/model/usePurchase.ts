import { useMutation } from '@tanstack/react-query';

import { saveEntitlement } from '~/entity/entitlement';
import { useServices, type PlanId, type PurchaseResult } from '~/shared/services';

interface Purchase {
  status: PurchaseResult['status'] | 'idle' | 'purchasing';
  purchasePlan(planId: PlanId): void;
}

export function usePurchase(): Purchase {
  const services = useServices();
  const { data, isPending, isError, mutate } = useMutation({
    mutationFn: async (planId: PlanId) => {
      const result = await services.billing.purchase(planId);
      if (result.status === 'purchased') saveEntitlement(services, result.entitlement);
      return result.status;
    },
  });

  if (isPending) return { status: 'purchasing', purchasePlan: mutate };
  return { status: isError ? 'failed' : (data ?? 'idle'), purchasePlan: mutate };
}
