import { summarizeConflict } from '../../../src/domain/changes/summarizeConflict';
import {
  chainEdits,
  deleteItem,
  insertItem,
  moveItem,
  updateInfo,
  updateSettings,
} from '../../../src/domain/ops/edits';
import { applyEdit } from '../../support/applyEdit';
import {
  buildChoiceItem,
  buildGridItem,
  buildQuizForm,
  buildSectionItem,
  buildTextItem,
} from '../../support/formBuilders';
import {
  buildOpQueue,
  ID_A,
  ID_B,
  ID_C,
  ID_D,
  ID_E,
  patchQuestion,
  setOptions,
  setTitle,
} from '../../support/formEdits';

const BASE_FORM = buildQuizForm({
  items: [buildTextItem(), buildChoiceItem(), buildGridItem(), buildSectionItem()],
});

const EDITS = {
  setPoints: patchQuestion(ID_B, { grading: { pointValue: 2 } }),
  addGradedItem: insertItem(buildTextItem({ itemId: ID_E, grading: { pointValue: 2 } }), null),
  turnQuizOff: updateSettings({ isQuiz: false }),
  addOption: setOptions(ID_B, ['A', 'B', 'C']),
  convertToText: patchQuestion(ID_B, { choiceQuestion: undefined, textQuestion: {} }),
  addBranch: setOptions(ID_B, [
    { value: 'A', goToSectionId: ID_D },
    { value: 'B', goToAction: 'NEXT_SECTION' },
  ]),
  deleteSection: deleteItem(ID_D),
};

function summarizeEdits({ localEdit, remoteEdit }) {
  return summarizeConflict(buildOpQueue(BASE_FORM, localEdit), applyEdit(BASE_FORM, remoteEdit));
}

it('pairs different values of one field', () => {
  const summary = summarizeEdits({
    localEdit: setTitle(ID_B, 'Mine'),
    remoteEdit: setTitle(ID_B, 'Theirs'),
  });

  expect(summary).toMatchObject({
    overlaps: [
      { localChange: { item: { title: 'Mine' } }, remoteChange: { item: { title: 'Theirs' } } },
    ],
    localChanges: [],
    remoteChanges: [],
  });
});

it('lists changes to different fields of one item separately', () => {
  const summary = summarizeEdits({
    localEdit: patchQuestion(ID_B, { required: true }),
    remoteEdit: setTitle(ID_B, 'Theirs'),
  });

  expect(summary).toMatchObject({
    overlaps: [],
    localChanges: [{ field: 'required' }],
    remoteChanges: [{ field: 'title' }],
  });
});

it('lists the changes that both sides have as local only', () => {
  const edit = chainEdits(setTitle(ID_B, 'Same'), moveItem(ID_D, null));

  expect(summarizeEdits({ localEdit: edit, remoteEdit: edit })).toMatchObject({
    overlaps: [],
    remoteChanges: [],
    localChanges: [{ type: 'moved' }, { field: 'title' }],
  });
});

it('pairs a local deletion with the online edit that it would remove', () => {
  const { overlaps } = summarizeEdits({
    localEdit: deleteItem(ID_B),
    remoteEdit: setTitle(ID_B, 'Theirs'),
  });

  expect(overlaps).toMatchObject([
    { localChange: { type: 'deleted' }, remoteChange: { field: 'title' } },
  ]);
});

it('pairs different form titles', () => {
  const { overlaps } = summarizeEdits({
    localEdit: updateInfo({ title: 'Mine' }),
    remoteEdit: updateInfo({ title: 'Theirs' }),
  });

  expect(overlaps).toMatchObject([
    { localChange: { value: 'Mine' }, remoteChange: { value: 'Theirs' } },
  ]);
});

it('pairs different moves of one item', () => {
  const { overlaps } = summarizeEdits({
    localEdit: moveItem(ID_A, ID_C),
    remoteEdit: moveItem(ID_A, ID_D),
  });

  expect(overlaps).toMatchObject([{ remoteChange: { type: 'moved' }, outcome: 'keepsLocal' }]);
});

it('reports a merge of the options that both sides added', () => {
  const { overlaps } = summarizeEdits({
    localEdit: EDITS.addOption,
    remoteEdit: setOptions(ID_B, ['A', 'B', 'D']),
  });

  expect(overlaps).toMatchObject([{ outcome: 'merges' }]);
});

describe.each([
  ['turnQuizOff', 'setPoints', 'points'],
  ['turnQuizOff', 'addGradedItem', 'points'],
  ['convertToText', 'addOption', 'options'],
  ['deleteSection', 'addBranch', 'branching'],
])('when %s erases the result of %s', (erasingName, erasedName, field) => {
  const [erasingEdit, erasedEdit] = [EDITS[erasingName], EDITS[erasedName]];

  it('reports the loss of the online change', () => {
    const { overlaps } = summarizeEdits({ localEdit: erasingEdit, remoteEdit: erasedEdit });

    expect(overlaps).toMatchObject([{ remoteChange: { field }, outcome: 'keepsLocal' }]);
  });

  it('reports the loss of the local change', () => {
    const { overlaps } = summarizeEdits({ localEdit: erasedEdit, remoteEdit: erasingEdit });

    expect(overlaps).toMatchObject([{ localChange: { field }, outcome: 'keepsRemote' }]);
  });
});
