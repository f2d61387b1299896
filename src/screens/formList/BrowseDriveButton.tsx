import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';

export function BrowseDriveButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="folder-open-outline"
      label={t('formList.browseDrive')}
      onPress={() => navigation.navigate('Home', { screen: 'BrowseDrive' })}
    />
  );
}
