import type { Form, Item } from './types';

export interface Section {
  /** The `itemId` of the section's page break; `null` for the first section, which has none. */
  sectionId: string | null;
  /** The first section carries the form's title and description. */
  title: string;
  description: string;
  /** The items after the page break. */
  items: Item[];
}

export function getSections(form: Form): Section[] {
  let section = createSection(null, form.info);
  const sections = [section];
  for (const item of form.items) {
    if (item.pageBreakItem) {
      section = createSection(item.itemId, item);
      sections.push(section);
    } else {
      section.items.push(item);
    }
  }
  return sections;
}

function createSection(
  sectionId: string | null,
  { title = '', description = '' }: Pick<Item, 'title' | 'description'>,
): Section {
  return { sectionId, title, description, items: [] };
}
