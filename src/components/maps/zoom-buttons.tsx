import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { clampZoom, zoomLevels, type MapCamera } from '@/lib/map-camera';

type ZoomButtonsProps = {
  camera: MapCamera;
  onChange: (camera: MapCamera) => void;
  /** Further buttons of the column. */
  children?: ReactNode;
};

/** The one-finger alternative to a pinch. */
export function ZoomButtons({ camera, onChange, children }: ZoomButtonsProps) {
  const { t } = useTranslation();
  const changeZoom = (delta: number) =>
    onChange({ ...camera, zoom: clampZoom(camera.zoom + delta) });
  return (
    <View style={styles.column}>
      <IconButton
        icon="add"
        label={t('maps.zoomIn')}
        disabled={camera.zoom >= zoomLevels.max}
        onPress={() => changeZoom(1)}
      />
      <IconButton
        icon="remove"
        label={t('maps.zoomOut')}
        disabled={camera.zoom <= zoomLevels.min}
        onPress={() => changeZoom(-1)}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: spacing.sm, right: spacing.sm, gap: spacing.xs },
});
