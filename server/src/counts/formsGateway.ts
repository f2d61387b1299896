import type { forms_v1 } from '@googleapis/forms';
import { z } from '@hono/zod-openapi';

import type { GetGoogleClients } from '../google/googleClients';
import { callGoogle } from '../google/googleErrors';
import type { SessionForm } from './formKey';
import { requestResponseList } from './requestResponseList';

const timestampSchema = z.iso.datetime({ offset: true }).transform((value) => Date.parse(value));

const responseTimesSchema = z.object({
  responseId: z.string(),
  createTime: timestampSchema,
  lastSubmittedTime: timestampSchema,
});

const responseTimesPageSchema = z.object({
  responses: z.array(responseTimesSchema).default([]),
  nextPageToken: z.string().optional(),
});

const watchSchema = z.object({ id: z.string(), expireTime: timestampSchema });

export type ResponseTimes = z.infer<typeof responseTimesSchema>;
export type ResponseTimesPage = z.infer<typeof responseTimesPageSchema>;
export type Watch = z.infer<typeof watchSchema>;

/** The Forms calls that run outside a request. Times are epoch milliseconds. */
export interface FormsGateway {
  listResponseTimes(form: SessionForm, pageToken?: string): Promise<ResponseTimesPage>;
  findWatchId(form: SessionForm, topicName: string): Promise<string | undefined>;
  createWatch(form: SessionForm, topicName: string): Promise<Watch>;
  renewWatch(form: SessionForm, watchId: string): Promise<Watch>;
  deleteWatch(form: SessionForm, watchId: string): Promise<void>;
}

const RESPONSE_TIME_FIELDS = 'nextPageToken,responses(responseId,createTime,lastSubmittedTime)';
const WATCH_EVENT_TYPE = 'RESPONSES';

export function createFormsGateway(getGoogleClients: GetGoogleClients): FormsGateway {
  const getResource = (sessionId: string): forms_v1.Resource$Forms =>
    getGoogleClients(sessionId).forms.forms;

  return {
    async listResponseTimes({ sessionId, formId }, pageToken) {
      const params = { formId, pageToken, fields: RESPONSE_TIME_FIELDS };
      const page = await requestResponseList(getGoogleClients(sessionId), params);
      return responseTimesPageSchema.parse(page);
    },

    async findWatchId({ sessionId, formId }, topicName) {
      const { watches } = await callGoogle(getResource(sessionId).watches.list({ formId }));
      const watch = watches?.find(
        ({ eventType, target }) =>
          eventType === WATCH_EVENT_TYPE && target?.topic?.topicName === topicName,
      );
      return watch?.id ?? undefined;
    },

    async createWatch({ sessionId, formId }, topicName) {
      const watch = { eventType: WATCH_EVENT_TYPE, target: { topic: { topicName } } };
      const request = getResource(sessionId).watches.create({ formId, requestBody: { watch } });
      return watchSchema.parse(await callGoogle(request));
    },

    async renewWatch({ sessionId, formId }, watchId) {
      const request = getResource(sessionId).watches.renew({ formId, watchId, requestBody: {} });
      return watchSchema.parse(await callGoogle(request));
    },

    async deleteWatch({ sessionId, formId }, watchId) {
      await callGoogle(getResource(sessionId).watches.delete({ formId, watchId }));
    },
  };
}
