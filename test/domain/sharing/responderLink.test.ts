import type { Item } from '../../../src/domain/forms/types';
import { buildResponderLink } from '../../../src/domain/sharing/responderLink';
import { buildForm, buildQuestionItem, buildTextItem } from '../../support/formBuilders';

const RESPONDER_URI = `https://docs.google.com/forms/d/e/${'x'.repeat(56)}/viewform`;
const QR_CODE_CAPACITY = 2331;
const DATE_ITEM = buildQuestionItem({ questionId: '000000ff', dateQuestion: {} });
const TIME_ITEM = buildQuestionItem({ questionId: '7fffffff', timeQuestion: {} });

function buildLink(items: Item[], defaults: Record<string, string>, responderUri = RESPONDER_URI) {
  return buildResponderLink(buildForm({ responderUri, items }), defaults);
}

it('has no link before the form exists at Google', () => {
  expect(buildResponderLink(buildForm(), {})).toBeNull();
});

it('prefills each default under the decimal value of its question id', () => {
  const link = buildLink([DATE_ITEM, TIME_ITEM], { '000000ff': '2027-03-09', '7fffffff': '08:45' });

  expect(link).toEqual({
    url: `${RESPONDER_URI}?entry.255=2027-03-09&entry.2147483647=08%3A45`,
    prefillCount: 2,
  });
});

it('appends to a query that the link already has', () => {
  const link = buildLink([DATE_ITEM], { '000000ff': '2027-03-09' }, `${RESPONDER_URI}?usp=dialog`);

  expect(link?.url).toBe(`${RESPONDER_URI}?usp=dialog&entry.255=2027-03-09`);
});

it.each([
  ['was deleted', []],
  ['became a text question', [buildTextItem({ questionId: '7fffffff' })]],
  ['became a date question', [buildQuestionItem({ questionId: '7fffffff', dateQuestion: {} })]],
  [
    'became a duration',
    [buildQuestionItem({ questionId: '7fffffff', timeQuestion: { duration: true } })],
  ],
])('ignores a time default whose question %s', (_description, items) => {
  expect(buildLink(items, { '7fffffff': '08:45' })).toEqual({
    url: RESPONDER_URI,
    prefillCount: 0,
  });
});

it('keeps a link with 300 defaults within the capacity of a QR code', () => {
  const questionIds = Array.from({ length: 300 }, (_, index) => (0x7ffff000 + index).toString(16));
  const items = questionIds.map((questionId) =>
    buildQuestionItem({ questionId, dateQuestion: {} }),
  );
  const defaults = Object.fromEntries(questionIds.map((questionId) => [questionId, '2027-03-09']));

  expect(buildLink(items, defaults)?.url.length).toBeLessThanOrEqual(QR_CODE_CAPACITY);
});
