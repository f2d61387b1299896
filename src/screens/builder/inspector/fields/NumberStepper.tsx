import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldError } from '../../../../components/FieldError';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { SPACING } from '../../../../config/layout';
import { FONT_FAMILY, MAX_FONT_SCALE } from '../../../../config/typography';
import { type NumberDraftOptions, useNumberDraft } from './useNumberDraft';

const FIELD_WIDTH = 64;

export function NumberStepper(props: NumberDraftOptions): ReactElement {
  const { label, range } = props;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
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
          containerStyle={{ width: FIELD_WIDTH * clamp(fontScale, 1, MAX_FONT_SCALE) }}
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
  input: { paddingHorizontal: SPACING.xs, textAlign: 'center', fontFamily: FONT_FAMILY.semiBold },
});
