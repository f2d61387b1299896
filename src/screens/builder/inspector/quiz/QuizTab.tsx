import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AutosaveField } from '../../../../components/AutosaveField';
import { canEditGrading } from '../../../../domain/forms/itemEdits/capabilities';
import {
  getFeedbackText,
  listFeedbackKinds,
  setFeedback,
  setPoints,
} from '../../../../domain/forms/itemEdits/gradingEdits';
import { getItemType } from '../../../../domain/forms/itemTypes';
import { POINTS_RANGE } from '../../../../domain/forms/limits';
import { getItemPoints } from '../../../../domain/forms/questions';
import type { Item } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { Hint } from '../fields/Hint';
import { NumberStepper } from '../fields/NumberStepper';
import { ReadOnlyNotice } from '../fields/ReadOnlyNotice';
import { useItemEditor } from '../useItemEditor';
import { AcceptedAnswers } from './AcceptedAnswers';
import { CorrectOptions } from './CorrectOptions';

export function QuizTab({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  if (!canEditGrading(item)) {
    return <ReadOnlyNotice reason="gridGrading" />;
  }
  return (
    <>
      <NumberStepper
        label={t('inspector.quiz.points')}
        value={getItemPoints(item)}
        range={POINTS_RANGE}
        onSave={(points) => editItem(setPoints, points)}
      />
      <AnswerKeyFields item={item} />
      {listFeedbackKinds(item).map((kind) => (
        <FieldGroup key={kind} heading={t(`inspector.quiz.feedback.${kind}`)}>
          <AutosaveField
            kind="paragraph"
            label={t(`inspector.quiz.feedback.${kind}`)}
            placeholder={t('inspector.quiz.feedbackPlaceholder')}
            value={getFeedbackText(item, kind)}
            onSave={(text) => editItem(setFeedback, kind, text)}
          />
        </FieldGroup>
      ))}
    </>
  );
}

function AnswerKeyFields({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  if (item.questionItem?.question.choiceQuestion) {
    return <CorrectOptions item={item} />;
  }
  if (getItemType(item) === 'shortText') {
    return <AcceptedAnswers item={item} />;
  }
  return <Hint>{t('inspector.quiz.manualHint')}</Hint>;
}
