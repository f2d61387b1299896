import fc from 'fast-check';

import { createFormsModel } from '../../../../server/dev/fakeGoogle/forms/formsModel';
import { canDuplicateItem } from '../../../../src/domain/forms/itemEdits/capabilities';
import {
  copyItem,
  createItem,
  QUESTION_TYPES,
} from '../../../../src/domain/forms/itemEdits/createItem';
import type { Form, Item } from '../../../../src/domain/forms/types';
import { applyOps } from '../../../../src/domain/ops/applyOps';
import { buildBatchRequests } from '../../../../src/domain/ops/buildBatchRequests';
import { insertItem, updateItem } from '../../../../src/domain/ops/edits';
import { diffFields } from '../../../../src/domain/ops/fieldChanges';
import type { FormEdit } from '../../../../src/domain/ops/types';
import {
  buildChoiceItem,
  buildGridItem,
  buildImageItem,
  buildQuestionItem,
  buildQuizForm,
  buildSectionItem,
  buildTextItem,
} from '../../../support/formBuilders';
import {
  applyItemEdit,
  buildItemDefaults,
  itemEditArbitrary,
} from '../../../support/itemEditArbitraries';
import { buildGradedGrid, buildGrading } from '../../../support/gradingBuilders';

/** Items that Google's web editor stores and that its API would reject if written back as they are. */
const WEB_EDITOR_ITEMS = [
  buildChoiceItem({ title: 'Two\nlines', options: ['A\nB', 'C'], grading: buildGrading(['A\nB']) }),
  buildChoiceItem({ options: [{ value: 'A', goToAction: 'SUBMIT_FORM' }, 'B', { isOther: true }] }),
  buildChoiceItem({ options: [{ value: 'A', image: { contentUri: 'https://images.example/a' } }] }),
  buildChoiceItem({ options: ['A', 'A', {}] }),
  buildChoiceItem({ options: [{ isOther: true }] }),
  buildTextItem({ grading: { correctAnswers: { answers: [{}, { value: 'A' }, { value: 'A' }] } } }),
  buildQuestionItem({ scaleQuestion: { high: 2, highLabel: 'Very\nsure' } }),
  buildQuestionItem({ fileUploadQuestion: { folderId: 'uploads' } }),
  buildGridItem({ rows: ['A\nB', 'C'], columns: ['A\nB', 'C'] }),
  buildGradedGrid(),
  buildImageItem(),
];

const KEYED_ITEM = buildChoiceItem({
  options: ['A', 'B', 'C'],
  grading: buildGrading(['B'], { whenRight: { text: 'Yes' }, whenWrong: { text: 'No' } }),
});

const NEW_ITEMS = QUESTION_TYPES.map((type) => createItem(type, buildItemDefaults(0x100)));

function importForm(items: Item[]) {
  const model = createFormsModel();
  const { formId } = model.importForm(buildQuizForm({ items: [...items, buildSectionItem()] }));
  const getForm = () => model.getForm(formId) as Form;

  /** Returns the fields in which Google's result differs from the app's. */
  function sendEdit(edit: FormEdit) {
    const form = getForm();
    const ops = edit(form);
    if (ops.length > 0) {
      const body = JSON.stringify({ requests: buildBatchRequests(form, ops) });
      model.batchUpdate(formId, JSON.parse(body));
    }
    return diffFields(applyOps(form, ops).items, getForm().items);
  }

  return { getForm, sendEdit };
}

it.each([...QUESTION_TYPES, 'section' as const])(
  'creates a %s that Google stores as is',
  (type) => {
    const { sendEdit } = importForm([]);

    expect(sendEdit(insertItem(createItem(type, buildItemDefaults()), null))).toEqual([]);
  },
);

it('makes only edits that Google stores as they are', () => {
  const itemArbitrary = fc.oneof(
    fc.constant(KEYED_ITEM),
    fc.constantFrom(...NEW_ITEMS),
    fc.constantFrom(...WEB_EDITOR_ITEMS),
  );
  const commandsArbitrary = fc.array(itemEditArbitrary, { maxLength: 25, size: 'max' });

  const property = fc.property(itemArbitrary, commandsArbitrary, (initialItem, commands) => {
    const { getForm, sendEdit } = importForm([initialItem]);
    const defaults = buildItemDefaults();
    for (const command of commands) {
      const form = getForm();
      const edit = updateItem(form.items[0].itemId, (item) =>
        applyItemEdit(item, command, form, defaults),
      );
      expect(sendEdit(edit)).toEqual([]);
    }
  });

  fc.assert(property, { numRuns: 500 });
});

it.each(WEB_EDITOR_ITEMS.filter(canDuplicateItem))(
  'duplicates web editor item %# into one that Google stores as is',
  (item) => {
    const { sendEdit } = importForm([item]);

    expect(sendEdit(insertItem(copyItem(item, '00000099'), item.itemId))).toEqual([]);
  },
);
