import { getMimeType } from 'hono/utils/mime';

import { isQuiz, listCorrectValues, listQuestions } from '../forms/formQueries';
import type { FormContent, Question } from '../forms/formSchemas';
import { assertArgument } from '../googleApiError';
import { deleteDefaultFields } from '../json';
import { hashText } from '../seededRandom';
import type { Answer, AnswerValues, FormResponse } from './responseSchemas';

function isCorrectAnswer(question: Question, values: string[]): boolean {
  const correctValues = listCorrectValues(question);
  const isCheckbox = question.choiceQuestion?.type === 'CHECKBOX';
  return (
    values.every((value) => correctValues.includes(value)) &&
    (!isCheckbox || values.length === correctValues.length)
  );
}

/** A wrong answer and one that awaits manual grading both get `{}`. */
function gradeAnswer(question: Question, values: string[]): Answer['grade'] {
  const grade = isCorrectAnswer(question, values)
    ? { score: question.grading?.pointValue, correct: true }
    : {};
  deleteDefaultFields(grade);
  return grade;
}

function buildAnswer(form: FormContent, question: Question, values: string[]): Answer {
  const answer: Answer = { questionId: question.questionId };
  if (isQuiz(form) && question.grading) {
    answer.grade = gradeAnswer(question, values);
  }
  if (question.fileUploadQuestion) {
    const answers = values.map((fileName) => ({
      fileId: `upload-${hashText(fileName)}`,
      fileName,
      mimeType: getMimeType(fileName),
    }));
    return { ...answer, fileUploadAnswers: { answers } };
  }
  return { ...answer, textAnswers: { answers: values.map((value) => ({ value })) } };
}

/** Skipped questions are absent, and so is `answers` when every question was skipped. */
export function buildAnswers(
  form: FormContent,
  answerValues: AnswerValues,
): FormResponse['answers'] {
  const questions = form.items.flatMap(listQuestions);
  const entries = Object.entries(answerValues)
    .filter(([, values]) => values.length > 0)
    // Google does not return answers in question order.
    .reverse()
    .map(([questionId, values]): [string, Answer] => {
      const question = questions.find((candidate) => candidate.questionId === questionId);
      assertArgument(question, `questionId ${questionId} is not in the form`);
      return [questionId, buildAnswer(form, question, values)];
    });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** A total of 0 is omitted. */
export function getTotalScore(answers: FormResponse['answers']): number | undefined {
  const scores = Object.values(answers ?? {}).map((answer) => answer.grade?.score ?? 0);
  return scores.reduce((total, score) => total + score, 0) || undefined;
}
