import { assertArgument } from '../googleApiError';
import { listOptions, listQuestions } from './formQueries';
import {
  ITEM_KINDS,
  QUESTION_KINDS,
  type FormContent,
  type Item,
  type Question,
} from './formSchemas';
import { validateChoiceQuestion, validateGridColumns } from './validateChoices';
import { validateGrading } from './validateGrading';

export function validateDisplayedText(text: string | undefined): void {
  assertArgument(!/[\r\n]/.test(text ?? ''), 'Displayed text cannot contain newlines');
}

/** The rules for an item as it is sent. They also cover fields outside the update mask. */
export function validateRequestItem(item: Item): void {
  assertArgument(
    ITEM_KINDS.filter((kind) => item[kind]).length <= 1,
    "Item has more than one field of the oneof 'kind'",
  );
  validateDisplayedText(item.title);
  for (const option of listOptions(item)) {
    validateDisplayedText(option.value);
  }
  for (const question of listQuestions(item)) {
    assertArgument(
      QUESTION_KINDS.filter((kind) => question[kind]).length <= 1,
      "Question has more than one field of the oneof 'kind'",
    );
    assertArgument(!question.fileUploadQuestion, 'Creation of file_upload question not supported');
    validateDisplayedText(question.rowQuestion?.title);
    validateDisplayedText(question.scaleQuestion?.lowLabel);
    validateDisplayedText(question.scaleQuestion?.highLabel);
  }
}

export function validateSameKind(storedItem: Item, requestItem: Item): void {
  assertArgument(
    listQuestions(storedItem).length === 0 ||
      (requestItem.questionItem ?? requestItem.questionGroupItem),
    'A QuestionItem or QuestionGroupItem cannot be changed into a non question Item type by an Update operation.',
  );
  assertArgument(
    ITEM_KINDS.some((kind) => storedItem[kind] && requestItem[kind]),
    'The kind of an Item cannot be changed by an Update operation.',
  );
}

function validateRange(field: string, value: number, minimum: number, maximum: number): void {
  assertArgument(
    value >= minimum && value <= maximum,
    `${field} must be between ${minimum} and ${maximum}`,
  );
}

function validateQuestion(question: Question, form: FormContent): void {
  const { choiceQuestion, scaleQuestion, ratingQuestion, rowQuestion } = question;
  assertArgument(
    QUESTION_KINDS.some((kind) => question[kind]),
    'Question.kind is required',
  );
  assertArgument(!rowQuestion, 'A RowQuestion must be part of a QuestionGroupItem');
  if (choiceQuestion) {
    validateChoiceQuestion(choiceQuestion, form.items);
  }
  if (scaleQuestion) {
    validateRange('ScaleQuestion.low', scaleQuestion.low ?? 0, 0, 1);
    validateRange('ScaleQuestion.high', scaleQuestion.high ?? 0, 2, 10);
  }
  if (ratingQuestion) {
    validateRange('RatingQuestion.ratingScaleLevel', ratingQuestion.ratingScaleLevel ?? 0, 3, 10);
    assertArgument(ratingQuestion.iconType, 'RatingQuestion.iconType is required');
  }
  validateGrading(question, form);
}

function validateGridRow(row: Question, storedRows: Question[]): void {
  assertArgument(row.rowQuestion?.title?.trim(), 'RowQuestion.title was not provided');
  // Grading a row through the API is unconfirmed, so only writing back stored grading is accepted.
  const storedRow = storedRows.find(({ questionId }) => questionId === row.questionId);
  assertArgument(
    !row.grading || storedRow?.grading,
    'Invalid grading, grading cannot be added to a RowQuestion.',
  );
}

/** The rules for an item as it would be stored in `form`. */
export function validateItem(item: Item, form: FormContent, storedItem: Item = {}): void {
  const { questionItem, questionGroupItem, imageItem, videoItem } = item;
  assertArgument(
    ITEM_KINDS.some((kind) => item[kind]),
    'Item.kind is required',
  );
  assertArgument(!imageItem || imageItem.image, 'ImageItem.image is required');
  assertArgument(!videoItem || videoItem.video?.youtubeUri, 'Video.youtubeUri is required');
  if (questionItem) {
    assertArgument(questionItem.question, 'QuestionItem.question is required');
    validateQuestion(questionItem.question, form);
  }
  if (questionGroupItem) {
    assertArgument(questionGroupItem.grid?.columns, 'Grid.columns is required');
    assertArgument(questionGroupItem.questions, 'QuestionGroupItem.questions is required');
    validateGridColumns(questionGroupItem.grid.columns);
    for (const row of questionGroupItem.questions) {
      validateGridRow(row, listQuestions(storedItem));
    }
  }
}
