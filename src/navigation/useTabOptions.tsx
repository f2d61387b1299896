import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { SIZE } from '../config/layout';
import type { FormTabParams, HomeTabParams } from './routes';

type TabName = keyof HomeTabParams | keyof FormTabParams;

const TAB_ICONS = {
  FormList: 'albums',
  BrowseDrive: 'folder-open',
  Settings: 'settings',
  Builder: 'create',
  Responses: 'stats-chart',
  Share: 'qr-code',
} as const satisfies Record<TabName, IconName>;

/** The `screenOptions` of both tab navigators. */
export function useTabOptions(): (tab: { route: { name: TabName } }) => BottomTabNavigationOptions {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return ({ route }) => {
    const icon = TAB_ICONS[route.name];
    const title = t(`common.tabs.${route.name}`);
    return {
      title,
      headerShown: false,
      tabBarAccessibilityLabel: title,
      tabBarLabelPosition: 'below-icon',
      tabBarStyle: { height: SIZE.tabBar + insets.bottom, paddingTop: 2 },
      tabBarIcon: ({ focused }) => (
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={23}
          color={focused ? 'primary' : 'textSecondary'}
        />
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant="chip"
          color={focused ? 'primary' : 'textSecondary'}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
        >
          {title}
        </Text>
      ),
    };
  };
}
