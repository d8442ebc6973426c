import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../app-context';
import type { UploadQueueState } from '../../services/media/upload-store';
import { showToast } from '../../ui/toast';

function countFailures({ uploads }: UploadQueueState): number {
  return uploads.filter((upload) => upload.errorCode).length;
}

/** An upload can fail while its gallery is not on screen. */
export function useUploadFailureToasts(): void {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();
  useEffect(
    () =>
      uploadQueue.store.subscribe((state, previous) => {
        const count = countFailures(state);
        if (count > countFailures(previous)) showToast('error', t('media.failedCount', { count }));
      }),
    [uploadQueue, t],
  );
}
