import type { Form } from '../forms/types';
import type { PublishState } from '../ops/formRecord';

export type PublishStatus = 'unpublished' | 'open' | 'closed';

/** Google refuses the fourth combination, accepting while unpublished. */
export const PUBLISH_STATES: Record<PublishStatus, PublishState> = {
  unpublished: { isPublished: false, isAcceptingResponses: false },
  open: { isPublished: true, isAcceptingResponses: true },
  closed: { isPublished: true, isAcceptingResponses: false },
};

/** A `legacy` form predates publish settings, so the API neither shows nor changes its state. */
export function getPublishStatus({
  responderUri,
  publishSettings,
}: Form): PublishStatus | 'legacy' {
  if (!publishSettings) {
    return responderUri ? 'legacy' : 'unpublished';
  }
  if (!publishSettings.publishState?.isPublished) {
    return 'unpublished';
  }
  return publishSettings.publishState.isAcceptingResponses ? 'open' : 'closed';
}
