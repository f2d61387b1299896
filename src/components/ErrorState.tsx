import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppErrorCode } from '../domain/errorCodes';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** Says what could not be done; the message below it gives the cause. */
  title: string;
  errorCode: AppErrorCode;
  onRetry: () => void;
  isRetrying?: boolean;
  /** Further actions, as `Button`s. */
  children?: ReactNode;
}

export function ErrorState({
  title,
  errorCode,
  onRetry,
  isRetrying,
  children,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState icon="alert" title={title} message={t(`errors.${errorCode}`)}>
      <Button icon="refresh" label={t('common.tryAgain')} isBusy={isRetrying} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
