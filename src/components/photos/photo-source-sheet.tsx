import { useMutation } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, Notice, RowGroup, Sheet } from '@/components/design-system';
import { getAppServices } from '@/services/app-services';
import type { PhotoFile, PhotoSource } from '@/services/device/photo-picker';

type PhotoSourceSheetProps = {
  isOpen: boolean;
  onPick: (file: PhotoFile) => void;
  onClose: () => void;
};

async function pickPhoto(source: PhotoSource) {
  const { photoPicker } = getAppServices();
  const isDenied = source === 'camera' && !(await photoPicker.requestCameraPermission());
  return { isDenied, file: isDenied ? null : await photoPicker.pickPhoto(source) };
}

export function PhotoSourceSheet({ isOpen, onPick, onClose }: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const selection = useMutation({ mutationFn: pickPhoto });

  function closeSheet() {
    selection.reset();
    onClose();
  }

  function selectSource(source: PhotoSource) {
    if (selection.isPending) return;
    selection.mutate(source, {
      onSuccess: ({ file }) => {
        if (!file) return;
        closeSheet();
        onPick(file);
      },
    });
  }

  return (
    <Sheet isOpen={isOpen} title={t('photos.add')} onClose={closeSheet}>
      <RowGroup>
        <ListRow
          icon="camera-outline"
          title={t('photos.camera')}
          onPress={() => selectSource('camera')}
        />
        <ListRow
          icon="images-outline"
          title={t('photos.library')}
          onPress={() => selectSource('library')}
        />
      </RowGroup>
      {selection.data?.isDenied && (
        <Notice tone="warning" message={t('photos.cameraDenied')}>
          <Button
            variant="outline"
            size="small"
            label={t('shell.openSettings')}
            onPress={openSettings}
          />
        </Notice>
      )}
      {selection.isError && <Notice tone="danger" message={t('photos.unreadable')} />}
    </Sheet>
  );
}
