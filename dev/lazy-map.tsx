import { lazy, Suspense } from 'react';

import type { MapService } from '@/services/device/map';

/** Imports Mapbox on first use: even behind a guarded `require`, it breaks the browser's bundle. */
export function createLazyMapService(accessToken: string): MapService {
  const MapboxView = lazy(async () => {
    const { createMapService } = await import('./mapbox-module');
    return { default: createMapService(accessToken).View };
  });
  return {
    View: (props) => (
      <Suspense>
        <MapboxView {...props} />
      </Suspense>
    ),
  };
}
