import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '../../../../components/Divider';
import { ToggleRow } from '../../../../components/ToggleRow';
import { canEditAnswer, canSetRequired } from '../../../../domain/forms/itemEdits/capabilities';
import { getChoiceLabels } from '../../../../domain/forms/itemEdits/labels';
import {
  isShuffled,
  setRequired,
  setShuffle,
  updateDate,
} from '../../../../domain/forms/itemEdits/questionEdits';
import { isItemRequired } from '../../../../domain/forms/questions';
import type { Item } from '../../../../domain/forms/types';
import { useItemEditor } from '../useItemEditor';

const DATE_PARTS = ['includeYear', 'includeTime'] as const;

export function QuestionToggles({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const editItem = useItemEditor(item);
  const isGrid = item.questionGroupItem !== undefined;
  const dateQuestion = item.questionItem?.question.dateQuestion;

  return (
    <View>
      {canSetRequired(item) && (
        <ToggleRow
          title={t('common.required')}
          subtitle={isGrid ? t('inspector.requireEachRow') : undefined}
          value={isItemRequired(item)}
          onValueChange={(isRequired) => editItem(setRequired, isRequired)}
        />
      )}
      {canEditAnswer(item) && getChoiceLabels(item).length > 0 && (
        <>
          <Divider />
          <ToggleRow
            title={isGrid ? t('inspector.shuffleRows') : t('inspector.shuffleOptions')}
            value={isShuffled(item)}
            onValueChange={(shuffle) => editItem(setShuffle, shuffle)}
          />
        </>
      )}
      {dateQuestion &&
        DATE_PARTS.map((datePart) => (
          <Fragment key={datePart}>
            <Divider />
            <ToggleRow
              title={t(`inspector.date.${datePart}`)}
              value={dateQuestion[datePart] ?? false}
              onValueChange={(isIncluded) => editItem(updateDate, { [datePart]: isIncluded })}
            />
          </Fragment>
        ))}
    </View>
  );
}
