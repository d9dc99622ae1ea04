import { Image, type ImageProps } from 'expo-image';

import { motion, radius } from '@/constants/theme';

import { useThemeColors } from './theme';

const thumbnailSizes = { small: 44, medium: 56, large: 72 };
export type ThumbnailSize = keyof typeof thumbnailSizes;

type PhotoProps = {
  /** While undefined, only the background shows. */
  uri: string | undefined;
  /** The accessible name. Omit it where adjacent text names the subject. */
  label?: string;
  style?: ImageProps['style'];
};

export function Photo({ uri, label = '', style }: PhotoProps) {
  const colors = useThemeColors();
  return (
    <Image
      source={uri}
      recyclingKey={uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      cachePolicy="memory-disk"
      transition={motion.durationMs.normal}
      style={[{ backgroundColor: colors.cardBorder }, style]}
    />
  );
}

type ThumbnailProps = Omit<PhotoProps, 'style'> & { size?: ThumbnailSize };

export function Thumbnail({ size = 'medium', ...props }: ThumbnailProps) {
  const width = thumbnailSizes[size];
  return <Photo style={{ width, height: width, borderRadius: radius.field }} {...props} />;
}
