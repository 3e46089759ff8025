import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { ErrorScreen } from '../ui';
import type { AppServices, GetServices } from './AppServices';
import { ServicesContext } from './ServicesContext';

export interface ServicesProviderProps {
  getServices: GetServices;
  children: ReactNode;
}

/** Renders `children` once the services are ready. The splash screen shows until then. */
export function ServicesProvider({ getServices, children }: ServicesProviderProps): ReactNode {
  const [services, setServices] = useState<AppServices>();
  const [error, setError] = useState<Error>();

  const loadServices = useCallback(
    () => getServices().then(setServices, setError).finally(hideSplashScreen),
    [getServices]
  );
  useEffect(() => {
    void loadServices();
  }, [loadServices]);

  if (!services) return error && <ErrorScreen error={error} retry={loadServices} />;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
