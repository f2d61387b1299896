import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { useFormLocalId } from '../../../context/FormContext';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useResponsesRefresh } from '../../../hooks/responses/useResponsesRefresh';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCanReachServer } from '../../../hooks/useConnection';
import type { ResponsesState } from '../../../services/responses/responsesState';
import { GrantAccessButton } from './GrantAccessButton';
import { RetryButton } from './RetryButton';
import { SummarySkeleton } from './SummarySkeleton';

/** Says why there is no response to show. */
export function NoResponses({ state }: { state: ResponsesState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const localId = useFormLocalId();
  const canReachServer = useCanReachServer();
  const existsAtGoogle = useFormState(({ formId }) => formId !== null);
  const [retryDownload, isRetrying] = useAsyncAction(useResponsesRefresh());
  // The connection banner already explains a download that failed for lack of a connection.
  const errorCode = canReachServer || !state.isLoaded ? state.errorCode : null;

  if (errorCode === 'missing_scope') {
    return (
      <EmptyState
        icon="key"
        title={t('responses.unavailable.accessTitle')}
        message={t('responses.unavailable.accessMessage')}
      >
        <GrantAccessButton icon="logo-google" />
      </EmptyState>
    );
  }
  if (errorCode === 'forbidden') {
    return (
      <EmptyState
        icon="lock-closed"
        title={t('responses.unavailable.forbiddenTitle')}
        message={t('responses.unavailable.forbiddenMessage')}
      >
        <RetryButton variant="secondary" icon="refresh" />
      </EmptyState>
    );
  }
  if (errorCode !== null) {
    return (
      <ErrorState
        title={t('responses.unavailable.failedTitle')}
        errorCode={errorCode}
        isRetrying={isRetrying}
        onRetry={retryDownload}
      />
    );
  }
  if (state.isComplete || !existsAtGoogle) {
    return (
      <EmptyState
        icon="stats-chart"
        title={t('responses.empty.title')}
        message={t('responses.empty.message')}
      >
        <Button
          icon="qr-code-outline"
          label={t('responses.empty.action')}
          onPress={() => navigation.navigate('Form', { localId, screen: 'Share' })}
        />
      </EmptyState>
    );
  }
  if (state.isLoaded && !canReachServer) {
    return (
      <EmptyState
        icon="cloud-offline"
        title={t('common.needsConnection')}
        message={t('responses.unavailable.offlineMessage')}
      />
    );
  }
  return <SummarySkeleton />;
}
