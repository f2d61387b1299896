import { z } from '@hono/zod-openapi';

import { feedbackSchema } from './gradingSchemas';

const textAnswerSchema = z.looseObject({ value: z.string().optional() }).openapi('TextAnswer');

const fileUploadAnswerSchema = z
  .looseObject({ fileId: z.string(), fileName: z.string(), mimeType: z.string() })
  .partial()
  .openapi('FileUploadAnswer');

const gradeSchema = z
  .looseObject({ score: z.number(), correct: z.boolean(), feedback: feedbackSchema })
  .partial()
  .openapi('Grade');

const answerSchema = z
  .looseObject({
    questionId: z.string(),
    grade: gradeSchema,
    textAnswers: z.looseObject({ answers: z.array(textAnswerSchema).optional() }),
    fileUploadAnswers: z.looseObject({ answers: z.array(fileUploadAnswerSchema).optional() }),
  })
  .partial()
  .openapi('Answer');

export const formResponseSchema = z
  .looseObject({
    responseId: z.string(),
    createTime: z.string(),
    lastSubmittedTime: z.string(),
    respondentEmail: z.string().optional(),
    totalScore: z.number().optional(),
    answers: z.record(z.string(), answerSchema).optional(),
  })
  .openapi('FormResponse');
