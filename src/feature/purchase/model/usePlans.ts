import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices, type Plan } from '~/shared/services';

export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}
