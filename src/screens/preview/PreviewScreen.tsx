import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SPACING } from '../../config/layout';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AnswersContext } from './AnswersContext';
import { PreviewResult } from './PreviewResult';
import { SectionPage } from './SectionPage';
import { usePreviewFlow } from './usePreviewFlow';

/** The local form, unsent edits included, as a responder sees it. Answers stay in memory. */
export function PreviewScreen(): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const flow = usePreviewFlow();
  const section = flow.sectionIndex === null ? undefined : flow.sections[flow.sectionIndex];

  return (
    <Screen testID="preview-screen">
      <ScreenHeader title={t('preview.title')}>
        {!hasLargeText && (
          <Chip
            tone="primary"
            icon="eye-outline"
            label={t('preview.notice')}
            style={styles.notice}
          />
        )}
      </ScreenHeader>
      <AnswersContext value={flow.answersStore}>
        {section ? (
          <SectionPage key={flow.visitedIndexes.length} section={section} flow={flow} />
        ) : (
          <PreviewResult flow={flow} />
        )}
      </AnswersContext>
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginRight: SPACING.md },
});
