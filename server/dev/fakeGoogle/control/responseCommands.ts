import { z } from 'zod';

import type { FormFile } from '../drive/formFiles';
import { collectsEmail } from '../forms/formQueries';
import { assertArgument } from '../googleApiError';
import type { GoogleState } from '../googleState';
import { isLocalUrl } from '../localUrls';
import { generateAnswers, generateRandomValues } from '../responses/generateAnswers';
import {
  answerValuesSchema,
  submissionSchema,
  type FormResponse,
  type Submission,
} from '../responses/responseSchemas';
import {
  addResponse,
  editResponse,
  getResponse,
  regradeResponse,
} from '../responses/responseStore';
import { createSeededRandom } from '../seededRandom';
import { publishResponseEvent } from '../watches/publishResponseEvent';
import { refreshWatches } from '../watches/watches';
import { defineCommand, defineFormCommand, type Command } from './defineCommand';

const MAX_GENERATED_RESPONSE_COUNT = 100_000;

/** Generates what `submission` omits. The nth response to a form always gets the same answers. */
function addGeneratedResponse(
  state: GoogleState,
  file: FormFile,
  submission: Submission,
): FormResponse {
  const { content } = state.model.getRecord(file.formId);
  const respondentEmail = `respondent${file.responsesById.size + 1}@example.com`;
  const random = createSeededRandom(respondentEmail);
  return addResponse(state, file, {
    answers: generateAnswers(content.items, (item, question) =>
      generateRandomValues(random, item, question),
    ),
    ...(collectsEmail(content) && { respondentEmail }),
    ...submission,
  });
}

export const RESPONSE_COMMANDS: Record<string, Command> = {
  listResponses: defineFormCommand({}, ({ file }) => [...file.responsesById.values()]),

  submitResponse: defineFormCommand(
    { submission: submissionSchema },
    async ({ state, file, submission }) => {
      const response = addGeneratedResponse(state, file, submission);
      await publishResponseEvent(state, file);
      return response;
    },
  ),

  generateResponses: defineFormCommand(
    { count: z.int().min(0).max(MAX_GENERATED_RESPONSE_COUNT), submission: submissionSchema },
    async ({ state, file, count, submission }) => {
      for (let index = 0; index < count; index += 1) {
        addGeneratedResponse(state, file, submission);
      }
      await publishResponseEvent(state, file);
    },
  ),

  editResponse: defineFormCommand(
    { responseId: z.string(), answers: answerValuesSchema },
    async ({ state, file, ...edit }) => {
      const response = editResponse(state, file, edit);
      await publishResponseEvent(state, file);
      return response;
    },
  ),

  regradeResponse: defineFormCommand(
    { responseId: z.string(), questionId: z.string(), score: z.number() },
    ({ state, file, ...grade }) => regradeResponse(state, file, grade),
  ),

  deleteResponse: defineFormCommand({ responseId: z.string() }, ({ file, responseId }) => {
    file.responsesById.delete(getResponse(file, responseId).responseId);
  }),

  listWatches: defineFormCommand({}, ({ file }) => refreshWatches(file).map(({ watch }) => watch)),

  expireWatches: defineFormCommand({}, ({ file }) => {
    file.watches = [];
  }),

  setPushEndpoint: defineCommand(z.object({ pushEndpoint: z.url() }), ({ pushEndpoint }, state) => {
    assertArgument(isLocalUrl(state, pushEndpoint), `pushEndpoint ${pushEndpoint} is not local`);
    state.pushEndpoint = pushEndpoint;
  }),
};
