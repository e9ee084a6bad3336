import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Services } from '@/services/services';
import { createStores } from '@/stores/createStores';

import { startAppLifecycle } from './appLifecycle';
import { ServicesContext } from './servicesContext';
import { StoresContext } from './storesContext';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [stores] = useState(() => createStores(services));

  useEffect(() => startAppLifecycle(services, stores), [services, stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <ThemeProvider>{children}</ThemeProvider>
      </StoresContext>
    </ServicesContext>
  );
}
