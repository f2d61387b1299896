import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { GradientCard } from '../../components/GradientCard';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { SPACING } from '../../config/layout';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { PrivacySection } from './PrivacySection';

const GOOGLE_CONNECTIONS_URL = 'https://myaccount.google.com/connections';

const SECTIONS = [
  { name: 'google', icon: 'cloud', tone: 'primary' },
  { name: 'phone', icon: 'phone-portrait-outline', tone: 'violet' },
  { name: 'server', icon: 'server', tone: 'teal' },
  { name: 'diagnostics', icon: 'pulse', tone: 'success' },
  { name: 'access', icon: 'key', tone: 'warning' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const [openUrl] = useAsyncAction(useServices().device.openUrl);

  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} />
      <ScrollContent>
        <GradientCard style={styles.summary}>
          <Text role="heading" variant="heading" color="onGradient">
            {t('settings.privacy.headline')}
          </Text>
          <Text color="onGradientSecondary">{t('settings.privacy.summary')}</Text>
          <View style={styles.chips}>
            <Chip tone="onGradient" icon="checkmark" label={t('settings.privacy.noAds')} />
            <Chip tone="onGradient" icon="checkmark" label={t('settings.privacy.noTracking')} />
          </View>
        </GradientCard>
        {SECTIONS.map(({ name, icon, tone }) => (
          <PrivacySection
            key={name}
            icon={icon}
            tone={tone}
            title={t(`settings.privacy.sections.${name}.title`)}
            points={t(`settings.privacy.sections.${name}.points`, { returnObjects: true })}
          />
        ))}
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('settings.privacy.manageAccess')}
          onPress={() => openUrl(GOOGLE_CONNECTIONS_URL)}
        />
        <Text variant="caption" color="textSecondary" style={styles.independence}>
          {t('settings.privacy.independence')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  independence: { paddingHorizontal: SPACING.lg, textAlign: 'center' },
});
