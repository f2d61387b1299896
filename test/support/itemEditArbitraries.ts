import fc from 'fast-check';

import { setBranch } from '../../src/domain/forms/itemEdits/branchEdits';
import { changeQuestionType } from '../../src/domain/forms/itemEdits/changeType';
import { type ItemDefaults, QUESTION_TYPES } from '../../src/domain/forms/itemEdits/createItem';
import {
  replaceCorrectAnswer,
  setFeedback,
  setPoints,
  toggleCorrectAnswer,
} from '../../src/domain/forms/itemEdits/gradingEdits';
import { getLabels } from '../../src/domain/forms/itemEdits/labels';
import { editList } from '../../src/domain/forms/itemEdits/listEdits';
import {
  setDescription,
  setOtherOption,
  setRequired,
  setShuffle,
  setTitle,
  updateDate,
  updateImage,
  updateRating,
  updateScale,
  updateTime,
} from '../../src/domain/forms/itemEdits/questionEdits';
import type { Form, Item } from '../../src/domain/forms/types';

const LABEL_PREFIXES = { options: 'Option', rows: 'Row', columns: 'Column' };

/** Ids count up from `firstId`, so that a failing run replays from its seed. */
export function buildItemDefaults(firstId = 0x40000000): ItemDefaults {
  let nextId = firstId;
  return {
    formatDefaultLabel: (listName, entryNumber) => `${LABEL_PREFIXES[listName]} ${entryNumber}`,
    createId: () => (nextId++).toString(16).padStart(8, '0'),
  };
}

// A small alphabet makes duplicates frequent.
const text = fc.constantFrom('A', 'B', 'C', 'D', 'a', ' A ', 'A\r\nB', 'A B', '🙂', '', ' ', '\n');
const index = fc.nat(3);
const number = fc.oneof(fc.integer({ min: -1, max: 11 }), fc.constantFrom(2.5, 1000, 1001));
const isOn = fc.boolean();

function defineCommand<const Type extends string, Fields>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return fc.record<Fields>(fields).map((values) => ({ type, ...values }));
}

const listChange = fc.oneof(
  defineCommand('insert', { index, labels: fc.array(text, { minLength: 1, maxLength: 2 }) }),
  defineCommand('rename', { index, label: text }),
  defineCommand('remove', { index }),
  defineCommand('move', { index, targetIndex: index }),
);

/** Every edit that the Inspector can make, with valid and invalid arguments. */
export const itemEditArbitrary = fc.oneof(
  defineCommand('setTitle', { text }),
  defineCommand('setDescription', { text }),
  defineCommand('setRequired', { isOn }),
  defineCommand('setOtherOption', { isOn }),
  defineCommand('setShuffle', { isOn }),
  { weight: 6, arbitrary: defineCommand('editList', { isRowList: isOn, change: listChange }) },
  defineCommand('updateScale', { low: fc.nat(2), high: number, text }),
  defineCommand('updateRating', { number, iconType: fc.constantFrom('STAR', 'HEART', 'THUMB_UP') }),
  defineCommand('updateDate', { includeYear: isOn, includeTime: isOn }),
  defineCommand('updateTime', { isOn }),
  defineCommand('setAltText', { text }),
  defineCommand('setPoints', { number }),
  { weight: 2, arbitrary: defineCommand('toggleCorrectAnswer', { index }) },
  defineCommand('replaceCorrectAnswer', { index, values: fc.array(text, { maxLength: 2 }) }),
  {
    weight: 2,
    arbitrary: defineCommand('setFeedback', {
      kind: fc.constantFrom('whenRight', 'whenWrong', 'generalFeedback'),
      text,
    }),
  },
  { weight: 2, arbitrary: defineCommand('setBranch', { index, targetIndex: fc.nat(20) }) },
  {
    weight: 2,
    arbitrary: defineCommand('changeType', { questionType: fc.constantFrom(...QUESTION_TYPES) }),
  },
);

export type ItemEditCommand =
  typeof itemEditArbitrary extends fc.Arbitrary<infer Command> ? Command : never;

/** Like the Inspector, this edits grading only in a quiz and branches only to sections of `form`. */
export function applyItemEdit(
  item: Item,
  command: ItemEditCommand,
  form: Form,
  defaults: ItemDefaults,
): Item {
  switch (command.type) {
    case 'setTitle':
      return setTitle(item, command.text);
    case 'setDescription':
      return setDescription(item, command.text);
    case 'setRequired':
      return setRequired(item, command.isOn);
    case 'setOtherOption':
      return setOtherOption(item, command.isOn);
    case 'setShuffle':
      return setShuffle(item, command.isOn);
    case 'editList': {
      const gridListName = command.isRowList ? 'rows' : 'columns';
      const listName = item.questionGroupItem ? gridListName : 'options';
      return editList(item, listName, command.change, defaults.createId);
    }
    case 'updateScale':
      return updateScale(item, { low: command.low, high: command.high, lowLabel: command.text });
    case 'updateRating':
      return updateRating(item, { ratingScaleLevel: command.number, iconType: command.iconType });
    case 'updateDate':
      return updateDate(item, {
        includeYear: command.includeYear,
        includeTime: command.includeTime,
      });
    case 'updateTime':
      return updateTime(item, { duration: command.isOn });
    case 'setAltText':
      return updateImage(item, { altText: command.text });
    case 'setBranch': {
      const sectionIds = form.items
        .filter(({ pageBreakItem }) => pageBreakItem)
        .map(({ itemId }) => itemId);
      const targets = ['NEXT_SECTION', 'RESTART_FORM', 'SUBMIT_FORM', ...sectionIds];
      return setBranch(item, command.index, targets[command.targetIndex % targets.length]);
    }
    case 'changeType':
      return changeQuestionType(item, command.questionType, defaults);
    default:
      return form.settings?.quizSettings?.isQuiz ? applyGradingEdit(item, command) : item;
  }
}

function applyGradingEdit(item: Item, command: ItemEditCommand): Item {
  switch (command.type) {
    case 'setPoints':
      return setPoints(item, command.number);
    case 'toggleCorrectAnswer':
      return toggleCorrectAnswer(item, getLabels(item, 'options')[command.index] ?? 'A');
    case 'replaceCorrectAnswer':
      return replaceCorrectAnswer(item, command.index, command.values);
    case 'setFeedback':
      return setFeedback(item, command.kind, command.text);
    default:
      throw new Error(`command.type ${command.type} is not a grading edit`);
  }
}
