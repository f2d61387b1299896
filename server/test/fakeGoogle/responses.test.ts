import { describe, expect, it } from 'vitest';

import { buildGrading } from '../../dev/fakeGoogle/samples/itemBuilders';
import { buildChoiceItem, QUESTION_ID, QUIZ_SETTINGS } from './formBuilders';
import { startGoogleFixture } from './googleFixture';

const { control, createUser, createUserWithForm } = await startGoogleFixture();
const checkboxItem = buildChoiceItem('CHECKBOX', [{ value: 'A' }, { value: 'B' }, { value: 'C' }], {
  grading: buildGrading(2, ['A', 'B']),
});

async function submitQuiz(values: string[]) {
  const user = await createUserWithForm({
    form: { settings: QUIZ_SETTINGS, items: [checkboxItem] },
  });
  const response = await control.submitResponse(user.formId, {
    answers: { [QUESTION_ID]: values },
  });
  return { ...user, response };
}

describe('responses.list', () => {
  it('returns an empty object when there are no responses', async () => {
    const { forms, formId } = await createUserWithForm();

    expect((await forms.responses.list({ formId })).data).toEqual({});
  });

  it('returns each response once across short pages, not in submission order', async () => {
    const { forms, formId, email } = await createUserWithForm();
    await control.configureAccount(email, { responsesPageSize: 20 });
    await control.generateResponses(formId, 30);

    const { data: firstPage } = await forms.responses.list({ formId });
    const { data: lastPage } = await forms.responses.list({
      formId,
      pageToken: firstPage.nextPageToken ?? '',
    });

    const listedIds = [firstPage, lastPage]
      .flatMap((page) => page.responses ?? [])
      .map(({ responseId }) => responseId);
    const submittedIds = (await control.listResponses(formId)).map(({ responseId }) => responseId);
    expect(listedIds).not.toEqual(submittedIds);
    expect(listedIds.toSorted()).toEqual(submittedIds.toSorted());
  });

  it.each([
    ['>', 0],
    ['>=', 1],
  ])('filters with timestamp %s at microsecond precision', async (operator, expectedCount) => {
    const { forms, formId, response } = await submitQuiz(['A']);
    const filter = `timestamp ${operator} ${response.lastSubmittedTime}`;

    const { data } = await forms.responses.list({ formId, filter });

    expect(data.responses ?? []).toHaveLength(expectedCount);
  });

  it('includes an edited response in a filter on later timestamps', async () => {
    const { forms, formId, response } = await submitQuiz(['A']);
    await control.editResponse(formId, response.responseId, { [QUESTION_ID]: ['A', 'B'] });

    const { data } = await forms.responses.list({
      formId,
      filter: `timestamp > ${response.lastSubmittedTime}`,
    });

    expect(data.responses).toMatchObject([{ createTime: response.createTime, totalScore: 2 }]);
  });

  it('rejects a filter whose timestamp is not in UTC', async () => {
    const { forms, formId } = await createUserWithForm();
    const filter = 'timestamp > 2026-01-01T00:00:00+01:00';

    await expect(forms.responses.list({ formId, filter })).rejects.toThrow('Invalid filter');
  });
});

describe('grading', () => {
  it.each([
    [['B', 'A'], { score: 2, correct: true }],
    [['A'], {}],
    [['A', 'B', 'C'], {}],
  ])('grades the checkbox answer %j as %j', async (values, expectedGrade) => {
    const { response } = await submitQuiz(values);

    expect(response.answers?.[QUESTION_ID]?.grade).toEqual(expectedGrade);
  });

  it('keeps lastSubmittedTime when a response is regraded', async () => {
    const { formId, response } = await submitQuiz(['A']);

    const regradedResponse = await control.regradeResponse(formId, response.responseId, {
      questionId: QUESTION_ID,
      score: 0.5,
    });

    expect(regradedResponse).toMatchObject({
      totalScore: 0.5,
      lastSubmittedTime: response.lastSubmittedTime,
    });
  });
});

it('seeds the forms that the app created with their sample responses', async () => {
  const { email } = await createUser({ hasSampleForms: true });

  const sampleForms = await control.listForms(email);

  expect(sampleForms.filter((form) => form.isAppAuthorized)).toMatchObject([
    { title: 'Unit 3: Cells', responseCount: 128 },
    { title: 'Spring fair RSVP', responseCount: 46 },
    { title: 'Workshop feedback', responseCount: 19 },
  ]);
});
