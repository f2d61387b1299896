import { getPublishStatus } from '../../../src/domain/sharing/publishStatus';
import { buildForm } from '../../support/formBuilders';

const responderUri = 'https://docs.google.com/forms/d/e/1/viewform';

it.each([
  [{}, 'unpublished'],
  [{ publishState: {} }, 'unpublished'],
  [{ publishState: { isPublished: true } }, 'closed'],
  [{ publishState: { isPublished: true, isAcceptingResponses: true } }, 'open'],
  [undefined, 'legacy'],
])('reads publishSettings %j as %s', (publishSettings, expectedStatus) => {
  expect(getPublishStatus(buildForm({ responderUri, publishSettings }))).toBe(expectedStatus);
});

it('does not mistake a form that is not at Google yet for a legacy form', () => {
  expect(getPublishStatus(buildForm())).toBe('unpublished');
});
