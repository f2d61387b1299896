import { chunk, range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getRatingIcon } from '../../../components/formItems/ratingIcons';
import { ScaleLabels } from '../../../components/formItems/ScaleLabels';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZE } from '../../../config/layout';
import type { RatingQuestion, ScaleQuestion } from '../../../domain/forms/types';
import { toggleOption } from '../../../domain/preview/answers';
import { useAnswer } from '../AnswersContext';
import { ChoiceButton } from './ChoiceButton';
import type { ControlProps } from './controlProps';

/** More steps in one row would be narrower than a touch target on a small phone. */
const MAX_ROW_LENGTH = 6;

export function ScaleControl({
  question,
  label,
  scale,
}: ControlProps & { scale: ScaleQuestion }): ReactElement {
  const [answer, setAnswer] = useAnswer(question);
  return (
    <>
      <StepRows
        label={label}
        low={scale.low ?? 0}
        high={scale.high}
        renderStep={(value) => (
          <ChoiceButton
            key={value}
            role="radio"
            label={value}
            isChecked={answer.values.includes(value)}
            onPress={() => setAnswer(toggleOption(answer, { value }, 'RADIO'))}
          />
        )}
      />
      <ScaleLabels scale={scale} />
    </>
  );
}

export function RatingControl({
  question,
  label,
  rating,
}: ControlProps & { rating: RatingQuestion }): ReactElement {
  const { t } = useTranslation();
  const [answer, setAnswer] = useAnswer(question);

  function renderStep(value: string): ReactElement {
    const isFilled = Number(value) <= Number(answer.values[0] ?? 0);
    return (
      <Touchable
        key={value}
        role="radio"
        aria-label={t('preview.rating', { value, total: rating.ratingScaleLevel })}
        aria-checked={answer.values.includes(value)}
        onPress={() => setAnswer(toggleOption(answer, { value }, 'RADIO'))}
        style={styles.ratingStep}
      >
        <Icon
          name={getRatingIcon(rating.iconType, isFilled)}
          size={30}
          color={isFilled ? 'primary' : 'textSecondary'}
        />
      </Touchable>
    );
  }

  return <StepRows label={label} low={1} high={rating.ratingScaleLevel} renderStep={renderStep} />;
}

interface StepRowsProps {
  label: string;
  low: number;
  high: number;
  renderStep: (value: string) => ReactElement;
}

function StepRows({ label, low, high, renderStep }: StepRowsProps): ReactElement {
  const values = range(low, high + 1).map(String);
  const rowCount = Math.ceil(values.length / MAX_ROW_LENGTH);
  return (
    <View role="radiogroup" aria-label={label} style={styles.rows}>
      {chunk(values, Math.ceil(values.length / rowCount)).map((rowValues, index) => (
        <View key={index} style={styles.row}>
          {rowValues.map(renderStep)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  row: { flexDirection: 'row', gap: 6 },
  ratingStep: { flex: 1, alignItems: 'center', justifyContent: 'center', height: SIZE.touchTarget },
});
