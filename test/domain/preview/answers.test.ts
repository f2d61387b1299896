import { setRequired } from '../../../src/domain/forms/itemEdits/questionEdits';
import { addEmailQuestion } from '../../../src/domain/preview/addEmailQuestion';
import { isAnswerMissing, toggleOption } from '../../../src/domain/preview/answers';
import {
  buildChoiceItem,
  buildForm,
  buildGridItem,
  buildQuestionItem,
  buildTextItem,
} from '../../support/formBuilders';
import { buildAnswers } from './answerBuilders';

describe('toggleOption', () => {
  it('replaces a radio answer, including its "Other" text', () => {
    const answer = toggleOption({ values: [], otherText: 'Tea' }, { value: 'A' }, 'RADIO');

    expect(answer).toEqual({ values: ['A'] });
  });

  it('clears a radio option that is chosen again', () => {
    expect(toggleOption({ values: ['A'] }, { value: 'A' }, 'RADIO')).toEqual({ values: [] });
  });

  it('keeps the other checkboxes when "Other" is chosen', () => {
    const answer = toggleOption({ values: ['A'] }, { isOther: true }, 'CHECKBOX');

    expect(answer).toEqual({ values: ['A'], otherText: '' });
  });
});

describe('isAnswerMissing', () => {
  const text = buildTextItem({ required: true });
  const choice = buildChoiceItem({ required: true, options: ['A', { isOther: true }] });
  const dateTime = buildQuestionItem({ required: true, dateQuestion: { includeTime: true } });
  const grid = setRequired(buildGridItem(), true);

  it.each([
    ['no answer', text, []],
    ['only spaces', text, [{ values: ['  '] }]],
    ['"Other" without text', choice, [{ values: [], otherText: '' }]],
    ['a date without its time', dateTime, [{ values: ['2027-01-08', ''] }]],
    ['a grid with an unanswered row', grid, [{ values: ['Column 1'] }]],
  ])('rejects %s', (_description, item, answers) => {
    expect(isAnswerMissing(item, buildAnswers(item, ...answers))).toBe(true);
  });

  it.each([
    ['an unanswered optional question', buildTextItem(), []],
    ['"Other" with text', choice, [{ values: [], otherText: 'Tea' }]],
    ['a date with its time', dateTime, [{ values: ['2027-01-08', '09:00'] }]],
    ['a grid with every row answered', grid, [{ values: ['Column 1'] }, { values: ['Column 2'] }]],
    ['a required file upload', buildQuestionItem({ required: true, fileUploadQuestion: {} }), []],
  ])('accepts %s', (_description, item, answers) => {
    expect(isAnswerMissing(item, buildAnswers(item, ...answers))).toBe(false);
  });

  it('requires an e-mail address first in a form that collects typed ones', () => {
    const form = buildForm({ settings: { emailCollectionType: 'RESPONDER_INPUT' }, items: [text] });

    const [firstItem] = addEmailQuestion(form, 'E-mail address').items;

    expect(firstItem.title).toBe('E-mail address');
    expect(isAnswerMissing(firstItem, {})).toBe(true);
  });
});
