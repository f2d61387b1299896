import { describe, expect, it } from 'vitest';

import type { FormJson, Item } from '../../dev/fakeGoogle/forms/formSchemas';
import { createFormsModel } from '../../dev/fakeGoogle/forms/formsModel';
import {
  buildChoices,
  buildGrading,
  buildGridItem,
} from '../../dev/fakeGoogle/samples/itemBuilders';
import {
  buildChoiceItem,
  buildCreateRequest,
  buildItem,
  buildTitleRequest,
  buildUpdateRequest,
  QUIZ_SETTINGS,
  SECTION_ID,
  SECTION_ITEM,
} from './formBuilders';

const OPTION_A = { value: 'A' };
const SUBMIT_OPTION = { value: 'Stop', goToAction: 'SUBMIT_FORM' } as const;
const FEEDBACK = { text: 'Feedback' };
const GRADING = buildGrading(1, ['A']);

function applyRequests(form: FormJson, requests: object[]) {
  const model = createFormsModel();
  return model.batchUpdate(model.importForm(form).formId, { requests });
}

describe('createItem', () => {
  it.each<[string, Item]>([
    ['Displayed text cannot contain newlines', { title: 'A\nB', textItem: {} }],
    ['Invalid ID: 80000000', { itemId: '80000000', textItem: {} }],
    ['is already used', { itemId: SECTION_ID, textItem: {} }],
    ['Item.kind is required', { title: 'No kind' }],
    ['ChoiceQuestion.options is required', buildChoiceItem('RADIO', [])],
    ['option.value was not provided', buildChoiceItem('RADIO', [{ value: '' }])],
    ['Duplicate option values', buildChoiceItem('RADIO', [OPTION_A, OPTION_A])],
    ['when option.isOther is true', buildChoiceItem('RADIO', [{ value: 'Other', isOther: true }])],
    ['not supported for DROP_DOWN', buildChoiceItem('DROP_DOWN', [OPTION_A, { isOther: true }])],
    ['Either all or no options', buildChoiceItem('RADIO', [OPTION_A, SUBMIT_OPTION])],
    ['CHECKBOX options cannot', buildChoiceItem('CHECKBOX', [SUBMIT_OPTION])],
    [
      'Only one of goToAction',
      buildChoiceItem('RADIO', [{ ...SUBMIT_OPTION, goToSectionId: SECTION_ID }]),
    ],
    ['is not a section', buildChoiceItem('RADIO', [{ value: 'A', goToSectionId: '00000099' }])],
    [
      'Grid.columns does not support',
      buildGridItem('Grid', ['Row'], buildChoices('RADIO', [{ isOther: true }])),
    ],
    ['ScaleQuestion.high must be', buildItem({ scaleQuestion: { low: 1, high: 11 } })],
    ['iconType is required', buildItem({ ratingQuestion: { ratingScaleLevel: 5 } })],
    ['file_upload question not supported', buildItem({ fileUploadQuestion: {} })],
    ['not one of the options', buildChoiceItem('RADIO', [{ value: 'B' }], { grading: GRADING })],
    [
      'generalFeedback cannot be set',
      buildChoiceItem('RADIO', [OPTION_A], { grading: { ...GRADING, generalFeedback: FEEDBACK } }),
    ],
    [
      'whenRight and whenWrong need',
      buildItem({ textQuestion: {}, grading: { ...GRADING, whenRight: FEEDBACK } }),
    ],
    [
      'correctAnswers can only be set',
      buildItem({ textQuestion: { paragraph: true }, grading: GRADING }),
    ],
    ['must not be negative', buildItem({ textQuestion: {}, grading: { pointValue: -1 } })],
    ['source_uri was not provided', { imageItem: { image: { contentUri: 'stored' } } }],
    [
      'width must be between',
      { imageItem: { image: { sourceUri: 'source', properties: { width: 741 } } } },
    ],
  ])('fails with "%s"', (message, item) => {
    const form = { settings: QUIZ_SETTINGS, items: [SECTION_ITEM] };

    expect(() => applyRequests(form, [buildCreateRequest(item)])).toThrow(message);
  });

  it('accepts grading only after the form has become a quiz', () => {
    const createRequest = buildCreateRequest(buildItem({ textQuestion: {}, grading: GRADING }));
    const quizRequest = { updateSettings: { settings: QUIZ_SETTINGS, updateMask: '*' } };

    expect(() => applyRequests({}, [createRequest, quizRequest])).toThrow('no grading settings');
    expect(applyRequests({}, [quizRequest, createRequest]).replies).toHaveLength(2);
  });
});

describe('the other requests', () => {
  const branchingItem = buildChoiceItem('RADIO', [{ value: 'A', goToSectionId: SECTION_ID }]);

  it.each<[string, object]>([
    ['info.title was not provided', buildTitleRequest('')],
    [
      'document_title can be set on create',
      { updateFormInfo: { info: { documentTitle: 'Name' }, updateMask: 'documentTitle' } },
    ],
    ['updateMask is required', buildUpdateRequest(buildItem(), '')],
    ['Invalid field mask path', buildUpdateRequest(buildItem(), 'item.title')],
    ['into a non question Item type', buildUpdateRequest({ title: 'No kind' }, 'title')],
    ['kind of an Item cannot be changed', buildUpdateRequest({ questionGroupItem: {} }, 'title')],
    ['location.index is invalid or was not provided', { deleteItem: { location: {} } }],
    [
      'is outside the range',
      { moveItem: { originalLocation: { index: 0 }, newLocation: { index: 2 } } },
    ],
    ['still the goToSectionId of an option', { deleteItem: { location: { index: 1 } } }],
    ['Invalid JSON payload received', { deleteItem: { itemId: SECTION_ID } }],
  ])('fail with "%s"', (message, request) => {
    expect(() => applyRequests({ items: [branchingItem, SECTION_ITEM] }, [request])).toThrow(
      message,
    );
  });
});

describe('whole-form limits', () => {
  it('rejects the 401st item with no request index', () => {
    const requests = Array.from({ length: 401 }, () => buildCreateRequest({ textItem: {} }));

    expect(applyRequests({}, requests.slice(1)).replies).toHaveLength(400);
    expect(() => applyRequests({}, requests)).toThrow(/^The request .* exceeding the entry limit/);
  });

  it('rejects the 4,001st option with no request index', () => {
    const options = Array.from({ length: 4_001 }, (_, index) => ({ value: `Option ${index}` }));
    const requests = [buildCreateRequest(buildChoiceItem('DROP_DOWN', options))];

    expect(() => applyRequests({}, requests)).toThrow(/^The request .* exceeding the choice limit/);
  });
});
