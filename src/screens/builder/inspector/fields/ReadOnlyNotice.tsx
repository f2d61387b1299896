import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { useServices } from '../../../../context/ServicesContext';
import { getEditorUrl } from '../../../../domain/forms/googleLinks';
import type { ReadOnlyReason } from '../../../../domain/forms/itemEdits/capabilities';
import { useFormState } from '../../../../hooks/forms/useFormState';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { useConnection } from '../../../../hooks/useConnection';

interface ReadOnlyNoticeProps {
  reason: ReadOnlyReason | 'questionImage' | 'video' | 'gridGrading';
}

export function ReadOnlyNotice({ reason }: ReadOnlyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { isOnline } = useConnection();
  const formId = useFormState((state) => state.formId);
  const [openEditor] = useAsyncAction((id: string) => device.openUrl(getEditorUrl(id)));
  const canOpenEditor = isOnline && formId !== null;

  return (
    <>
      <Banner tone="neutral" icon="lock-closed" message={t(`inspector.readOnly.${reason}`)} />
      <Button
        variant="secondary"
        size="medium"
        icon="open-outline"
        label={canOpenEditor ? t('inspector.readOnly.action') : t('common.needsConnection')}
        isDisabled={!canOpenEditor}
        onPress={() => formId !== null && openEditor(formId)}
      />
    </>
  );
}
