import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { ScrollContent } from '../../components/ScrollContent';
import { useCanReachServer } from '../../hooks/useConnection';
import { DriveBrowser } from './DriveBrowser';

export function BrowseDriveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReachServer = useCanReachServer();
  return (
    <Screen>
      <ScreenTitle title={t('common.tabs.BrowseDrive')} />
      <ConnectionBanner offlineMessage={t('drive.offline')} />
      {canReachServer ? (
        <DriveBrowser />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="cloud-offline"
            title={t('common.needsConnection')}
            message={t('drive.offlineMessage')}
          >
            <Button
              variant="secondary"
              label={t('drive.goToForms')}
              onPress={() => navigation.navigate('Home', { screen: 'FormList' })}
            />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
