import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useOverlays } from '../../../context/OverlayContext';
import type { Editor } from '../../../domain/sharing/types';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { CollaboratorRow } from './CollaboratorRow';

interface EditorRowProps {
  editor: Editor;
  isInvited: boolean;
  isDisabled: boolean;
  onRemove: (editor: Editor) => Promise<void>;
}

export function EditorRow({
  editor,
  isInvited,
  isDisabled,
  onRemove,
}: EditorRowProps): ReactElement {
  const { t } = useTranslation();
  const { requestConfirmation } = useOverlays();
  const name = getEditorName(editor, t);
  const isInherited = editor.role === 'writer' && !editor.isRemovable;
  const [removeEditor, isRemoving] = useAsyncAction(onRemove);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('share.collaborators.removeTitle'),
      message: t('share.collaborators.removeMessage', { name }),
      confirmLabel: t('share.collaborators.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeEditor(editor);
    }
  }

  return (
    <CollaboratorRow
      name={name}
      detail={t(`share.collaborators.${isInherited ? 'inheritedWriter' : editor.role}`)}
      avatarTone={editor.role === 'owner' ? 'primary' : 'teal'}
      chip={isInvited ? { label: t('share.collaborators.invited'), tone: 'success' } : undefined}
    >
      {editor.isRemovable && (
        <Button
          variant="text"
          size="medium"
          label={t('share.collaborators.remove')}
          accessibilityLabel={t('share.collaborators.removeLabel', { name })}
          isBusy={isRemoving}
          isDisabled={isDisabled}
          onPress={() => void confirmRemoval()}
        />
      )}
    </CollaboratorRow>
  );
}

function getEditorName({ granteeType, email, displayName }: Editor, t: TFunction): string {
  switch (granteeType) {
    case 'anyone':
      return t('share.collaborators.anyone');
    case 'domain':
      return t('share.collaborators.domain', { domain: displayName });
    default:
      return email || displayName || t('share.collaborators.unknownAccount');
  }
}
