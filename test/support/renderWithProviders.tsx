import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { OverlayHost } from '../../src/components/overlay/OverlayHost';
import { AccountProvider } from '../../src/context/AccountContext';
import { FormContext } from '../../src/context/FormContext';
import { OverlayProvider } from '../../src/context/OverlayContext';
import { ServicesContext } from '../../src/context/ServicesContext';
import { i18n } from '../../src/i18n';
import type { AccountServices } from '../../src/services/accountServices';
import type { AppServices } from '../../src/services/appServices';
import { createConnectionStore } from '../../src/services/connectionStore';
import { buildAccount } from './accountBuilders';

/** A test passes only the services that its component uses. */
interface RenderOptions {
  services?: Partial<AppServices>;
  accountServices?: Partial<AccountServices>;
  localId?: string;
}

export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const services = {
    connectionStore: createConnectionStore(),
    ...options.services,
    device: { getActionTimeoutMs: async (timeoutMs) => timeoutMs, ...options.services?.device },
  } as AppServices;
  const session = { account: buildAccount(), services: options.accountServices as AccountServices };

  function Providers({ children }: { children: ReactNode }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <OverlayProvider>
            <AccountProvider session={session}>
              <NavigationContainer>
                <FormContext value={options.localId ?? null}>{children}</FormContext>
              </NavigationContainer>
            </AccountProvider>
            <OverlayHost />
          </OverlayProvider>
        </ServicesContext>
      </I18nextProvider>
    );
  }

  return render(element, { wrapper: Providers });
}
