import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useHasLoadedHomes, useHomes } from '@/shared/sync';

import { useInvitations } from './useInvitations';

/**
 * Opens the invitations once, for an invited user without a home. `isUninvited` turns true when
 * the user proves to have no invitation, and so should be asked to create a home.
 */
export function useInvitationPrompt(): { isUninvited: boolean } {
  const navigation = useNavigation();
  const hasLoadedHomes = useHasLoadedHomes();
  const hasHome = useHomes().length > 0;
  const { data: invitations = [], isFetched } = useInvitations();
  const [hasPrompted, setHasPrompted] = useState(false);
  const isInvited = invitations.length > 0;

  useEffect(() => {
    if (isInvited && hasLoadedHomes && !hasHome && !hasPrompted) {
      setHasPrompted(true);
      navigation.navigate('Invitations');
    }
  }, [hasHome, hasLoadedHomes, hasPrompted, isInvited, navigation]);

  return { isUninvited: isFetched && !isInvited && !hasPrompted };
}
