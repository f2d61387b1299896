import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesProvider } from './src/context/ServicesProvider';
import { ThemeContext } from './src/context/ThemeContext';
import { useStartup } from './src/hooks/useStartup';
import { i18n } from './src/i18n';
import { SessionRouter } from './src/navigation/SessionRouter';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import type { ServicesLoader } from './src/services/appServices';

interface AppProps {
  loadServices: ServicesLoader;
}

export function App({ loadServices }: AppProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeContext value={systemScheme}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <StartedApp loadServices={loadServices} />
              </ErrorBoundary>
            </ThemeContext>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function StartedApp({ loadServices }: AppProps): ReactElement | null {
  const services = useStartup(loadServices);
  return (
    services && (
      <ServicesProvider services={services}>
        <SessionRouter />
      </ServicesProvider>
    )
  );
}
