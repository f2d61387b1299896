import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { unionBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { useFormLocalId } from '../../../context/FormContext';
import { useOverlays } from '../../../context/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { deleteInvitation, listInvitations } from '../../../db/collaboratorsRepository';
import { type Collaborators, listCollaborators } from '../../../domain/sharing/listCollaborators';
import type { Editor, Sharing } from '../../../domain/sharing/types';
import { getQueryKey, LOCAL_QUERY_OPTIONS } from '../../../hooks/sharing/queryKeys';
import { usePermissionChange } from '../../../hooks/sharing/usePermissionChange';
import { useSharing } from '../../../hooks/sharing/useSharing';
import { useSharingCall } from '../../../hooks/sharing/useSharingCall';
import { sendInvitations } from '../../../services/sharing/sendInvitations';

interface CollaboratorsControl extends Collaborators {
  /** The addresses of the invitation batch that is being sent. */
  sendingEmails: readonly string[];
  disabledReason: string | undefined;
  /** Resolves with `false`, having sent nothing, if the user declines Google's picker. */
  inviteEditors(emails: readonly string[]): Promise<boolean>;
  removeEditor(editor: Editor): Promise<void>;
  dismissInvitation(email: string): Promise<void>;
}

export function useCollaborators(): CollaboratorsControl {
  const { t } = useTranslation();
  const { database } = useServices();
  const { showSnackbar } = useOverlays();
  const queryClient = useQueryClient();
  const localId = useFormLocalId();
  const runCall = useSharingCall();
  const { scope, disabledReason, ensureFileAccess } = usePermissionChange();
  const { data: sharing, refetch: refetchSharing } = useSharing();
  const { data: invitations = [], refetch: refetchInvitations } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: getQueryKey('invitations', localId),
    queryFn: () => database.runQuery((connection) => listInvitations(connection, localId)),
  });

  function updateEditors(update: (editors: Editor[]) => Editor[]): void {
    queryClient.setQueryData<Sharing>(
      getQueryKey('sharing', localId),
      (cached) => cached && { ...cached, editors: update(cached.editors) },
    );
  }

  async function addEditor(email: string): Promise<void> {
    const editor = await runCall((api, formId) => api.addEditor(formId, email));
    updateEditors((editors) => unionBy(editors, [editor], ({ permissionId }) => permissionId));
  }

  async function dismissInvitation(email: string): Promise<void> {
    await database.runTransaction((connection) => deleteInvitation(connection, localId, email));
    await refetchInvitations();
  }

  const mutationOptions = { scope, onSettled: () => void refetchSharing() };
  const invitationMutation = useMutation({
    ...mutationOptions,
    mutationFn: (emails: readonly string[]) =>
      sendInvitations(
        { database, localId, addEditor, onInvitationsChange: refetchInvitations },
        emails,
      ),
    onSuccess(failedCount, emails) {
      const message =
        failedCount > 0
          ? t('share.collaborators.failedCount', { count: failedCount })
          : t('share.collaborators.invitedCount', { count: emails.length });
      showSnackbar({ message });
    },
  });
  const removalMutation = useMutation({
    ...mutationOptions,
    async mutationFn({ permissionId, email }: Editor) {
      await runCall((api, formId) => api.removeEditor(formId, permissionId));
      if (email !== undefined) {
        await dismissInvitation(email.toLowerCase());
      }
      updateEditors((editors) => editors.filter((editor) => editor.permissionId !== permissionId));
    },
    onSuccess: () => showSnackbar({ message: t('share.collaborators.removed') }),
  });

  return {
    ...listCollaborators(sharing?.editors, invitations),
    sendingEmails: invitationMutation.isPending ? invitationMutation.variables : [],
    disabledReason,
    dismissInvitation,
    async inviteEditors(emails) {
      const hasFileAccess = await ensureFileAccess();
      if (hasFileAccess) {
        await invitationMutation.mutateAsync(emails);
      }
      return hasFileAccess;
    },
    async removeEditor(editor) {
      if (await ensureFileAccess()) {
        await removalMutation.mutateAsync(editor);
      }
    },
  };
}
