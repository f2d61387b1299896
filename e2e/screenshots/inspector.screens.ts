import { expect } from '@playwright/test';

import {
  buildChoiceItem,
  buildGridItem,
  buildImageItem,
  buildQuestionItem,
  buildSectionItem,
  buildTextItem,
} from '../../test/support/formBuilders';
import { buildGrading } from '../../test/support/gradingBuilders';
import { getButton, openTab } from '../support/app';
import { closeSheet } from '../support/builder';
import {
  choosePhoto,
  drawPhoto,
  getField,
  getInspector,
  openInspector,
  test,
} from '../support/inspector';
import { captureScreen } from './captureScreen';

const IMAGE = { contentUri: 'https://images.example/slide', altText: 'A microscope slide' };

const CHOICE_ITEM = buildChoiceItem({
  title: 'Which organelle makes ATP?',
  required: true,
  options: ['Nucleus', 'Mitochondrion', 'Not covered yet'],
  grading: buildGrading(['Mitochondrion'], {
    whenRight: { text: 'Well done!' },
    whenWrong: { text: 'Look again at page 42.' },
  }),
});

const ITEM_BY_SCREEN_NAME = {
  scale: buildQuestionItem({
    itemId: '00000001',
    title: 'How confident do you feel?',
    scaleQuestion: { low: 1, high: 5, lowLabel: 'Unsure' },
  }),
  rating: buildQuestionItem({
    itemId: '00000002',
    title: 'Rate this unit',
    ratingQuestion: { ratingScaleLevel: 5, iconType: 'STAR' },
  }),
  date: buildQuestionItem({
    itemId: '00000003',
    title: 'Date of the practical',
    dateQuestion: { includeYear: true },
  }),
  time: buildQuestionItem({ itemId: '00000004', title: 'When did you start?', timeQuestion: {} }),
  grid: buildGridItem({
    title: 'Which cells have these?',
    rows: ['Cell wall', 'Nucleus'],
    columns: ['Plant', 'Animal'],
  }),
  'long-text': buildChoiceItem({
    itemId: '00000005',
    type: 'CHECKBOX',
    title: 'Which of these statements about diffusion, osmosis and active transport are true? 🔬',
    description: 'Tick all that apply.\nOne or more may be true.',
    options: [
      'Water moves from a dilute to a concentrated solution through a membrane',
      'الانتشار لا يحتاج إلى طاقة',
      { isOther: true },
    ],
  }),
  'option-images': buildChoiceItem({
    itemId: '00000006',
    title: 'Which slide shows onion cells?',
    options: [
      { value: 'Slide A', image: IMAGE },
      { value: 'Slide B', image: IMAGE },
    ],
  }),
  'file-upload': buildQuestionItem({
    itemId: '00000007',
    title: 'Upload your drawing',
    fileUploadQuestion: { folderId: 'uploads' },
  }),
  section: buildSectionItem({ title: 'Cell transport', description: 'Four questions.' }),
};

test('choice question', async ({ page, openQuiz }) => {
  await openQuiz(CHOICE_ITEM, ITEM_BY_SCREEN_NAME.section);
  await openInspector(page, 'Which organelle makes ATP?');
  await captureScreen(page, 'inspector-question');
  await getField(page, 'Option 3').fill('Nucleus');
  await captureScreen(page, 'inspector-option-error');
  await getField(page, 'Option 3').fill('Not covered yet');

  await openTab(page, 'Quiz');
  await getField(page, 'Points').fill('1001');
  await page.keyboard.press('Enter');
  await captureScreen(page, 'inspector-quiz-error');
  await getField(page, 'Points').fill('2');

  await openTab(page, 'Branching');
  await page.getByRole('combobox', { name: 'Not covered yet' }).selectOption('Submit form');
  await captureScreen(page, 'inspector-branching');

  await openTab(page, 'Question');
  await getButton(page, 'Change type').tap();
  await captureScreen(page, 'inspector-types');
  await page.getByRole('radio', { name: 'Paragraph' }).tap();
  await captureScreen(page, 'inspector-type-warning');
});

test('accepted answers', async ({ page, openQuiz }) => {
  const title = 'What surrounds a plant cell?';
  await openQuiz(buildTextItem({ title, grading: buildGrading(['cell wall', 'Cell wall']) }));
  await openInspector(page, title);
  await openTab(page, 'Quiz');
  await captureScreen(page, 'inspector-accepted-answers');
});

test('other item types', async ({ page, openQuiz }) => {
  await openQuiz(...Object.values(ITEM_BY_SCREEN_NAME));
  for (const [screenName, { title = '' }] of Object.entries(ITEM_BY_SCREEN_NAME)) {
    await openInspector(page, title);
    await captureScreen(page, `inspector-${screenName}`);
    await closeSheet(page);
  }
});

test('image', async ({ page, openQuiz }) => {
  await openQuiz(buildImageItem({ title: 'Cell diagram' }));
  await openInspector(page, 'Cell diagram');
  await choosePhoto(getButton(page, 'Replace photo'), drawPhoto(900, 600));
  await page.getByRole('radio', { name: 'Square' }).tap();
  await captureScreen(page, 'inspector-crop');
  await getButton(page, 'Use photo').tap();
  await expect(getInspector(page).getByRole('img').last()).toHaveJSProperty('naturalWidth', 600);
  await captureScreen(page, 'inspector-image');
});
