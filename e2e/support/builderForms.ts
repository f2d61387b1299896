import { MICROSCOPE_LAB } from '../../server/dev/fakeGoogle/samples/olderForms';
import type { Form } from '../../src/domain/forms/types';
import {
  buildChoiceItem,
  buildGridItem,
  buildQuestionItem,
  buildTextItem,
} from '../../test/support/formBuilders';

/** Text, video, image and file upload items, and images on a question and on options. */
export const MEDIA_FORM = MICROSCOPE_LAB.form as Partial<Form>;

export const REQUIRED_QUESTIONS_FORM: Partial<Form> = {
  info: { title: 'Museum trip', description: 'Please reply by Friday.' },
  items: [
    buildTextItem({ itemId: '00000001', title: 'Name', required: true }),
    buildChoiceItem({
      itemId: '00000002',
      title: 'Lunch',
      description: 'Choose everything that you would eat.',
      required: true,
      type: 'CHECKBOX',
      options: ['Sandwich', 'Soup', { isOther: true }],
    }),
    buildChoiceItem({
      itemId: '00000003',
      title: 'Coach',
      required: true,
      type: 'DROP_DOWN',
      options: ['Early', 'Late'],
    }),
    buildQuestionItem({
      itemId: '00000004',
      title: 'Interest',
      required: true,
      scaleQuestion: { high: 10, lowLabel: 'None', highLabel: 'Great' },
    }),
    buildQuestionItem({
      itemId: '00000005',
      title: 'Last trip',
      required: true,
      ratingQuestion: { ratingScaleLevel: 5, iconType: 'STAR' },
    }),
    buildGridItem({
      itemId: '00000006',
      title: 'Galleries',
      rows: ['Fossils', 'Space'],
      columns: ['Skip', 'Maybe', 'Must see'],
    }),
    buildQuestionItem({
      itemId: '00000007',
      title: 'Day',
      required: true,
      dateQuestion: { includeYear: true },
    }),
    buildQuestionItem({ itemId: '00000008', title: 'Pick-up', required: true, timeQuestion: {} }),
  ],
};
