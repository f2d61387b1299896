import { generateInteger, pickElement } from '../../server/dev/fakeGoogle/seededRandom';
import { setBranch } from '../../src/domain/forms/itemEdits/branchEdits';
import { canDuplicateItem } from '../../src/domain/forms/itemEdits/capabilities';
import { changeQuestionType } from '../../src/domain/forms/itemEdits/changeType';
import {
  createImageItem,
  createItem,
  QUESTION_TYPES,
} from '../../src/domain/forms/itemEdits/createItem';
import * as grading from '../../src/domain/forms/itemEdits/gradingEdits';
import {
  editList,
  type ListChange,
  replaceListEntry,
} from '../../src/domain/forms/itemEdits/listEdits';
import * as fields from '../../src/domain/forms/itemEdits/questionEdits';
import { generateId } from '../../src/domain/forms/generateId';
import { isQuizForm } from '../../src/domain/forms/questions';
import * as items from '../../src/domain/forms/structureEdits/itemStructure';
import * as sections from '../../src/domain/forms/structureEdits/sectionStructure';
import type { Form, Item } from '../../src/domain/forms/types';
import * as edits from '../../src/domain/ops/edits';
import type { FormEdit } from '../../src/domain/ops/types';

// Each step seeds `Math.random`. The value ranges are small, so that the two editors collide often.

const ITEM_DEFAULTS = { formatDefaultLabel: () => 'A', createId: generateId };

export const pickOne = <Value>(values: readonly Value[]) => pickElement(Math.random, values);
export const pickInteger = (min: number, max: number) => generateInteger(Math.random, min, max);
export const pickBoolean = () => pickOne([true, false]);
const pickLabel = () => pickOne([...'ABCDEF']);
const pickText = () => pickOne(['', ...'ABCDE']);
const pickIndex = () => pickInteger(0, 2);
const pickListName = (item: Item) =>
  item.questionGroupItem ? pickOne(['rows', 'columns'] as const) : 'options';
const listSectionIds = (form: Form) =>
  form.items.filter((item) => item.pageBreakItem).map(({ itemId }) => itemId);

/** Applies the edit to a random item among those on which it has an effect. */
function editAnyItem(buildEdit: (item: Item, form: Form) => FormEdit | null): FormEdit {
  return (form) => {
    const startIndex = pickInteger(0, form.items.length);
    for (const item of [...form.items.slice(startIndex), ...form.items.slice(0, startIndex)]) {
      const ops = buildEdit(item, form)?.(form) ?? [];
      if (ops.length > 0) {
        return ops;
      }
    }
    return [];
  };
}

function updateAnyItem(mapItem: (item: Item, form: Form) => Item) {
  return editAnyItem((item, form) => edits.updateItem(item.itemId, () => mapItem(item, form)));
}

function gradeAnyItem(mapItem: (item: Item) => Item) {
  return updateAnyItem((item, form) => (isQuizForm(form) ? mapItem(item) : item));
}

function editAnyList(pickChange: () => ListChange) {
  return updateAnyItem((item) => editList(item, pickListName(item), pickChange()));
}

function editAnySection(buildEdit: (sectionId: string) => FormEdit) {
  return editAnyItem((item) => (item.pageBreakItem ? buildEdit(item.itemId) : null));
}

function insertAnywhere(buildItem: () => Item): FormEdit {
  return (form) =>
    edits.insertItem(buildItem(), pickOne([null, ...form.items])?.itemId ?? null)(form);
}

export const BUILDER_EDITS: Record<string, FormEdit> = {
  setFormTitle: (form) => edits.updateInfo({ title: pickLabel() })(form),
  setFormDescription: (form) => edits.updateInfo({ description: pickText() })(form),
  toggleQuiz: (form) => edits.updateSettings({ isQuiz: !isQuizForm(form) })(form),
  setEmailCollection: (form) =>
    edits.updateSettings({
      emailCollectionType: pickOne(['DO_NOT_COLLECT', 'VERIFIED', 'RESPONDER_INPUT']),
    })(form),

  addQuestion: insertAnywhere(() => createItem(pickOne(QUESTION_TYPES), ITEM_DEFAULTS)),
  addSection: insertAnywhere(() => createItem('section', ITEM_DEFAULTS)),
  duplicateItem: editAnyItem((item) =>
    canDuplicateItem(item) ? items.duplicateItem(item.itemId, generateId()) : null,
  ),

  setTitle: updateAnyItem((item) => fields.setTitle(item, pickText())),
  setDescription: updateAnyItem((item) => fields.setDescription(item, pickText())),
  setRequired: updateAnyItem((item) => fields.setRequired(item, pickBoolean())),
  setOther: updateAnyItem((item) => fields.setOtherOption(item, pickBoolean())),
  setShuffle: updateAnyItem((item) => fields.setShuffle(item, pickBoolean())),
  setScale: updateAnyItem((item) =>
    fields.updateScale(
      item,
      pickOne([{ low: pickInteger(0, 1) }, { high: pickInteger(2, 10) }, { lowLabel: pickText() }]),
    ),
  ),
  setRating: updateAnyItem((item) =>
    fields.updateRating(item, {
      ratingScaleLevel: pickInteger(3, 10),
      iconType: pickOne(['STAR', 'HEART']),
    }),
  ),
  setDate: updateAnyItem((item) =>
    fields.updateDate(item, { includeYear: pickBoolean(), includeTime: pickBoolean() }),
  ),
  setTime: updateAnyItem((item) => fields.updateTime(item, { duration: pickBoolean() })),
  setAltText: updateAnyItem((item) => fields.updateImage(item, { altText: pickText() })),
  changeType: updateAnyItem((item) =>
    changeQuestionType(item, pickOne(QUESTION_TYPES), ITEM_DEFAULTS),
  ),

  insertEntry: editAnyList(() => ({ type: 'insert', index: pickIndex(), labels: [pickLabel()] })),
  renameEntry: editAnyList(() => ({ type: 'rename', index: pickIndex(), label: pickLabel() })),
  removeEntry: editAnyList(() => ({ type: 'remove', index: pickIndex() })),
  moveEntry: editAnyList(() => ({ type: 'move', index: pickIndex(), targetIndex: pickIndex() })),
  pasteEntries: updateAnyItem((item) =>
    replaceListEntry(item, pickListName(item), 0, [pickLabel(), pickLabel()]),
  ),
  setBranch: updateAnyItem((item, form) => {
    const targets = ['NEXT_SECTION', 'RESTART_FORM', 'SUBMIT_FORM', ...listSectionIds(form)];
    return setBranch(item, pickIndex(), pickOne(targets));
  }),

  setPoints: gradeAnyItem((item) => grading.setPoints(item, pickInteger(0, 3))),
  toggleCorrectAnswer: gradeAnyItem((item) => grading.toggleCorrectAnswer(item, pickLabel())),
  setAcceptedAnswer: gradeAnyItem((item) => grading.replaceCorrectAnswer(item, 0, [pickLabel()])),
  setFeedback: gradeAnyItem((item) =>
    grading.setFeedback(item, pickOne(grading.listFeedbackKinds(item)), pickText()),
  ),
};

export const UNDOABLE_EDITS: Record<string, FormEdit> = {
  deleteItem: editAnyItem(({ itemId }) => edits.deleteItem(itemId)),
  moveItem: editAnyItem(({ itemId }, form) =>
    items.moveItemToIndex(itemId, pickInteger(0, form.items.length)),
  ),
  moveItemToSection: editAnyItem(({ itemId }, form) =>
    items.moveItemToSection(itemId, pickOne([null, ...listSectionIds(form)])),
  ),
  deleteSection: editAnySection(sections.deleteSection),
  mergeSection: editAnySection(sections.mergeSection),
  moveSection: editAnySection((sectionId) => sections.moveSection(sectionId, pickInteger(1, 3))),
};

export const IMAGE_EDITS: Record<string, (sourceUri: string) => FormEdit> = {
  addImage: (sourceUri) => insertAnywhere(() => createImageItem(sourceUri)),
  replaceImage: (sourceUri) => updateAnyItem((item) => fields.updateImage(item, { sourceUri })),
};
