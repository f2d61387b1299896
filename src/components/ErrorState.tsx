import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '../lib/getErrorCode';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Says what could not be done; the message below it gives the cause. */
  title: string;
  errorCode: AppErrorCode;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({
  title,
  errorCode,
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert" title={title} message={t(`errors.${errorCode}`)}>
      <Button icon="refresh" label={t('common.tryAgain')} isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
