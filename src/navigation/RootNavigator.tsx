import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { COLORS, type ColorScheme } from '../config/colors';
import { useThemeScheme } from '../context/ThemeContext';
import { PresentScreen } from '../screens/present/PresentScreen';
import { PreviewScreen } from '../screens/preview/PreviewScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { AnswerListScreen } from '../screens/responses/AnswerListScreen';
import { TemplatePickerScreen } from '../screens/templatePicker/TemplatePickerScreen';
import { FormLayout } from './FormLayout';
import { FormTabs } from './FormTabs';
import { HomeTabs } from './HomeTabs';
import type { RootLinking } from './linking';
import type { FormParams, RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();
const NAVIGATION_THEMES = { light: buildTheme('light'), dark: buildTheme('dark') };

/** The screens of a signed-in account. */
export function RootNavigator({ linking }: { linking: RootLinking }): ReactElement {
  return (
    <NavigationContainer linking={linking} theme={NAVIGATION_THEMES[useThemeScheme()]}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="TemplatePicker" component={TemplatePickerScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen
          name="Form"
          component={FormTabs}
          // An alert for another form pushes a screen, and so unmounts no open sheet or draft.
          getId={({ params }) => params.localId}
          layout={renderFormLayout}
          // From iOS 26 a swipe anywhere goes back, which would take the Builder's swipe right.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Preview" component={PreviewScreen} layout={renderFormLayout} />
        <Stack.Screen name="AnswerList" component={AnswerListScreen} layout={renderFormLayout} />
        <Stack.Screen
          name="Present"
          component={PresentScreen}
          layout={renderFormLayout}
          options={{ animation: 'fade' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderFormLayout(screen: {
  route: { params: FormParams };
  children: ReactNode;
}): ReactElement {
  return <FormLayout localId={screen.route.params.localId}>{screen.children}</FormLayout>;
}

function buildTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, text, border, danger } = COLORS[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: { primary, background, card: surface, text, border, notification: danger },
  };
}
