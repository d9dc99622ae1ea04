import { useEffect } from 'react';

import { getAppServices } from '@/services/app-services';

import { useIsScreenVisible } from './use-is-screen-visible';

/** Keeps the brightness at its maximum while `isEnabled` is true and the screen is visible. */
export function useMaximumBrightness(isEnabled: boolean): void {
  const shouldMaximize = useIsScreenVisible() && isEnabled;

  useEffect(() => {
    if (!shouldMaximize) return undefined;
    const { crashReporter, screenBrightness } = getAppServices();
    const reportError = (error: Error) => crashReporter?.reportError(error);
    screenBrightness.maximizeBrightness().catch(reportError);
    return () => void screenBrightness.restoreBrightness().catch(reportError);
  }, [shouldMaximize]);
}
