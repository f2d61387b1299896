import type { PublishState } from '../../domain/ops/formRecord';
import type { Editor, Sharing } from '../../domain/sharing/types';
import { type ApiClient, getReplyBody, requireSuccess } from './apiClient';

export interface SharingApi {
  setPublishState(formId: string, publishState: PublishState): Promise<PublishState>;
  getSharing(formId: string): Promise<Sharing>;
  setResponderAccess(formId: string, isOpenToAnyone: boolean): Promise<Sharing>;
  addEditor(formId: string, email: string): Promise<Editor>;
  removeEditor(formId: string, permissionId: string): Promise<void>;
}

export function createSharingApi(client: ApiClient): SharingApi {
  return {
    setPublishState: (formId, body) =>
      getReplyBody(
        client.PUT('/forms/{formId}/publish-state', { params: { path: { formId } }, body }),
      ),
    getSharing: (formId) =>
      getReplyBody(client.GET('/forms/{formId}/sharing', { params: { path: { formId } } })),
    setResponderAccess: (formId, isOpenToAnyone) =>
      getReplyBody(
        client.PUT('/forms/{formId}/responder-access', {
          params: { path: { formId } },
          body: { isOpenToAnyone },
        }),
      ),
    addEditor: (formId, email) =>
      getReplyBody(
        client.POST('/forms/{formId}/editors', { params: { path: { formId } }, body: { email } }),
      ),
    async removeEditor(formId, permissionId) {
      await requireSuccess(
        client.DELETE('/forms/{formId}/editors/{permissionId}', {
          params: { path: { formId, permissionId } },
        }),
      );
    },
  };
}
