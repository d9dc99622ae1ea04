import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Photo, ScalePressable, Sheet } from '@/components/design-system';
import { radius } from '@/constants/theme';
import type { Photo as ApiPhoto } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';
import { useSessionStore } from '@/stores/session-store';

type PhotoAttachmentProps = { photo: ApiPhoto; label: string; isPrivate?: boolean };

/** A small photo that opens uncropped in a sheet. */
export function PhotoAttachment({ photo, label, isPrivate }: PhotoAttachmentProps) {
  const bearerToken = useSessionStore(({ token }) => (isPrivate ? token : undefined));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ScalePressable aria-label={label} onPress={() => setIsOpen(true)} style={styles.button}>
        <Photo
          uri={resolveServerUrl(photo.cardUrl)}
          bearerToken={bearerToken}
          style={styles.small}
        />
      </ScalePressable>
      <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)}>
        <Photo
          uri={resolveServerUrl(photo.url)}
          bearerToken={bearerToken}
          label={label}
          contentFit="contain"
          style={styles.large}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
  small: { width: 128, height: 96, borderRadius: radius.field },
  large: { aspectRatio: 1, borderRadius: radius.card },
});
