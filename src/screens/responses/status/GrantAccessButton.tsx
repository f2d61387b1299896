import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';
import { useOverlays } from '../../../context/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { useResponsesRefresh } from '../../../hooks/responses/useResponsesRefresh';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

/** Asks for the scope that reads an older form's responses, then downloads them. */
export function GrantAccessButton(
  props: Pick<ButtonProps, 'variant' | 'size' | 'icon'>,
): ReactElement {
  const { t } = useTranslation();
  const { session } = useServices();
  const { runSystemModal } = useOverlays();
  const refreshResponses = useResponsesRefresh();
  const [requestAccess, isRequesting] = useAsyncAction(async () => {
    if (await runSystemModal(() => session.requestAccess({ access: 'browse' }))) {
      await refreshResponses();
    }
  });
  return (
    <Button
      {...props}
      label={t('responses.unavailable.accessAction')}
      isBusy={isRequesting}
      onPress={requestAccess}
    />
  );
}
