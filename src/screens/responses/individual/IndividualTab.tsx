import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import type { CompactResponse } from '../../../domain/responses/compactResponse';
import {
  findCurrentRespondent,
  type Respondent,
  type RespondentOrder,
} from '../../../domain/responses/respondents';
import { useRespondents } from '../../../hooks/responses/useRespondents';
import { useResponsesRefresh } from '../../../hooks/responses/useResponsesRefresh';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useSheet } from '../../../hooks/useSheet';
import { Pager, type PagerPage } from './Pager';
import { PagerControls } from './PagerControls';
import { RespondentPicker } from './RespondentPicker';
import { ResponsePage } from './ResponsePage';

const PAGE_OFFSETS = [-1, 0, 1];

interface IndividualTabProps {
  responses: readonly CompactResponse[];
  /** The screen holds it, so that it outlives a visit to the Summary. */
  selection: Respondent | null;
  onSelect: (respondent: Respondent) => void;
}

export function IndividualTab({
  responses,
  selection,
  onSelect,
}: IndividualTabProps): ReactElement | null {
  const { t } = useTranslation();
  const { respondents, questions, maxScore } = useRespondents(responses);
  const refreshControl = useRefreshControl(useResponsesRefresh());
  const pickerSheet = useSheet();
  const [pickerOrder, setPickerOrder] = useState<RespondentOrder>('time');
  const [stepCount, setStepCount] = useState(0);
  const current = findCurrentRespondent(respondents, selection);

  useEffect(() => {
    if (current) {
      onSelect(current);
    }
  }, [current, onSelect]);

  if (!current) {
    return null;
  }
  const currentIndex = current.index;

  function stepBy(offset: number): void {
    const respondent = respondents[currentIndex + offset];
    if (respondent) {
      onSelect(respondent);
      setStepCount(stepCount + offset);
    }
  }

  const pages = PAGE_OFFSETS.flatMap((offset): PagerPage[] => {
    const respondent = respondents[currentIndex + offset];
    if (!respondent) {
      return [];
    }
    const content = (
      <ResponsePage
        respondent={respondent}
        questions={questions}
        maxScore={maxScore}
        isInteractive={offset === 0}
        refreshControl={refreshControl}
      />
    );
    return [{ key: respondent.response.responseId, offset, content }];
  });

  return (
    <>
      <PagerControls
        respondent={current}
        total={respondents.length}
        onStep={stepBy}
        onFind={pickerSheet.open}
      />
      <Pager pages={pages} stepCount={stepCount} onStep={stepBy} />
      <BottomSheet
        control={pickerSheet}
        layout="fill"
        closeButton="close"
        title={t('responses.picker.title')}
        subtitle={t('responses.responseCount', { count: respondents.length })}
      >
        <RespondentPicker
          respondents={respondents}
          currentRespondent={current}
          maxScore={maxScore}
          order={pickerOrder}
          onOrderChange={setPickerOrder}
          onSelect={(respondent) => {
            onSelect(respondent);
            pickerSheet.close();
          }}
        />
      </BottomSheet>
    </>
  );
}
