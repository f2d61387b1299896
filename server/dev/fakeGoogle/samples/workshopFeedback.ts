import { generateInteger, type Random } from '../seededRandom';
import { buildChoices, buildGridItem, buildQuestionItem } from './itemBuilders';
import {
  createOptionalSampler,
  createWeightedSampler,
  DAY_MS,
  type SampleForm,
} from './sampleForm';

function sampleAttendanceDate(random: Random): string[] {
  const attendedAt = new Date(Date.now() - generateInteger(random, 6, 8) * DAY_MS);
  return [attendedAt.toISOString().slice(0, 10)];
}

export const WORKSHOP_FEEDBACK: SampleForm = {
  ageMs: DAY_MS,
  responseCount: 19,
  form: {
    info: {
      title: 'Workshop feedback',
      description: 'Two minutes of your time makes the next one better.',
    },
    items: [
      buildQuestionItem('How was the workshop overall?', {
        required: true,
        ratingQuestion: { ratingScaleLevel: 5, iconType: 'STAR' },
      }),
      buildGridItem(
        'How was each part?',
        ['Opening talk', 'Practical', 'Discussion'],
        buildChoices('RADIO', ['Poor', 'Fair', 'Good', 'Great']),
      ),
      buildGridItem(
        'When could you come to a follow-up?',
        ['Tuesday', 'Thursday'],
        buildChoices('CHECKBOX', ['Morning', 'Lunch', 'Afternoon']),
      ),
      buildQuestionItem('Which day did you attend?', { dateQuestion: { includeYear: true } }),
      buildQuestionItem('What start time suits you best?', { timeQuestion: {} }),
      buildQuestionItem('How did you hear about it?', {
        choiceQuestion: buildChoices('RADIO', [
          'Newsletter',
          'A colleague',
          'Poster',
          { isOther: true },
        ]),
      }),
      buildQuestionItem('How likely are you to recommend it?', {
        scaleQuestion: { low: 0, high: 10, lowLabel: 'Not at all', highLabel: 'Very likely' },
      }),
      buildQuestionItem('What should we change?', { textQuestion: { paragraph: true } }),
    ],
  },
  samplers: {
    'How was the workshop overall?': createWeightedSampler({ 2: 1, 3: 2, 4: 8, 5: 8 }),
    'Opening talk': createWeightedSampler({ Poor: 1, Fair: 5, Good: 9, Great: 4 }),
    Practical: createWeightedSampler({ Fair: 1, Good: 5, Great: 13 }),
    Discussion: createWeightedSampler({ Poor: 2, Fair: 4, Good: 8, Great: 5 }),
    'Which day did you attend?': sampleAttendanceDate,
    'What start time suits you best?': createWeightedSampler({
      '09:00': 4,
      '13:30': 2,
      '15:45': 5,
    }),
    'How did you hear about it?': createWeightedSampler({
      Newsletter: 7,
      'A colleague': 6,
      Poster: 2,
      'Staff meeting': 2,
      'School website': 2,
    }),
    'How likely are you to recommend it?': createWeightedSampler({ 5: 1, 7: 3, 8: 5, 9: 6, 10: 4 }),
    'What should we change?': createOptionalSampler(0.7, [
      'More time for the practical.',
      'Send the slides out beforehand.',
      'Smaller groups for the discussion.',
      'It was hard to hear at the back.',
      'A short break halfway through.',
      'Nothing. Please run it again next term!',
      'Examples for younger classes too.',
      'A one-page summary to take away.',
    ]),
  },
};
