import type { Account } from '../accounts';
import type { FormImport } from '../control/controlSchemas';
import { buildUserPermission, type FormFile } from '../drive/formFiles';
import { importFormFile } from '../drive/importFormFile';
import { collectsEmail } from '../forms/formQueries';
import type { GoogleState } from '../googleState';
import { drawPng } from '../images/drawPng';
import { generateAnswers, generateRandomValues } from '../responses/generateAnswers';
import { addResponse } from '../responses/responseStore';
import { createSeededRandom } from '../seededRandom';
import { DRAWINGS_BY_URI } from './cellDrawings';
import { CELLS_QUIZ } from './cellsQuiz';
import {
  CLUB_SIGN_UP,
  EQUIPMENT_BOOKING,
  MICROSCOPE_LAB,
  MUSEUM_TRIP,
  READING_SURVEY,
  STAFF_SURVEY,
} from './olderForms';
import { DAY_MS, HOUR_MS, type SampleForm } from './sampleForm';
import { SPRING_FAIR_RSVP } from './springFairRsvp';
import { WORKSHOP_FEEDBACK } from './workshopFeedback';

const RESPONSE_PERIOD_MS = 4 * DAY_MS;
const LAST_HOUR_RESPONSE_SHARE = 0.3;

function addSampleResponses(state: GoogleState, file: FormFile, sample: SampleForm): void {
  const { content } = state.model.getRecord(file.formId);
  const random = createSeededRandom(content.info.title ?? '');
  const agesMs = Array.from({ length: sample.responseCount }, () => {
    const periodMs = random() < LAST_HOUR_RESPONSE_SHARE ? HOUR_MS : RESPONSE_PERIOD_MS;
    return sample.ageMs + random() * periodMs;
  }).sort((first, second) => second - first);

  agesMs.forEach((ageMs, index) => {
    const respondentNumber = index + 1;
    addResponse(state, file, {
      answers: generateAnswers(content.items, (item, question) => {
        const sampler = sample.samplers?.[question.rowQuestion?.title ?? item.title ?? ''];
        return sampler?.(random, respondentNumber) ?? generateRandomValues(random, item, question);
      }),
      respondentEmail: collectsEmail(content) ? `guest${respondentNumber}@example.com` : undefined,
      submittedAt: new Date(Date.now() - ageMs).toISOString(),
    });
  });
}

function addSampleForm(
  state: GoogleState,
  owner: Account,
  sample: SampleForm,
  options: Omit<FormImport, 'form'> = {},
): FormFile {
  const modifiedTime = new Date(Date.now() - sample.ageMs).toISOString();
  const file = importFormFile(state, owner, { form: sample.form, modifiedTime, ...options });
  addSampleResponses(state, file, sample);
  return file;
}

/** Gives `teacher` three forms that the app created, and older ones that only Browse Drive lists. */
export function addSampleForms(state: GoogleState, teacher: Account, colleague: Account): void {
  for (const [uri, drawing] of Object.entries(DRAWINGS_BY_URI)) {
    if (!state.imageStore.getImageId(uri)) {
      state.imageStore.setSource(uri, drawPng(drawing));
    }
  }
  for (const sample of [CELLS_QUIZ, SPRING_FAIR_RSVP, WORKSHOP_FEEDBACK]) {
    addSampleForm(state, teacher, sample, { isAppAuthorized: true });
  }
  addSampleForm(state, teacher, MICROSCOPE_LAB);
  addSampleForm(state, teacher, MUSEUM_TRIP);
  addSampleForm(state, teacher, EQUIPMENT_BOOKING, { isInSharedDrive: true });
  addSampleForm(state, teacher, READING_SURVEY, { isLegacy: true });

  const trashedFile = addSampleForm(state, teacher, CLUB_SIGN_UP);
  trashedFile.isTrashed = true;

  const viewOnlyFile = addSampleForm(state, colleague, STAFF_SURVEY);
  viewOnlyFile.permissions.push(buildUserPermission(teacher.email, 'reader'));
}
