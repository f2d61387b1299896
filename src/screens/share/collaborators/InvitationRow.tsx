import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../config/layout';
import type { Invitation } from '../../../domain/sharing/types';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { CollaboratorRow } from './CollaboratorRow';

interface InvitationRowProps {
  invitation: Invitation;
  isSending: boolean;
  isRetryDisabled: boolean;
  onRetry: () => Promise<unknown>;
  onDismiss: () => Promise<void>;
}

export function InvitationRow({
  invitation: { email, status, errorCode },
  isSending,
  isRetryDisabled,
  onRetry,
  onDismiss,
}: InvitationRowProps): ReactElement {
  const { t } = useTranslation();
  const [retryInvitation] = useAsyncAction(onRetry);
  const [dismissInvitation] = useAsyncAction(onDismiss);

  if (status === 'invited' || isSending) {
    return (
      <CollaboratorRow
        name={email}
        detail={t('share.collaborators.writer')}
        avatarTone="teal"
        chip={
          status === 'invited'
            ? { label: t('share.collaborators.invited'), tone: 'success' }
            : { label: t('share.collaborators.sending') }
        }
      />
    );
  }
  return (
    <CollaboratorRow
      name={email}
      failureMessage={getFailureMessage(errorCode, t)}
      avatarTone="neutral"
      chip={{ label: t('share.collaborators.failed'), tone: 'danger' }}
    >
      <Button
        variant="text"
        size="medium"
        label={t('share.collaborators.retry')}
        accessibilityLabel={t('share.collaborators.retryLabel', { name: email })}
        isDisabled={isRetryDisabled}
        onPress={retryInvitation}
      />
      <IconButton
        icon="close"
        iconSize={20}
        label={t('share.collaborators.dismissLabel', { name: email })}
        onPress={dismissInvitation}
        style={styles.dismiss}
      />
    </CollaboratorRow>
  );
}

function getFailureMessage(errorCode: Invitation['errorCode'], t: TFunction): string {
  switch (errorCode) {
    case null:
      return t('share.collaborators.notSent');
    case 'google_rejected':
    case 'invalid_request':
      return t('share.collaborators.addressRejected');
    case 'forbidden':
      return t('share.collaborators.inviteForbidden');
    default:
      return t(`errors.${errorCode}`);
  }
}

const styles = StyleSheet.create({
  dismiss: { marginRight: -SPACING.md },
});
