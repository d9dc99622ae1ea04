import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { uploadDisputePhoto, uploadPhoto } from '@/services/api/generated';
import type { PhotoFile } from '@/services/device/photo-picker';

// A photo of 500 kB takes over a minute on a weak mobile network.
const UPLOAD_TIMEOUT_MS = 120_000;

// The generated serializer would turn a `PhotoFile` into JSON.
function createFormData(file: Blob): FormData {
  const formData = new FormData();
  formData.append('file', file);
  return formData;
}

export function usePhotoUpload(isPrivate = false) {
  const sendPhoto = isPrivate ? uploadDisputePhoto : uploadPhoto;
  const [progressPercent, setProgressPercent] = useState(0);
  const upload = useMutation({
    onMutate: () => setProgressPercent(0),
    mutationFn: async (photoFile: PhotoFile) => {
      const file = photoFile as unknown as Blob;
      const { data: photo } = await sendPhoto({
        body: { file },
        bodySerializer: () => createFormData(file),
        // Without it axios declares a URL-encoded body, which Android refuses for form data.
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) =>
          setProgressPercent(Math.min(100, Math.round(progress * 100))),
      });
      return photo;
    },
  });
  return { ...upload, progressPercent };
}
