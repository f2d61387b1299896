import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getEditorUrl } from '../../domain/forms/googleLinks';
import { useFormState } from '../../hooks/forms/useFormState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { NoticeCard } from './NoticeCard';

export function LegacyFormCard(): ReactElement {
  const { t } = useTranslation();
  const formId = useFormState((state) => state.baseForm.formId);
  const [openUrl] = useAsyncAction(useServices().device.openUrl);
  return (
    <NoticeCard
      icon="time-outline"
      title={t('share.publish.legacyTitle')}
      message={t('share.publish.legacyMessage')}
      action={{
        icon: 'open-outline',
        label: t('common.openInGoogleForms'),
        onPress: () => openUrl(getEditorUrl(formId)),
      }}
    />
  );
}
