import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ConfirmationProvider } from './components/lock/components/ConfirmationProvider';
import { i18n } from './locales/i18n';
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
      <I18nextProvider i18n={i18n}>
        <StoreProvider>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </StoreProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}
