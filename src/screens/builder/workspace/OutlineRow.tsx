import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { getSectionTitle } from '../../../components/formItems/getItemTitle';
import { SectionNumber } from '../../../components/formItems/SectionNumber';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SHADOW, SIZE, SPACING } from '../../../config/layout';
import { isQuestionItem } from '../../../domain/forms/questions';
import { getSections } from '../../../domain/forms/sections';
import { useForm } from '../../../hooks/forms/useForm';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useBuilder } from '../BuilderContext';
import { LONG_PRESS_DELAY_MS } from './DraggableList';
import { DragHandle } from './DragHandle';

interface OutlineRowProps {
  sectionId: string | null;
  isDragged?: boolean;
  onDragStart?: () => void;
}

export function OutlineRow({
  sectionId,
  isDragged = false,
  onDragStart,
}: OutlineRowProps): ReactElement | null {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { showCards } = useBuilder();
  const canEdit = useFormState((state) => state.canEdit);
  const sections = getSections(useForm());
  const index = sections.findIndex((candidate) => candidate.sectionId === sectionId);
  const section = sections[index];
  if (!section) {
    return null;
  }
  const title = getSectionTitle(section);

  return (
    <Card testID="builder-outline-row" style={[styles.card, isDragged && styles.dragged]}>
      <Touchable
        accessibilityHint={t('builder.outline.rowHint')}
        onPress={() => showCards(sectionId)}
        onLongPress={canEdit ? onDragStart : undefined}
        delayLongPress={LONG_PRESS_DELAY_MS}
        style={styles.button}
      >
        <SectionNumber index={index} />
        <Text variant="cardTitle" numberOfLines={hasLargeText ? 2 : 1} style={styles.title}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {t('builder.questionCount', { count: section.items.filter(isQuestionItem).length })}
        </Text>
      </Touchable>
      {canEdit && sectionId !== null && (
        <DragHandle itemId={sectionId} title={title} style={styles.handle} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    marginBottom: SPACING.md,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  dragged: { boxShadow: SHADOW.raised },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingRight: SIZE.touchTarget + SPACING.xs,
    paddingVertical: 14,
  },
  title: { flex: 1 },
  handle: { position: 'absolute', right: SPACING.xs },
});
