import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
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
  /** Authorizes the download of a private photo, which is then not cached on disk. */
  bearerToken?: string;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
};

export function Photo({ uri, previewUri, style, ...props }: PhotoProps) {
  const styles = useStyles();
  // Not a boolean, because a list reuses this component for other photos.
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {!!uri && uri === failedUri && <Icon name="image-outline" size={24} color="controlBorder" />}
      {!!previewUri && <ImageLayer uri={previewUri} />}
      <ImageLayer uri={uri} onError={() => setFailedUri(uri)} {...props} />
    </View>
  );
}

type ImageLayerProps = Omit<PhotoProps, 'previewUri' | 'style'> & { onError?: () => void };

function ImageLayer({ uri, label = '', bearerToken, contentFit, onError }: ImageLayerProps) {
  const source = useMemo(
    () => (bearerToken ? { uri, headers: { Authorization: `Bearer ${bearerToken}` } } : uri),
    [uri, bearerToken],
  );
  return (
    <Image
      source={source}
      contentFit={contentFit}
      recyclingKey={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      cachePolicy={bearerToken ? 'memory' : 'memory-disk'}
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
