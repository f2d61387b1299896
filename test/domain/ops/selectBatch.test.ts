import { appendItems, insertItem, moveItem, updateSettings } from '../../../src/domain/ops/edits';
import { selectBatch } from '../../../src/domain/ops/selectBatch';
import {
  buildChoiceItem,
  buildForm,
  buildImageItem,
  buildSectionItem,
  buildTextItem,
} from '../../support/formBuilders';
import {
  buildPendingOps,
  ID_A,
  ID_B,
  ID_D,
  patchQuestion,
  setOptions,
  setTitle,
} from '../../support/formEdits';

const form = buildForm({ items: [buildTextItem(), buildChoiceItem()] });

it.each([
  ['an edit of the same item', setOptions(ID_B, ['Yes']), setTitle(ID_B, 'Coming?')],
  [
    'a branch to its section',
    insertItem(buildSectionItem(), ID_B),
    setOptions(ID_B, [{ value: 'Yes', goToSectionId: ID_D }]),
  ],
  [
    'grading that needs its quiz setting',
    updateSettings({ isQuiz: true }),
    patchQuestion(ID_B, { grading: { pointValue: 1 } }),
  ],
])('skips a failed op and %s', (_description, failedEdit, dependentEdit) => {
  const pendingOps = buildPendingOps(form, failedEdit, dependentEdit, moveItem(ID_A, ID_B));
  pendingOps[0]!.errorCode = 'google_rejected';

  expect(selectBatch(pendingOps)).toEqual([pendingOps[2]!.opId]);
});

it('ends a batch before its second upload', () => {
  const items = ['1', '2'].map((itemId) =>
    buildImageItem({ itemId, image: { sourceUri: itemId } }),
  );

  expect(selectBatch(buildPendingOps(form, appendItems(items)))).toHaveLength(1);
});
