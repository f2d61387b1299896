import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SectionLabel } from '../../../components/SectionLabel';
import { EditorRow } from './EditorRow';
import { InvitationRow } from './InvitationRow';
import { InviteField } from './InviteField';
import { useCollaborators } from './useCollaborators';

export function CollaboratorsSection(): ReactElement {
  const { t } = useTranslation();
  const {
    editors,
    invitations,
    sendingEmails,
    disabledReason,
    inviteEditors,
    removeEditor,
    dismissInvitation,
  } = useCollaborators();
  const isDisabled = disabledReason !== undefined;
  const isSending = sendingEmails.length > 0;

  return (
    <>
      <SectionLabel>{t('share.collaborators.heading')}</SectionLabel>
      <Card variant="rows">
        <InviteField
          disabledReason={disabledReason}
          isSending={isSending}
          onInvite={inviteEditors}
        />
        {invitations.map((invitation) => (
          <InvitationRow
            key={invitation.email}
            invitation={invitation}
            isSending={sendingEmails.includes(invitation.email)}
            isRetryDisabled={isDisabled || isSending}
            onRetry={() => inviteEditors([invitation.email])}
            onDismiss={() => dismissInvitation(invitation.email)}
          />
        ))}
        {editors.map(({ editor, isInvited }) => (
          <EditorRow
            key={editor.permissionId}
            editor={editor}
            isInvited={isInvited}
            isDisabled={isDisabled}
            onRemove={removeEditor}
          />
        ))}
      </Card>
    </>
  );
}
