import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { useGoogleEditor } from '../../../../components/formMenu/useGoogleEditor';
import type { ReadOnlyReason } from '../../../../domain/forms/itemEdits/capabilities';

interface ReadOnlyNoticeProps {
  reason: ReadOnlyReason | 'questionImage' | 'video' | 'gridGrading';
}

export function ReadOnlyNotice({ reason }: ReadOnlyNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { unavailableMessage, openEditor } = useGoogleEditor();
  return (
    <>
      <Banner tone="neutral" icon="lock-closed" message={t(`inspector.readOnly.${reason}`)} />
      <Button
        variant="secondary"
        size="medium"
        icon="open-outline"
        label={unavailableMessage ?? t('inspector.readOnly.action')}
        isDisabled={unavailableMessage !== null}
        onPress={openEditor}
      />
    </>
  );
}
