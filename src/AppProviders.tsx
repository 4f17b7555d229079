import type { ReactNode } from 'react';

import { ConfirmationProvider } from './components/lock/components/ConfirmationProvider';
import { LanguageProvider } from './locales/LanguageProvider';
import { type Services, ServicesProvider } from './services';
import { StoreProvider } from './store/StoreProvider';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Everything that a screen needs above the navigator. */
export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <ServicesProvider services={services}>
      <LanguageProvider>
        <StoreProvider>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </StoreProvider>
      </LanguageProvider>
    </ServicesProvider>
  );
}
