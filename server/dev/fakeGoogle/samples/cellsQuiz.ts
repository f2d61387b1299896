import { buildChoices, buildGrading, buildQuestionItem } from './itemBuilders';
import {
  createCheckboxSampler,
  createNameSampler,
  createOptionalSampler,
  createWeightedSampler,
  MINUTE_MS,
  type SampleForm,
} from './sampleForm';

export const CELLS_QUIZ: SampleForm = {
  ageMs: 2 * MINUTE_MS,
  responseCount: 128,
  form: {
    info: { title: 'Unit 3: Cells', description: 'Ten minutes, no notes.' },
    settings: { quizSettings: { isQuiz: true } },
    items: [
      buildQuestionItem('Your full name', { textQuestion: {} }),
      buildQuestionItem('Which organelle makes ATP?', {
        required: true,
        choiceQuestion: buildChoices('RADIO', [
          { value: 'Nucleus', goToAction: 'NEXT_SECTION' },
          { value: 'Mitochondrion', goToAction: 'NEXT_SECTION' },
          { value: 'Not covered yet', goToAction: 'SUBMIT_FORM' },
        ]),
        grading: {
          ...buildGrading(2, ['Mitochondrion']),
          whenRight: { text: 'Yes. That is where respiration happens.' },
          whenWrong: { text: 'Look again at your notes on respiration.' },
        },
      }),
      buildQuestionItem('How confident do you feel?', { scaleQuestion: { low: 1, high: 5 } }),
      { title: 'Cell structure', pageBreakItem: {} },
      buildQuestionItem('Which are found in plant cells but not animal cells?', {
        choiceQuestion: buildChoices('CHECKBOX', [
          'Cell wall',
          'Chloroplast',
          'Ribosome',
          'Cytoplasm',
        ]),
        grading: buildGrading(3, ['Cell wall', 'Chloroplast']),
      }),
      buildQuestionItem('What controls what enters and leaves a cell?', {
        required: true,
        textQuestion: {},
        grading: buildGrading(3, ['Cell membrane', 'cell membrane', 'The membrane']),
      }),
      { title: 'Mitosis', pageBreakItem: {} },
      buildQuestionItem('Which phase comes first?', {
        required: true,
        choiceQuestion: buildChoices('DROP_DOWN', [
          'Prophase',
          'Metaphase',
          'Anaphase',
          'Telophase',
        ]),
        grading: buildGrading(2, ['Prophase']),
      }),
      buildQuestionItem('How many cells does one mitosis produce?', {
        required: true,
        choiceQuestion: buildChoices('RADIO', ['One', 'Two', 'Four']),
        grading: buildGrading(2, ['Two']),
      }),
      { title: 'Your feedback', pageBreakItem: {} },
      buildQuestionItem('What was hardest?', { textQuestion: { paragraph: true } }),
    ],
  },
  samplers: {
    'Your full name': createNameSampler('Student'),
    'Which organelle makes ATP?': createWeightedSampler({
      Nucleus: 21,
      Mitochondrion: 98,
      'Not covered yet': 9,
    }),
    'How confident do you feel?': createWeightedSampler({ 1: 4, 2: 11, 3: 29, 4: 52, 5: 30 }),
    'Which are found in plant cells but not animal cells?': createCheckboxSampler({
      'Cell wall': 0.94,
      Chloroplast: 0.92,
      Ribosome: 0.09,
      Cytoplasm: 0.04,
    }),
    'What controls what enters and leaves a cell?': createWeightedSampler({
      'Cell membrane': 12,
      'cell membrane': 7,
      'The membrane': 3,
      'Cell wall': 3,
      nucleus: 1,
    }),
    'Which phase comes first?': createWeightedSampler({
      Prophase: 30,
      Metaphase: 5,
      Anaphase: 2,
      Telophase: 1,
    }),
    'How many cells does one mitosis produce?': createWeightedSampler({ One: 1, Two: 26, Four: 4 }),
    'What was hardest?': createOptionalSampler(0.72, [
      'Telling the phases apart, mostly anaphase and telophase.',
      'Remembering which parts only plant cells have.',
      'I keep mixing up mitosis and meiosis.',
      'Spelling mitochondrion!',
      'The difference between the cell wall and the membrane.',
      'Nothing really. The microscope lesson helped a lot.',
      'I ran out of time on the last section.',
      'What ribosomes actually do.',
      'I was away for the lesson on organelles.\nCould we go over it again?',
      'The order of the phases. A rhyme would help.',
      'Why cells need ATP in the first place.',
      'The checkbox question, because more than one answer was right.',
      'Too many new words in one unit.',
      'Picturing what the chromosomes do in metaphase.',
    ]),
  },
};
