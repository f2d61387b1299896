import { z } from '@hono/zod-openapi';

import { defineOpenEnum } from './defineOpenEnum';

const mediaPropertiesSchema = z
  .looseObject({
    alignment: defineOpenEnum(['LEFT', 'RIGHT', 'CENTER']),
    width: z.int().optional(),
  })
  .openapi('MediaProperties');

export const imageSchema = z
  .looseObject({
    altText: z.string().optional(),
    contentUri: z.string().optional(),
    sourceUri: z.string().optional(),
    properties: mediaPropertiesSchema.optional(),
  })
  .openapi('Image');

export const videoSchema = z
  .looseObject({ youtubeUri: z.string().optional(), properties: mediaPropertiesSchema.optional() })
  .openapi('Video');
