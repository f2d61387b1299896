import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../config/layout';
import type { AppErrorCode } from '../../domain/errorCodes';
import { useFileAccessRequest } from '../../hooks/sharing/useFileAccessRequest';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { FormSummary } from '../../services/forms/types';
import { Banner } from '../Banner';
import { Button } from '../Button';

interface AlertErrorBannerProps {
  summary: FormSummary;
  errorCode: AppErrorCode;
  onRetry: () => void;
}

/** Gives the cause of a refused registration or a stopped check, and the action that can fix it. */
export function AlertErrorBanner({
  summary: { localId, formId, title },
  errorCode,
  onRetry,
}: AlertErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const requestFileAccess = useFileAccessRequest();
  // Access to the one file is enough to read its responses.
  const needsAccess = errorCode === 'missing_scope' || errorCode === 'file_access_required';
  const message = needsAccess ? t('liveCount.toggles.needsAccess') : t(`errors.${errorCode}`);
  useAnnouncement(message);

  const [resolveError, isResolving] = useAsyncAction(async () => {
    if (!needsAccess || (formId && (await requestFileAccess({ localId, formId, title })))) {
      onRetry();
    }
  });

  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={message}
      style={styles.banner}
      action={
        <Button
          variant="text"
          size="medium"
          label={t(needsAccess ? 'liveCount.toggles.grantAccess' : 'common.tryAgain')}
          isBusy={isResolving}
          onPress={resolveError}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.md },
});
