import { canDuplicateItem } from '../../../../src/domain/forms/itemEdits/capabilities';
import { buildGridItem, buildImageItem, buildQuestionItem } from '../../../support/formBuilders';
import { buildGradedGrid } from '../../../support/gradingBuilders';

it.each([
  ['a grid', buildGridItem()],
  ['a photo that awaits upload', buildImageItem({ image: { sourceUri: 'pending-image:1' } })],
])('can duplicate %s', (_name, item) => {
  expect(canDuplicateItem(item)).toBe(true);
});

it.each([
  ['an image that Google holds', buildImageItem()],
  ['a graded grid', buildGradedGrid()],
  ['a file upload', buildQuestionItem({ fileUploadQuestion: {} })],
])('cannot duplicate %s', (_name, item) => {
  expect(canDuplicateItem(item)).toBe(false);
});
