import { View } from 'react-native';

import { createThemedStyles, Photo, Text } from '@/components/design-system';
import { radius } from '@/constants/theme';
import type { Correspondent } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';

type CorrespondentPictureProps = { correspondent: Correspondent; size: number };

/** A partner's photo, or a customer's initial. */
export function CorrespondentPicture({ correspondent, size }: CorrespondentPictureProps) {
  const styles = useStyles();
  const { name, partner } = correspondent;
  const dimensions = { width: size, height: size };
  if (partner) {
    return (
      <Photo uri={resolveServerUrl(partner.photo.cardUrl)} style={[styles.photo, dimensions]} />
    );
  }
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.initial, dimensions]}>
      <Text variant="price" color="primary" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { borderRadius: radius.field },
  initial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primaryTint,
  },
}));
