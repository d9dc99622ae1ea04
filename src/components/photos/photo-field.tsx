import { useEffect, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Field, IconButton, Notice } from '@/components/design-system';
import { spacing } from '@/constants/theme';
import { usePhotoUpload } from '@/hooks/photos/use-photo-upload';
import { getErrorMessage } from '@/services/api/error-messages';
import type { Photo } from '@/services/api/generated';
import { resolveServerUrl } from '@/services/api/server-url';
import type { PhotoFile } from '@/services/device/photo-picker';

import { PhotoFrame, UploadProgress } from './photo-frame';
import { PhotoSourceSheet } from './photo-source-sheet';

type PhotoFieldProps = Omit<ComponentProps<typeof Field>, 'children'> & {
  value: Photo | null;
  /** Called once the server has stored the photo, and with null when it is removed. */
  onChange: (photo: Photo | null) => void;
  isRemovable?: boolean;
  /** Stores the photo for a dispute, without a public URL. */
  isPrivate?: boolean;
  /** Lets the form disable its submit button during an upload. */
  onUploadingChange?: (isUploading: boolean) => void;
};

/** Takes or chooses a photo and uploads it. A failed upload keeps `value` and offers a retry. */
export function PhotoField({
  value,
  onChange,
  isRemovable,
  isPrivate,
  onUploadingChange,
  error,
  ...fieldProps
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const upload = usePhotoUpload(isPrivate);
  const [localCopy, setLocalCopy] = useState<{ photoId: string; uri: string }>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUploading = upload.isPending;
  const visibleError = isUploading || upload.isError ? undefined : error;

  useEffect(() => {
    onUploadingChange?.(isUploading);
  }, [isUploading, onUploadingChange]);

  function uploadFile(file: PhotoFile) {
    upload.mutate(file, {
      onSuccess: (photo) => {
        setLocalCopy({ photoId: photo.id, uri: file.uri });
        onChange(photo);
      },
    });
  }

  // The local file spares a download of the photo that was just uploaded.
  function getPreviewUri() {
    if (isUploading) return upload.variables?.uri;
    if (!value) return undefined;
    return value.id === localCopy?.photoId ? localCopy.uri : resolveServerUrl(value.cardUrl);
  }

  return (
    <Field {...fieldProps} error={visibleError}>
      <View>
        <PhotoFrame
          uri={getPreviewUri()}
          isInvalid={!!visibleError}
          onPress={() => setIsSheetOpen(true)}
        />
        {isUploading && <UploadProgress percent={upload.progressPercent} />}
        {isRemovable && value && !isUploading && (
          <IconButton
            icon="trash-outline"
            label={t('photos.remove')}
            onPress={() => onChange(null)}
            style={styles.removeButton}
          />
        )}
      </View>
      {upload.isError && (
        <Notice
          tone="danger"
          title={t('photos.uploadFailed')}
          message={getErrorMessage(upload.error)}
        >
          <Button
            variant="outline"
            size="small"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => uploadFile(upload.variables)}
          />
        </Notice>
      )}
      <PhotoSourceSheet
        isOpen={isSheetOpen}
        onPick={uploadFile}
        onClose={() => setIsSheetOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  removeButton: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
