import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import type { MapService } from '@/services/device/map';

const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;

// Mapbox does not bundle for the browser, even behind a guarded `require`. Metro's dev server skips
// a dynamic import until it runs, and an export drops it only under a platform test in this file.
const MapboxView =
  Platform.OS !== 'web' && accessToken
    ? lazy(async () => {
        const { createMapService } = await import('./mapbox-module');
        return { default: createMapService(accessToken).View };
      })
    : undefined;

/** Undefined in the browser and without a token. */
export const lazyMap: MapService | undefined = MapboxView && {
  View: (props) => (
    <Suspense>
      <MapboxView {...props} />
    </Suspense>
  ),
};
