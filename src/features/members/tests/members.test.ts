import type { Capabilities } from '@/shared/domain/entities';

import { isInvitationExpired, listMemberActions, type Member } from '../domain/members';

const PARTNER: Member = {
  id: 'membership',
  userId: 'partner',
  email: 'partner@example.com',
  displayName: '',
  role: 'cohomeowner',
  projectId: null,
  status: 'active',
  expiresAt: null,
};
const INVITEE: Member = {
  ...PARTNER,
  userId: null,
  status: 'invited',
  expiresAt: '2027-01-25T12:00:00Z',
};
const PAID = { canCollaborate: true } as Capabilities;
const LAPSED = { canCollaborate: false } as Capabilities;

test('the owner can transfer the home to a co-homeowner, or remove them', () => {
  expect(listMemberActions(PARTNER, { role: 'owner', capabilities: PAID }, 'owner')).toEqual([
    'transfer',
    'revoke',
  ]);
});

test('a co-homeowner can do nothing to the owner', () => {
  const owner: Member = { ...PARTNER, userId: 'owner', role: 'owner' };

  expect(listMemberActions(owner, { role: 'cohomeowner', capabilities: PAID }, 'partner')).toEqual(
    [],
  );
});

test('a co-homeowner can leave', () => {
  expect(
    listMemberActions(PARTNER, { role: 'cohomeowner', capabilities: PAID }, 'partner'),
  ).toEqual(['leave']);
});

test('after a lapse an invitation can be cancelled but not sent again', () => {
  expect(listMemberActions(INVITEE, { role: 'owner', capabilities: LAPSED }, 'owner')).toEqual([
    'cancel',
  ]);
});

test('an invitation is expired from its expiry time on', () => {
  const expiryTime = Date.parse('2027-01-25T12:00:00Z');

  expect(isInvitationExpired(INVITEE, expiryTime - 1)).toBe(false);
  expect(isInvitationExpired(INVITEE, expiryTime)).toBe(true);
});
