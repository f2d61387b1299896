import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { OverlayHost } from '../components/overlay/OverlayHost';
import { AccountProvider } from '../context/AccountContext';
import { OverlayProvider } from '../context/OverlayContext';
import { useServices } from '../context/ServicesContext';
import { CrashScreen } from '../screens/crash/CrashScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { createLinking } from './linking';
import { RootNavigator } from './RootNavigator';

/** Shows Sign-in or the account's screens. The `key` discards all UI state with the account. */
export function SessionRouter(): ReactElement {
  const { diagnostics, session } = useServices();
  const { activeSession } = useStore(session.store);
  const [linking] = useState(createLinking);

  // `linking` and the overlays outlive a crash: a retry must not reopen the launch URL, and a
  // snackbar with Undo must still time out, since it holds a form's queue.
  return (
    <OverlayProvider key={activeSession?.account.sub}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => diagnostics.reportFailure('crash', error)}
      >
        {activeSession ? (
          <AccountProvider session={activeSession}>
            <RootNavigator linking={linking} />
          </AccountProvider>
        ) : (
          <SignInScreen />
        )}
      </ErrorBoundary>
      <OverlayHost />
    </OverlayProvider>
  );
}
