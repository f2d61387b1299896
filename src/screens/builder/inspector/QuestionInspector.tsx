import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { SPACING } from '../../../config/layout';
import { canBranch, canEditAnswer } from '../../../domain/forms/itemEdits/capabilities';
import { isQuizForm } from '../../../domain/forms/questions';
import type { Form, Item } from '../../../domain/forms/types';
import { useForm } from '../../../hooks/forms/useForm';
import { useRefreshHold } from '../../../hooks/forms/useRefreshHold';
import { BranchingTab } from './BranchingTab';
import type { InspectorProps } from './inspectorProps';
import { InspectorScrollView } from './InspectorScrollView';
import { QuestionTab } from './question/QuestionTab';
import { QuizTab } from './quiz/QuizTab';

type TabName = 'question' | 'quiz' | 'branching';

interface QuestionInspectorProps extends Pick<
  InspectorProps,
  'shouldFocusTitle' | 'onItemIdChange'
> {
  item: Item;
}

export function QuestionInspector({
  item,
  shouldFocusTitle,
  onItemIdChange,
}: QuestionInspectorProps): ReactElement {
  const { t } = useTranslation();
  const [selectedTab, setSelectedTab] = useState<TabName | null>(null);
  const tabs = listTabs(item, useForm());
  const activeTab = tabs.find((tab) => tab === selectedTab) ?? 'question';
  useRefreshHold();

  return (
    <>
      {tabs.length > 1 && (
        <View style={styles.tabs}>
          <SegmentedControl
            label={t('inspector.tabs.label')}
            segments={tabs.map((tab) => ({ value: tab, label: t(`inspector.tabs.${tab}`) }))}
            selectedValue={activeTab}
            onSelect={setSelectedTab}
          />
        </View>
      )}
      <InspectorScrollView key={activeTab}>
        {activeTab === 'question' && (
          <QuestionTab
            item={item}
            shouldFocusTitle={shouldFocusTitle && selectedTab === null}
            onItemIdChange={onItemIdChange}
          />
        )}
        {activeTab === 'quiz' && <QuizTab item={item} />}
        {activeTab === 'branching' && <BranchingTab item={item} />}
      </InspectorScrollView>
    </>
  );
}

function listTabs(item: Item, form: Form): TabName[] {
  if (!canEditAnswer(item)) {
    return ['question'];
  }
  const hasSections = form.items.some(({ pageBreakItem }) => pageBreakItem);
  return compact<TabName | false>([
    'question',
    isQuizForm(form) && 'quiz',
    hasSections && canBranch(item) && 'branching',
  ]);
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
