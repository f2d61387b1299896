import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { App } from '../../../App';
import { createControlClient } from '../../../server/dev/fakeGoogle/controlClient';
import { requestAuthorizationCode } from '../../../server/dev/signIn';
import { getEnvironment } from '../../../src/config/environment';
import { createDeviceServices, type DeviceServices } from '../../../src/lib/device/deviceServices';
import { type AppServices, createServicesLoader } from '../../../src/services/appServices';
import { createFakeAlertDevice } from '../../support/alerts/fakeAlertDevice';
import { createTestConnection } from '../../support/testDatabase';
import { startServers } from './startServers';

export const QUIZ_TITLE = 'Unit 3: Cells';

interface LaunchOptions {
  width?: number;
  height?: number;
  /** A path below the quiz's deep link, such as `responses`. */
  quizPath?: string;
}

configure({ asyncUtilTimeout: 45_000 });

/** Registers the hooks that run the servers, and returns the function that launches the app. */
export function setUpApp() {
  let servers: Awaited<ReturnType<typeof startServers>>;
  let services: AppServices;

  beforeAll(async () => {
    servers = await startServers();
  });
  afterEach(() => act(() => services.session.signOut()));
  afterAll(() => void servers.stop());

  return async function launchApp({ width = 390, height = 844, quizPath }: LaunchOptions = {}) {
    const google = createControlClient(servers.googleUrl);
    const { email } = await google.createAccount({ hasSampleForms: true });
    const device: DeviceServices = {
      ...createDeviceServices(getEnvironment(servers.apiUrl)),
      alerts: createFakeAlertDevice().device,
      secureStore: { getItem: async () => null, setItem: async () => {} },
      openSqlConnection: async () => createTestConnection(),
      authBrowser: {
        requestAuthorization: ({ access }) => requestAuthorizationCode(servers, { email, access }),
      },
    };
    const loadServices = createServicesLoader(device);
    services = await loadServices();
    await services.session.signIn();
    const { forms } = services.session.store.getState().activeSession!.services;
    await forms.refreshList();
    const getSummary = (title: string) =>
      forms.listStore.getState().summaries.find((summary) => summary.title === title)!;

    const launchUrl = `formfold://forms/${getSummary(QUIZ_TITLE).localId}/${quizPath}`;
    jest.mocked(Linking.getInitialURL).mockResolvedValue(quizPath ? launchUrl : null);
    Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
    render(<App loadServices={loadServices} />);
    return { ...services, google, forms, getSummary };
  };
}

export async function pressText(text: string | RegExp) {
  const element = await screen.findByText(text);
  await act(async () => void fireEvent.press(element));
}

export async function pressLabel(label: string | RegExp) {
  const element = await screen.findByLabelText(label);
  await act(async () => void fireEvent.press(element));
}

export async function openUrl(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await act(async () => listener({ url }));
}
