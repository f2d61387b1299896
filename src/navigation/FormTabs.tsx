import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { SyncSheetsProvider } from '../components/syncSheets/SyncSheetsProvider';
import { BuilderScreen } from '../screens/builder/BuilderScreen';
import { ResponsesScreen } from '../screens/responses/ResponsesScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import type { FormTabParams } from './routes';
import { useTabBarRegistration } from './useTabBarRegistration';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<FormTabParams>();

export function FormTabs(): ReactElement {
  useTabBarRegistration();
  return (
    <SyncSheetsProvider>
      <Tabs.Navigator backBehavior="none" screenOptions={useTabOptions()}>
        <Tabs.Screen name="Builder" component={BuilderScreen} />
        <Tabs.Screen name="Responses" component={ResponsesScreen} />
        <Tabs.Screen name="Share" component={ShareScreen} />
      </Tabs.Navigator>
    </SyncSheetsProvider>
  );
}
