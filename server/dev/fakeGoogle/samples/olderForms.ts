import { ANIMAL_CELL_URI, PLANT_CELL_URI } from './cellDrawings';
import { buildChoices, buildQuestionItem } from './itemBuilders';
import { createNameSampler, createWeightedSampler, DAY_MS, type SampleForm } from './sampleForm';

const PLANT_CELL_IMAGE = { sourceUri: PLANT_CELL_URI, altText: 'A box-shaped green cell' };
const ANIMAL_CELL_IMAGE = { sourceUri: ANIMAL_CELL_URI, altText: 'A rounded pink cell' };

/** Holds the items that the API can read but not safely write. */
export const MICROSCOPE_LAB: SampleForm = {
  ageMs: 9 * DAY_MS,
  responseCount: 24,
  form: {
    info: { title: 'Microscope lab report', description: 'Hand this in by Friday.' },
    items: [
      {
        title: 'Before you start',
        description: 'Carry the microscope with both hands.\nBegin with the lowest power.',
        textItem: {},
      },
      {
        title: 'How to prepare a slide',
        videoItem: {
          video: { youtubeUri: 'https://www.youtube.com/watch?v=00000000000' },
          caption: 'Watch this first.',
        },
      },
      { title: 'What you should see', imageItem: { image: PLANT_CELL_IMAGE } },
      {
        title: 'Name the purple structure',
        questionItem: { question: { required: true, textQuestion: {} }, image: ANIMAL_CELL_IMAGE },
      },
      buildQuestionItem('Which one came from a leaf?', {
        choiceQuestion: buildChoices('RADIO', [
          { value: 'Slide A', image: ANIMAL_CELL_IMAGE },
          { value: 'Slide B', image: PLANT_CELL_IMAGE },
        ]),
      }),
      buildQuestionItem('Upload your drawing', {
        fileUploadQuestion: {
          folderId: 'lab-uploads',
          types: ['PDF'],
          maxFiles: 1,
          maxFileSize: '10485760',
        },
      }),
    ],
  },
  samplers: {
    'Name the purple structure': createWeightedSampler({
      Nucleus: 8,
      'the nucleus': 3,
      Vacuole: 1,
    }),
    'Which one came from a leaf?': createWeightedSampler({ 'Slide A': 1, 'Slide B': 7 }),
  },
};

export const MUSEUM_TRIP: SampleForm = {
  ageMs: 23 * DAY_MS,
  responseCount: 31,
  form: {
    info: { title: "Year 7's museum trip", description: 'The coach leaves at 8:45 sharp.' },
    items: [
      buildQuestionItem("Your child's name", { required: true, textQuestion: {} }),
      buildQuestionItem('Lunch', {
        required: true,
        choiceQuestion: buildChoices('RADIO', ['From home', 'From school']),
      }),
      buildQuestionItem('Could you come along as a helper?', {
        choiceQuestion: buildChoices('RADIO', ['Yes', 'No']),
      }),
    ],
  },
  samplers: {
    "Your child's name": createNameSampler('Student'),
    'Could you come along as a helper?': createWeightedSampler({ Yes: 1, No: 5 }),
  },
};

export const EQUIPMENT_BOOKING: SampleForm = {
  ageMs: 41 * DAY_MS,
  responseCount: 12,
  form: {
    info: { title: 'Science equipment booking' },
    items: [
      buildQuestionItem('What do you need?', {
        required: true,
        choiceQuestion: buildChoices('CHECKBOX', ['Microscopes', 'Bunsen burners', 'Data loggers']),
      }),
      buildQuestionItem('When?', { dateQuestion: { includeYear: true, includeTime: true } }),
      buildQuestionItem('For how long?', { timeQuestion: { duration: true } }),
    ],
  },
  samplers: { 'For how long?': createWeightedSampler({ '00:50': 3, '01:40': 1 }) },
};

export const STAFF_SURVEY: SampleForm = {
  ageMs: 66 * DAY_MS,
  responseCount: 27,
  form: {
    info: { title: 'Staff wellbeing survey' },
    items: [
      buildQuestionItem('How manageable is your workload?', {
        scaleQuestion: { low: 1, high: 5, lowLabel: 'Not at all', highLabel: 'Completely' },
      }),
    ],
  },
};

export const CLUB_SIGN_UP: SampleForm = {
  ageMs: 120 * DAY_MS,
  responseCount: 0,
  form: {
    info: { title: 'Chess club sign-up' },
    items: [buildQuestionItem('Your name', { textQuestion: {} })],
  },
};

export const READING_SURVEY: SampleForm = {
  ageMs: 900 * DAY_MS,
  responseCount: 58,
  form: {
    info: { title: 'Reading habits survey' },
    items: [
      buildQuestionItem('How often do you read for fun?', {
        choiceQuestion: buildChoices('RADIO', ['Every day', 'Most weeks', 'Hardly ever']),
      }),
      // The web editor stores newlines in titles, although the API rejects them.
      buildQuestionItem('What do you like to read?\nTick all that apply.', {
        choiceQuestion: buildChoices('CHECKBOX', [
          'Novels',
          'Comics',
          'Non-fiction',
          { isOther: true },
        ]),
      }),
    ],
  },
};
