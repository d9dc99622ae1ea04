import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { motion, radius } from '@/constants/theme';

import { Icon } from './icon';
import { createThemedStyles } from './theme';

const thumbnailSizes = { small: 44, medium: 56, large: 72 };
export type ThumbnailSize = keyof typeof thumbnailSizes;

type PhotoProps = {
  /** While undefined, only the background shows. */
  uri: string | undefined;
  /** A smaller size that is probably cached, shown until `uri` has loaded. */
  previewUri?: string;
  /** The accessible name. Omit it where adjacent text names the subject. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

export function Photo({ uri, previewUri, label, style }: PhotoProps) {
  const styles = useStyles();
  // Not a boolean, because a list reuses this component for other photos.
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {!!uri && uri === failedUri && <Icon name="image-outline" size={24} color="controlBorder" />}
      {!!previewUri && <ImageLayer uri={previewUri} />}
      <ImageLayer uri={uri} label={label} onError={() => setFailedUri(uri)} />
    </View>
  );
}

type ImageLayerProps = Pick<PhotoProps, 'uri' | 'label'> & { onError?: () => void };

function ImageLayer({ uri, label = '', onError }: ImageLayerProps) {
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      transition={motion.durationMs.normal}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

type ThumbnailProps = Omit<PhotoProps, 'style'> & { size?: ThumbnailSize };

export function Thumbnail({ size = 'medium', ...props }: ThumbnailProps) {
  const width = thumbnailSizes[size];
  return <Photo style={{ width, height: width, borderRadius: radius.field }} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.cardBorder,
  },
}));
