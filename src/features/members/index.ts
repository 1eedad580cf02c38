import { InvitationsScreen } from './screens/InvitationsScreen';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MembersScreen } from './screens/MembersScreen';

export { ClosingHomeBanner } from './components/ClosingHomeBanner';
export { HomeTransferOffer } from './components/HomeTransferOffer';
export { InvitationBanner } from './components/InvitationBanner';
export { LastUpdatedNotice } from './components/LastUpdatedNotice';
export { MembersSettingsSection } from './components/MembersSettingsSection';
export { buildHomeQueryKey, useHomeQueryCleanup } from './hooks/useHomeQueryCleanup';
export { useInvitationPrompt } from './hooks/useInvitationPrompt';
export { useInviteActions } from './hooks/useInviteActions';
export { useLeaveProjectAction } from './hooks/useLeaveProjectAction';
export { useMemberNameLookup, useProjectMembers } from './hooks/useMembers';
export { default as membersStrings } from './locales/en.json';

export const membersRoutes = {
  Members: { screen: MembersScreen, linking: 'members' },
  InviteMember: InviteMemberScreen,
  Invitations: { screen: InvitationsScreen, linking: 'invitations' },
};
