import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapService } from '@/services/device/map';

/** A map that draws nothing, for tests that emit its events. */
export const stubMap: MapService = { View: () => <View testID="stub-map" /> };

export async function emitMapEvent(name: 'press' | 'loadFailure', value?: unknown): Promise<void> {
  fireEvent(await screen.findByTestId('stub-map'), name, value);
}
