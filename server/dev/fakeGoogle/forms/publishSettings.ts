import { assertArgument, parsePayload } from '../googleApiError';
import { deleteDefaultFields } from '../json';
import type { PublishSettings } from './formSchemas';
import { publishSettingsBodySchema } from './requestSchemas';

export function buildPublishSettings(
  isPublished: boolean,
  isAcceptingResponses: boolean = isPublished,
): PublishSettings {
  const publishSettings = { publishState: { isPublished, isAcceptingResponses } };
  deleteDefaultFields(publishSettings);
  return publishSettings;
}

export function parsePublishSettings(body: unknown): PublishSettings {
  const { publishSettings } = parsePayload(publishSettingsBodySchema, body);
  const { isPublished, isAcceptingResponses } = publishSettings?.publishState ?? {};
  assertArgument(
    isPublished !== undefined && isAcceptingResponses !== undefined,
    'publishState.isPublished and publishState.isAcceptingResponses are required',
  );
  assertArgument(
    isPublished || !isAcceptingResponses,
    'isAcceptingResponses cannot be true while isPublished is false',
  );
  return buildPublishSettings(isPublished, isAcceptingResponses);
}
