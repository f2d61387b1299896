import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { FloatingButton } from '../../components/FloatingButton';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACING } from '../../config/layout';
import { useAccount } from '../../context/AccountContext';
import { createSearchMatcher } from '../../domain/text';
import { useFormSummaries } from '../../hooks/forms/useFormSummaries';
import { FormRows } from './FormRows';
import { NoForms } from './NoForms';
import { useListRefresh } from './useListRefresh';

export function FormListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const summaries = useFormSummaries();
  const listRefresh = useListRefresh();
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  const matchingSummaries = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return isSearching ? summaries.filter(({ title }) => matchesQuery(title)) : summaries;
  }, [summaries, query, isSearching]);

  return (
    <Screen>
      <ScreenTitle title={t('formList.title')}>
        <Touchable
          aria-label={t('formList.account')}
          onPress={() => navigation.navigate('Home', { screen: 'Settings' })}
          style={styles.account}
        >
          <Avatar name={account.displayName} />
        </Touchable>
      </ScreenTitle>
      <ConnectionBanner />
      {summaries.length === 0 ? (
        <NoForms listRefresh={listRefresh} />
      ) : (
        <View style={styles.body}>
          <View style={styles.search}>
            <SearchField label={t('formList.search')} value={query} onChangeText={setQuery} />
          </View>
          <FormRows
            summaries={matchingSummaries}
            isSearching={isSearching}
            onRefresh={listRefresh.refreshList}
          />
          <FloatingButton
            variant="extended"
            label={t('formList.newForm')}
            onPress={() => navigation.navigate('TemplatePicker')}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  account: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  body: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
