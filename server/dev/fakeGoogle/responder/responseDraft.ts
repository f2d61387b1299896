import type { Form } from '../forms/formSchemas';
import { getNextSectionIndex, splitSections, type Section } from '../forms/sections';
import { assertArgument } from '../googleApiError';
import type { Submission } from '../responses/responseSchemas';
import {
  EMAIL_FIELD_NAME,
  HISTORY_FIELD_NAME,
  lacksRequiredAnswer,
  readAnswers,
} from './entryFields';

/** A response in progress. The page carries all of it, so the server stores nothing until submit. */
export interface ResponseDraft {
  form: Form;
  sections: Section[];
  fields: URLSearchParams;
  /** The visited sections, ending with the current one. */
  sectionIndexes: number[];
}

type NavigationResult =
  | { kind: 'section'; draft: ResponseDraft; showsErrors: boolean }
  | { kind: 'submitted'; submission: Submission };

export function parseDraft(form: Form, fields: URLSearchParams): ResponseDraft {
  const sections = splitSections(form.items ?? []);
  // An editor may have deleted a section since the page was rendered.
  const sectionIndexes = fields
    .getAll(HISTORY_FIELD_NAME)
    .map(Number)
    .filter((index) => index in sections);
  return {
    form,
    sections,
    fields,
    sectionIndexes: sectionIndexes.length > 0 ? sectionIndexes : [0],
  };
}

export function getCurrentSection({ sections, sectionIndexes }: ResponseDraft): Section {
  const section = sections[sectionIndexes.at(-1) ?? 0];
  assertArgument(section, `${HISTORY_FIELD_NAME} does not end with a section index`);
  return section;
}

export function navigateDraft(draft: ResponseDraft): NavigationResult {
  const { sections, fields, sectionIndexes } = draft;
  if (fields.get('action') === 'back') {
    const previousDraft = { ...draft, sectionIndexes: sectionIndexes.slice(0, -1) };
    return { kind: 'section', draft: previousDraft, showsErrors: false };
  }
  const section = getCurrentSection(draft);
  if (section.items.some((item) => lacksRequiredAnswer(fields, item))) {
    return { kind: 'section', draft, showsErrors: true };
  }
  const visitedItems = sectionIndexes.flatMap((index) => sections[index]?.items ?? []);
  const answers = readAnswers(fields, visitedItems);
  const nextIndex = getNextSectionIndex(sections, sections.indexOf(section), answers);
  if (nextIndex < sections.length) {
    const nextDraft = { ...draft, sectionIndexes: [...sectionIndexes, nextIndex] };
    return { kind: 'section', draft: nextDraft, showsErrors: false };
  }
  const respondentEmail = fields.get(EMAIL_FIELD_NAME) ?? undefined;
  return { kind: 'submitted', submission: { answers, respondentEmail } };
}
