import { getBranchTarget } from '../forms/itemEdits/branchEdits';
import { hasBranch } from '../forms/itemEdits/normalizeQuestions';
import { getQuestions } from '../forms/questions';
import type { Section } from '../forms/sections';
import type { ChoiceOption } from '../forms/types';
import { getAnswer, isOptionChosen, type PreviewAnswers } from './answers';

/** The index of the section that follows `sections[index]`, or `null` if the form is submitted. */
export function getNextSectionIndex(
  sections: readonly Section[],
  index: number,
  answers: PreviewAnswers,
): number | null {
  const option = findDecidingOption(sections[index], answers);
  const target = option && getBranchTarget(option);
  if (target === 'SUBMIT_FORM') {
    return null;
  }
  if (target === 'RESTART_FORM') {
    return 0;
  }
  const targetIndex = sections.findIndex((section) => section.sectionId === target);
  if (targetIndex !== -1) {
    return targetIndex;
  }
  return index + 1 < sections.length ? index + 1 : null;
}

/** Of several branching questions in a section, the last answered one decides. */
function findDecidingOption(
  section: Section | undefined,
  answers: PreviewAnswers,
): ChoiceOption | undefined {
  return section?.items
    .flatMap(getQuestions)
    .flatMap((question) =>
      (question.choiceQuestion?.options ?? []).filter(
        (option) => hasBranch(option) && isOptionChosen(getAnswer(answers, question), option),
      ),
    )
    .at(-1);
}
