import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useHasLoadedHomes, useHomes } from '@/shared/sync';

/**
 * Opens Create Home once, when the home list first proves empty. Pass false while the user
 * may have an invitation, which takes its place.
 */
export function useCreateHomePrompt(isEnabled = true): void {
  const navigation = useNavigation();
  const hasLoadedHomes = useHasLoadedHomes();
  const hasHome = useHomes().length > 0;
  const hasDecided = useRef(false);

  useEffect(() => {
    if (isEnabled && hasLoadedHomes && !hasDecided.current) {
      hasDecided.current = true;
      if (!hasHome) navigation.navigate('CreateHome');
    }
  }, [hasHome, hasLoadedHomes, isEnabled, navigation]);
}
