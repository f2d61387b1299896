import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { AlertSettingsSection } from '../../components/liveCount/AlertSettingsSection';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { READABLE_COLUMN } from '../../config/layout';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePreferences } from '../../hooks/usePreferences';
import { AppearanceRow } from './AppearanceRow';
import { SignOutButton } from './SignOutButton';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, preferences } = useServices();
  const { displayName } = useAccount();
  const { appearance, isDiagnosticsEnabled } = usePreferences();
  const [updatePreferences] = useAsyncAction(preferences.updatePreferences);

  return (
    <Screen>
      <View style={READABLE_COLUMN}>
        <ScreenTitle title={t('common.tabs.Settings')} />
        <ConnectionBanner />
      </View>
      <ScrollContent>
        <Card variant="rows">
          <ListRow
            title={displayName}
            subtitle={t('settings.googleAccount')}
            leading={<Avatar name={displayName} />}
          />
        </Card>
        <AlertSettingsSection />
        <SectionLabel>{t('settings.appHeading')}</SectionLabel>
        <Card variant="rows">
          <AppearanceRow
            appearance={appearance}
            onChange={(value) => updatePreferences({ appearance: value })}
          />
          <Divider />
          <ToggleRow
            title={t('settings.diagnostics.title')}
            subtitle={t('settings.diagnostics.hint')}
            value={isDiagnosticsEnabled}
            onValueChange={(value) => updatePreferences({ isDiagnosticsEnabled: value })}
          />
          <Divider />
          <ListRow
            title={t('settings.privacy.title')}
            subtitle={t('settings.privacy.hint')}
            trailing={<Icon name="chevron-forward" />}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <SignOutButton />
        <Text variant="caption" color="textSecondary" style={styles.version}>
          {t('settings.version', { version: device.info.appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});
