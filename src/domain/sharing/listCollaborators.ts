import type { Editor, Invitation } from './types';

export interface Collaborators {
  editors: { editor: Editor; isInvited: boolean }[];
  /** The invitations that have no entry in `editors`. */
  invitations: Invitation[];
}

/**
 * Merges Drive's editors, `undefined` while unknown, with this device's invitations. Drive decides:
 * a failed invitation whose reply was lost has succeeded, and an editor removed elsewhere is gone.
 */
export function listCollaborators(
  editors: readonly Editor[] | undefined,
  invitations: readonly Invitation[],
): Collaborators {
  if (editors === undefined) {
    return { editors: [], invitations: [...invitations] };
  }
  return {
    editors: editors.map((editor) => ({
      editor,
      isInvited:
        editor.role === 'writer' && invitations.some(({ email }) => hasEmail(editor, email)),
    })),
    invitations: invitations.filter(
      ({ email, status }) =>
        status === 'failed' && !editors.some((editor) => hasEmail(editor, email)),
    ),
  };
}

function hasEmail(editor: Editor, email: string): boolean {
  return editor.email?.toLowerCase() === email;
}
