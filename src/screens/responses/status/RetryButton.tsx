import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/Button';
import { useResponsesRefresh } from '../../../hooks/responses/useResponsesRefresh';
import { useAsyncAction } from '../../../hooks/useAsyncAction';

export function RetryButton(props: Pick<ButtonProps, 'variant' | 'size' | 'icon'>): ReactElement {
  const { t } = useTranslation();
  const [retryDownload, isRetrying] = useAsyncAction(useResponsesRefresh());
  return (
    <Button {...props} label={t('common.tryAgain')} isBusy={isRetrying} onPress={retryDownload} />
  );
}
