import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../../components/SegmentedControl';
import { updateTime } from '../../../../domain/forms/itemEdits/questionEdits';
import type { Item, Question } from '../../../../domain/forms/types';
import { FieldGroup } from '../fields/FieldGroup';
import { useItemEditor } from '../useItemEditor';
import { AnswerDefaultField } from './AnswerDefaultField';

const TIME_KINDS = ['timeOfDay', 'duration'] as const;

interface TimeFieldsProps {
  item: Item;
  question: Question;
}

export function TimeFields({ item, question }: TimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const isDuration = question.timeQuestion?.duration ?? false;
  return (
    <>
      <FieldGroup heading={t('inspector.time.kind')}>
        <SegmentedControl
          segmentRole="radio"
          label={t('inspector.time.kind')}
          segments={TIME_KINDS.map((value) => ({ value, label: t(`inspector.time.${value}`) }))}
          selectedValue={isDuration ? 'duration' : 'timeOfDay'}
          onSelect={(kind) => editItem(updateTime, { duration: kind === 'duration' })}
        />
      </FieldGroup>
      {!isDuration && <AnswerDefaultField question={question} />}
    </>
  );
}
