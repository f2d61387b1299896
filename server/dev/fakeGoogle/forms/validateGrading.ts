import { assertArgument } from '../googleApiError';
import { isQuiz, listCorrectValues } from './formQueries';
import type { FormContent, Question } from './formSchemas';

function validateAnswerKey({ choiceQuestion, textQuestion }: Question, values: string[]): void {
  assertArgument(
    choiceQuestion ?? (textQuestion && !textQuestion.paragraph),
    'Invalid grading, correctAnswers can only be set on choice and short text questions.',
  );
  for (const value of values) {
    assertArgument(value, 'Invalid grading, CorrectAnswer.value was not provided.');
    assertArgument(
      !choiceQuestion || choiceQuestion.options?.some((option) => option.value === value),
      'Invalid grading, a correct answer is not one of the options.',
    );
  }
}

export function validateGrading(question: Question, form: FormContent): void {
  if (!question.grading) {
    return;
  }
  assertArgument(
    isQuiz(form),
    'Invalid grading, grading cannot be set on a form that has no grading settings.',
  );
  const { pointValue = 0, whenRight, whenWrong, generalFeedback } = question.grading;
  assertArgument(pointValue >= 0, 'Invalid grading, pointValue must not be negative.');

  const correctValues = listCorrectValues(question);
  if (correctValues.length > 0) {
    validateAnswerKey(question, correctValues);
  }
  if (question.choiceQuestion && correctValues.length > 0) {
    assertArgument(
      !generalFeedback,
      'Invalid grading, generalFeedback cannot be set on an automatically graded choice question.',
    );
  } else {
    assertArgument(
      !whenRight && !whenWrong,
      'Invalid grading, whenRight and whenWrong need a choice question with correctAnswers.',
    );
  }
  for (const feedback of [whenRight, whenWrong, generalFeedback]) {
    assertArgument(
      !feedback || (feedback.text ?? feedback.material),
      'Invalid grading, Feedback.text was not provided.',
    );
  }
}
