import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useCanReachServer } from '../../../hooks/useConnection';
import type { ResponsesState } from '../../../services/responses/responsesState';
import { DownloadProgress } from './DownloadProgress';
import { isAccessErrorCode } from '../../../services/sync/syncErrors';
import { GrantAccessButton } from './GrantAccessButton';
import { RetryButton } from './RetryButton';

/** Says so when the responses on screen are not all of them, or could not be updated. */
export function DownloadStatus({ state }: { state: ResponsesState }): ReactElement | null {
  const { t } = useTranslation();
  const canReachServer = useCanReachServer();
  const syncErrorCode = useFormState((formState) => formState.syncErrorCode);
  const { isComplete, errorCode, responses } = state;

  if (!canReachServer) {
    return isComplete ? null : (
      <Banner icon="download-outline" message={t('responses.download.incomplete')} />
    );
  }
  if (errorCode === null) {
    return isComplete ? null : <DownloadProgress downloadedCount={responses.length} />;
  }
  if (errorCode === 'missing_scope') {
    return (
      <Banner
        icon="key-outline"
        message={t('responses.unavailable.accessMessage')}
        action={<GrantAccessButton variant="text" size="medium" />}
      />
    );
  }
  // `FormHeader` already shows this error.
  if (errorCode === syncErrorCode && isAccessErrorCode(errorCode)) {
    return null;
  }
  const consequence = t(`responses.download.${isComplete ? 'outdated' : 'incomplete'}`);
  return (
    <Banner
      icon="alert-circle-outline"
      message={`${consequence} ${t(`errors.${errorCode}`)}`}
      action={<RetryButton variant="text" size="medium" />}
    />
  );
}
