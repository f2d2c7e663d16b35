import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useServices } from '@/services/appServices';
import { showToast } from '@/store/toastStore';

/** Shares the view at `imageRef` as a PNG named `fileName`. A failure shows a toast. */
export function useImageSharing(fileName: string) {
  const { t } = useTranslation();
  const { viewCapture, fileSharing } = useServices();
  const imageRef = useRef<View>(null);
  const mutation = useMutation({
    async mutationFn(view: View) {
      const uri = await viewCapture.captureView(view);
      try {
        await fileSharing.shareImage({ uri, fileName });
      } finally {
        viewCapture.releaseCapture(uri);
      }
    },
    onError: () => showToast({ message: t('mood.shareFailed'), isError: true }),
  });
  return {
    imageRef,
    isSharing: mutation.isPending,
    shareImage(): void {
      if (imageRef.current) {
        mutation.mutate(imageRef.current);
      }
    },
  };
}
