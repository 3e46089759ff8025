import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../ui';
import type { AppServices } from './AppServices';
import { useServices } from './ServicesContext';

/** Binds a write to the services, and tells the user when it fails, as on a full disk. */
export function useStorageMutation<Output, Input = void>(
  writeData: (services: AppServices, input: Input) => Output | Promise<Output>
): UseMutationResult<Output, Error, Input> {
  const services = useServices();
  const { t } = useTranslation();
  return useMutation({
    mutationFn: async (input: Input) => writeData(services, input),
    onError: () => showToast({ message: t('common.saveFailed'), isError: true }),
  });
}
