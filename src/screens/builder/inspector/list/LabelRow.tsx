import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AutosaveField } from '../../../../components/AutosaveField';
import { Icon } from '../../../../components/Icon';
import { SPACING } from '../../../../config/layout';
import { isDefaultLabel, type ListName } from '../../../../domain/forms/itemEdits/labels';
import { formatDefaultLabel } from '../itemDefaults';
import { DraggableRow } from './DraggableRow';
import { RemoveButton } from './RemoveButton';
import type { RowHandlers } from './useLabelList';
import type { RowDrag } from './useRowDrag';

interface LabelRowProps extends RowHandlers {
  listName: ListName;
  rowKey: number;
  index: number;
  label: string;
  isCorrect: boolean;
  canRemove: boolean;
  shouldFocus: boolean;
  limitMessage: string | undefined;
  drag: RowDrag;
}

export const LabelRow = memo(function LabelRow({
  listName,
  rowKey,
  index,
  label,
  isCorrect,
  canRemove,
  shouldFocus,
  limitMessage,
  drag,
  ...handlers
}: LabelRowProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (shouldFocus) {
      inputRef.current?.focus();
    }
  }, [shouldFocus]);

  return (
    <DraggableRow rowKey={rowKey} index={index} label={label} drag={drag} onMove={handlers.onMove}>
      <AutosaveField
        ref={inputRef}
        label={formatDefaultLabel(listName, index + 1)}
        value={label}
        errorMessage={limitMessage}
        selectTextOnFocus={isDefaultLabel(label, listName, formatDefaultLabel)}
        getErrorMessage={(text) => handlers.getErrorMessage(index, text)}
        onSave={(text) => handlers.onRename(index, text)}
        onPasteLines={(lines) => handlers.onPasteLines(index, lines)}
        onNext={() => handlers.onNext(index)}
        onFocus={handlers.onFocus}
        trailing={isCorrect && <CorrectMark />}
        containerStyle={styles.field}
      />
      <RemoveButton
        label={label}
        isDisabled={!canRemove}
        onPress={() => handlers.onRemove(index)}
      />
    </DraggableRow>
  );
});

function CorrectMark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('inspector.quiz.correctAnswer')}
      style={styles.correctMark}
    >
      <Icon name="checkmark-circle" size={18} color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  correctMark: { paddingRight: SPACING.md },
});
