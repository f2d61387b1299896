import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/Skeleton';
import { getErrorCode } from '../../lib/getErrorCode';
import type { DriveFilesQuery } from './useDriveFiles';

interface DriveEmptyStateProps {
  query: DriveFilesQuery;
  search: string;
  onClearSearch: () => void;
}

/** Says why the list has no rows. */
export function DriveEmptyState({
  query,
  search,
  onClearSearch,
}: DriveEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (query.isPending) {
    return <SkeletonList rowCount={6} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={t('drive.loadFailed')}
        errorCode={getErrorCode(query.error)}
        onRetry={() => void query.refetch()}
        isRetrying={query.isFetching}
      />
    );
  }
  if (search !== '') {
    return (
      <EmptyState
        icon="search"
        title={t('drive.noMatches.title')}
        message={t('drive.noMatches.message', { search })}
      >
        <Button variant="secondary" label={t('drive.noMatches.action')} onPress={onClearSearch} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="folder-open"
      title={t('drive.empty.title')}
      message={t('drive.empty.message')}
    >
      <Button
        icon="add"
        label={t('formList.newForm')}
        onPress={() => navigation.navigate('TemplatePicker')}
      />
    </EmptyState>
  );
}
