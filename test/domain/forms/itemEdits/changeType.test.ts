import { changeQuestionType } from '../../../../src/domain/forms/itemEdits/changeType';
import { getLabels } from '../../../../src/domain/forms/itemEdits/labels';
import { listLostContent } from '../../../../src/domain/forms/itemEdits/typeChangeLosses';
import type { QuestionType } from '../../../../src/domain/forms/itemTypes';
import type { Item } from '../../../../src/domain/forms/types';
import {
  buildChoiceItem,
  buildGridItem,
  buildQuestionItem,
  buildTextItem,
} from '../../../support/formBuilders';
import { buildGrading } from '../../../support/gradingBuilders';
import { buildItemDefaults } from '../../../support/itemEditArbitraries';

const COMMON_FIELDS = {
  itemId: '00000001',
  title: 'Organelle',
  description: 'Pick one',
  required: true,
  grading: buildGrading(['A']),
};
const KEYED_ITEM = buildChoiceItem(COMMON_FIELDS);

function changeType(item: Item, type: QuestionType) {
  return changeQuestionType(item, type, buildItemDefaults());
}

it('keeps the ids, options and key between choice types', () => {
  expect(changeType(KEYED_ITEM, 'dropdown')).toMatchObject(
    buildChoiceItem({ ...COMMON_FIELDS, type: 'DROP_DOWN' }),
  );
});

it('turns the correct option into an accepted answer', () => {
  expect(changeType(KEYED_ITEM, 'shortText')).toEqual(buildTextItem(COMMON_FIELDS));
});

it('turns accepted answers into correct options', () => {
  expect(changeType(buildTextItem(COMMON_FIELDS), 'radio')).toMatchObject(
    buildChoiceItem({ ...COMMON_FIELDS, options: ['A'] }),
  );
});

it('replaces a choice question with a grid whose columns are its options', () => {
  const grid = changeType(KEYED_ITEM, 'radioGrid');

  expect(grid).toMatchObject({ itemId: '40000000', title: 'Organelle', description: 'Pick one' });
  expect(getLabels(grid, 'columns')).toEqual(['A', 'B']);
});

it('changes between grid types in place', () => {
  expect(changeType(buildGridItem(), 'checkboxGrid')).toEqual(buildGridItem({ type: 'CHECKBOX' }));
});

it.each<[string[], QuestionType, Item]>([
  [[], 'checkbox', KEYED_ITEM],
  [[], 'date', buildChoiceItem({ options: ['Option 1'] })],
  [['options'], 'shortText', KEYED_ITEM],
  [['options', 'answerKey'], 'paragraph', KEYED_ITEM],
  [['answerKey', 'points'], 'radioGrid', KEYED_ITEM],
  [['otherOption'], 'dropdown', buildChoiceItem({ options: ['A', { isOther: true }] })],
  [
    ['branches'],
    'checkbox',
    buildChoiceItem({ options: [{ value: 'A', goToAction: 'SUBMIT_FORM' }] }),
  ],
  [['rows'], 'radio', buildGridItem()],
  [['scaleLabels'], 'rating', buildQuestionItem({ scaleQuestion: { high: 5, lowLabel: 'Poor' } })],
])('reports the loss of %j in a change to %s', (expected, type, item) => {
  const { formatDefaultLabel } = buildItemDefaults();

  expect(listLostContent(item, changeType(item, type), formatDefaultLabel)).toEqual(expected);
});
