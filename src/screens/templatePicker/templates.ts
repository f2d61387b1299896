import { generateId } from '../../domain/forms/generateId';
import type { ChoiceOption, Item, Question } from '../../domain/forms/types';
import { appendItems, chainEdits, updateInfo, updateSettings } from '../../domain/ops/edits';
import type { FormEdit } from '../../domain/ops/types';
import { splitLines } from '../../domain/text';
import { i18n } from '../../i18n';

export const TEMPLATE_IDS = ['blank', 'quiz', 'rsvp', 'feedback'] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

/** The edit that turns a new, empty form into the template. */
export function createTemplateEdit(templateId: TemplateId): FormEdit {
  const description = templateId === 'blank' ? '' : i18n.t(`templates.${templateId}.description`);
  return chainEdits(
    updateInfo({ description }),
    updateSettings({ isQuiz: templateId === 'quiz' }),
    appendItems(createTemplateItems(templateId)),
  );
}

export function createTemplateItems(templateId: TemplateId): Item[] {
  switch (templateId) {
    case 'blank':
      return [];
    case 'quiz':
      return createQuizItems();
    case 'rsvp':
      return createRsvpItems();
    case 'feedback':
      return createFeedbackItems();
  }
}

function createQuizItems(): Item[] {
  const t = i18n.getFixedT(null, 'translation', 'templates.quiz');
  return [
    createQuestionItem(t('fullName'), { required: true, textQuestion: {} }),
    createQuestionItem(t('group'), { textQuestion: {} }),
    createQuestionItem(t('choice'), {
      required: true,
      choiceQuestion: { type: 'RADIO', options: createOptions(t('choiceOptions')) },
      grading: {
        pointValue: 1,
        correctAnswers: { answers: [{ value: t('choiceAnswer') }] },
        whenRight: { text: t('whenRight') },
        whenWrong: { text: t('whenWrong') },
      },
    }),
    createQuestionItem(t('confidence'), {
      scaleQuestion: {
        low: 1,
        high: 5,
        lowLabel: t('confidenceLow'),
        highLabel: t('confidenceHigh'),
      },
    }),
  ];
}

function createRsvpItems(): Item[] {
  const t = i18n.getFixedT(null, 'translation', 'templates.rsvp');
  return [
    createQuestionItem(t('fullName'), { required: true, textQuestion: {} }),
    createQuestionItem(t('attendance'), {
      required: true,
      choiceQuestion: { type: 'RADIO', options: createOptions(t('attendanceOptions')) },
    }),
    createQuestionItem(t('guests'), {
      choiceQuestion: { type: 'DROP_DOWN', options: createOptions(t('guestOptions')) },
    }),
    createQuestionItem(t('diet'), {
      choiceQuestion: {
        type: 'CHECKBOX',
        options: [...createOptions(t('dietOptions')), { isOther: true }],
      },
    }),
    createQuestionItem(t('notes'), { textQuestion: { paragraph: true } }),
  ];
}

function createFeedbackItems(): Item[] {
  const t = i18n.getFixedT(null, 'translation', 'templates.feedback');
  return [
    createQuestionItem(t('rating'), {
      required: true,
      ratingQuestion: { ratingScaleLevel: 5, iconType: 'STAR' },
    }),
    {
      itemId: generateId(),
      title: t('aspects'),
      questionGroupItem: {
        questions: splitLines(t('aspectRows')).map((title) => ({
          questionId: generateId(),
          rowQuestion: { title },
        })),
        grid: { columns: { type: 'RADIO', options: createOptions(t('aspectColumns')) } },
      },
    },
    createQuestionItem(t('recommendation'), {
      scaleQuestion: {
        low: 1,
        high: 5,
        lowLabel: t('recommendationLow'),
        highLabel: t('recommendationHigh'),
      },
    }),
    createQuestionItem(t('best'), { textQuestion: { paragraph: true } }),
    createQuestionItem(t('improvement'), { textQuestion: { paragraph: true } }),
  ];
}

function createQuestionItem(title: string, question: Omit<Question, 'questionId'>): Item {
  return {
    itemId: generateId(),
    title,
    questionItem: { question: { questionId: generateId(), ...question } },
  };
}

function createOptions(lines: string): ChoiceOption[] {
  return splitLines(lines).map((value) => ({ value }));
}
