import type { Form } from '../../../src/domain/forms/types';
import { buildBatchRequests } from '../../../src/domain/ops/buildBatchRequests';
import {
  chainEdits,
  deleteItem,
  insertItem,
  moveItem,
  updateInfo,
  updateItem,
  updateSettings,
} from '../../../src/domain/ops/edits';
import { mapQuestions } from '../../../src/domain/ops/mapQuestions';
import type { FormEdit } from '../../../src/domain/ops/types';
import { cloneJson, FakeFormsServer } from '../../support/fakeFormsApi';
import {
  buildChoiceItem,
  buildForm,
  buildGridItem,
  buildQuestionItem,
  buildQuizForm,
  buildSectionItem,
  buildTextItem,
} from '../../support/formBuilders';
import {
  buildLetterItem,
  buildLetterItems,
  ID_A,
  ID_B,
  ID_C,
  ID_D,
  listTitles,
  patchQuestion,
  setTitle,
} from '../../support/formEdits';

// Image URLs contain their expiry time.
jest.useFakeTimers();

function sendEdit(form: Form, edit: FormEdit) {
  const server = new FakeFormsServer();
  const formBefore = server.getForm(server.importForm(form));
  const requests = buildBatchRequests(formBefore, edit(formBefore));
  server.editForm(formBefore.formId, requests);
  return { requests, formBefore, formAfter: server.getForm(formBefore.formId) };
}

it('computes each index after the earlier requests of the batch', () => {
  const edit = chainEdits(
    insertItem(buildLetterItem('D'), null),
    moveItem(ID_A, ID_C),
    deleteItem(ID_B),
    setTitle(ID_A, 'Last'),
  );

  const { formAfter } = sendEdit(buildForm({ items: buildLetterItems('ABC') }), edit);

  expect(listTitles(formAfter)).toEqual(['D', 'C', 'Last']);
});

it.each([
  ['description', updateInfo({ description: 'Bring lunch' })],
  ['quizSettings.isQuiz', updateSettings({ isQuiz: true })],
  ['emailCollectionType', updateSettings({ emailCollectionType: 'VERIFIED' })],
  ['title', setTitle(ID_A, 'Full name')],
  [
    'questionItem.question.textQuestion.paragraph',
    patchQuestion(ID_A, { textQuestion: { paragraph: true } }),
  ],
  [
    'questionItem.question.textQuestion,questionItem.question.dateQuestion',
    patchQuestion(ID_A, { textQuestion: undefined, dateQuestion: {} }),
  ],
])('masks only %s', (updateMask, edit) => {
  const { requests } = sendEdit(buildForm({ items: [buildTextItem()] }), edit);

  expect(requests.flatMap(Object.values)).toMatchObject([{ updateMask }]);
});

describe('toggling Required', () => {
  const image = { contentUri: 'https://images.example/cell', altText: 'A cell' };
  const textItem = buildTextItem();
  const grading = {
    pointValue: 2,
    correctAnswers: { answers: [{ value: 'A' }] },
    whenWrong: { text: 'See page 4', material: [{ link: { uri: 'https://example.com/4' } }] },
  };

  it.each([
    ['a title with a line break', buildTextItem({ title: 'First line\nSecond line' })],
    ['a file upload', buildQuestionItem({ fileUploadQuestion: { folderId: 'f', maxFiles: 1 } })],
    ['a labelled scale', buildQuestionItem({ scaleQuestion: { high: 5, lowLabel: 'Poor' } })],
    ['an option with an image', buildChoiceItem({ options: [{ value: 'A', image }] })],
    [
      'a question with an image',
      { ...textItem, questionItem: { ...textItem.questionItem!, image } },
    ],
    [
      'a backward branch on Other',
      buildChoiceItem({ options: [{ isOther: true, goToSectionId: ID_D }] }),
    ],
    ['feedback with a link', buildChoiceItem({ grading })],
    ['a grid', buildGridItem({ title: undefined })],
  ])('changes nothing else in a form with %s', (_description, item) => {
    const edit = updateItem(item.itemId, (storedItem) =>
      mapQuestions(storedItem, (question) => ({ ...question, required: true })),
    );

    const { formBefore, formAfter } = sendEdit(
      buildQuizForm({ items: [buildSectionItem(), item] }),
      edit,
    );

    const expectedForm = cloneJson({ ...formBefore, revisionId: formAfter.revisionId });
    const { questionItem, questionGroupItem } = expectedForm.items[1]!;
    for (const question of questionGroupItem?.questions ?? [questionItem!.question]) {
      question.required = true;
    }
    expect(formAfter).toEqual(expectedForm);
  });
});
