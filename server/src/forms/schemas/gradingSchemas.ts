import { z } from '@hono/zod-openapi';

const extraMaterialSchema = z
  .looseObject({
    link: z.looseObject({ displayText: z.string(), uri: z.string() }).partial().optional(),
    video: z.looseObject({ displayText: z.string(), youtubeUri: z.string() }).partial().optional(),
  })
  .openapi('ExtraMaterial');

export const feedbackSchema = z
  .looseObject({ text: z.string().optional(), material: z.array(extraMaterialSchema).optional() })
  .openapi('Feedback');

const correctAnswerSchema = z
  .looseObject({ value: z.string().optional() })
  .openapi('CorrectAnswer');

const correctAnswersSchema = z
  .looseObject({ answers: z.array(correctAnswerSchema).optional() })
  .openapi('CorrectAnswers');

export const gradingSchema = z
  .looseObject({
    pointValue: z.int().optional(),
    correctAnswers: correctAnswersSchema.optional(),
    whenRight: feedbackSchema.optional(),
    whenWrong: feedbackSchema.optional(),
    generalFeedback: feedbackSchema.optional(),
  })
  .openapi('Grading');
