import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import { getEnvironment } from './src/config/environment';
import { defineBackgroundPoll } from './src/lib/device/alerts/backgroundPoll';
import { createDeviceServices } from './src/lib/device/deviceServices';
import { createServicesLoader } from './src/services/appServices';

const environment = getEnvironment(process.env.EXPO_PUBLIC_API_URL);
const loadServices = createServicesLoader(createDeviceServices(environment));

// The system can run this task with no UI, so it is defined before any component mounts.
defineBackgroundPoll(async () => {
  const { session } = await loadServices();
  await session.store.getState().activeSession?.services.alerts.pollCounts();
});

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { loadServices }));
