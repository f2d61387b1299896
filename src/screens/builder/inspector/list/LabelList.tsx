import { type ReactElement, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Text } from '../../../../components/Text';
import { SIZE, SPACING } from '../../../../config/layout';
import { canHaveOtherOption } from '../../../../domain/forms/itemEdits/capabilities';
import { getCorrectAnswers } from '../../../../domain/forms/itemEdits/gradingEdits';
import { hasOtherOption, type ListName } from '../../../../domain/forms/itemEdits/labels';
import { setOtherOption } from '../../../../domain/forms/itemEdits/questionEdits';
import type { Item } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { useBoxStyles } from '../fields/useBoxStyles';
import { useDeferredRows } from '../useDeferredRows';
import { useItemEditor } from '../useItemEditor';
import { LabelRow } from './LabelRow';
import { RemoveButton } from './RemoveButton';
import { useKeyedRows } from './useKeyedRows';
import { useLabelList } from './useLabelList';
import { useRowDrag } from './useRowDrag';

export interface LabelListHandle {
  focusEntry(index: number): void;
}

interface LabelListProps {
  item: Item;
  listName: ListName;
  ref?: Ref<LabelListHandle>;
}

/** Edits a question's options, or a grid's rows or columns. */
export function LabelList({ item, listName, ref }: LabelListProps): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const { labels, focusIndex, limitError, rowHandlers, focusEntry, appendEntry } = useLabelList(
    item,
    listName,
  );
  const rows = useKeyedRows(labels);
  const mountedRows = useDeferredRows(rows);
  const drag = useRowDrag(rows);
  const correctAnswers = new Set(getCorrectAnswers(item));
  const hasOther = hasOtherOption(item);
  useImperativeHandle(ref, () => ({ focusEntry }), [focusEntry]);

  return (
    <FieldGroup heading={t(`inspector.list.${listName}.heading`)}>
      <View style={styles.list}>
        {mountedRows.map(({ key, label }, index) => (
          <LabelRow
            key={key}
            listName={listName}
            rowKey={key}
            index={index}
            label={label}
            isCorrect={correctAnswers.has(label)}
            canRemove={rows.length > 1}
            shouldFocus={index === focusIndex}
            limitMessage={index === limitError?.index ? limitError.message : undefined}
            drag={drag}
            {...rowHandlers}
          />
        ))}
        {hasOther && <OtherRow onRemove={() => editItem(setOtherOption, false)} />}
        <View style={[styles.indentedRow, styles.buttons]}>
          <Button
            variant="secondary"
            size="medium"
            icon="add"
            label={t(`inspector.list.${listName}.add`)}
            onPress={appendEntry}
          />
          {canHaveOtherOption(item) && !hasOther && (
            <Button
              variant="neutral"
              size="medium"
              label={t('inspector.list.addOther')}
              onPress={() => editItem(setOtherOption, true)}
            />
          )}
        </View>
      </View>
    </FieldGroup>
  );
}

function OtherRow({ onRemove }: { onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const { box, muted, fill } = useBoxStyles();
  return (
    <View style={styles.indentedRow}>
      <View style={[box, muted, fill]}>
        <Text color="textSecondary" style={fill}>
          {t('inspector.list.otherHint')}
        </Text>
      </View>
      <RemoveButton label={t('common.other')} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The icons of the handle and the remove button align with the edges of the other fields.
  list: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.xs },
  indentedRow: { flexDirection: 'row', paddingLeft: SIZE.touchTarget, paddingVertical: SPACING.xs },
  buttons: { flexWrap: 'wrap', gap: SPACING.sm },
});
