import { describe, expect, it } from 'vitest';

import type { Item } from '../../dev/fakeGoogle/forms/formSchemas';
import { createFormsModel } from '../../dev/fakeGoogle/forms/formsModel';
import {
  buildChoiceItem,
  buildCreateRequest,
  buildItem,
  buildTitleRequest,
  buildUpdateRequest,
  QUESTION_ID,
  QUIZ_SETTINGS,
} from './formBuilders';

function createQuiz(items: Item[] = []) {
  const model = createFormsModel();
  const form = model.importForm({ info: { title: 'Quiz' }, settings: QUIZ_SETTINGS, items });
  return { model, form, formId: form.formId };
}

function applyRequest(items: Item[], request: object) {
  const { model, formId } = createQuiz(items);
  model.batchUpdate(formId, { requests: [request] });
  return model.getForm(formId).items ?? [];
}

describe('getForm', () => {
  it('omits the items and settings of a new form', () => {
    const form = createFormsModel().createForm({ title: 'Quiz' });

    expect(form).not.toHaveProperty('items');
    expect(form).not.toHaveProperty('settings');
  });

  it('omits false, 0 and empty strings', () => {
    const item = buildItem({ required: false, scaleQuestion: { low: 0, high: 5, lowLabel: '' } });

    expect(applyRequest([], buildCreateRequest(item))).toStrictEqual([
      buildItem({ scaleQuestion: { high: 5 } }),
    ]);
  });

  it('returns the same ids and revisions in every model', () => {
    expect(createQuiz([{ textItem: {} }]).form).toEqual(createQuiz([{ textItem: {} }]).form);
  });
});

describe('batchUpdate', () => {
  it('changes nothing when a later request fails', () => {
    const { model, form, formId } = createQuiz([buildItem()]);
    const requests = [
      buildUpdateRequest({ title: 'Renamed', questionItem: {} }, 'title'),
      buildTitleRequest(''),
    ];

    expect(() => model.batchUpdate(formId, { requests })).toThrow('Invalid requests[1]: ');
    expect(model.getForm(formId)).toEqual(form);
  });

  it('treats newLocation as the final index', () => {
    const items = ['A', 'B', 'C'].map((title) => ({ title, textItem: {} }));
    const moveItem = { originalLocation: { index: 0 }, newLocation: { index: 2 } };

    expect(applyRequest(items, { moveItem }).map(({ title }) => title)).toEqual(['B', 'C', 'A']);
  });

  it('erases all grading when isQuiz becomes false', () => {
    const items = [buildItem({ textQuestion: {}, grading: { pointValue: 2 } })];
    const updateSettings = { settings: {}, updateMask: 'quizSettings.isQuiz' };

    expect(applyRequest(items, { updateSettings })).toEqual([buildItem()]);
  });
});

describe('update masks', () => {
  it('clears a masked field that is absent and ignores an unmasked one', () => {
    const request = buildUpdateRequest({ title: 'Ignored', questionItem: {} }, 'description');

    expect(applyRequest([{ ...buildItem(), description: 'Old' }], request)).toStrictEqual([
      buildItem(),
    ]);
  });

  it('replaces a list whole', () => {
    const storedItem = buildChoiceItem('RADIO', [{ value: 'A' }, { value: 'B' }]);
    const item = buildChoiceItem('RADIO', [{ value: 'C' }]);
    const request = buildUpdateRequest(item, 'questionItem.question.choiceQuestion.options');

    expect(applyRequest([storedItem], request)).toEqual([item]);
  });

  it('clears the previous question kind when another is set', () => {
    const item = buildChoiceItem('RADIO', [{ value: 'A' }]);
    const request = buildUpdateRequest(item, 'questionItem.question.choiceQuestion');

    expect(applyRequest([buildItem()], request)).toStrictEqual([item]);
  });

  it('regenerates a masked questionId that is blank', () => {
    const request = buildUpdateRequest(
      { questionItem: { question: { textQuestion: {} } } },
      'questionItem',
    );

    const questionId = applyRequest([buildItem()], request)[0]?.questionItem?.question?.questionId;

    expect(questionId).toMatch(/^[0-7][0-9a-f]{7}$/);
    expect(questionId).not.toBe(QUESTION_ID);
  });

  it('keeps an image when only its altText is masked', () => {
    const storedItem = { imageItem: { image: { sourceUri: 'stored-image' } } };
    const request = buildUpdateRequest(
      { imageItem: { image: { altText: 'A cell' } } },
      'imageItem.image.altText',
    );

    expect(applyRequest([storedItem], request)[0]?.imageItem?.image).toMatchObject({
      altText: 'A cell',
      contentUri: expect.stringContaining('stored-image'),
    });
  });
});

describe('revisions', () => {
  const requests = [buildTitleRequest('Renamed')];

  it('rejects a stale requiredRevisionId with 400', () => {
    const { model, form, formId } = createQuiz();
    const body = { requests, writeControl: { requiredRevisionId: form.revisionId } };
    model.batchUpdate(formId, body);

    expect(() => model.batchUpdate(formId, body)).toThrow(expect.objectContaining({ code: 400 }));
  });

  it("rejects another user's revisionId", () => {
    const { model, formId } = createQuiz();
    const writeControl = { requiredRevisionId: model.getRevisionId(formId, 'first-user') };

    expect(() => model.batchUpdate(formId, { requests, writeControl }, 'second-user')).toThrow(
      'does not match the latest revision',
    );
  });

  it('changes revisionId but not modifiedTime on expiry', () => {
    const { model, form, formId } = createQuiz();
    const modifiedTime = model.getModifiedTime(formId);

    model.expireRevisions(formId);

    expect(model.getRevisionId(formId)).not.toBe(form.revisionId);
    expect(model.getModifiedTime(formId)).toBe(modifiedTime);
  });

  it('changes modifiedTime but not revisionId on publishing', () => {
    const model = createFormsModel();
    const { formId, revisionId } = model.createForm({ title: 'Quiz' });
    const modifiedTime = model.getModifiedTime(formId);
    const publishState = { isPublished: true, isAcceptingResponses: true };

    model.setPublishSettings(formId, { publishSettings: { publishState } });

    expect(model.getRevisionId(formId)).toBe(revisionId);
    expect(model.getModifiedTime(formId)).not.toBe(modifiedTime);
  });
});
