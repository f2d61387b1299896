import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost } from '../components/overlay/OverlayHost';
import { SIZE } from '../config/layout';
import { AccountProvider } from '../context/AccountContext';
import { OverlayProvider } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

/** Shows Sign-in or the account's screens. The `key` discards all UI state with the account. */
export function SessionRouter(): ReactElement {
  const { activeSession } = useStore(useServices().session.store);
  const insets = useSafeAreaInsets();
  const [linking] = useState(createLinking);

  return (
    <OverlayProvider key={activeSession?.account.sub}>
      {activeSession ? (
        <AccountProvider session={activeSession}>
          <RootNavigator linking={linking} />
        </AccountProvider>
      ) : (
        <SignInScreen />
      )}
      <OverlayHost bottomInset={insets.bottom + SIZE.tabBar} />
    </OverlayProvider>
  );
}
