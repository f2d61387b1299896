import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { AlertToggles } from '../../components/liveCount/AlertToggles';
import { SectionLabel } from '../../components/SectionLabel';
import { useFormLocalId } from '../../context/FormContext';

export function LiveCountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localId = useFormLocalId();
  return (
    <>
      <SectionLabel>{t('share.live.heading')}</SectionLabel>
      <Card variant="rows">
        <ListRow
          title={t('share.live.present')}
          subtitle={t('share.live.presentHint')}
          aria-label={t('share.live.present')}
          accessibilityHint={t('share.live.presentHint')}
          leading={<IconTile icon="easel" tone="violet" size="medium" />}
          trailing={<Icon name="chevron-forward" />}
          onPress={() => navigation.navigate('Present', { localId })}
        />
      </Card>
      <Card variant="rows">
        <AlertToggles localId={localId} />
      </Card>
    </>
  );
}
