import { describe, expect, it } from 'vitest';

import { parseGoogleForm } from '../../src/forms/parseGoogleForm';

function buildQuestionItem(fields: object) {
  const question = { questionId: '2', required: true, ...fields };
  return { itemId: '1', title: 'Pace', questionItem: { question } };
}

function parseItem(item: object) {
  return parseGoogleForm({ formId: 'form-1', items: [item] }).items[0];
}

describe('parseGoogleForm', () => {
  it('keeps fields, item kinds and enum values that it does not know', () => {
    const ratingQuestion = { ratingScaleLevel: 5, iconType: 'SMILEY', allowHalves: true };
    const form = {
      formId: 'form-1',
      revisionId: '1',
      info: { title: 'Unit 3', subtitle: 'Cells' },
      theme: { color: 'teal' },
      items: [
        buildQuestionItem({ ratingQuestion }),
        { itemId: '3', audioItem: { uri: 'https://example.com/clip' } },
      ],
    };

    expect(parseGoogleForm(form)).toEqual(form);
  });

  it('accepts a form with no revisionId, info or items', () => {
    const form = parseGoogleForm({ formId: 'form-1' });

    expect(form).toEqual({ formId: 'form-1', revisionId: '', info: {}, items: [] });
  });

  it.each([
    { scaleQuestion: { low: 1 } },
    { ratingQuestion: { iconType: 'STAR' } },
    { choiceQuestion: { options: [{ value: 'Fast' }] } },
    { choiceQuestion: { type: 'CHOICE_TYPE_UNSPECIFIED' } },
    { choiceQuestion: { type: 'RANKING' } },
  ])('returns %j as a question with no type', (fields) => {
    expect(parseItem(buildQuestionItem(fields))).toEqual(buildQuestionItem({}));
  });

  it('keeps the rows of a grid that has no columns', () => {
    const questions = [{ questionId: '2', rowQuestion: { title: 'Venue' } }];

    const item = parseItem({ itemId: '1', questionGroupItem: { questions, grid: {} } });

    expect(item).toEqual({ itemId: '1', questionGroupItem: { questions } });
  });

  it('keeps an item whose questionItem has no question', () => {
    const item = parseItem({ itemId: '1', title: 'Pace', questionItem: {} });

    expect(item).toEqual({ itemId: '1', title: 'Pace' });
  });

  it.each([undefined, 'RATING_ICON_TYPE_UNSPECIFIED'])('reads iconType %s as STAR', (iconType) => {
    const item = buildQuestionItem({ ratingQuestion: { ratingScaleLevel: 5, iconType } });

    expect(parseItem(item)?.questionItem?.question.ratingQuestion?.iconType).toBe('STAR');
  });

  it('reads an unspecified goToAction as no branch', () => {
    const options = [{ value: 'Fast', goToAction: 'GO_TO_ACTION_UNSPECIFIED' }];

    const item = parseItem(buildQuestionItem({ choiceQuestion: { type: 'RADIO', options } }));

    expect(item?.questionItem?.question.choiceQuestion?.options).toEqual([{ value: 'Fast' }]);
  });

  it('reads an unspecified emailCollectionType as not set', () => {
    const settings = { emailCollectionType: 'EMAIL_COLLECTION_TYPE_UNSPECIFIED' };

    expect(parseGoogleForm({ formId: 'form-1', settings }).settings).toEqual({});
  });
});
