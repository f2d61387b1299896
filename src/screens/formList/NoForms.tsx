import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { ScrollContent } from '../../components/ScrollContent';
import { SkeletonList } from '../../components/Skeleton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCanReachServer } from '../../hooks/useConnection';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { BrowseDriveButton } from './BrowseDriveButton';
import type { ListRefresh } from './useListRefresh';

/** The loading, error and empty states of a device that holds no form. */
export function NoForms({ listRefresh }: { listRefresh: ListRefresh }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(listRefresh.refreshList);
  const [retryRefresh, isRetrying] = useAsyncAction(listRefresh.refreshList);
  // The connection banner already explains a failure while the server is unreachable.
  const errorCode = useCanReachServer() ? listRefresh.errorCode : null;

  if (listRefresh.isLoading) {
    return (
      <ScrollContent>
        <SkeletonList />
      </ScrollContent>
    );
  }

  const newFormButton = (
    <Button
      variant={errorCode ? 'secondary' : 'primary'}
      icon="add"
      label={t('formList.newForm')}
      onPress={() => navigation.navigate('TemplatePicker')}
    />
  );
  return (
    <ScrollContent refreshControl={refreshControl}>
      {errorCode ? (
        <ErrorState
          title={t('formList.loadFailed')}
          errorCode={errorCode}
          onRetry={retryRefresh}
          isRetrying={isRetrying}
        >
          {newFormButton}
        </ErrorState>
      ) : (
        <EmptyState
          icon="add"
          title={t('formList.empty.title')}
          message={t('formList.empty.message')}
        >
          {newFormButton}
          <BrowseDriveButton />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
