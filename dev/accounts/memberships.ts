import type { AxiosInstance } from 'axios';

import { openAccount, type DevAccount } from './devAccount';
import { HomeClient } from './homeClient';

interface Inviter {
  apiUrl: string;
  api: AxiosInstance;
  homeId: string;
}

export interface MemberOptions {
  email: string;
  displayName: string;
  /** Makes the member a contractor on this project. Without it they are a co-homeowner. */
  projectId?: string;
}

export interface MemberAccount extends DevAccount {
  memberId: string;
  /** Reads and writes the inviter's home as this member. */
  sharedHome: HomeClient;
}

/** Resolves to the id of the invitation, which is also that of the membership. */
export async function sendInvitation(
  { api, homeId }: Inviter,
  email: string,
  projectId?: string,
): Promise<string> {
  const role = projectId ? 'contractor' : 'cohomeowner';
  const { data } = await api.post(`/homes/${homeId}/members`, { email, role, projectId });
  return data.id;
}

/** Invites a member and accepts as them. */
export async function addMember(
  inviter: Inviter,
  { email, displayName, projectId }: MemberOptions,
): Promise<MemberAccount> {
  const memberId = await sendInvitation(inviter, email, projectId);
  const account = await openAccount(inviter.apiUrl, email);
  await account.api.patch('/me', { displayName });
  await account.api.post(`/me/invitations/${memberId}/accept`);
  const author = { userId: account.userId, homeId: inviter.homeId };
  return { ...account, memberId, sharedHome: new HomeClient(account.api, author) };
}
