import type { AnswerValues } from '../responses/responseSchemas';
import { listOptions } from './formQueries';
import type { Item, Option } from './formSchemas';

export interface Section {
  /** The first section has no page break. */
  pageBreak?: Item;
  items: Item[];
}

export function splitSections(items: Item[]): Section[] {
  let section: Section = { items: [] };
  const sections = [section];
  for (const item of items) {
    if (item.pageBreakItem) {
      section = { pageBreak: item, items: [] };
      sections.push(section);
    } else {
      section.items.push(item);
    }
  }
  return sections;
}

function findSelectedOption(item: Item, answers: AnswerValues): Option | undefined {
  const value = answers[item.questionItem?.question?.questionId ?? '']?.[0];
  if (value === undefined) {
    return undefined;
  }
  const options = listOptions(item);
  return options.find((option) => option.value === value) ?? options.find(({ isOther }) => isOther);
}

/** The section's last answered branch decides. `sections.length` means that the form is submitted. */
export function getNextSectionIndex(
  sections: Section[],
  sectionIndex: number,
  answers: AnswerValues,
): number {
  const { goToAction, goToSectionId } =
    sections[sectionIndex]?.items
      .flatMap((item) => findSelectedOption(item, answers) ?? [])
      .findLast((option) => option.goToAction ?? option.goToSectionId) ?? {};
  if (goToAction === 'SUBMIT_FORM') {
    return sections.length;
  }
  if (goToAction === 'RESTART_FORM') {
    return 0;
  }
  const targetIndex = sections.findIndex(
    ({ pageBreak }) => pageBreak && pageBreak.itemId === goToSectionId,
  );
  return targetIndex === -1 ? sectionIndex + 1 : targetIndex;
}
