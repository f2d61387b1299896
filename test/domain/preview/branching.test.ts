import { getSections } from '../../../src/domain/forms/sections';
import { getNextSectionIndex } from '../../../src/domain/preview/branching';
import { buildChoiceItem, buildForm, buildSectionItem } from '../../support/formBuilders';
import { buildAnswers } from './answerBuilders';

function buildBranchingItem(itemId: string) {
  return buildChoiceItem({
    itemId,
    options: [
      { value: 'Next', goToAction: 'NEXT_SECTION' },
      { value: 'Skip', goToSectionId: 'third' },
      { value: 'Restart', goToAction: 'RESTART_FORM' },
      { value: 'Submit', goToAction: 'SUBMIT_FORM' },
      { value: 'Missing', goToSectionId: 'deleted' },
      { isOther: true, goToSectionId: 'third' },
    ],
  });
}

const firstItem = buildBranchingItem('00000001');
const secondItem = buildBranchingItem('00000002');
const plainItem = buildChoiceItem({ itemId: '00000003' });
const pageBreaks = ['second', 'third'].map((itemId) => buildSectionItem({ itemId }));
const sections = getSections(
  buildForm({ items: [firstItem, secondItem, plainItem, ...pageBreaks] }),
);

it.each([
  ['Next', 1],
  ['Skip', 2],
  ['Restart', 0],
  ['Submit', null],
  ['Missing', 1],
])('follows option "%s" to section index %s', (value, expectedIndex) => {
  const answers = buildAnswers(firstItem, { values: [value] });

  expect(getNextSectionIndex(sections, 0, answers)).toBe(expectedIndex);
});

it('follows the branch of "Other"', () => {
  const answers = buildAnswers(firstItem, { values: [], otherText: 'Submit' });

  expect(getNextSectionIndex(sections, 0, answers)).toBe(2);
});

it('continues to the next section when nothing is answered', () => {
  expect(getNextSectionIndex(sections, 0, {})).toBe(1);
});

it('submits after the last section', () => {
  expect(getNextSectionIndex(sections, 2, {})).toBeNull();
});

it('follows the last answered branching question of a section', () => {
  const answers = {
    ...buildAnswers(firstItem, { values: ['Submit'] }),
    ...buildAnswers(secondItem, { values: ['Skip'] }),
    ...buildAnswers(plainItem, { values: ['A'] }),
  };

  expect(getNextSectionIndex(sections, 0, answers)).toBe(2);
});
