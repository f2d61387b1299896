import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { READABLE_COLUMN, SPACING } from '../../../config/layout';
import type { Respondent } from '../../../domain/responses/respondents';
import type { QuestionSummary } from '../../../domain/responses/summarizeQuestion';
import { createSearchMatcher } from '../../../domain/text';
import { useResponsesRefresh } from '../../../hooks/responses/useResponsesRefresh';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { OptionBar } from '../charts/OptionBar';
import { getFullQuestionTitle } from '../labels';
import { NoMatches } from '../NoMatches';
import { listAnswerRows } from './answerRows';
import { WrittenAnswerCard } from './WrittenAnswerCard';

interface AnswerListProps {
  summary: QuestionSummary;
  respondents: readonly Respondent[];
  onSelect: (respondent: Respondent) => void;
}

export function AnswerList({ summary, respondents, onSelect }: AnswerListProps): ReactElement {
  const { t } = useTranslation();
  const refreshControl = useRefreshControl(useResponsesRefresh());
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const rows = useMemo(() => listAnswerRows(summary, respondents), [summary, respondents]);
  const matchingRows = useMemo(() => {
    const isMatch = createSearchMatcher(deferredQuery);
    return deferredQuery === '' ? rows : rows.filter(({ searchText }) => isMatch(searchText));
  }, [rows, deferredQuery]);

  return (
    <>
      <View style={[styles.cell, styles.header]}>
        <View>
          <Text role="heading" variant="heading" numberOfLines={3} maxFontSizeMultiplier={1.3}>
            {getFullQuestionTitle(summary.question)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('responses.answerCount', { count: summary.answerCount })}
          </Text>
        </View>
        <SearchField
          label={t('responses.answerList.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // Each search starts at the top.
        key={deferredQuery}
        tabIndex={0}
        data={matchingRows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: SPACING.sm }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <View style={styles.cell}>
            <NoMatches onClearSearch={() => setQuery('')} />
          </View>
        }
        renderItem={({ item: row }) => (
          <View style={styles.cell}>
            {row.kind === 'option' ? (
              <Card style={styles.optionCard}>
                <OptionBar key={row.key} optionCount={row.optionCount} />
              </Card>
            ) : (
              <WrittenAnswerCard
                question={summary.question}
                respondent={row.respondent}
                text={row.text}
                onPress={onSelect}
              />
            )}
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  optionCard: { paddingTop: SPACING.md },
});
