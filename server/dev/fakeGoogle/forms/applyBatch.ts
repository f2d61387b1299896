import { assertArgument, GoogleApiError } from '../googleApiError';
import { applyFieldMask, parseFieldMask } from './fieldMask';
import { isQuiz, listOptions, listQuestions } from './formQueries';
import { infoSchema, itemSchema, settingsSchema, type FormContent, type Item } from './formSchemas';
import { createItem, deleteItem, moveItem, updateItem, type BatchContext } from './itemRequests';
import type { BatchReply, BatchRequest, RequestOfKind } from './requestSchemas';
import { validateDisplayedText } from './validateItem';

// Google accepted 200 items and 3,960 options, and rejected 444 items and 4,950 options.
const MAX_ITEM_COUNT = 400;
const MAX_OPTION_COUNT = 4_000;

function updateFormInfo(draft: FormContent, request: RequestOfKind<'updateFormInfo'>): void {
  const { info = {}, updateMask } = request;
  const paths = parseFieldMask(infoSchema, updateMask === '*' ? 'title,description' : updateMask);
  assertArgument(
    !paths.includes('documentTitle') && !info.documentTitle,
    'document_title can be set on create but is read-only in subsequent requests',
  );
  assertArgument(!paths.includes('title') || info.title?.trim(), 'info.title was not provided');
  validateDisplayedText(info.title);
  draft.info = applyFieldMask(infoSchema, draft.info, info, paths);
}

function omitGrading(item: Item): Item {
  const copy = itemSchema.parse(item);
  for (const question of listQuestions(copy)) {
    delete question.grading;
  }
  return copy;
}

function updateSettings(draft: FormContent, request: RequestOfKind<'updateSettings'>): void {
  assertArgument(request.settings, 'settings is required');
  const paths = parseFieldMask(settingsSchema, request.updateMask);
  draft.settings = applyFieldMask(settingsSchema, draft.settings ?? {}, request.settings, paths);
  if (!isQuiz(draft)) {
    draft.items = draft.items.map(omitGrading);
  }
}

function applyRequest(context: BatchContext, request: BatchRequest): BatchReply {
  assertArgument(
    Object.values(request).filter(Boolean).length === 1,
    "Request must have exactly one field of the oneof 'kind'",
  );
  if (request.createItem) {
    return createItem(context, request.createItem);
  }
  if (request.updateItem) {
    updateItem(context, request.updateItem);
  } else if (request.moveItem) {
    moveItem(context.draft, request.moveItem);
  } else if (request.deleteItem) {
    deleteItem(context.draft, request.deleteItem);
  } else if (request.updateFormInfo) {
    updateFormInfo(context.draft, request.updateFormInfo);
  } else if (request.updateSettings) {
    updateSettings(context.draft, request.updateSettings);
  }
  return {};
}

function validateFormSize({ items }: FormContent): void {
  assertArgument(
    items.length <= MAX_ITEM_COUNT,
    'The request would result in the form exceeding the entry limit.',
  );
  assertArgument(
    items.flatMap(listOptions).length <= MAX_OPTION_COUNT,
    'The request would result in the form exceeding the choice limit.',
  );
}

/** Applies `requests` in order to `context.draft`, which the caller discards if this throws. */
export function applyBatch(context: BatchContext, requests: BatchRequest[]): BatchReply[] {
  assertArgument(requests.length > 0, 'Must specify at least one request.');
  const replies = requests.map((request, requestIndex) => {
    try {
      return applyRequest(context, request);
    } catch (error) {
      if (error instanceof GoogleApiError) {
        throw new GoogleApiError(400, `Invalid requests[${requestIndex}]: ${error.message}`);
      }
      throw error;
    }
  });
  validateFormSize(context.draft);
  return replies;
}
