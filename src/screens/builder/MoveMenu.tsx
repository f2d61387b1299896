import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { getSectionTitle, getShortItemTitle } from '../../components/formItems/getItemTitle';
import { SectionNumber } from '../../components/formItems/SectionNumber';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { SPACING } from '../../config/layout';
import { getSections } from '../../domain/forms/sections';
import { getItemPosition, getSectionPosition } from '../../domain/forms/structureEdits/positions';
import type { Item } from '../../domain/forms/types';
import { useForm } from '../../hooks/forms/useForm';
import type { SheetControl } from '../../hooks/useSheet';
import { useMoveActions } from './actions/useMoveActions';
import { useBuilder } from './BuilderContext';
import { useMenuSubject } from './useSelectedItem';

/** Moves the selected item or section with buttons instead of a drag. */
export function MoveMenu({ control }: { control: SheetControl }): ReactElement {
  const { t } = useTranslation();
  const item = useMenuSubject(control.isOpen);
  return (
    <BottomSheet
      control={control}
      title={t('builder.move.title')}
      subtitle={item && getShortItemTitle(item)}
      closeButton="close"
    >
      {item && <MoveTargets item={item} control={control} />}
    </BottomSheet>
  );
}

function MoveTargets({ item, control }: { item: Item; control: SheetControl }): ReactElement {
  const { itemId } = item;
  const { t } = useTranslation();
  const { revealItem } = useBuilder();
  const { moveItemToIndex, moveItemToSection, moveSection } = useMoveActions();
  const form = useForm();
  const sections = getSections(form);
  const isSection = item.pageBreakItem !== undefined;
  const { index, total, minIndex, moveToIndex } = isSection
    ? { ...getSectionPosition(form, itemId), minIndex: 1, moveToIndex: moveSection }
    : { ...getItemPosition(form, itemId), minIndex: 0, moveToIndex: moveItemToIndex };

  function closeAndMove(applyMove: () => void): void {
    control.close(() => {
      applyMove();
      revealItem(itemId);
    });
  }

  return (
    <>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          size="medium"
          icon="arrow-up"
          label={t('builder.move.up')}
          isDisabled={index === minIndex}
          onPress={() => closeAndMove(() => moveToIndex(itemId, index - 1))}
          style={styles.button}
        />
        <Button
          variant="secondary"
          size="medium"
          icon="arrow-down"
          label={t('builder.move.down')}
          isDisabled={index === total - 1}
          onPress={() => closeAndMove(() => moveToIndex(itemId, index + 1))}
          style={styles.button}
        />
      </View>
      {!isSection && sections.length > 1 && (
        <View>
          <SectionLabel style={styles.label}>{t('builder.move.toSection')}</SectionLabel>
          {sections.map((section, sectionIndex) =>
            section.items.includes(item) ? null : (
              <ListRow
                key={sectionIndex}
                title={getSectionTitle(section)}
                leading={<SectionNumber index={sectionIndex} />}
                onPress={() => closeAndMove(() => moveItemToSection(itemId, section.sectionId))}
              />
            ),
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1 },
  label: { marginTop: SPACING.sm },
});
