import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';

import { getSections, type Section } from '../../domain/forms/sections';
import type { PreviewAnswers } from '../../domain/preview/answers';
import { getNextSectionIndex } from '../../domain/preview/branching';
import { addEmailQuestion } from '../../domain/preview/addEmailQuestion';
import { useForm } from '../../hooks/forms/useForm';

export interface PreviewFlow {
  answersStore: StoreApi<PreviewAnswers>;
  sections: Section[];
  /** `null` once the form is submitted. */
  sectionIndex: number | null;
  /** The sections that led to the current one, in order. */
  visitedIndexes: number[];
  showNextSection(): void;
  showPreviousSection(): void;
  restartForm(): void;
}

type Progress = Pick<PreviewFlow, 'sectionIndex' | 'visitedIndexes'>;

const INITIAL_PROGRESS: Progress = { sectionIndex: 0, visitedIndexes: [] };

export function usePreviewFlow(): PreviewFlow {
  const { t } = useTranslation();
  const form = useForm();
  const sections = useMemo(
    () => getSections(addEmailQuestion(form, t('preview.email'))),
    [form, t],
  );
  const [answersStore] = useState(() => createStore<PreviewAnswers>(() => ({})));
  const [progress, setProgress] = useState(INITIAL_PROGRESS);
  const { sectionIndex, visitedIndexes } = progress;

  function showNextSection(): void {
    if (sectionIndex !== null) {
      setProgress({
        sectionIndex: getNextSectionIndex(sections, sectionIndex, answersStore.getState()),
        visitedIndexes: [...visitedIndexes, sectionIndex],
      });
    }
  }

  function showPreviousSection(): void {
    setProgress({
      sectionIndex: visitedIndexes.at(-1) ?? 0,
      visitedIndexes: visitedIndexes.slice(0, -1),
    });
  }

  function restartForm(): void {
    answersStore.setState({}, true);
    setProgress(INITIAL_PROGRESS);
  }

  return { ...progress, answersStore, sections, showNextSection, showPreviousSection, restartForm };
}
