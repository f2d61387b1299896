import { z } from 'zod';

type PartialShape<Shape extends z.ZodRawShape> = {
  -readonly [Field in keyof Shape]: z.ZodOptional<Shape[Field]>;
};

/** A protobuf message in JSON: every field is optional and unknown fields are rejected. */
export function defineMessage<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<PartialShape<z.util.Writeable<Shape>>, z.core.$strict> {
  return z.strictObject(shape).partial();
}

const mediaPropertiesSchema = defineMessage({
  alignment: z.enum(['LEFT', 'RIGHT', 'CENTER']),
  width: z.int32(),
});

const imageSchema = defineMessage({
  altText: z.string(),
  contentUri: z.string(),
  sourceUri: z.string(),
  properties: mediaPropertiesSchema,
});

const optionSchema = defineMessage({
  value: z.string(),
  image: imageSchema,
  isOther: z.boolean(),
  goToAction: z.enum(['NEXT_SECTION', 'RESTART_FORM', 'SUBMIT_FORM']),
  goToSectionId: z.string(),
});

const choiceQuestionSchema = defineMessage({
  type: z.enum(['RADIO', 'CHECKBOX', 'DROP_DOWN']),
  options: z.array(optionSchema),
  shuffle: z.boolean(),
});

export const feedbackSchema = defineMessage({
  text: z.string(),
  material: z.array(
    defineMessage({
      link: defineMessage({ uri: z.string(), displayText: z.string() }),
      video: defineMessage({ youtubeUri: z.string(), displayText: z.string() }),
    }),
  ),
});

const gradingSchema = defineMessage({
  pointValue: z.int32(),
  correctAnswers: defineMessage({ answers: z.array(defineMessage({ value: z.string() })) }),
  whenRight: feedbackSchema,
  whenWrong: feedbackSchema,
  generalFeedback: feedbackSchema,
});

const questionKindSchema = defineMessage({
  choiceQuestion: choiceQuestionSchema,
  textQuestion: defineMessage({ paragraph: z.boolean() }),
  scaleQuestion: defineMessage({
    low: z.int32(),
    high: z.int32(),
    lowLabel: z.string(),
    highLabel: z.string(),
  }),
  dateQuestion: defineMessage({ includeTime: z.boolean(), includeYear: z.boolean() }),
  timeQuestion: defineMessage({ duration: z.boolean() }),
  ratingQuestion: defineMessage({
    ratingScaleLevel: z.int32(),
    iconType: z.enum(['STAR', 'HEART', 'THUMB_UP']),
  }),
  rowQuestion: defineMessage({ title: z.string() }),
  fileUploadQuestion: defineMessage({
    folderId: z.string(),
    types: z.array(z.string()),
    maxFiles: z.int32(),
    maxFileSize: z.string(),
  }),
});

const questionSchema = defineMessage({
  questionId: z.string(),
  required: z.boolean(),
  grading: gradingSchema,
}).extend(questionKindSchema.shape);

const itemKindSchema = defineMessage({
  questionItem: defineMessage({ question: questionSchema, image: imageSchema }),
  questionGroupItem: defineMessage({
    questions: z.array(questionSchema),
    image: imageSchema,
    grid: defineMessage({ columns: choiceQuestionSchema, shuffleQuestions: z.boolean() }),
  }),
  pageBreakItem: defineMessage({}),
  textItem: defineMessage({}),
  imageItem: defineMessage({ image: imageSchema }),
  videoItem: defineMessage({
    video: defineMessage({ youtubeUri: z.string(), properties: mediaPropertiesSchema }),
    caption: z.string(),
  }),
});

export const itemSchema = defineMessage({
  itemId: z.string(),
  title: z.string(),
  description: z.string(),
}).extend(itemKindSchema.shape);

export const infoSchema = defineMessage({
  title: z.string(),
  description: z.string(),
  documentTitle: z.string(),
});

export const settingsSchema = defineMessage({
  quizSettings: defineMessage({ isQuiz: z.boolean() }),
  emailCollectionType: z.enum(['DO_NOT_COLLECT', 'VERIFIED', 'RESPONDER_INPUT']),
});

export const publishSettingsSchema = defineMessage({
  publishState: defineMessage({ isPublished: z.boolean(), isAcceptingResponses: z.boolean() }),
});

export const formSchema = defineMessage({
  formId: z.string(),
  info: infoSchema,
  settings: settingsSchema,
  items: z.array(itemSchema),
  revisionId: z.string(),
  responderUri: z.string(),
  linkedSheetId: z.string(),
  publishSettings: publishSettingsSchema,
});

export const ITEM_KINDS = itemKindSchema.keyof().options;
export const QUESTION_KINDS = questionKindSchema.keyof().options;

export type Image = z.infer<typeof imageSchema>;
export type Option = z.infer<typeof optionSchema>;
export type ChoiceQuestion = z.infer<typeof choiceQuestionSchema>;
export type Grading = z.infer<typeof gradingSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Item = z.infer<typeof itemSchema>;
export type Info = z.infer<typeof infoSchema>;
export type PublishSettings = z.infer<typeof publishSettingsSchema>;
export type FormJson = z.infer<typeof formSchema>;

/** A form as stored, without the fields that are computed for each reader. */
export type FormContent = FormJson & { info: Info; items: Item[] };

/** A form as `forms.get` returns it. */
export type Form = FormJson & { formId: string; revisionId: string; responderUri: string };
