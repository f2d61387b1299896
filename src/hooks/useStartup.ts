import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { FONT_ASSETS } from '../config/typography';
import type { AppServices, ServicesLoader } from '../services/appServices';

/** Loads the services and fonts behind the splash screen. A failure goes to the error boundary. */
export function useStartup(loadServices: ServicesLoader): AppServices | null {
  const [services, setServices] = useState<AppServices | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    const loads = [loadServices(), loadAsync({ ...FONT_ASSETS, ...Ionicons.font })] as const;
    // The crash screen needs the fonts too, so a failure waits for them.
    Promise.allSettled(loads)
      .then(() => Promise.all(loads))
      .then(([loadedServices]) => setServices(loadedServices))
      .finally(hideAsync)
      .catch(showBoundary);
  }, [loadServices, showBoundary]);

  return services;
}
