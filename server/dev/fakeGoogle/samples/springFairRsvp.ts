import { buildChoices, buildQuestionItem } from './itemBuilders';
import {
  createCheckboxSampler,
  createNameSampler,
  createOptionalSampler,
  createWeightedSampler,
  HOUR_MS,
  type SampleForm,
} from './sampleForm';

export const SPRING_FAIR_RSVP: SampleForm = {
  ageMs: HOUR_MS,
  responseCount: 46,
  form: {
    info: {
      title: 'Spring fair RSVP',
      description: 'Saturday, 11 am to 3 pm, on the school field. Everyone is welcome.',
    },
    settings: { emailCollectionType: 'RESPONDER_INPUT' },
    items: [
      buildQuestionItem('Your name', { required: true, textQuestion: {} }),
      buildQuestionItem('Can you come?', {
        required: true,
        choiceQuestion: buildChoices('RADIO', [
          { value: 'Yes', goToAction: 'NEXT_SECTION' },
          { value: 'Maybe', goToAction: 'NEXT_SECTION' },
          { value: 'No', goToAction: 'SUBMIT_FORM' },
        ]),
      }),
      { title: 'On the day', pageBreakItem: {} },
      buildQuestionItem('How many are in your group?', {
        required: true,
        choiceQuestion: buildChoices('DROP_DOWN', ['1', '2', '3', '4', '5 or more']),
      }),
      buildQuestionItem('Could you help with anything?', {
        choiceQuestion: buildChoices('CHECKBOX', [
          'Setting up',
          'Cake stall',
          'Games',
          'Clearing away',
          { isOther: true },
        ]),
      }),
      buildQuestionItem('Any dietary or access needs?', { textQuestion: { paragraph: true } }),
    ],
  },
  samplers: {
    'Your name': createNameSampler('Guest'),
    'Can you come?': createWeightedSampler({ Yes: 34, Maybe: 7, No: 5 }),
    'How many are in your group?': createWeightedSampler({
      1: 2,
      2: 6,
      3: 7,
      4: 5,
      '5 or more': 2,
    }),
    'Could you help with anything?': createCheckboxSampler({
      'Setting up': 0.25,
      'Cake stall': 0.45,
      Games: 0.3,
      'Clearing away': 0.15,
      'Face painting': 0.08,
    }),
    'Any dietary or access needs?': createOptionalSampler(0.35, [
      'Two vegetarians.',
      'One nut allergy.',
      'Step-free access, please.',
      'Gluten-free if possible.',
      'We need a parking space near the gate.',
      'Somewhere quiet to sit would be lovely.',
    ]),
  },
};
