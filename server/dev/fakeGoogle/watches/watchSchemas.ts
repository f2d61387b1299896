import { z } from 'zod';

export const createWatchBodySchema = z.strictObject({
  watch: z.strictObject({
    target: z.strictObject({ topic: z.strictObject({ topicName: z.string() }) }),
    eventType: z.enum(['RESPONSES', 'SCHEMA']),
  }),
  watchId: z
    .string()
    .regex(/^[a-z0-9-]{4,63}$/)
    .optional(),
});

export type Watch = z.infer<typeof createWatchBodySchema>['watch'] & {
  id: string;
  createTime: string;
  expireTime: string;
  state: 'ACTIVE' | 'SUSPENDED';
  errorType?: 'PROJECT_NOT_AUTHORIZED' | 'NO_USER_ACCESS';
};
