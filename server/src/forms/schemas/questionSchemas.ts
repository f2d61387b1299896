import { z } from '@hono/zod-openapi';

import { defineOpenEnum } from './defineOpenEnum';
import { gradingSchema } from './gradingSchemas';
import { imageSchema } from './mediaSchemas';

const optionSchema = z
  .looseObject({
    value: z.string().optional(),
    image: imageSchema.optional(),
    isOther: z.boolean().optional(),
    goToAction: defineOpenEnum(['NEXT_SECTION', 'RESTART_FORM', 'SUBMIT_FORM']),
    goToSectionId: z.string().optional(),
  })
  .openapi('Option');

export const choiceQuestionSchema = z
  .looseObject({
    type: z.enum(['RADIO', 'CHECKBOX', 'DROP_DOWN']),
    options: z.array(optionSchema).default([]),
    shuffle: z.boolean().optional(),
  })
  .openapi('ChoiceQuestion', { required: ['type', 'options'] });

const textQuestionSchema = z
  .looseObject({ paragraph: z.boolean().optional() })
  .openapi('TextQuestion');

const scaleQuestionSchema = z
  .looseObject({
    low: z.int().optional(),
    high: z.int(),
    lowLabel: z.string().optional(),
    highLabel: z.string().optional(),
  })
  .openapi('ScaleQuestion');

const ratingQuestionSchema = z
  .looseObject({
    ratingScaleLevel: z.int(),
    iconType: defineOpenEnum(['STAR', 'HEART', 'THUMB_UP']),
  })
  .overwrite((rating) => ({ ...rating, iconType: rating.iconType ?? 'STAR' }))
  .openapi('RatingQuestion', { required: ['ratingScaleLevel', 'iconType'] });

const dateQuestionSchema = z
  .looseObject({ includeTime: z.boolean().optional(), includeYear: z.boolean().optional() })
  .openapi('DateQuestion');

const timeQuestionSchema = z
  .looseObject({ duration: z.boolean().optional() })
  .openapi('TimeQuestion');

const fileUploadQuestionSchema = z
  .looseObject({
    folderId: z.string().optional(),
    types: z.array(z.string()).optional(),
    maxFiles: z.int().optional(),
    maxFileSize: z.string().optional(),
  })
  .openapi('FileUploadQuestion');

const rowQuestionSchema = z.looseObject({ title: z.string().optional() }).openapi('RowQuestion');

export const questionSchema = z
  .looseObject({
    questionId: z.string(),
    required: z.boolean().optional(),
    grading: gradingSchema.optional(),
    choiceQuestion: choiceQuestionSchema.optional(),
    textQuestion: textQuestionSchema.optional(),
    scaleQuestion: scaleQuestionSchema.optional(),
    ratingQuestion: ratingQuestionSchema.optional(),
    dateQuestion: dateQuestionSchema.optional(),
    timeQuestion: timeQuestionSchema.optional(),
    fileUploadQuestion: fileUploadQuestionSchema.optional(),
    rowQuestion: rowQuestionSchema.optional(),
  })
  .openapi('Question');
