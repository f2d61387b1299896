import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AutosaveField } from '../../../../components/AutosaveField';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { Text } from '../../../../components/Text';
import { updateScale } from '../../../../domain/forms/itemEdits/questionEdits';
import { SCALE_HIGH_RANGE, SCALE_LOW_RANGE } from '../../../../domain/forms/limits';
import type { Item, ScaleQuestion } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { NumberStepper } from '../fields/NumberStepper';
import { useItemEditor } from '../useItemEditor';

const LOW_SEGMENTS = [SCALE_LOW_RANGE.min, SCALE_LOW_RANGE.max].map((value) => ({
  value,
  label: String(value),
}));

interface ScaleFieldsProps {
  item: Item;
  scale: ScaleQuestion;
}

export function ScaleFields({ item, scale }: ScaleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const { low = 0, high } = scale;
  const endpoints = [
    { labelField: 'lowLabel', value: low },
    { labelField: 'highLabel', value: high },
  ] as const;

  return (
    <>
      <FieldGroup heading={t('inspector.scale.heading')}>
        <View style={styles.row}>
          <Text variant="label" style={styles.label}>
            {t('inspector.scale.low')}
          </Text>
          <View style={styles.lowControl}>
            <SegmentedControl
              segmentRole="radio"
              label={t('inspector.scale.low')}
              segments={LOW_SEGMENTS}
              selectedValue={low}
              onSelect={(value) => editItem(updateScale, { low: value })}
            />
          </View>
        </View>
        <NumberStepper
          label={t('inspector.scale.high')}
          value={high}
          range={SCALE_HIGH_RANGE}
          onSave={(value) => editItem(updateScale, { high: value })}
        />
      </FieldGroup>
      <FieldGroup heading={t('inspector.scale.labelsHeading')}>
        {endpoints.map(({ labelField, value }) => (
          <AutosaveField
            key={labelField}
            label={t('inspector.scale.label', { value })}
            placeholder={t('inspector.scale.labelPlaceholder')}
            value={scale[labelField] ?? ''}
            onSave={(label) => editItem(updateScale, { [labelField]: label })}
            leading={
              <Text aria-hidden variant="cardTitle" color="violet" style={styles.endpoint}>
                {value}
              </Text>
            }
          />
        ))}
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  lowControl: { width: 172 },
  endpoint: { minWidth: 34, paddingLeft: 14, textAlign: 'center' },
});
