import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonBlock, SkeletonList } from '../../components/Skeleton';
import { RADIUS } from '../../config/layout';
import { useAccountServices } from '../../context/AccountContext';
import { useFormLocalId } from '../../context/FormContext';
import { useFormState } from '../../hooks/forms/useFormState';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Shown until a form's content is on this device: a skeleton, or why it could not be fetched. */
export function FormLoadingScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { forms } = useAccountServices();
  const localId = useFormLocalId();
  const errorCode = useFormState((state) => state.loadErrorCode);
  const [retryLoad, isRetrying] = useAsyncAction(() => forms.refreshForm(localId));

  return (
    <Screen>
      <ScreenHeader title={title || t('common.untitledForm')} />
      <ConnectionBanner />
      <ScrollContent>
        {errorCode ? (
          <ErrorState
            title={t('common.formLoadFailed')}
            errorCode={errorCode}
            onRetry={retryLoad}
            isRetrying={isRetrying}
          />
        ) : (
          <>
            <SkeletonBlock height={118} borderRadius={RADIUS.headerCard} />
            <SkeletonList />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
