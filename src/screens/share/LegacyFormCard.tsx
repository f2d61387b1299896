import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGoogleEditor } from '../../components/formMenu/useGoogleEditor';
import { NoticeCard } from './NoticeCard';

export function LegacyFormCard(): ReactElement {
  const { t } = useTranslation();
  const { unavailableMessage, openEditor } = useGoogleEditor();
  return (
    <NoticeCard
      icon="time-outline"
      title={t('share.publish.legacyTitle')}
      message={t('share.publish.legacyMessage')}
      action={{
        icon: 'open-outline',
        label: t('common.openInGoogleForms'),
        isDisabled: unavailableMessage !== null,
        onPress: openEditor,
      }}
    />
  );
}
