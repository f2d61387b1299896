import { getSections } from '../../../src/domain/forms/sections';
import { buildForm, buildSectionItem, buildTextItem } from '../../support/formBuilders';

it('gives the first section the title of the form', () => {
  const form = buildForm({ info: { title: 'Unit 3' }, items: [] });

  expect(getSections(form)).toMatchObject([{ sectionId: null, title: 'Unit 3', items: [] }]);
});

it('assigns each item to the page break before it', () => {
  const firstItem = buildTextItem({ itemId: '0000000a' });
  const secondItem = buildTextItem({ itemId: '0000000c' });
  const form = buildForm({
    items: [firstItem, buildSectionItem({ itemId: '0000000b' }), secondItem],
  });

  expect(getSections(form)).toMatchObject([
    { sectionId: null, items: [firstItem] },
    { sectionId: '0000000b', items: [secondItem] },
  ]);
});
