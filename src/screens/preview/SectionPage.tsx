import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { READABLE_COLUMN, SIZE, SPACING } from '../../config/layout';
import type { Section } from '../../domain/forms/sections';
import type { Item } from '../../domain/forms/types';
import { isAnswerMissing } from '../../domain/preview/answers';
import { getNextSectionIndex } from '../../domain/preview/branching';
import { PreviewCard } from './PreviewCard';
import { SectionIntro } from './SectionIntro';
import type { PreviewFlow } from './usePreviewFlow';

interface SectionPageProps {
  section: Section;
  flow: PreviewFlow;
}

export function SectionPage({ section, flow }: SectionPageProps): ReactElement {
  const { answersStore, sections } = flow;
  const { t } = useTranslation();
  const animated = !useReducedMotion();
  const listRef = useRef<FlashListRef<Item>>(null);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const sectionIndex = sections.indexOf(section);
  const isLastPage = useStore(
    answersStore,
    (answers) => getNextSectionIndex(sections, sectionIndex, answers) === null,
  );

  function handleNextPress(): void {
    Keyboard.dismiss();
    const index = section.items.findIndex((item) => isAnswerMissing(item, answersStore.getState()));
    if (index === -1) {
      flow.showNextSection();
    } else {
      setAreErrorsShown(true);
      void listRef.current?.scrollToIndex({ index, animated });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={section.items}
      keyExtractor={(item) => item.itemId}
      renderItem={({ item }) => (
        // The key stops a recycled cell from keeping another item's state.
        <View key={item.itemId} style={styles.row}>
          <PreviewCard item={item} isErrorShown={areErrorsShown} />
        </View>
      )}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponentStyle={styles.row}
      ListHeaderComponent={
        <SectionIntro section={section} index={sectionIndex} sectionCount={sections.length} />
      }
      ListEmptyComponent={
        sections.length === 1 ? (
          <Text color="textSecondary" style={styles.emptyMessage}>
            {t('preview.empty')}
          </Text>
        ) : null
      }
      ListFooterComponentStyle={styles.row}
      ListFooterComponent={
        <View style={styles.buttons}>
          {flow.visitedIndexes.length > 0 && (
            <Button
              variant="secondary"
              label={t('preview.previous')}
              onPress={flow.showPreviousSection}
              style={styles.button}
            />
          )}
          <Button
            label={isLastPage ? t('preview.submit') : t('preview.next')}
            onPress={handleNextPress}
            style={styles.button}
          />
        </View>
      }
    />
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={SIZE.field} {...props} />;
}

const styles = StyleSheet.create({
  row: { ...READABLE_COLUMN, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  emptyMessage: { padding: SPACING.xxl, textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  button: { flex: 1 },
});
