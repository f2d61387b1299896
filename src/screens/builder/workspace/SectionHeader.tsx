import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/shallow';

import { Chip } from '../../../components/Chip';
import { getItemTitle } from '../../../components/formItems/getItemTitle';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZE, SPACING } from '../../../config/layout';
import { createStylesHook } from '../../../context/ThemeContext';
import { getSectionPosition } from '../../../domain/forms/structureEdits/positions';
import type { Item } from '../../../domain/forms/types';
import { useFormState } from '../../../hooks/forms/useFormState';
import { useBuilder, useBuilderState } from '../BuilderContext';

interface SectionHeaderProps {
  /** `null` for the first section, whose title is the form's. */
  pageBreak: Item | null;
}

export function SectionHeader({ pageBreak }: SectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selectItem, openInspector, showOutline } = useBuilder();
  const sectionId = pageBreak?.itemId ?? null;
  const canEdit = useFormState((state) => state.canEdit);
  const isSelected = useBuilderState((state) => state.selectedItemId === pageBreak?.itemId);
  const { index, total } = useFormState(
    useShallow((state) => getSectionPosition(state.form, sectionId)),
  );
  const position = { number: index + 1, total };
  const chip = (
    <Chip
      tone="primary"
      label={t('builder.section.position', position)}
      style={isSelected && styles.selectedChip}
    />
  );

  function handlePress(): void {
    selectItem(sectionId);
    openInspector();
  }

  return (
    <View testID="builder-section" style={[styles.row, !pageBreak && styles.firstRow]}>
      {pageBreak ? (
        <Touchable
          aria-label={t('builder.section.label', { ...position, title: getItemTitle(pageBreak) })}
          disabled={!canEdit}
          onPress={handlePress}
          style={styles.button}
        >
          {chip}
          <View style={styles.titleRow}>
            <Text
              variant="heading"
              color={pageBreak.title ? 'text' : 'textSecondary'}
              numberOfLines={2}
              style={styles.title}
            >
              {getItemTitle(pageBreak)}
            </Text>
            {canEdit && <Icon name="create-outline" size={17} />}
          </View>
          {Boolean(pageBreak.description) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {pageBreak.description}
            </Text>
          )}
        </Touchable>
      ) : (
        chip
      )}
      <IconButton
        icon="chevron-up"
        iconSize={20}
        label={t('builder.outline.show')}
        onPress={showOutline}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
  firstRow: { alignItems: 'center', marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  button: {
    flex: 1,
    alignItems: 'flex-start',
    minHeight: SIZE.touchTarget,
    paddingTop: 10,
    paddingBottom: SPACING.md,
  },
  selectedChip: { boxShadow: `0 0 0 2px ${colors.primary}` },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    marginTop: 6,
  },
  title: { flexShrink: 1, fontSize: 18 },
}));
