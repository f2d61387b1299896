import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '../../../../components/FieldError';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { SPACING } from '../../../../config/layout';
import { FONT_FAMILY } from '../../../../config/typography';
import { useHasLargeText } from '../../../../hooks/useHasLargeText';
import { type NumberDraftOptions, useNumberDraft } from './useNumberDraft';

export function NumberStepper(props: NumberDraftOptions): ReactElement {
  const { label, range } = props;
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { text, errorMessage, currentValue, changeText, endEntry, saveValue } =
    useNumberDraft(props);

  function addStep(step: number): void {
    saveValue(clamp(currentValue + step, range.min, range.max));
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <IconButton
          isFilled
          icon="remove"
          label={t('inspector.number.decrease', { label })}
          isDisabled={currentValue <= range.min}
          onPress={() => addStep(-1)}
        />
        <TextField
          label={label}
          placeholder=""
          value={text}
          isInvalid={errorMessage !== undefined}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={changeText}
          onBlur={endEntry}
          containerStyle={hasLargeText ? styles.wideField : styles.field}
          style={styles.input}
        />
        <IconButton
          isFilled
          icon="add"
          label={t('inspector.number.increase', { label })}
          isDisabled={currentValue >= range.max}
          onPress={() => addStep(1)}
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
  field: { width: 64 },
  wideField: { width: 96 },
  input: { paddingHorizontal: SPACING.xs, textAlign: 'center', fontFamily: FONT_FAMILY.semiBold },
});
