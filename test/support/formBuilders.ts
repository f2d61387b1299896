import type {
  ChoiceOption,
  ChoiceQuestion,
  DriveFile,
  Form,
  FormImage,
  Grading,
  Item,
  Question,
} from '../../src/domain/forms/types';

interface ItemFields {
  itemId?: string;
  title?: string;
  description?: string;
}

interface QuestionFields extends ItemFields {
  questionId?: string;
  required?: boolean;
  grading?: Grading;
}

/** Question 0 of item `0000000a` is `1000000a`, and its question 1 is `1100000a`. */
function deriveQuestionId(itemId: string, index = 0) {
  return `${(0x10 + index).toString(16)}${itemId.padStart(8, '0').slice(2)}`;
}

export function buildForm(overrides: Partial<Form> = {}): Form {
  return {
    formId: 'form-1',
    revisionId: '00000001',
    info: { title: 'Field trip' },
    items: [],
    ...overrides,
  };
}

export function buildQuizForm(overrides: Partial<Form> = {}): Form {
  return buildForm({ settings: { quizSettings: { isQuiz: true } }, ...overrides });
}

/** Any question kind: `buildQuestionItem({ scaleQuestion: { low: 1, high: 5 } })`. */
export function buildQuestionItem({
  itemId = '0000000f',
  title = 'Question',
  description,
  questionId = deriveQuestionId(itemId),
  ...questionFields
}: ItemFields & Partial<Question>): Item {
  return {
    itemId,
    title,
    ...(description === undefined ? {} : { description }),
    questionItem: { question: { questionId, ...questionFields } },
  };
}

export function buildTextItem({
  paragraph,
  ...fields
}: QuestionFields & { paragraph?: boolean } = {}): Item {
  const textQuestion = paragraph ? { paragraph } : {};
  return buildQuestionItem({ itemId: '0000000a', title: 'Name', textQuestion, ...fields });
}

export function buildChoiceItem({
  type = 'RADIO',
  options = ['A', 'B'],
  ...fields
}: QuestionFields & {
  type?: ChoiceQuestion['type'];
  options?: (string | ChoiceOption)[];
} = {}): Item {
  const choiceQuestion = {
    type,
    options: options.map((option) => (typeof option === 'string' ? { value: option } : option)),
  };
  return buildQuestionItem({ itemId: '0000000b', title: 'Choice', choiceQuestion, ...fields });
}

export function buildGridItem({
  itemId = '0000000c',
  type = 'RADIO',
  rows = ['Row 1', 'Row 2'],
  columns = ['Column 1', 'Column 2'],
  ...fields
}: ItemFields & { type?: 'RADIO' | 'CHECKBOX'; rows?: string[]; columns?: string[] } = {}): Item {
  return {
    itemId,
    title: 'Grid',
    ...fields,
    questionGroupItem: {
      questions: rows.map((title, index) => ({
        questionId: deriveQuestionId(itemId, index),
        rowQuestion: { title },
      })),
      grid: { columns: { type, options: columns.map((value) => ({ value })) } },
    },
  };
}

export function buildSectionItem(fields: ItemFields = {}): Item {
  return { itemId: '0000000d', title: 'Section', ...fields, pageBreakItem: {} };
}

export function buildImageItem({
  image = { contentUri: 'https://images.example/diagram' },
  ...fields
}: ItemFields & { image?: FormImage } = {}): Item {
  return { itemId: '0000000e', title: 'Diagram', ...fields, imageItem: { image } };
}

export function buildDriveFile(overrides: Partial<DriveFile> = {}): DriveFile {
  return {
    formId: 'form-1',
    name: 'Field trip',
    modifiedTime: '2027-01-04T09:00:00.000Z',
    canEdit: true,
    isAppAuthorized: true,
    isOwnedByUser: true,
    isTrashed: false,
    ...overrides,
  };
}
