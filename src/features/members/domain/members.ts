import type { Schemas } from '@/shared/api';
import type { HomeListing } from '@/shared/domain/entities';

export type Member = Schemas['MemberListing'];
export type ReceivedInvitation = Schemas['ReceivedInvitation'];
export type InvitedRole = Schemas['InvitationCreate']['role'];

export type MemberGroup = 'homeowners' | 'contractors' | 'invited';
export type MemberAction = 'resend' | 'cancel' | 'transfer' | 'revoke' | 'leave';

export const MEMBER_GROUPS: readonly MemberGroup[] = ['homeowners', 'contractors', 'invited'];

export function getMemberName(member: Member): string {
  return member.displayName || member.email;
}

export function getMemberGroup(member: Member): MemberGroup {
  if (member.status === 'invited') return 'invited';
  return member.role === 'contractor' ? 'contractors' : 'homeowners';
}

export function isInvitationExpired(member: Member, now: number): boolean {
  return member.expiresAt !== null && Date.parse(member.expiresAt) <= now;
}

export function canReceiveOwnership(member: Member): boolean {
  return member.role === 'cohomeowner' && member.status === 'active';
}

/** Lists what the homeowner `userId` may do with `member`. */
export function listMemberActions(
  member: Member,
  home: Pick<HomeListing, 'role' | 'capabilities'>,
  userId: string,
): MemberAction[] {
  if (member.role === 'owner') return [];
  if (member.userId === userId) return ['leave'];
  if (member.status === 'invited') {
    return home.capabilities.canCollaborate ? ['resend', 'cancel'] : ['cancel'];
  }
  return home.role === 'owner' && canReceiveOwnership(member) ? ['transfer', 'revoke'] : ['revoke'];
}
