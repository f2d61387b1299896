import { z } from '@hono/zod-openapi';

import { imageSchema, videoSchema } from './mediaSchemas';
import { choiceQuestionSchema, questionSchema } from './questionSchemas';

const questionItemSchema = z
  .looseObject({ question: questionSchema, image: imageSchema.optional() })
  .openapi('QuestionItem');

const gridSchema = z
  .looseObject({ columns: choiceQuestionSchema, shuffleQuestions: z.boolean().optional() })
  .openapi('Grid');

const questionGroupItemSchema = z
  .looseObject({
    questions: z.array(questionSchema).default([]),
    grid: gridSchema.optional(),
    image: imageSchema.optional(),
  })
  .openapi('QuestionGroupItem', { required: ['questions'] });

const imageItemSchema = z
  .looseObject({ image: imageSchema.default({}) })
  .openapi('ImageItem', { required: ['image'] });

const videoItemSchema = z
  .looseObject({ video: videoSchema.optional(), caption: z.string().optional() })
  .openapi('VideoItem');

export const itemSchema = z
  .looseObject({
    itemId: z.string(),
    title: z.string().optional(),
    description: z.string().optional(),
    questionItem: questionItemSchema.optional(),
    questionGroupItem: questionGroupItemSchema.optional(),
    pageBreakItem: z.looseObject({}).optional(),
    textItem: z.looseObject({}).optional(),
    imageItem: imageItemSchema.optional(),
    videoItem: videoItemSchema.optional(),
  })
  .openapi('Item');
