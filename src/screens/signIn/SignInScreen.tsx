import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { HEADER_GRADIENT } from '../../config/colors';
import { RADIUS, SPACING } from '../../config/layout';
import { createStylesHook, ThemeContext } from '../../context/ThemeContext';
import { useIsTablet } from '../../hooks/useIsTablet';
import { SignInIllustration } from './SignInIllustration';
import { SignInPrompt } from './SignInPrompt';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const sidePadding = { paddingHorizontal: SPACING.xl + Math.max(insets.left, insets.right) };

  return (
    <LinearGradient {...HEADER_GRADIENT} style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        tabIndex={0}
        contentContainerStyle={[styles.content, isTablet && styles.tabletContent]}
      >
        <View
          style={[
            styles.hero,
            isTablet ? styles.tabletHero : { ...sidePadding, marginTop: insets.top },
          ]}
        >
          <View style={styles.brand}>
            <Logo size={44} />
            <Text variant="heading" color="onGradient" style={styles.appName}>
              {t('common.appName')}
            </Text>
          </View>
          <View style={!isTablet && styles.illustration}>
            <ThemeContext value="light">
              <SignInIllustration />
            </ThemeContext>
          </View>
        </View>
        <View
          style={[
            styles.panel,
            isTablet
              ? styles.tabletPanel
              : { ...sidePadding, paddingBottom: insets.bottom + SPACING.xl },
          ]}
        >
          <SignInPrompt />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const TABLET_COLUMN_WIDTH = 420;

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: { flexGrow: 1 },
  tabletContent: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.xl,
  },
  hero: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.xl },
  tabletHero: { flex: 1, maxWidth: TABLET_COLUMN_WIDTH, gap: SPACING.xxl },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  appName: { fontSize: 24, lineHeight: 30 },
  // It takes only the spare height, so on a short screen the panel covers it and stays in view.
  illustration: { flexGrow: 1, height: 0 },
  panel: {
    padding: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  tabletPanel: { flex: 1, maxWidth: TABLET_COLUMN_WIDTH, borderRadius: RADIUS.sheet },
}));
