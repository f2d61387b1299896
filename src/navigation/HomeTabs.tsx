import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useAlertTapNavigation } from '../hooks/alerts/useAlertTapNavigation';
import { BrowseDriveScreen } from '../screens/browseDrive/BrowseDriveScreen';
import { FormListScreen } from '../screens/formList/FormListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { HomeTabParams } from './routes';
import { useTabBarRegistration } from './useTabBarRegistration';
import { useTabOptions } from './useTabOptions';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  // This navigator is the bottom of the stack, so it stays mounted while an account is signed in.
  useAlertTapNavigation();
  useTabBarRegistration();
  return (
    <Tabs.Navigator screenOptions={useTabOptions()}>
      <Tabs.Screen name="FormList" component={FormListScreen} />
      <Tabs.Screen name="BrowseDrive" component={BrowseDriveScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
