import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SearchField } from '../../components/SearchField';
import { SPACING } from '../../config/layout';
import { useAccount } from '../../context/AccountContext';
import { hasErrorCode } from '../../lib/api/ApiError';
import { DriveAccessPrompt } from './DriveAccessPrompt';
import { DriveEmptyState } from './DriveEmptyState';
import { DriveFileList } from './DriveFileList';
import { useDebouncedSearch } from './useDebouncedSearch';
import { useDriveFiles } from './useDriveFiles';

export function DriveBrowser(): ReactElement {
  const { t } = useTranslation();
  const { broadDriveGranted } = useAccount();
  const [isLimitedToAppFiles, setIsLimitedToAppFiles] = useState(false);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const canList = broadDriveGranted || isLimitedToAppFiles;
  const query = useDriveFiles({ source: isLimitedToAppFiles ? 'app' : 'all', search }, canList);

  // The stored account can still list scopes that the user has since withdrawn at Google.
  if (!canList || hasErrorCode(query.error, 'missing_scope')) {
    return (
      <DriveAccessPrompt
        onGranted={() => void query.refetch({ cancelRefetch: false })}
        onSkip={() => setIsLimitedToAppFiles(true)}
      />
    );
  }
  return (
    <>
      <View style={styles.header}>
        <SearchField label={t('drive.search')} value={searchText} onChangeText={setSearchText} />
        {isLimitedToAppFiles && (
          <Banner
            icon="funnel-outline"
            tone="primary"
            message={t('drive.appFiles.notice')}
            action={
              <Button
                variant="text"
                size="medium"
                label={t('drive.appFiles.showAll')}
                onPress={() => setIsLimitedToAppFiles(false)}
              />
            }
          />
        )}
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
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
