import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { getSessionToken } from '@/stores/session-store';

/** Returns a function that runs `action` when signed in, and otherwise opens sign-in. */
export function useRequireAccount(): (action: () => void) => void {
  const navigation = useNavigation();
  return useCallback(
    (action) => (getSessionToken() ? action() : navigation.navigate('SignIn')),
    [navigation],
  );
}
