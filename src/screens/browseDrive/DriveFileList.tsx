import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { SkeletonList } from '../../components/Skeleton';
import { SPACING } from '../../config/layout';
import { useAccountServices } from '../../context/AccountContext';
import type { DriveFile } from '../../domain/forms/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { DriveFileRow } from './DriveFileRow';
import type { DriveFilesQuery } from './useDriveFiles';

interface DriveFileListProps {
  query: DriveFilesQuery;
  emptyState: ReactElement;
}

export function DriveFileList({ query, emptyState }: DriveFileListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { forms } = useAccountServices();
  const files = query.data ?? [];

  const [openFile] = useAsyncAction(async (file: DriveFile) => {
    Keyboard.dismiss();
    navigation.navigate('Form', { localId: await forms.addDriveFile(file), screen: 'Builder' });
  });

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isError) {
      void query.fetchNextPage();
    }
  }

  function retryRequest(): void {
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  }

  return (
    <>
      {query.isError && files.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="danger"
          message={getErrorMessage(query.error)}
          style={styles.banner}
          action={
            <Button
              variant="text"
              size="medium"
              label={t('common.tryAgain')}
              isBusy={query.isFetching}
              onPress={retryRequest}
            />
          }
        />
      )}
      <CardList
        data={files}
        keyExtractor={(file) => file.formId}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        onRefresh={() => query.refetch()}
        emptyState={emptyState}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
        renderCard={(file) => <DriveFileRow file={file} onPress={openFile} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
