import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles, Icon, Photo, ScalePressable, Text } from '@/components/design-system';
import { radius, spacing } from '@/constants/theme';

type PhotoFrameProps = {
  uri: string | undefined;
  isInvalid: boolean;
  onPress: () => void;
};

/** Shows the chosen photo, or invites the user to add one. */
export function PhotoFrame({ uri, isInvalid, onPress }: PhotoFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScalePressable
      aria-label={t(uri ? 'photos.change' : 'photos.add')}
      onPress={onPress}
      style={[styles.frame, uri ? styles.filled : styles.empty, isInvalid && styles.invalid]}
    >
      {!!uri && <Photo uri={uri} style={StyleSheet.absoluteFill} />}
      <View style={[styles.iconCircle, !!uri && styles.corner]}>
        <Icon name="camera-outline" size={22} />
      </View>
      {!uri && (
        <Text variant="smallStrong" color="primary">
          {t('photos.add')}
        </Text>
      )}
    </ScalePressable>
  );
}

/** Lies over the bottom of a `PhotoFrame`. */
export function UploadProgress({ percent }: { percent: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}
    >
      <Text variant="captionStrong">{t('photos.uploadProgress', { percent })}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radius.card },
  filled: { aspectRatio: 16 / 9 },
  empty: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.primaryTint,
  },
  invalid: { borderColor: colors.danger },
  iconCircle: { padding: spacing.md, borderRadius: radius.full, backgroundColor: colors.surface },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  progress: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.field,
    backgroundColor: colors.surface,
  },
  track: { overflow: 'hidden', borderRadius: radius.full, backgroundColor: colors.cardBorder },
  bar: { height: spacing.xs, backgroundColor: colors.primary },
}));
