import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { getAppServices } from '@/services/app-services';

/** While `isEnabled` and the screen is focused, Android's back button only calls `onPress`. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  const shouldIntercept = useIsFocused() && isEnabled;
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!shouldIntercept) return undefined;
    return getAppServices().backButton.interceptPresses(handlePress);
  }, [shouldIntercept]);
}
