import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../config/layout';
import { hasErrorCode } from '../../lib/api/ApiError';
import { DriveAccessPrompt } from './DriveAccessPrompt';
import { DriveEmptyState } from './DriveEmptyState';
import { DriveFileList } from './DriveFileList';
import { useDebouncedSearch } from './useDebouncedSearch';
import { useDriveFiles } from './useDriveFiles';

export function DriveBrowser(): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useDriveFiles(search);

  // The stored account can still list scopes that the user has since withdrawn at Google.
  if (hasErrorCode(query.error, 'missing_scope')) {
    return <DriveAccessPrompt onGranted={() => void query.refetch()} />;
  }
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('drive.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <DriveFileList
        // A new search starts at the top of its results.
        key={search}
        query={query}
        emptyState={
          <DriveEmptyState query={query} search={search} onClearSearch={() => setSearchText('')} />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
