import { focusManager, onlineManager } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import type { AppServices } from '../services/appServices';
import { canReachServer } from '../services/connectionStore';
import { ServicesContext } from './ServicesContext';
import { ThemeContext, useThemeScheme } from './ThemeContext';

interface ServicesProviderProps {
  services: AppServices;
  children: ReactNode;
}

/** Provides the services, and applies their state to the theme and to TanStack Query. */
export function ServicesProvider({ services, children }: ServicesProviderProps): ReactElement {
  const systemScheme = useThemeScheme();
  const { appearance } = useStore(services.preferences.store);
  const connection = useStore(services.connectionStore);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => services.device.setAppearance(appearance), [services, appearance]);

  useEffect(() => {
    onlineManager.setOnline(canReachServer(connection));
    focusManager.setFocused(connection.isForeground);
  }, [connection]);

  return (
    <ServicesContext value={services}>
      <ThemeContext value={scheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </ThemeContext>
    </ServicesContext>
  );
}
