import { onlineManager } from '@tanstack/react-query';
import { use, useEffect, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { ColorSchemeContext, createThemedStyles } from '@/components/design-system';
import { getAppServices } from '@/services/app-services';
import type { MapViewProps } from '@/services/device/map';

type MapFrameProps = Omit<MapViewProps, 'colorScheme' | 'onLoadFailure'> & {
  /** Replaces the frame without a map token or when the tiles fail. */
  fallback?: ReactNode;
  style: StyleProp<ViewStyle>;
  /** Controls over the map. */
  children?: ReactNode;
};

export function MapFrame({ fallback, style, children, ...props }: MapFrameProps) {
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const [hasFailed, setHasFailed] = useState(false);
  const { map } = getAppServices();

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) setHasFailed(false);
      }),
    [],
  );

  if (!map || hasFailed) return fallback;
  return (
    <View style={[styles.frame, style]}>
      <map.View colorScheme={colorScheme} onLoadFailure={() => setHasFailed(true)} {...props} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.mutedSurface },
}));
