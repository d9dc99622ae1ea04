import { useState } from 'react';

import type { MapCamera } from '@/lib/map-camera';

/**
 * `camera` is what the map shows, and `cameraProps` connects it to a `MapFrame`. The view returns to
 * `defaultCamera` whenever `resetKey` changes.
 */
export function useMapCamera(defaultCamera: MapCamera, resetKey: unknown) {
  const [targetCamera, setTargetCamera] = useState(defaultCamera);
  const [camera, setCamera] = useState(defaultCamera);
  const [previousKey, setPreviousKey] = useState(resetKey);

  function moveCamera(nextCamera: MapCamera) {
    setTargetCamera(nextCamera);
    setCamera(nextCamera);
  }

  if (resetKey !== previousKey) {
    setPreviousKey(resetKey);
    moveCamera(defaultCamera);
  }

  return { camera, moveCamera, cameraProps: { targetCamera, onCameraChange: setCamera } };
}
