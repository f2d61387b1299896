import { listCollaborators } from '../../../src/domain/sharing/listCollaborators';
import type { Editor, Invitation } from '../../../src/domain/sharing/types';

const EDITOR: Editor = {
  permissionId: '1',
  email: 'A@Example.com',
  granteeType: 'user',
  role: 'writer',
  isRemovable: true,
};
const INVITED: Invitation = { email: 'a@example.com', status: 'invited', errorCode: null };
const FAILED: Invitation = { ...INVITED, status: 'failed', errorCode: 'network_timeout' };

it.each([INVITED, FAILED])(
  'shows a $status invitation that Drive lists as one invited editor',
  (invitation) => {
    expect(listCollaborators([EDITOR], [invitation])).toEqual({
      editors: [{ editor: EDITOR, isInvited: true }],
      invitations: [],
    });
  },
);

it('drops an invited editor who was removed elsewhere', () => {
  expect(listCollaborators([], [INVITED])).toEqual({ editors: [], invitations: [] });
});

it('keeps a failed invitation for a retry', () => {
  expect(listCollaborators([], [FAILED]).invitations).toEqual([FAILED]);
});

it('shows the stored invitations while the editors are unknown', () => {
  expect(listCollaborators(undefined, [INVITED]).invitations).toEqual([INVITED]);
});

it('does not mark the owner as invited', () => {
  const { editors } = listCollaborators([{ ...EDITOR, role: 'owner' }], [INVITED]);

  expect(editors).toMatchObject([{ isInvited: false }]);
});
