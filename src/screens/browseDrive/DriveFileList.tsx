import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SkeletonList } from '../../components/Skeleton';
import { SPACING } from '../../config/layout';
import { useAccountServices } from '../../context/AccountContext';
import type { DriveFile } from '../../domain/forms/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useRefreshControl } from '../../hooks/useRefreshControl';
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
  const columnCount = useIsTablet() ? 2 : 1;
  const refreshControl = useRefreshControl(() => query.refetch());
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
      <FlashList
        data={files}
        keyExtractor={(file) => file.formId}
        numColumns={columnCount}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
        ListFooterComponent={query.isFetchingNextPage ? <SkeletonList rowCount={1} /> : null}
        ListFooterComponentStyle={styles.cell}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <DriveFileRow file={item} onPress={openFile} />
          </View>
        )}
      />
    </>
  );
}

const CELL_PADDING = SPACING.md / 2;

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.lg - CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
});
