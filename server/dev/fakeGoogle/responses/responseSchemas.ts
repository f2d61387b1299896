import { z } from 'zod';

import { defineMessage, feedbackSchema } from '../forms/formSchemas';

const answerSchema = defineMessage({
  questionId: z.string(),
  grade: defineMessage({ score: z.number(), correct: z.boolean(), feedback: feedbackSchema }),
  textAnswers: defineMessage({ answers: z.array(defineMessage({ value: z.string() })) }),
  fileUploadAnswers: defineMessage({
    answers: z.array(
      defineMessage({ fileId: z.string(), fileName: z.string(), mimeType: z.string() }),
    ),
  }),
});

export const formResponseSchema = z.object({
  responseId: z.string(),
  createTime: z.iso.datetime(),
  lastSubmittedTime: z.iso.datetime(),
  respondentEmail: z.string().optional(),
  totalScore: z.number().optional(),
  answers: z.record(z.string(), answerSchema).optional(),
});

/** Values by questionId. For a file upload, the values are file names. */
export const answerValuesSchema = z.record(z.string(), z.array(z.string()));

export const submissionSchema = defineMessage({
  answers: answerValuesSchema,
  respondentEmail: z.string(),
  submittedAt: z.iso.datetime({ offset: true }),
});

export type Answer = z.infer<typeof answerSchema>;
export type FormResponse = z.infer<typeof formResponseSchema>;
export type AnswerValues = z.infer<typeof answerValuesSchema>;
export type Submission = z.infer<typeof submissionSchema>;
